import type { Day } from "date-fns";
import { getCalendars, getLocales } from "expo-localization";
import { Appearance, I18nManager, Linking, Platform } from "react-native";

import type { DeviceLocale, SystemSettings } from "@/lib/services/system-settings";

function getLocale(): DeviceLocale {
  const locales = getLocales();
  const [{ regionCode, measurementSystem }] = locales;
  const [{ timeZone, uses24hourClock, firstWeekday }] = getCalendars();
  return {
    languageTags: locales.map((locale) => locale.languageTag),
    regionCode,
    timeZone,
    usesMiles: measurementSystem === "us" || measurementSystem === "uk",
    uses24HourClock: uses24hourClock ?? true,
    // expo-localization numbers the weekdays from 1 (Sunday).
    firstWeekday: ((firstWeekday ?? 2) - 1) as Day,
  };
}

export function createNativeSystemSettings(): SystemSettings {
  const isAndroid = Platform.OS === "android";
  return {
    getLocale,
    applyTheme: (theme) => Appearance.setColorScheme(theme === "system" ? "unspecified" : theme),
    applyDirection(direction) {
      I18nManager.allowRTL(direction === "rtl");
      I18nManager.forceRTL(direction === "rtl");
    },
    openAppSettings: () => Linking.openSettings(),
    // iOS has no public link to the Location Services switch.
    openLocationSettings: () =>
      isAndroid
        ? Linking.sendIntent("android.settings.LOCATION_SOURCE_SETTINGS")
        : Linking.openSettings(),
    openBatterySettings: isAndroid
      ? () => Linking.sendIntent("android.settings.IGNORE_BATTERY_OPTIMIZATION_SETTINGS")
      : null,
  };
}
