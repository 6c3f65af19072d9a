import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Calendar } from "@/components/calendar/calendar";
import { AppText } from "@/components/ui/app-text";
import { ButtonRow, ROW_BUTTON_CLASS_NAME } from "@/components/ui/button";
import { mergeClassNames } from "@/components/ui/class-names";
import { Touchable } from "@/components/ui/touchable";
import { useFormatter } from "@/hooks/use-formatter";
import { joinSpokenDetails } from "@/lib/i18n/text";
import { type DayKey, type DayKeyRange, getDayStartMs } from "@/lib/time/days";

const RANGE_FIELDS = ["firstDayKey", "lastDayKey"] as const;

interface DayRangePickerProps {
  range: DayKeyRange;
  onChange: (range: DayKeyRange) => void;
}

/** From and To fields, each of which expands a calendar. The range never becomes inverted. */
export function DayRangePicker({ range, onChange }: DayRangePickerProps): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  const [editedField, setEditedField] = useState<keyof DayKeyRange | null>(null);

  function selectDay(dayKey: DayKey): void {
    const { firstDayKey, lastDayKey } = range;
    onChange({
      firstDayKey: editedField === "firstDayKey" || dayKey < firstDayKey ? dayKey : firstDayKey,
      lastDayKey: editedField === "lastDayKey" || dayKey > lastDayKey ? dayKey : lastDayKey,
    });
    setEditedField(null);
  }

  return (
    <View className="gap-3">
      <ButtonRow>
        {RANGE_FIELDS.map((field) => {
          const label = t(`calendar.range.${field}`);
          const date = formatDate(getDayStartMs(range[field]), "dayMonthYearShort");
          return (
            <Touchable
              key={field}
              aria-label={joinSpokenDetails(label, date)}
              aria-expanded={field === editedField}
              onPress={() => setEditedField(field === editedField ? null : field)}
              className={mergeClassNames(
                ROW_BUTTON_CLASS_NAME,
                "rounded-[14px] border px-3.5 py-2",
                field === editedField
                  ? "border-brand bg-brandBackground"
                  : "border-outline bg-cardBackground",
              )}
            >
              <AppText variant="secondary" color="textSecondary">
                {label}
              </AppText>
              <AppText variant="label">{date}</AppText>
            </Touchable>
          );
        })}
      </ButtonRow>
      {editedField && (
        <Calendar key={editedField} selectedDayKey={range[editedField]} onSelect={selectDay} />
      )}
    </View>
  );
}
