import { useTranslation } from "react-i18next";

import { useFormatter } from "@/hooks/use-formatter";
import { useSetting } from "@/hooks/use-setting";
import { isolateText } from "@/lib/i18n/text";

interface MileageValues {
  /** The amount, or without a rate the distance. */
  primary: string;
  /** The distance, unless `primary` shows it. */
  secondary: string | null;
}

/** The distance is in the rate unit, which can differ from the display units. */
export function useMileageValues(
  distanceHundredths: number,
  amountHundredths: number | null,
): MileageValues {
  const { t } = useTranslation();
  const { formatDecimal, formatQuantity } = useFormatter();
  const [rateUnit] = useSetting("rateUnit");
  const [currencyLabel] = useSetting("currencyLabel");
  const distance = formatQuantity({
    value: formatDecimal(distanceHundredths / 100, 2),
    unit: t(`units.${rateUnit}`),
  });
  if (amountHundredths === null) return { primary: distance, secondary: null };

  const amount = formatDecimal(amountHundredths / 100, 2);
  return {
    primary: currencyLabel
      ? t("mileage.amount", { amount, currency: isolateText(currencyLabel) })
      : amount,
    secondary: distance,
  };
}
