import { dequal } from "dequal";
import { router } from "expo-router";
import { memo, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { useMileageValues } from "@/components/reports/mileage/use-mileage-values";
import { useBucketTitle } from "@/components/reports/use-bucket-title";
import { ValueRow } from "@/components/reports/value-row";
import { ModeSuggestion } from "@/components/trip/mode-suggestion";
import { PurposeControl } from "@/components/trip/purpose-control";
import { Card } from "@/components/ui/card";
import { useFormatter } from "@/hooks/use-formatter";
import { useHistoryEdits } from "@/hooks/use-history-edits";
import { joinDetails } from "@/lib/i18n/text";
import type { MileageEntry } from "@/lib/reports/mileage-log";
import { getTripTitle, quoteNote } from "@/lib/timeline/labels";

/**
 * A drive with its purpose, or a trip that looks like a drive with the question that settles it.
 * Compared deeply, because every edit reloads the log and changes one entry.
 */
export const MileageCard = memo(function MileageCard({
  entry,
}: {
  entry: MileageEntry;
}): ReactElement {
  const { t } = useTranslation();
  const { formatClockTime } = useFormatter();
  const getBucketTitle = useBucketTitle();
  const { editTrip } = useHistoryEdits();
  const { trip } = entry;
  const { primary, secondary } = useMileageValues(trip.distanceHundredths, entry.amountHundredths);
  const isDrive = trip.mode === "vehicle";
  const facts = joinDetails(
    getBucketTitle({ startMs: trip.startAt, endMs: trip.endAt }, "day"),
    formatClockTime(trip.startAt),
    secondary,
    !isDrive && t("trip.guessedMode", { mode: t(`mode.${trip.modeGuess}`) }),
  );
  return (
    <Card className="p-0">
      <ValueRow
        title={getTripTitle(entry, t)}
        details={[facts, quoteNote(trip.note, t)]}
        value={primary}
        onPress={() => router.push({ pathname: "/trip/[id]", params: { id: trip.id } })}
      />
      <View className="px-3 pb-3">
        {isDrive ? (
          <PurposeControl
            value={trip.purpose}
            onChange={(purpose) => void editTrip(trip.id, { purpose })}
          />
        ) : (
          <ModeSuggestion
            trip={trip}
            onSelectMode={(modeUser) => void editTrip(trip.id, { modeUser })}
          />
        )}
      </View>
    </Card>
  );
}, dequal);
