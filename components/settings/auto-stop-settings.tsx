import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { ChoiceRow } from "@/components/ui/choice-row";
import { LabeledGroup } from "@/components/ui/labeled-group";
import { ListCard } from "@/components/ui/list-card";
import { SwitchRow } from "@/components/ui/switch-row";
import { usePlacesByCategoryQuery } from "@/hooks/queries/timeline-queries";
import { useFormatter } from "@/hooks/use-formatter";
import { useSetting } from "@/hooks/use-setting";

const HOUR_CHOICES = [null, 1, 2, 3, 4, 6, 8, 10, 12, 16, 24];
const BATTERY_PERCENT_CHOICES = [null, 5, 10, 15, 20, 25, 30, 35, 40, 45, 50];

export function AutoStopSettings(): ReactElement {
  const { t } = useTranslation();
  const { formatPercent } = useFormatter();
  const [autoStopHours, setAutoStopHours] = useSetting("autoStopHours");
  const [autoStopBattery, setAutoStopBattery] = useSetting("autoStopBattery");
  const [stopAtHome, setStopAtHome] = useSetting("stopAtHome");
  const { data: homePlaces } = usePlacesByCategoryQuery("home");
  return (
    <LabeledGroup label={t("settings.autoStop.title")}>
      <ListCard>
        <ChoiceRow
          icon="timer-outline"
          title={t("settings.autoStop.time")}
          description={t("settings.autoStop.timeDescription")}
          choices={HOUR_CHOICES}
          value={autoStopHours}
          getLabel={(count) =>
            count === null ? t("common.off") : t("settings.autoStop.hourCount", { count })
          }
          onChange={setAutoStopHours}
        />
        <ChoiceRow
          icon="battery-30"
          title={t("settings.autoStop.battery")}
          description={t("settings.autoStop.batteryDescription")}
          choices={BATTERY_PERCENT_CHOICES}
          value={autoStopBattery}
          getLabel={(percent) => (percent === null ? t("common.off") : formatPercent(percent))}
          onChange={setAutoStopBattery}
        />
        <SwitchRow
          icon="home"
          title={t("settings.autoStop.home")}
          subtitle={t(
            homePlaces?.length === 0
              ? "settings.autoStop.homeMissing"
              : "settings.autoStop.homeDescription",
          )}
          isOn={stopAtHome}
          onChange={setStopAtHome}
        />
      </ListCard>
    </LabeledGroup>
  );
}
