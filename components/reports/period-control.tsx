import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { DayRangePicker } from "@/components/calendar/day-range-picker";
import { useBucketTitle } from "@/components/reports/use-bucket-title";
import { AppText } from "@/components/ui/app-text";
import { IconButton } from "@/components/ui/icon-button";
import { SegmentedControl } from "@/components/ui/segmented-control";
import type { ReportPeriod } from "@/hooks/use-report-period";
import { getPeriodRange, type PeriodUnit } from "@/lib/reports/periods";

const STEP_LABEL_KEYS = {
  week: { previous: "period.previousWeek", next: "period.nextWeek" },
  month: { previous: "calendar.previous.month", next: "calendar.next.month" },
  year: { previous: "calendar.previous.year", next: "calendar.next.year" },
} as const;

interface PeriodControlProps {
  units: readonly PeriodUnit[];
  reportPeriod: ReportPeriod;
}

function PeriodStepper({ reportPeriod }: { reportPeriod: ReportPeriod }): ReactElement {
  const { t } = useTranslation();
  const getBucketTitle = useBucketTitle();
  const { calendarPeriod, hasNextPeriod, selectPreviousPeriod, selectNextPeriod } = reportPeriod;
  const labelKeys = STEP_LABEL_KEYS[calendarPeriod.unit];
  return (
    <View className="flex-row items-center gap-2">
      <IconButton
        icon="chevron-left"
        label={t(labelKeys.previous)}
        onPress={selectPreviousPeriod}
      />
      <AppText
        role="heading"
        accessibilityLiveRegion="polite"
        variant="name"
        isCentered
        maxFontSizeMultiplier={1.5}
        className="flex-1"
      >
        {getBucketTitle(getPeriodRange(calendarPeriod), calendarPeriod.unit)}
      </AppText>
      <IconButton
        icon="chevron-right"
        label={t(labelKeys.next)}
        isDisabled={!hasNextPeriod}
        onPress={selectNextPeriod}
      />
    </View>
  );
}

export function PeriodControl({ units, reportPeriod }: PeriodControlProps): ReactElement {
  const { t } = useTranslation();
  const { period, selectUnit, selectCustomRange } = reportPeriod;
  return (
    <View className="gap-3">
      <SegmentedControl
        label={t("period.title")}
        options={units.map((unit) => ({ value: unit, label: t(`period.unit.${unit}`) }))}
        value={period.unit}
        onChange={selectUnit}
      />
      {period.unit === "custom" ? (
        <DayRangePicker range={period} onChange={selectCustomRange} />
      ) : (
        <PeriodStepper reportPeriod={reportPeriod} />
      )}
    </View>
  );
}
