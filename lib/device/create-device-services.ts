import AsyncStorage from "@react-native-async-storage/async-storage";

import { createExpoAppSwitcher } from "@/lib/device/expo-app-switcher";
import { createExpoAuthenticator } from "@/lib/device/expo-authenticator";
import { createExpoBatteryMonitor } from "@/lib/device/expo-battery-monitor";
import { createExpoFileService } from "@/lib/device/expo-file-service";
import { createExpoHaptics } from "@/lib/device/expo-haptics";
import { createExpoLocationProvider } from "@/lib/device/expo-location-provider";
import { createExpoNotificationService } from "@/lib/device/expo-notification-service";
import { createExpoReminderScheduler } from "@/lib/device/expo-reminder-scheduler";
import { createExpoSqlDatabase } from "@/lib/device/expo-sql-database";
import { createExpoTileSource } from "@/lib/device/expo-tile-source";
import { createNativeAppLifecycle } from "@/lib/device/native-app-lifecycle";
import { createNativeSystemSettings } from "@/lib/device/native-system-settings";
import { createNativeSystemSurfaces } from "@/lib/device/native-system-surfaces";
import { createNativeUptimeClock } from "@/lib/device/native-uptime-clock";
import { createSystemClock } from "@/lib/device/system-clock";
import type { DeviceServices } from "@/lib/services/device-services";

export function createDeviceServices(): DeviceServices {
  return {
    appLifecycle: createNativeAppLifecycle(),
    appSwitcher: createExpoAppSwitcher(),
    authenticator: createExpoAuthenticator(),
    batteryMonitor: createExpoBatteryMonitor(),
    clock: createSystemClock(),
    fileService: createExpoFileService(),
    haptics: createExpoHaptics(),
    keyValueStore: AsyncStorage,
    locationProvider: createExpoLocationProvider(),
    notificationService: createExpoNotificationService(),
    reminderScheduler: createExpoReminderScheduler(),
    sqlDatabase: createExpoSqlDatabase(),
    systemSettings: createNativeSystemSettings(),
    systemSurfaces: createNativeSystemSurfaces(),
    tileSource: createExpoTileSource(),
    uptimeClock: createNativeUptimeClock(),
  };
}
