import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Banner } from "@/components/ui/banner";
import { useAppDispatch, useAppSelector, useRuntime } from "@/hooks/use-runtime";
import { requestReminderPermission } from "@/lib/store/reminders-slice";

export function NotificationsOffBanner({
  hasReminders,
}: {
  hasReminders: boolean;
}): ReactElement | null {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { openAppSettings } = useRuntime().services.systemSettings;
  const permission = useAppSelector((state) => state.reminders.notificationPermission);
  if (permission === "granted" || (permission === "undetermined" && !hasReminders)) return null;

  // iOS lists notifications in an app's settings only after its first prompt.
  const action =
    permission === "undetermined"
      ? { label: t("recording.turnOn"), onPress: () => dispatch(requestReminderPermission()) }
      : { label: t("common.openSettings"), onPress: openAppSettings };
  return (
    <Banner
      icon="bell-off-outline"
      tone={hasReminders ? "warning" : "neutral"}
      message={t("reminders.notificationsOff")}
      actions={[action]}
    />
  );
}
