import "@/dev/panel/system-prompt.css";

import { MINUTE_MS } from "@/lib/time/durations";
import type { ReactElement } from "react";

import {
  ActionButtons,
  CheckboxControl,
  PanelSection,
  type PanelSectionProps,
} from "@/dev/panel/controls";

/** Outside the panel, so that it can also be answered in a window too narrow to show the panel. */
export function SystemPrompt({ session }: PanelSectionProps): ReactElement | null {
  const { state, answerPrompt } = session.device.authenticator;
  if (state.openPrompt === null) return null;
  return (
    <div role="alertdialog" aria-label="System prompt" className="system-prompt">
      <strong dir="auto">{state.openPrompt.message}</strong>
      <ActionButtons
        actions={{
          "Touch the sensor": () => answerPrompt(true),
          [state.openPrompt.cancelLabel]: () => answerPrompt(false),
        }}
      />
    </div>
  );
}

export function ScreenLockSection({ session }: PanelSectionProps): ReactElement {
  const { appLifecycle, appSwitcher, authenticator } = session.device;

  async function leaveAndReturn(): Promise<void> {
    appLifecycle.setState("background");
    await session.simulator.advanceTime(MINUTE_MS);
    appLifecycle.setState("active");
  }

  return (
    <PanelSection title="Screen lock">
      <CheckboxControl
        label="Phone has a screen lock"
        value={authenticator.state.hasScreenLock}
        onChange={(hasScreenLock) => (authenticator.state.hasScreenLock = hasScreenLock)}
      />
      {appSwitcher.state.isSnapshotHidden && <p>The app switcher hides the app’s content.</p>}
      <ActionButtons actions={{ "Leave for a minute": leaveAndReturn }} />
    </PanelSection>
  );
}
