import { z } from "zod";

import { LANGUAGE_CODES, matchLanguage } from "@/lib/i18n/languages";
import type { DeviceLocale } from "@/lib/services/system-settings";

const MIN_AUTO_STOP_BATTERY_PERCENT = 5;
const MAX_AUTO_STOP_BATTERY_PERCENT = 50;
export const MAX_MILEAGE_RATE = 100;
export const MAX_CURRENCY_LABEL_LENGTH = 8;
/** iOS keeps 64 pending notifications, and a reminder takes up to seven. */
export const MAX_REMINDER_COUNT = 9;

const reminderSchema = z.object({
  /** Local time as `HH:mm`. */
  time: z.string().regex(/^([01]\d|2[0-3]):[0-5]\d$/),
  /** 0 is Sunday. */
  days: z.array(z.int().min(0).max(6)).min(1).max(7),
});

export const settingsSchema = z.object({
  units: z.enum(["km", "mi"]),
  clock: z.enum(["h12", "h24"]),
  theme: z.enum(["light", "dark", "system"]),
  language: z.enum(LANGUAGE_CODES),
  lockOn: z.boolean(),
  autoStopHours: z.number().positive().nullable(),
  autoStopBattery: z
    .int()
    .min(MIN_AUTO_STOP_BATTERY_PERCENT)
    .max(MAX_AUTO_STOP_BATTERY_PERCENT)
    .nullable(),
  stopAtHome: z.boolean(),
  streetMapOn: z.boolean(),
  /** Whether the user has accepted the tile download dialog on this device. */
  streetMapConsented: z.boolean(),
  /** A decimal string with up to three fraction digits. */
  mileageRate: z
    .string()
    .regex(/^\d+(\.\d{1,3})?$/)
    .refine((rate) => Number(rate) <= MAX_MILEAGE_RATE)
    .nullable(),
  rateUnit: z.enum(["km", "mi"]),
  currencyLabel: z.string().min(1).max(MAX_CURRENCY_LABEL_LENGTH).nullable(),
  reminders: z.array(reminderSchema).max(MAX_REMINDER_COUNT),
});

export type Settings = z.infer<typeof settingsSchema>;
export type Reminder = z.infer<typeof reminderSchema>;

export function buildInitialSettings(locale: DeviceLocale): Settings {
  const units = locale.usesMiles ? "mi" : "km";
  return {
    units,
    clock: locale.uses24HourClock ? "h24" : "h12",
    theme: "system",
    language: matchLanguage(locale.languageTags),
    lockOn: false,
    autoStopHours: null,
    autoStopBattery: null,
    stopAtHome: false,
    streetMapOn: false,
    streetMapConsented: false,
    mileageRate: null,
    rateUnit: units,
    currencyLabel: null,
    reminders: [],
  };
}
