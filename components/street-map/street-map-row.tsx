import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { ConsentSheet } from "@/components/street-map/consent-sheet";
import { SwitchRow } from "@/components/ui/switch-row";
import { useStreetMapSwitch } from "@/hooks/use-street-map-switch";

export function StreetMapRow(): ReactElement {
  const { t } = useTranslation();
  const { isOn, setIsOn, consentRequest } = useStreetMapSwitch();
  return (
    <>
      <SwitchRow
        icon="map-outline"
        title={t("streetMap.title")}
        subtitle={t("streetMap.settingHint")}
        isOn={isOn}
        onChange={setIsOn}
      />
      {consentRequest && <ConsentSheet {...consentRequest} />}
    </>
  );
}
