import type { i18n as I18n } from "i18next";

import { type AppLock, createAppLock } from "@/lib/app-lock/app-lock";
import { type Database, openDatabase } from "@/lib/database/database";
import { createI18n } from "@/lib/i18n/create-i18n";
import { createFormatterSelector, type Formatter } from "@/lib/i18n/formatter";
import { LANGUAGE_PROFILES } from "@/lib/i18n/languages";
import { logError } from "@/lib/logging/log-error";
import type { Recorder } from "@/lib/recording/recorder";
import { createStartFlow, type StartFlow } from "@/lib/recording/start-flow";
import { connectReminders } from "@/lib/reminders/connect-reminders";
import { connectRecorder } from "@/lib/runtime/connect-recorder";
import { readDeviceState, watchDeviceState } from "@/lib/runtime/device-state";
import type { DeviceServices } from "@/lib/services/device-services";
import { rollBackUncommittedSettings } from "@/lib/settings/settings-rollback";
import { buildInitialSettings } from "@/lib/settings/settings-schema";
import { readStoredSettings } from "@/lib/settings/settings-storage";
import { type AppStore, createStore, type RootState } from "@/lib/store/create-store";
import { observeStore } from "@/lib/store/observe-store";
import { connectSystemSurfaces } from "@/lib/system-surfaces/connect-system-surfaces";

export interface RuntimeCore {
  services: DeviceServices;
  database: Database;
  store: AppStore;
  i18n: I18n;
  selectFormatter(state: RootState): Formatter;
}

/** The app without its screens. It lives as long as the process, and works with no screen mounted. */
export interface AppRuntime extends RuntimeCore {
  recorder: Recorder;
  startFlow: StartFlow;
  appLock: AppLock;
}

function syncDisplaySettings({ services: { systemSettings }, store, i18n }: RuntimeCore): void {
  observeStore(store, (state) => state.settings.theme, systemSettings.applyTheme);
  observeStore(
    store,
    (state) => state.settings.language,
    (language) => {
      void i18n.changeLanguage(language);
      systemSettings.applyDirection(LANGUAGE_PROFILES[language].direction);
    },
  );
}

async function createRuntimeCore(services: DeviceServices): Promise<RuntimeCore> {
  const [database, device] = await Promise.all([
    openDatabase(services.sqlDatabase),
    readDeviceState(services),
  ]);
  const settings = await readStoredSettings(
    services.keyValueStore,
    buildInitialSettings(device.locale),
  );
  const store = createStore({ database, services }, settings, device);
  const i18n = createI18n(settings.language);
  return { services, database, store, i18n, selectFormatter: createFormatterSelector(i18n) };
}

export async function createAppRuntime(services: DeviceServices): Promise<AppRuntime> {
  // Both platforms restore a registered location task when the process starts.
  await services.locationProvider.stopUpdates().catch(logError);
  await services.fileService.clearTemporaryFiles().catch(logError);

  const core = await createRuntimeCore(services);
  await core.store.dispatch(rollBackUncommittedSettings()).catch(logError);
  syncDisplaySettings(core);
  watchDeviceState(services, core.store);
  const recorder = await connectRecorder(core);
  await connectReminders(core);
  const startFlow = createStartFlow(services, core.store, recorder);
  const runtime = { ...core, recorder, startFlow, appLock: createAppLock(core) };
  connectSystemSurfaces(runtime);
  return runtime;
}
