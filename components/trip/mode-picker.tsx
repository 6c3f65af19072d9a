import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { AppText } from "@/components/ui/app-text";
import { Icon } from "@/components/ui/icon";
import { Touchable } from "@/components/ui/touchable";
import { MODE_ICONS } from "@/constants/icons";
import { useAppearance } from "@/hooks/use-appearance";
import { type Mode, MODES } from "@/lib/domain/types";

/** Wrapping by groups gives one row of six or two rows of three, never five and one. */
const MODE_GROUPS = [MODES.slice(0, 3), MODES.slice(3)];

interface ModePickerProps {
  value: Mode;
  onChange: (mode: Mode) => void;
}

function ModeOption({ mode, value, onChange }: ModePickerProps & { mode: Mode }): ReactElement {
  const { t } = useTranslation();
  const { palette } = useAppearance();
  const isSelected = mode === value;
  return (
    <Touchable
      role="radio"
      aria-label={t(`mode.${mode}`)}
      aria-checked={isSelected}
      onPress={() => onChange(mode)}
      className="min-w-[52px] grow items-center justify-center gap-0.5 rounded-[14px] border px-1.5 py-2"
      style={{
        backgroundColor: isSelected ? palette[mode] : palette.cardBackground,
        borderColor: isSelected ? palette[mode] : palette.outline,
      }}
    >
      <Icon name={MODE_ICONS[mode]} color={isSelected ? "cardBackground" : mode} />
      <AppText variant="caption" color={isSelected ? "cardBackground" : "textPrimary"}>
        {t(`mode.${mode}`)}
      </AppText>
    </Touchable>
  );
}

export function ModePicker(pickerProps: ModePickerProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View role="radiogroup" aria-label={t("trip.mode")} className="flex-row flex-wrap gap-1.5">
      {MODE_GROUPS.map((modes) => (
        <View key={modes[0]} className="max-w-full grow flex-row flex-wrap gap-1.5">
          {modes.map((mode) => (
            <ModeOption key={mode} mode={mode} {...pickerProps} />
          ))}
        </View>
      ))}
    </View>
  );
}
