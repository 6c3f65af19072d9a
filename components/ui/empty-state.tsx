import type { ReactElement, ReactNode } from "react";

import { LineIllustration } from "@/components/transit/line-illustration";
import { AppText } from "@/components/ui/app-text";
import { Button, type LabeledAction } from "@/components/ui/button";
import { Card } from "@/components/ui/card";

interface EmptyStateProps {
  message: string;
  hint?: string;
  action?: LabeledAction;
  children?: ReactNode;
}

export function EmptyStateCard({ message, hint, action, children }: EmptyStateProps): ReactElement {
  return (
    <Card className="items-center gap-3 px-5 py-8">
      <LineIllustration />
      <AppText variant="name" isCentered className="max-w-full">
        {message}
      </AppText>
      {hint && (
        <AppText variant="secondary" color="textSecondary" isCentered className="max-w-full">
          {hint}
        </AppText>
      )}
      {children}
      {action && <Button variant="text" {...action} className="max-w-full" />}
    </Card>
  );
}
