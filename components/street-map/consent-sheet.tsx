import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { AppText } from "@/components/ui/app-text";
import { Banner } from "@/components/ui/banner";
import { Sheet } from "@/components/ui/sheet";
import { SheetActions } from "@/components/ui/sheet-actions";
import type { ConsentRequest } from "@/hooks/use-street-map-switch";

export function ConsentSheet({ onAccept, onDecline }: ConsentRequest): ReactElement {
  const { t } = useTranslation();
  return (
    <Sheet title={t("streetMap.consent.title")} onClose={onDecline}>
      <AppText color="textSecondary">{t("streetMap.consent.body")}</AppText>
      <Banner tone="brand" icon="shield-check-outline" message={t("streetMap.consent.privacy")} />
      <SheetActions
        secondary={{ label: t("common.notNow"), onPress: onDecline }}
        primary={{ label: t("streetMap.consent.accept"), onPress: onAccept }}
      />
    </Sheet>
  );
}
