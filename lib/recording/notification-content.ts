import type { TFunction } from "i18next";

import type { Formatter } from "@/lib/i18n/formatter";
import type { AutoStop } from "@/lib/recording/auto-stop";
import type { ActiveLineStatus } from "@/lib/recording/recorder-status";
import type {
  NotificationText,
  OngoingNotification,
  RecordingCommand,
} from "@/lib/services/notification-service";
import { HOUR_MS } from "@/lib/time/durations";

// Notifications are readable on the lock screen, so none of them names a place.

/** Returns the part of the ongoing notification that stays the same while the distance grows. */
export function buildOngoingLabels(
  lineState: ActiveLineStatus["state"],
  t: TFunction,
): Omit<OngoingNotification, "lineId" | "body"> {
  const commands: RecordingCommand[] = [lineState === "paused" ? "resume" : "pause", "end"];
  return {
    title: t(`recording.state.${lineState}`),
    channelName: t("notifications.recordingChannel"),
    actions: commands.map((command) => ({ command, label: t(`recording.command.${command}`) })),
  };
}

function describeAutoStop(autoStop: AutoStop, t: TFunction, formatter: Formatter): string {
  switch (autoStop.reason) {
    case "time":
      return t("notifications.autoStop.time", {
        duration: formatter.formatTimeSpan(autoStop.limitHours * HOUR_MS),
      });
    case "battery":
      return t("notifications.autoStop.battery", {
        level: formatter.formatPercent(autoStop.thresholdPercent),
      });
    case "home":
      return t("notifications.autoStop.home");
  }
}

export function buildAutoStopNotification(
  autoStop: AutoStop,
  t: TFunction,
  formatter: Formatter,
): NotificationText {
  return {
    title: t("timeline.boundary.lineEnd"),
    body: describeAutoStop(autoStop, t, formatter),
    channelName: t("notifications.autoStopChannel"),
  };
}
