import "@/dev/panel/control-panel.css";

import type { ReactElement } from "react";

import type { PanelSectionProps } from "@/dev/panel/controls";
import { DeviceSection } from "@/dev/panel/device-section";
import { HomeScreenSection } from "@/dev/panel/home-screen-section";
import { NotificationsSection } from "@/dev/panel/notifications-section";
import { RouteSection } from "@/dev/panel/route-section";
import { ScreenLockSection, SystemPrompt } from "@/dev/panel/screen-lock-section";
import { ShareSheetSection } from "@/dev/panel/share-sheet-section";
import { usePollingRender } from "@/dev/preview/use-polling-render";

export function ControlPanel({ session }: PanelSectionProps): ReactElement {
  const forceRender = usePollingRender();
  return (
    <>
      <aside className="control-panel" aria-label="Control panel" onChange={forceRender}>
        <RouteSection session={session} />
        <NotificationsSection session={session} />
        <ShareSheetSection session={session} />
        <DeviceSection session={session} />
        <HomeScreenSection session={session} />
        <ScreenLockSection session={session} />
      </aside>
      <SystemPrompt session={session} />
    </>
  );
}
