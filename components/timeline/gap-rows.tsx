import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { RowFrame } from "@/components/timeline/row-frame";
import { Chip } from "@/components/ui/chip";
import type { IconName } from "@/constants/icons";
import { useFormatter } from "@/hooks/use-formatter";
import { useSelectedDay } from "@/hooks/use-selected-day";
import { shiftDayKey } from "@/lib/time/days";
import type { ContinuationItem, PauseItem, RowLayout } from "@/lib/timeline/types";

interface GapRowProps {
  layout: RowLayout;
  icon: IconName;
  label: string;
  spokenLabel?: string;
  onPress?: () => void;
}

function GapRow({ layout, icon, label, spokenLabel = label, onPress }: GapRowProps): ReactElement {
  return (
    <RowFrame layout={layout} spokenLabel={spokenLabel} onPress={onPress}>
      <View className="flex-row">
        <Chip tone="neutral" icon={icon} label={label} />
      </View>
    </RowFrame>
  );
}

export function HiddenRow(rowProps: Omit<GapRowProps, "icon" | "label">): ReactElement {
  const { t } = useTranslation();
  return <GapRow {...rowProps} icon="eye-off-outline" label={t("timeline.hidden")} />;
}

export function PauseRow({ row }: { row: PauseItem & RowLayout }): ReactElement {
  const { t } = useTranslation();
  const { formatClockTime, formatTimeSpan } = useFormatter();
  const { startAt, endAt } = row.pause;
  const label =
    endAt === null
      ? t("timeline.pausedSince", { time: formatClockTime(startAt) })
      : t("timeline.pausedFor", { duration: formatTimeSpan(endAt - startAt) });
  return <GapRow layout={row} icon="pause" label={label} />;
}

export function ContinuationRow({ row }: { row: ContinuationItem & RowLayout }): ReactElement {
  const { t } = useTranslation();
  const { dayKey, selectDay } = useSelectedDay();
  return (
    <GapRow
      layout={row}
      icon="weather-night"
      label={t(
        row.dayOffset < 0 ? "timeline.continuedFromPreviousDay" : "timeline.continuesNextDay",
      )}
      onPress={() => selectDay(shiftDayKey(dayKey, row.dayOffset))}
    />
  );
}
