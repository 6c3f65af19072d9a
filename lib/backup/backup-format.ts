/** A backup is JSON Lines: a header, batches of rows, then a trailer. See docs/file-formats.md. */
import { z } from "zod";

import { HISTORY_TABLES, RECORD_TABLES, type RecordTable } from "@/lib/database/history-tables";
import { MAX_PLACE_RADIUS_M, MIN_PLACE_RADIUS_M } from "@/lib/domain/places";
import { END_REASONS, MODES, PLACE_CATEGORIES, PURPOSES } from "@/lib/domain/types";
import { settingsSchema } from "@/lib/settings/settings-schema";

export const BACKUP_FORMAT_NAME = "metromio-backup";
export const BACKUP_VERSION = 1;

/** The range of a JavaScript `Date`. */
export const MAX_TIME_MS = 8.64e15;

const id = z.string().min(1);
const time = z.number().min(-MAX_TIME_MS).max(MAX_TIME_MS);
const latitude = z.number().min(-90).max(90);
const longitude = z.number().min(-180).max(180);
const quantity = z.number().min(0);
const mode = z.enum(MODES);
const userEdits = { note: z.string().nullable(), hidden: z.literal([0, 1]) };

/** Consent to download map tiles belongs to a device, so a backup neither holds nor sets it. */
export const backupSettingsSchema = settingsSchema.omit({ streetMapConsented: true }).partial();
export type BackupSettings = z.infer<typeof backupSettingsSchema>;

/** The part of the header that every version shares. */
export const signatureSchema = z.object({
  format: z.literal(BACKUP_FORMAT_NAME),
  version: z.unknown().optional(),
});

export const headerSchema = z.object({ createdAt: time, settings: backupSettingsSchema });
export type BackupHeader = z.infer<typeof headerSchema>;

const uncheckedRows = z.custom<unknown[]>(Array.isArray);

export const batchSchema = z.discriminatedUnion("table", [
  z.object({ table: z.enum(RECORD_TABLES), rows: uncheckedRows }),
  z.object({ table: z.literal("fixes"), lineId: id, rows: uncheckedRows }),
]);

export const trailerSchema = z.object({ rowCounts: z.record(z.enum(HISTORY_TABLES), z.int()) });
export type RowCounts = z.infer<typeof trailerSchema>["rowCounts"];

export function createZeroRowCounts(): RowCounts {
  return { places: 0, lines: 0, pauses: 0, stays: 0, trips: 0, importBatches: 0, fixes: 0 };
}

/** The keys of each schema are the columns of its table. */
export const ROW_SCHEMAS = {
  places: z.object({
    id,
    name: z.string().nullable(),
    category: z.enum(PLACE_CATEGORIES),
    lat: latitude,
    lon: longitude,
    radiusM: z.number().min(MIN_PLACE_RADIUS_M).max(MAX_PLACE_RADIUS_M),
    createdAt: time,
  }),
  lines: z
    .object({
      id,
      startedAt: time,
      endedAt: time.nullable(),
      state: z.enum(["recording", "paused", "ended"]),
      endReason: z.enum(END_REASONS).nullable(),
      distanceM: quantity,
    })
    .refine(
      (line) => (line.state === "ended") === (line.endedAt !== null),
      "endedAt must be null unless state is ended",
    ),
  pauses: z.object({ lineId: id, startAt: time, endAt: time.nullable() }),
  stays: z.object({
    id,
    lineId: id,
    placeId: id,
    arrivedAt: time,
    leftAt: time.nullable(),
    lat: latitude,
    lon: longitude,
    ...userEdits,
  }),
  trips: z.object({
    id,
    lineId: id,
    fromStayId: id.nullable(),
    toStayId: id.nullable(),
    startPlaceId: id.nullable(),
    endPlaceId: id.nullable(),
    startAt: time,
    endAt: time,
    startLat: latitude,
    startLon: longitude,
    endLat: latitude,
    endLon: longitude,
    distanceM: quantity,
    movingS: quantity,
    maxSpeedMps: quantity,
    modeGuess: mode,
    modeHint: mode.nullable(),
    modeUser: mode.nullable(),
    ...userEdits,
    purpose: z.enum(PURPOSES).nullable(),
  }),
  importBatches: z.object({
    id,
    source: z.enum(["gpx", "timeline"]),
    importedAt: time,
    added: quantity,
    skipped: quantity,
  }),
} satisfies Record<RecordTable, z.ZodObject>;
