import { type LanguageCode, matchLanguage } from "@/lib/i18n/languages";
import { logError } from "@/lib/logging/log-error";
import { type AppRuntime, createAppRuntime } from "@/lib/runtime/app-runtime";
import type { DeviceServices } from "@/lib/services/device-services";

export interface RuntimeLoader {
  /** Resolves to the one runtime of the process. After a failure, the next call tries again. */
  loadRuntime(): Promise<AppRuntime>;
  /** For the error screen, which appears before the settings are known. */
  deviceLanguage: LanguageCode;
}

/** Begins to create the runtime at once, because a headless launch never mounts a screen. */
export function launchRuntime(services: DeviceServices): RuntimeLoader {
  let runtimePromise: Promise<AppRuntime> | null = null;

  function loadRuntime(): Promise<AppRuntime> {
    runtimePromise ??= createAppRuntime(services).catch((error: unknown) => {
      runtimePromise = null;
      throw error;
    });
    return runtimePromise;
  }

  const firstAttempt = loadRuntime().then(() => undefined, logError);
  // Keeps a headless process awake until the restored task is stopped and its line is closed.
  services.locationProvider.subscribeToFixes(() => firstAttempt);
  services.notificationService.subscribeToActions(() => firstAttempt);
  return {
    loadRuntime,
    deviceLanguage: matchLanguage(services.systemSettings.getLocale().languageTags),
  };
}
