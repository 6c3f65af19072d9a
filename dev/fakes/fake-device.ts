import type { DeviceServices } from "@/lib/services/device-services";
import type { SqlJsStatic } from "sql.js";

import { createFakeAppLifecycle, type FakeAppLifecycle } from "@/dev/fakes/fake-app-lifecycle";
import { createFakeAppSwitcher, type FakeAppSwitcher } from "@/dev/fakes/fake-app-switcher";
import { createFakeAuthenticator, type FakeAuthenticator } from "@/dev/fakes/fake-authenticator";
import { createFakeClock, type FakeClock } from "@/dev/fakes/fake-clock";
import type { FakeHardware } from "@/dev/fakes/fake-hardware";
import {
  createFakeLocationProvider,
  type FakeLocationProvider,
} from "@/dev/fakes/fake-location-provider";
import {
  createFakeNotificationService,
  type FakeNotificationService,
} from "@/dev/fakes/fake-notification-service";
import { createFakeProcess } from "@/dev/fakes/fake-process";
import {
  createFakeReminderScheduler,
  type FakeReminderScheduler,
} from "@/dev/fakes/fake-reminder-scheduler";
import {
  createFakeSystemSettings,
  type FakeSystemSettings,
} from "@/dev/fakes/fake-system-settings";
import {
  createFakeSystemSurfaces,
  type FakeSystemSurfaces,
} from "@/dev/fakes/fake-system-surfaces";
import { createFakeTileSource, type FakeTileSource } from "@/dev/fakes/fake-tile-source";
import { createFakeUptimeClock, type FakeUptimeClock } from "@/dev/fakes/fake-uptime-clock";
import { createMemoryFileService, type MemoryFileService } from "@/dev/fakes/memory-file-service";
import {
  createMemoryKeyValueStore,
  type MemoryKeyValueStore,
} from "@/dev/fakes/memory-key-value-store";
import { createMemorySqlDatabase, type MemorySqlDatabase } from "@/dev/fakes/memory-sql-database";

/** A phone for the dev entry, the tests and the benchmarks. */
export interface FakeDevice extends DeviceServices {
  appLifecycle: FakeAppLifecycle;
  appSwitcher: FakeAppSwitcher;
  authenticator: FakeAuthenticator;
  clock: FakeClock;
  fileService: MemoryFileService;
  keyValueStore: MemoryKeyValueStore;
  locationProvider: FakeLocationProvider;
  notificationService: FakeNotificationService;
  reminderScheduler: FakeReminderScheduler;
  sqlDatabase: MemorySqlDatabase;
  systemSettings: FakeSystemSettings;
  systemSurfaces: FakeSystemSurfaces;
  tileSource: FakeTileSource;
  uptimeClock: FakeUptimeClock;
  hardware: FakeHardware;
  killProcess(): void;
}

export interface DeviceSnapshot {
  nowMs: number;
  databaseBytes?: Uint8Array;
  keyValueItems?: Map<string, string>;
}

export function createFakeDevice(sqlJs: SqlJsStatic, snapshot: DeviceSnapshot): FakeDevice {
  const hardware: FakeHardware = { batteryPercent: 80, isDiskFull: false, isOnline: true };
  const appProcess = createFakeProcess();
  const appLifecycle = createFakeAppLifecycle(appProcess);
  const clock = createFakeClock(appProcess, appLifecycle, snapshot.nowMs);
  const uptimeClock = createFakeUptimeClock(clock);
  return {
    appLifecycle,
    appSwitcher: createFakeAppSwitcher(),
    authenticator: createFakeAuthenticator(appLifecycle),
    batteryMonitor: { getLevelPercent: async () => hardware.batteryPercent },
    clock,
    fileService: createMemoryFileService(hardware),
    haptics: { playFeedback: () => undefined },
    keyValueStore: createMemoryKeyValueStore(hardware, snapshot.keyValueItems),
    locationProvider: createFakeLocationProvider(appProcess, appLifecycle),
    notificationService: createFakeNotificationService(appProcess),
    reminderScheduler: createFakeReminderScheduler(appProcess, appLifecycle),
    sqlDatabase: createMemorySqlDatabase(sqlJs, hardware, snapshot.databaseBytes),
    systemSettings: createFakeSystemSettings(),
    systemSurfaces: createFakeSystemSurfaces(appProcess, appLifecycle, uptimeClock),
    tileSource: createFakeTileSource(hardware),
    uptimeClock,
    hardware,
    killProcess: appProcess.kill,
  };
}
