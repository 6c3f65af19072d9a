import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Banner } from "@/components/ui/banner";
import { MODE_ICONS } from "@/constants/icons";
import type { Mode, ResolvedTrip } from "@/lib/domain/types";

interface ModeSuggestionProps {
  trip: Pick<ResolvedTrip, "modeGuess" | "suggestedMode">;
  onSelectMode: (mode: Mode) => void;
}

/** Asks about the trip's suggested mode, if it has one. No selects the guessed mode. */
export function ModeSuggestion({ trip, onSelectMode }: ModeSuggestionProps): ReactElement | null {
  const { t } = useTranslation();
  const { modeGuess, suggestedMode } = trip;
  if (suggestedMode === null) return null;
  return (
    <Banner
      tone="brand"
      icon={MODE_ICONS[suggestedMode]}
      message={t(`trip.suggestion.${suggestedMode}`)}
      actions={[
        { label: t("common.no"), onPress: () => onSelectMode(modeGuess) },
        { label: t("common.yes"), onPress: () => onSelectMode(suggestedMode) },
      ]}
    />
  );
}
