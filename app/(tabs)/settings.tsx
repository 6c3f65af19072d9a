import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { ReminderSettings } from "@/components/reminders/reminder-settings";
import { AboutSettings } from "@/components/settings/about-settings";
import { AutoStopSettings } from "@/components/settings/auto-stop-settings";
import { DisplaySettings } from "@/components/settings/display-settings";
import { PrivacySettings } from "@/components/settings/privacy-settings";
import { ScrollContent, TabScreen } from "@/components/ui/screen";

export default function SettingsRoute(): ReactElement {
  const { t } = useTranslation();
  return (
    <TabScreen title={t("tabs.settings")}>
      <ScrollContent>
        <DisplaySettings />
        <AutoStopSettings />
        <PrivacySettings />
        <ReminderSettings />
        <AboutSettings />
      </ScrollContent>
    </TabScreen>
  );
}
