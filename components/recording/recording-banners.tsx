import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Banner } from "@/components/ui/banner";
import {
  useDismissInterruptedLineMutation,
  useInterruptedLineQuery,
} from "@/hooks/queries/timeline-queries";
import { useFormatter } from "@/hooks/use-formatter";
import { useAppSelector, useRuntime } from "@/hooks/use-runtime";
import { selectAccessObstacle } from "@/lib/recording/start-flow";

/** Before a line starts, a missing permission is explained by Start instead. */
function LocationAccessBanner(): ReactElement | null {
  const { t } = useTranslation();
  const { systemSettings } = useRuntime().services;
  const obstacle = useAppSelector(selectAccessObstacle);
  const isLineActive = useAppSelector((state) => state.recording.activeLine !== null);

  if (obstacle === "serviceDisabled") {
    return (
      <Banner
        icon="map-marker-off-outline"
        message={t("recording.locationOff")}
        actions={[{ label: t("recording.turnOn"), onPress: systemSettings.openLocationSettings }]}
      />
    );
  }
  if (obstacle === null || !isLineActive) return null;
  return (
    <Banner
      icon="map-marker-alert-outline"
      message={t("recording.accessLost")}
      actions={[{ label: t("common.openSettings"), onPress: systemSettings.openAppSettings }]}
    />
  );
}

function InterruptedLineBanner(): ReactElement | null {
  const { t } = useTranslation();
  const { formatDate, formatClockTime } = useFormatter();
  const { openBatterySettings } = useRuntime().services.systemSettings;
  const { data: line } = useInterruptedLineQuery();
  const [dismissLine] = useDismissInterruptedLineMutation();
  if (!line?.endedAt) return null;
  return (
    <Banner
      icon="alert-circle-outline"
      message={t("recording.interrupted", {
        time: formatClockTime(line.endedAt),
        date: formatDate(line.endedAt, "dayMonth"),
      })}
      actions={[
        ...(openBatterySettings
          ? [{ label: t("recording.batterySettings"), onPress: openBatterySettings }]
          : []),
        { label: t("common.dismiss"), onPress: () => void dismissLine(line.id) },
      ]}
    />
  );
}

export function RecordingBanners(): ReactElement {
  const { t } = useTranslation();
  const hasStorageError = useAppSelector((state) => state.recording.hasStorageError);
  return (
    <>
      {hasStorageError && (
        <Banner tone="danger" icon="database-alert-outline" message={t("recording.storageError")} />
      )}
      <LocationAccessBanner />
      <InterruptedLineBanner />
    </>
  );
}
