import type { ReactElement } from "react";

import { AppText } from "@/components/ui/app-text";

export function FieldError({ message }: { message: string }): ReactElement {
  return (
    <AppText role="alert" variant="secondary" weight="semibold" color="dangerText" className="px-1">
      {message}
    </AppText>
  );
}
