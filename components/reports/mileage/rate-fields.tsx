import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { EmphasisField, EmphasisTextField } from "@/components/reports/mileage/emphasis-field";
import { useRateInput } from "@/components/reports/mileage/use-rate-input";
import { AppText } from "@/components/ui/app-text";
import { Icon } from "@/components/ui/icon";
import { Touchable } from "@/components/ui/touchable";
import { useHapticFeedback } from "@/hooks/use-haptic-feedback";
import { useSetting } from "@/hooks/use-setting";
import { joinSpokenDetails } from "@/lib/i18n/text";
import { MAX_CURRENCY_LABEL_LENGTH } from "@/lib/settings/settings-schema";

function CurrencyField(): ReactElement {
  const { t } = useTranslation();
  const [currencyLabel, setCurrencyLabel] = useSetting("currencyLabel");
  const [draftText, setDraftText] = useState<string | null>(null);
  return (
    <EmphasisTextField
      label={t("mileage.currency")}
      placeholder="$ € ₹"
      maxLength={MAX_CURRENCY_LABEL_LENGTH}
      value={draftText ?? currencyLabel ?? ""}
      onChangeText={(text) => {
        setDraftText(text);
        setCurrencyLabel(text.trim() || null);
      }}
      onBlur={() => setDraftText(null)}
    />
  );
}

function RateUnitToggle(): ReactElement {
  const { t } = useTranslation();
  const playFeedback = useHapticFeedback();
  const [rateUnit, setRateUnit] = useSetting("rateUnit");
  const label = t("mileage.rateUnit.title");
  const valueLabel = t(`mileage.rateUnit.${rateUnit}`);

  function toggleRateUnit(): void {
    playFeedback("selection");
    setRateUnit(rateUnit === "km" ? "mi" : "km");
  }

  return (
    <EmphasisField label={label}>
      <Touchable
        aria-label={joinSpokenDetails(label, valueLabel)}
        onPress={toggleRateUnit}
        className="grow flex-row items-center justify-center gap-1 rounded-xl bg-emphasisControl px-2"
      >
        <AppText variant="label" color="onEmphasis" className="shrink">
          {valueLabel}
        </AppText>
        <Icon name="swap-horizontal" size={16} color="onEmphasisSecondary" />
      </Touchable>
    </EmphasisField>
  );
}

export function RateFields(): ReactElement {
  const { t } = useTranslation();
  const { text, placeholder, errorMessage, changeText, endEditing } = useRateInput();
  return (
    <View className="gap-2">
      <View className="flex-row flex-wrap gap-2">
        <CurrencyField />
        <EmphasisTextField
          label={t("mileage.rate")}
          inputMode="decimal"
          placeholder={placeholder}
          value={text}
          isInvalid={errorMessage !== null}
          onChangeText={changeText}
          onBlur={endEditing}
        />
        <RateUnitToggle />
      </View>
      {errorMessage && (
        <AppText role="alert" variant="secondary" weight="semibold" color="onEmphasisWarning">
          {errorMessage}
        </AppText>
      )}
    </View>
  );
}
