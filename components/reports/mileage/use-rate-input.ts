import { useState } from "react";
import { useTranslation } from "react-i18next";

import { useFormatter } from "@/hooks/use-formatter";
import { useSetting } from "@/hooks/use-setting";
import { countRateFractionDigits, parseRateInput } from "@/lib/reports/mileage-rate";
import { MAX_MILEAGE_RATE } from "@/lib/settings/settings-schema";

const EXAMPLE_RATE = "0.30";

interface RateInput {
  text: string;
  placeholder: string;
  errorMessage: string | null;
  changeText(text: string): void;
  endEditing(): void;
}

/**
 * Saves each valid rate as it is typed. Invalid text restores the rate from before the edit, so
 * typing "150" does not leave 15 behind.
 */
export function useRateInput(): RateInput {
  const { t } = useTranslation();
  const { formatDecimal } = useFormatter();
  const [rate, setRate] = useSetting("mileageRate");
  const [draft, setDraft] = useState<{ text: string; initialRate: string | null } | null>(null);
  const error = draft && parseRateInput(draft.text).error;

  function formatRate(value: string | null): string {
    return value === null ? "" : formatDecimal(Number(value), countRateFractionDigits(value));
  }

  const errorValues = { example: formatRate(EXAMPLE_RATE), min: 0, max: MAX_MILEAGE_RATE };
  return {
    text: draft?.text ?? formatRate(rate),
    placeholder: formatRate("0"),
    errorMessage: error && t(`mileage.rateError.${error}`, errorValues),
    changeText(text) {
      const initialRate = draft ? draft.initialRate : rate;
      const result = parseRateInput(text);
      setDraft({ text, initialRate });
      setRate(result.error === null ? result.rate : initialRate);
    },
    endEditing() {
      if (error === null) setDraft(null);
    },
  };
}
