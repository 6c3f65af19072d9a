import { openDatabase } from "@/lib/database/database";
import { launchRuntime, type RuntimeLoader } from "@/lib/runtime/runtime-loader";
import { buildInitialSettings, type Settings } from "@/lib/settings/settings-schema";
import { readStoredSettings, writeStoredSettings } from "@/lib/settings/settings-storage";
import { changeSettings } from "@/lib/store/settings-slice";
import { set } from "date-fns/set";
import { Asset } from "expo-asset";
import initSqlJs from "sql.js";
import sqlWasmAsset from "sql.js/dist/sql-wasm-browser.wasm";

import { createFakeDevice, type FakeDevice } from "@/dev/fakes/fake-device";
import { chooseBrowserFiles } from "@/dev/preview/browser-files";
import { loadSavedDevice, startSavingDevice } from "@/dev/preview/device-persistence";
import type { UrlOptions } from "@/dev/preview/url-options";
import { createRouteSimulator, type RouteSimulator } from "@/dev/simulation/route-simulator";
import { storeSampleHistory } from "@/dev/simulation/sample-history";

const FRAME_INTERVAL_MS = 250;
/** Late enough for the sample morning to have ended, and early enough for a simulated afternoon. */
const DEFAULT_TIME_OF_DAY = { hours: 13, minutes: 12, seconds: 0, milliseconds: 0 };
const SAMPLE_SETTINGS = { mileageRate: "0.30", currencyLabel: "€" };

/** The fake phone and the app that runs on it. Browser tests reach it as `window.devSession`. */
export interface DevSession {
  device: FakeDevice;
  simulator: RouteSimulator;
  runtimeLoader: RuntimeLoader;
  launchCount: number;
  fontScale: number;
  applySettings(changes: Partial<Settings>): Promise<void>;
  killAndRelaunch(): void;
}

async function createDevice(options: UrlOptions): Promise<FakeDevice> {
  const sqlJs = await initSqlJs({ locateFile: () => Asset.fromModule(sqlWasmAsset).uri });
  const savedDevice = options.history ?? (await loadSavedDevice());
  if (typeof savedDevice === "object") return createFakeDevice(sqlJs, savedDevice);

  const nowMs = (options.now ?? set(new Date(), DEFAULT_TIME_OF_DAY)).getTime();
  const device = createFakeDevice(sqlJs, { nowMs });
  if (savedDevice === "sample") {
    await storeSampleHistory(await openDatabase(device.sqlDatabase), nowMs);
    await writeStoredSettings(device.keyValueStore, SAMPLE_SETTINGS);
  }
  return device;
}

async function applyOptions(device: FakeDevice, options: UrlOptions): Promise<void> {
  device.locationProvider.state.permission = options.permission;
  device.locationProvider.state.isServiceEnabled = options.locationServices;
  device.notificationService.state.permission = options.notifications;
  device.authenticator.state.hasScreenLock = options.screenLock;
  device.authenticator.state.promptResponse = options.authentication;
  device.hardware.batteryPercent = options.battery;
  device.hardware.isOnline = options.online;
  device.appLifecycle.setState(options.background ? "background" : "active");

  const settings = await readStoredSettings(
    device.keyValueStore,
    buildInitialSettings(device.systemSettings.getLocale()),
  );
  const { language = settings.language, theme = settings.theme } = options;
  await writeStoredSettings(device.keyValueStore, {
    ...settings,
    language,
    theme,
    ...options.settings,
  });
}

export async function startDevSession(options: UrlOptions): Promise<DevSession> {
  const device = await createDevice(options);
  await applyOptions(device, options);
  device.fileService.state.chooseFiles = chooseBrowserFiles;
  if (!options.history) startSavingDevice(device);

  const simulator = createRouteSimulator(device, { route: options.route, speed: options.speed });
  setInterval(() => void simulator.playFrame(FRAME_INTERVAL_MS), FRAME_INTERVAL_MS);

  const session: DevSession = {
    device,
    simulator,
    runtimeLoader: launchRuntime(device),
    launchCount: 1,
    fontScale: options.fontScale,
    async applySettings(changes) {
      const { store } = await session.runtimeLoader.loadRuntime();
      // Lets a browser test switch the language while it shows the full-disk state.
      const { isDiskFull } = device.hardware;
      device.hardware.isDiskFull = false;
      const saving = store.dispatch(changeSettings(changes));
      device.hardware.isDiskFull = isDiskFull;
      await saving;
    },
    killAndRelaunch() {
      device.killProcess();
      session.runtimeLoader = launchRuntime(device);
      session.launchCount += 1;
    },
  };
  return session;
}
