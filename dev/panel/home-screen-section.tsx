import { type ReactElement, useState } from "react";

import { SURFACE_NAMES, type SurfaceName } from "@/dev/fakes/fake-system-surfaces";
import {
  ActionButtons,
  CheckboxControl,
  PanelSection,
  type PanelSectionProps,
} from "@/dev/panel/controls";
import { NotificationCard } from "@/dev/panel/notifications-section";

const SURFACE_TITLES: Record<SurfaceName, string> = {
  widget: "Widget",
  tile: "Tile",
  shortcut: "Shortcut",
};

export function HomeScreenSection({ session }: PanelSectionProps): ReactElement | null {
  const { systemSurfaces, reminderScheduler, killProcess } = session.device;
  const [isColdStart, setIsColdStart] = useState(false);
  const { content } = systemSurfaces.state;
  const { times, text: reminderText } = reminderScheduler.state;
  if (content === null) return null;

  function tapSurface(surface: SurfaceName): void {
    if (isColdStart) killProcess();
    systemSurfaces.tapSurface(surface);
    if (isColdStart) session.killAndRelaunch();
  }

  const surfaceActions = SURFACE_NAMES.map((surface) => [
    `${SURFACE_TITLES[surface]}: ${content.labels[systemSurfaces.getCommand(surface)]}`,
    () => tapSurface(surface),
  ]);
  return (
    <PanelSection title="Home screen">
      <NotificationCard title="Widget and tile" body={content.labels[content.state]}>
        <ActionButtons actions={Object.fromEntries(surfaceActions)} />
      </NotificationCard>
      <CheckboxControl
        label="Tap from a cold start"
        value={isColdStart}
        onChange={setIsColdStart}
      />
      {reminderText && times.length > 0 && (
        <NotificationCard {...reminderText}>
          <p>Scheduled per week: {times.length}</p>
          <ActionButtons actions={{ "Tap reminder": reminderScheduler.tapReminder }} />
        </NotificationCard>
      )}
    </PanelSection>
  );
}
