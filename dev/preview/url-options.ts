import { settingsSchema } from "@/lib/settings/settings-schema";
import { z } from "zod";

import { AUTHENTICATION_RESPONSES } from "@/dev/fakes/fake-authenticator";
import { ITINERARY_NAMES } from "@/dev/simulation/sample-itineraries";

export const LOCATION_PERMISSIONS = [
  "granted",
  "undetermined",
  "denied",
  "blocked",
  "approximate",
] as const;
export const NOTIFICATION_PERMISSIONS = ["granted", "undetermined", "denied", "blocked"] as const;

const urlOptionsSchema = z.object({
  /** Ignores the phone saved in the browser, and saves nothing. */
  history: z.enum(["sample", "empty"]).optional(),
  now: z.coerce.date().optional(),
  language: settingsSchema.shape.language.optional(),
  theme: settingsSchema.shape.theme.optional(),
  /** Any other settings, as JSON. */
  settings: z
    .string()
    .transform((json): unknown => JSON.parse(json))
    .pipe(settingsSchema.partial())
    .optional(),
  route: z.enum(ITINERARY_NAMES).default("errands"),
  speed: z.coerce.number().min(0).default(60),
  permission: z.enum(LOCATION_PERMISSIONS).default("granted"),
  notifications: z.enum(NOTIFICATION_PERMISSIONS).default("granted"),
  screenLock: z.stringbool().default(true),
  /** How each prompt of the app lock ends. */
  authentication: z.enum(AUTHENTICATION_RESPONSES).default("manual"),
  locationServices: z.stringbool().default(true),
  battery: z.coerce.number().min(0).max(100).default(80),
  online: z.stringbool().default(true),
  background: z.stringbool().default(false),
  fontScale: z.coerce.number().min(1).max(2).default(1),
});

export type UrlOptions = z.infer<typeof urlOptionsSchema>;

export function parseUrlOptions(search: string): UrlOptions {
  return urlOptionsSchema.parse(Object.fromEntries(new URLSearchParams(search)));
}
