import { logError } from "@/lib/logging/log-error";
import type { RuntimeCore } from "@/lib/runtime/app-runtime";
import type { LifecycleState } from "@/lib/services/app-lifecycle";
import { lockNoticeChanged, type LockStatus, lockStatusChanged } from "@/lib/store/app-lock-slice";
import { todayRequested } from "@/lib/store/navigation-slice";
import { changeSettings } from "@/lib/store/settings-slice";
import { SECOND_MS } from "@/lib/time/durations";

const BACKGROUND_TIMEOUT_MS = 30 * SECOND_MS;

export interface AppLock {
  /** Shows the system prompt, and unlocks the app if it succeeds. */
  requestUnlock(): Promise<void>;
  /** Changes the `lockOn` setting after a successful prompt. Rejects if it cannot be stored. */
  setEnabled(isEnabled: boolean): Promise<void>;
}

export function createAppLock({ services, store, i18n }: RuntimeCore): AppLock {
  const { appLifecycle, authenticator, uptimeClock } = services;
  /** In uptime, so that setting the date back cannot shorten the time in the background. */
  let backgroundStartMs: number | null = null;

  const getStatus = (): LockStatus => store.getState().appLock.status;
  const setStatus = (status: LockStatus): void => void store.dispatch(lockStatusChanged(status));

  async function promptOwner(purpose: "unlock" | "enable" | "disable"): Promise<boolean> {
    try {
      return await authenticator.authenticateOwner({
        message: i18n.t(`appLock.prompt.${purpose}`),
        cancelLabel: i18n.t("common.cancel"),
      });
    } catch (error) {
      logError(error);
      return false;
    }
  }

  function completeUnlock(): void {
    store.dispatch(todayRequested("fromTabs"));
    setStatus(appLifecycle.getState() === "active" ? "unlocked" : "covered");
  }

  async function requestUnlock(): Promise<void> {
    setStatus("prompting");
    if (!(await authenticator.hasScreenLock())) {
      // No prompt can succeed any more, and removing the screen lock required its credential.
      await store.dispatch(changeSettings({ lockOn: false })).catch(logError);
      store.dispatch(lockNoticeChanged("screenLockRemoved"));
      return completeUnlock();
    }
    const isOwner = await promptOwner("unlock");
    // Android's PIN screen sends the app to the background; that time must not lock it again.
    if (backgroundStartMs !== null) backgroundStartMs = uptimeClock.getUptimeMs();
    if (isOwner) completeUnlock();
    else if (getStatus() === "prompting") setStatus("failed");
  }

  function handleActivation(): void {
    const backgroundMs =
      backgroundStartMs === null ? 0 : uptimeClock.getUptimeMs() - backgroundStartMs;
    const hasTimedOut = store.getState().settings.lockOn && backgroundMs >= BACKGROUND_TIMEOUT_MS;
    backgroundStartMs = null;
    if (getStatus() === "prompting") return;
    if (hasTimedOut || getStatus() === "locked") requestUnlock().catch(logError);
    else if (getStatus() === "covered") setStatus("unlocked");
  }

  function handleLifecycleState(state: LifecycleState): void {
    if (state === "active") return handleActivation();
    if (state === "background") backgroundStartMs ??= uptimeClock.getUptimeMs();
    // Covering only on return would show the last frame until JavaScript has rendered again.
    if (store.getState().settings.lockOn && getStatus() === "unlocked") setStatus("covered");
  }

  if (!store.getState().settings.lockOn) setStatus("unlocked");
  appLifecycle.subscribeToState(handleLifecycleState);
  handleLifecycleState(appLifecycle.getState());

  return {
    requestUnlock,
    async setEnabled(isEnabled) {
      const hasScreenLock = await authenticator.hasScreenLock();
      if (isEnabled && !hasScreenLock) store.dispatch(lockNoticeChanged("screenLockRequired"));
      else if (!hasScreenLock || (await promptOwner(isEnabled ? "enable" : "disable")))
        await store.dispatch(changeSettings({ lockOn: isEnabled }));
    },
  };
}
