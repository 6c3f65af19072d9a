import type { ReactElement } from "react";

import {
  ActionButtons,
  CheckboxControl,
  PanelSection,
  type PanelSectionProps,
  SelectControl,
} from "@/dev/panel/controls";
import { resetDevice } from "@/dev/preview/device-persistence";
import { LOCATION_PERMISSIONS, NOTIFICATION_PERMISSIONS } from "@/dev/preview/url-options";

export function DeviceSection({ session }: PanelSectionProps): ReactElement {
  const { appLifecycle, hardware, locationProvider, notificationService, systemSettings } =
    session.device;
  return (
    <PanelSection title="Phone">
      <SelectControl
        label="Location permission"
        value={locationProvider.state.permission}
        options={LOCATION_PERMISSIONS}
        onChange={(permission) => (locationProvider.state.permission = permission)}
      />
      <SelectControl
        label="Notification permission"
        value={notificationService.state.permission}
        options={NOTIFICATION_PERMISSIONS}
        onChange={(permission) => (notificationService.state.permission = permission)}
      />
      <SelectControl
        label="Font scale"
        value={session.fontScale}
        options={[1, 1.3, 1.5, 2]}
        onChange={(fontScale) => (session.fontScale = fontScale)}
      />
      <label>
        Battery {hardware.batteryPercent}%
        <input
          type="range"
          value={hardware.batteryPercent ?? 0}
          onChange={({ target }) => (hardware.batteryPercent = target.valueAsNumber)}
        />
      </label>
      <CheckboxControl
        label="Location services"
        value={locationProvider.state.isServiceEnabled}
        onChange={(isEnabled) => (locationProvider.state.isServiceEnabled = isEnabled)}
      />
      <CheckboxControl
        label="Online"
        value={hardware.isOnline}
        onChange={(isOnline) => (hardware.isOnline = isOnline)}
      />
      <CheckboxControl
        label="Disk full"
        value={hardware.isDiskFull}
        onChange={(isFull) => (hardware.isDiskFull = isFull)}
      />
      <CheckboxControl
        label="App in background"
        value={appLifecycle.getState() === "background"}
        onChange={(isInBackground) =>
          appLifecycle.setState(isInBackground ? "background" : "active")
        }
      />
      {systemSettings.state.openedPage && (
        <p>The app opened the system {systemSettings.state.openedPage} settings.</p>
      )}
      <ActionButtons
        actions={{
          "Kill process": session.killAndRelaunch,
          "Empty install": () => resetDevice("empty"),
          "Sample history": () => resetDevice("sample"),
        }}
      />
    </PanelSection>
  );
}
