import type { Day } from "date-fns";

import type { TextDirection } from "@/lib/i18n/languages";

export interface DeviceLocale {
  /** BCP 47 tags in the user's order of preference. */
  languageTags: string[];
  regionCode: string | null;
  timeZone: string | null;
  usesMiles: boolean;
  uses24HourClock: boolean;
  /** 0 is Sunday. */
  firstWeekday: Day;
}

export interface SystemSettings {
  getLocale(): DeviceLocale;
  /** Applies `theme` to native views, such as the keyboard and the share sheet. */
  applyTheme(theme: "light" | "dark" | "system"): void;
  /** Stores `direction` for native views, which read it at the next launch. */
  applyDirection(direction: TextDirection): void;
  openAppSettings(): Promise<void>;
  openLocationSettings(): Promise<void>;
  /** Null on platforms without per-app battery restrictions. */
  openBatterySettings: (() => Promise<void>) | null;
}
