import { z } from "zod";

import type { KeyValueStore } from "@/lib/services/key-value-store";
import { type Settings, settingsSchema } from "@/lib/settings/settings-schema";

const STORAGE_KEY = "settings";
const FORMAT_VERSION = 1;

const envelopeSchema = z.object({ settings: z.record(z.string(), z.unknown()) });

function parseStoredFields(json: string): Record<string, unknown> {
  try {
    return envelopeSchema.parse(JSON.parse(json)).settings;
  } catch {
    return {};
  }
}

/** A missing or invalid field takes its value from `defaults` and leaves the other fields intact. */
export async function readStoredSettings(
  store: KeyValueStore,
  defaults: Settings,
): Promise<Settings> {
  const json = await store.getItem(STORAGE_KEY);
  if (json === null) return defaults;
  const storedFields = parseStoredFields(json);
  const validEntries = Object.entries(settingsSchema.shape).flatMap(([field, fieldSchema]) => {
    const result = fieldSchema.safeParse(storedFields[field]);
    return result.success ? [[field, result.data]] : [];
  });
  return { ...defaults, ...Object.fromEntries(validEntries) };
}

export function writeStoredSettings(
  store: KeyValueStore,
  settings: Partial<Settings>,
): Promise<void> {
  return store.setItem(STORAGE_KEY, JSON.stringify({ version: FORMAT_VERSION, settings }));
}
