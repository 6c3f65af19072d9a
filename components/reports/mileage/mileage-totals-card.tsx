import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { RateFields } from "@/components/reports/mileage/rate-fields";
import { useMileageValues } from "@/components/reports/mileage/use-mileage-values";
import { AppText } from "@/components/ui/app-text";
import { Figure } from "@/components/ui/figure";
import { type Purpose, PURPOSES } from "@/lib/domain/types";
import { joinDetails, joinSpokenDetails } from "@/lib/i18n/text";
import type { MileageTotal, MileageTotals } from "@/lib/reports/mileage-log";

function PurposeTotal({ purpose, total }: { purpose: Purpose; total: MileageTotal }): ReactElement {
  const { t } = useTranslation();
  const { primary, secondary } = useMileageValues(total.distanceHundredths, total.amountHundredths);
  return (
    <Figure
      value={primary}
      label={joinDetails(t(`trip.purpose.${purpose}`), secondary)}
      isOnEmphasis
      className="min-w-[45%] grow"
    />
  );
}

function UnmarkedTotal({ total }: { total: MileageTotal }): ReactElement {
  const { t } = useTranslation();
  const { primary, secondary } = useMileageValues(total.distanceHundredths, total.amountHundredths);
  const label = joinDetails(t("mileage.unmarked"), secondary);
  return (
    <View
      accessible
      aria-label={joinSpokenDetails(label, primary)}
      className="flex-row flex-wrap items-center justify-between gap-x-3"
    >
      <AppText variant="secondary" color="onEmphasisWarning" className="max-w-full">
        {label}
      </AppText>
      <AppText variant="label" color="onEmphasisWarning" isNumeric className="max-w-full">
        {primary}
      </AppText>
    </View>
  );
}

export function MileageTotalsCard({ totals }: { totals: MileageTotals }): ReactElement {
  return (
    <View className="gap-3 rounded-2xl bg-emphasisBackground p-4">
      <View className="flex-row flex-wrap gap-3">
        {PURPOSES.map((purpose) => (
          <PurposeTotal key={purpose} purpose={purpose} total={totals[purpose]} />
        ))}
      </View>
      {totals.unmarked.tripCount > 0 && <UnmarkedTotal total={totals.unmarked} />}
      <View className="h-px bg-emphasisControl" />
      <RateFields />
    </View>
  );
}
