import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { NumberGrid } from "@/components/reminders/number-grid";
import { AppText } from "@/components/ui/app-text";
import { mergeClassNames } from "@/components/ui/class-names";
import { IconButton } from "@/components/ui/icon-button";
import { SegmentedControl } from "@/components/ui/segmented-control";
import { Touchable } from "@/components/ui/touchable";
import { useAppearance } from "@/hooks/use-appearance";
import { useFormatter } from "@/hooks/use-formatter";
import { useAppSelector } from "@/hooks/use-runtime";
import { joinSpokenDetails } from "@/lib/i18n/text";
import { shiftTimeOfDay, type TimeOfDay } from "@/lib/reminders/time-of-day";

const MINUTE_OPTIONS = Array.from({ length: 12 }, (_, index) => index * 5);
const DAY_PERIODS = ["am", "pm"] as const;
const PERIOD_START_HOURS = { am: 0, pm: 12 };
/** Two fields and two buttons share the width of the sheet. */
const MAX_FIELD_FONT_SCALE = 1.2;

type TimeField = keyof TimeOfDay;

interface FieldTabProps {
  field: TimeField;
  text: string;
  activeField: TimeField;
  onSelect: (field: TimeField) => void;
}

function FieldTab({ field, text, activeField, onSelect }: FieldTabProps): ReactElement {
  const { t } = useTranslation();
  const isActive = field === activeField;
  return (
    <Touchable
      role="tab"
      aria-label={joinSpokenDetails(t(`reminders.time.${field}`), text)}
      aria-selected={isActive}
      onPress={() => onSelect(field)}
      className={mergeClassNames(
        "max-w-24 flex-1 items-center rounded-2xl border-2 py-1",
        isActive
          ? "border-brand bg-brandBackground"
          : "border-controlBackground bg-controlBackground",
      )}
    >
      <AppText
        variant="display"
        color={isActive ? "brand" : "textPrimary"}
        isNumeric
        maxFontSizeMultiplier={MAX_FIELD_FONT_SCALE}
      >
        {text}
      </AppText>
    </Touchable>
  );
}

interface TimePickerProps {
  value: TimeOfDay;
  onChange: (value: TimeOfDay) => void;
}

/** Drawn here because the native pickers follow the system's language and clock, not the app's. */
export function TimePicker({ value, onChange }: TimePickerProps): ReactElement {
  const { t } = useTranslation();
  const { direction } = useAppearance();
  const { formatDecimal, formatTwoDigits } = useFormatter();
  const is24Hour = useAppSelector((state) => state.settings.clock === "h24");
  const [activeField, setActiveField] = useState<TimeField>("hour");

  const period = value.hour < PERIOD_START_HOURS.pm ? "am" : "pm";
  const formatHour = (hour: number): string =>
    is24Hour ? formatTwoDigits(hour) : formatDecimal(hour % 12 || 12);
  const hourOptions = is24Hour
    ? Array.from({ length: 24 }, (_, index) => index)
    : Array.from({ length: 12 }, (_, index) => PERIOD_START_HOURS[period] + index);
  const tabProps = { activeField, onSelect: setActiveField };

  return (
    <View className="gap-3">
      <View className="flex-row items-center gap-2">
        <IconButton
          icon="minus"
          label={t("reminders.time.earlier")}
          onPress={() => onChange(shiftTimeOfDay(value, -1))}
        />
        <View
          role="tablist"
          // Hours precede minutes from the left in right-to-left languages too.
          className={mergeClassNames(
            "flex-1 items-center justify-center gap-1",
            direction === "rtl" ? "flex-row-reverse" : "flex-row",
          )}
        >
          <FieldTab field="hour" text={formatHour(value.hour)} {...tabProps} />
          <AppText aria-hidden variant="display" maxFontSizeMultiplier={MAX_FIELD_FONT_SCALE}>
            :
          </AppText>
          <FieldTab field="minute" text={formatTwoDigits(value.minute)} {...tabProps} />
        </View>
        <IconButton
          icon="plus"
          label={t("reminders.time.later")}
          onPress={() => onChange(shiftTimeOfDay(value, 1))}
        />
      </View>
      {!is24Hour && (
        <SegmentedControl
          label={t("reminders.time.dayPeriod")}
          options={DAY_PERIODS.map((option) => ({
            value: option,
            label: t(`reminders.time.${option}`),
          }))}
          value={period}
          onChange={(option) =>
            onChange({ ...value, hour: PERIOD_START_HOURS[option] + (value.hour % 12) })
          }
        />
      )}
      <NumberGrid
        label={t(`reminders.time.${activeField}`)}
        options={activeField === "hour" ? hourOptions : MINUTE_OPTIONS}
        // Equal for both fields, so that the sheet keeps its height.
        rowCount={is24Hour ? 4 : 3}
        value={value[activeField]}
        getLabel={activeField === "hour" ? formatHour : formatTwoDigits}
        onChange={(option) => {
          onChange({ ...value, [activeField]: option });
          setActiveField("minute");
        }}
      />
    </View>
  );
}
