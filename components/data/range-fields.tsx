import { dequal } from "dequal";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { DayRangePicker } from "@/components/calendar/day-range-picker";
import { LabeledGroup } from "@/components/ui/labeled-group";
import { SegmentedControl } from "@/components/ui/segmented-control";
import { useHistoryOverviewQuery } from "@/hooks/queries/data-queries";
import { useAppSelector } from "@/hooks/use-runtime";
import { type DayKeyRange, getDayKey, getDayStartMs, shiftDayKey } from "@/lib/time/days";

const PRESET_NAMES = ["today", "recent", "all"] as const;
type PresetName = (typeof PRESET_NAMES)[number];

const RECENT_DAY_COUNT = 30;

export function useDayRangePresets(): Record<PresetName, DayKeyRange> {
  const lastDayKey = useAppSelector((state) => state.device.todayKey);
  const firstStartMs = useHistoryOverviewQuery().data?.firstStartMs ?? Infinity;
  return {
    today: { firstDayKey: lastDayKey, lastDayKey },
    recent: { firstDayKey: shiftDayKey(lastDayKey, 1 - RECENT_DAY_COUNT), lastDayKey },
    all: { firstDayKey: getDayKey(Math.min(firstStartMs, getDayStartMs(lastDayKey))), lastDayKey },
  };
}

interface RangeFieldsProps {
  range: DayKeyRange;
  onChange: (range: DayKeyRange) => void;
}

/** Shortcuts to the common ranges, above the From and To fields. */
export function RangeFields({ range, onChange }: RangeFieldsProps): ReactElement {
  const { t } = useTranslation();
  const presets = useDayRangePresets();
  // Two presets can cover the same days; the one that the user pressed is then the selected one.
  const [pressedName, setPressedName] = useState<PresetName>("today");
  const selectedName = [pressedName, ...PRESET_NAMES].find((name) => dequal(presets[name], range));

  function selectPreset(name: PresetName): void {
    setPressedName(name);
    onChange(presets[name]);
  }

  return (
    <LabeledGroup label={t("data.dates.title")}>
      <View className="gap-2">
        <SegmentedControl
          label={t("data.dates.title")}
          options={PRESET_NAMES.map((value) => ({
            value,
            label: t(`data.dates.${value}`, { count: RECENT_DAY_COUNT }),
          }))}
          value={selectedName ?? null}
          onChange={selectPreset}
        />
        <DayRangePicker range={range} onChange={onChange} />
      </View>
    </LabeledGroup>
  );
}
