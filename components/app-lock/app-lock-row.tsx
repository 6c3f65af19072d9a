import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { SwitchRow } from "@/components/ui/switch-row";
import { useAppSelector, useRuntime } from "@/hooks/use-runtime";
import { useSaveReporter } from "@/hooks/use-save-reporter";

export function AppLockRow(): ReactElement {
  const { t } = useTranslation();
  const { appLock } = useRuntime();
  const reportSave = useSaveReporter();
  const lockOn = useAppSelector((state) => state.settings.lockOn);
  return (
    <SwitchRow
      icon="fingerprint"
      title={t("appLock.title")}
      subtitle={t("appLock.description")}
      isOn={lockOn}
      onChange={(isOn) => void reportSave(appLock.setEnabled(isOn))}
    />
  );
}
