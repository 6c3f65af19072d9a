import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { AppText } from "@/components/ui/app-text";
import { Banner } from "@/components/ui/banner";
import { Button, ButtonRow, ROW_BUTTON_CLASS_NAME } from "@/components/ui/button";
import { Sheet } from "@/components/ui/sheet";
import type { ConsentRequest } from "@/hooks/use-street-map-switch";

export function ConsentSheet({ onAccept, onDecline }: ConsentRequest): ReactElement {
  const { t } = useTranslation();
  return (
    <Sheet title={t("streetMap.consent.title")} onClose={onDecline}>
      <AppText color="textSecondary">{t("streetMap.consent.body")}</AppText>
      <Banner tone="brand" icon="shield-check-outline" message={t("streetMap.consent.privacy")} />
      <ButtonRow>
        <Button
          variant="outlined"
          label={t("common.notNow")}
          onPress={onDecline}
          className={ROW_BUTTON_CLASS_NAME}
        />
        <Button
          label={t("streetMap.consent.accept")}
          onPress={onAccept}
          className={ROW_BUTTON_CLASS_NAME}
        />
      </ButtonRow>
    </Sheet>
  );
}
