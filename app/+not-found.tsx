import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { MissingContent } from "@/components/ui/missing-content";
import { StackScreen } from "@/components/ui/screen";

export default function NotFoundRoute(): ReactElement {
  const { t } = useTranslation();
  return (
    <StackScreen title={t("common.appName")}>
      <MissingContent />
    </StackScreen>
  );
}
