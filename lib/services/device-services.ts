import type { AppLifecycle } from "@/lib/services/app-lifecycle";
import type { AppSwitcher } from "@/lib/services/app-switcher";
import type { Authenticator } from "@/lib/services/authenticator";
import type { BatteryMonitor } from "@/lib/services/battery-monitor";
import type { Clock } from "@/lib/services/clock";
import type { FileService } from "@/lib/services/file-service";
import type { Haptics } from "@/lib/services/haptics";
import type { KeyValueStore } from "@/lib/services/key-value-store";
import type { LocationProvider } from "@/lib/services/location-provider";
import type { NotificationService } from "@/lib/services/notification-service";
import type { ReminderScheduler } from "@/lib/services/reminder-scheduler";
import type { SqlDatabase } from "@/lib/services/sql-database";
import type { SystemSettings } from "@/lib/services/system-settings";
import type { SystemSurfaces } from "@/lib/services/system-surfaces";
import type { TileSource } from "@/lib/services/tile-source";
import type { UptimeClock } from "@/lib/services/uptime-clock";

/** Everything that the app needs from the device. An entry point supplies the implementations. */
export interface DeviceServices {
  appLifecycle: AppLifecycle;
  appSwitcher: AppSwitcher;
  authenticator: Authenticator;
  batteryMonitor: BatteryMonitor;
  clock: Clock;
  fileService: FileService;
  haptics: Haptics;
  keyValueStore: KeyValueStore;
  locationProvider: LocationProvider;
  notificationService: NotificationService;
  reminderScheduler: ReminderScheduler;
  sqlDatabase: SqlDatabase;
  systemSettings: SystemSettings;
  systemSurfaces: SystemSurfaces;
  tileSource: TileSource;
  uptimeClock: UptimeClock;
}
