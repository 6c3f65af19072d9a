import type { Purpose, ResolvedTrip, TimeRange } from "@/lib/domain/types";
import { METERS_PER_UNIT } from "@/lib/geo/distance";
import type { SqlDatabase } from "@/lib/services/sql-database";
import type { Settings } from "@/lib/settings/settings-schema";

/** `suggested` selects the trips of another mode that look like drives. */
export type MileageFilter = "all" | "unmarked" | "suggested";
export type PurposeGroup = Purpose | "unmarked";

interface MileageScope {
  range: TimeRange;
  rateUnit: Settings["rateUnit"];
}

export interface MileageTrip extends Omit<ResolvedTrip, "hidden"> {
  /** The distance in hundredths of the rate unit. */
  distanceHundredths: number;
}

/** The `distanceHundredths` of every visible drive, by purpose. */
interface DriveSummary extends Record<PurposeGroup, number[]> {
  suggestedDriveCount: number;
}

const FILTER_CONDITIONS: Record<MileageFilter, string> = {
  all: "mode = 'vehicle'",
  unmarked: "mode = 'vehicle' AND purpose IS NULL",
  // The first term spares drives the lookup of a suggestion.
  suggested: "mode <> 'vehicle' AND suggestedMode = 'vehicle'",
};
const TRIPS_IN_RANGE = "visibleTrips WHERE startAt >= ?1 AND startAt < ?2";
const DISTANCE_HUNDREDTHS = "CAST(distanceM * 100 / ?3 + 0.5 AS INTEGER)";
const NO_LIMIT = -1;

/** Reads the trips of `range` in one scan. */
export async function summarizeDrives(
  database: SqlDatabase,
  { range, rateUnit }: MileageScope,
): Promise<DriveSummary> {
  const listDistances = (purposeSql: string): string =>
    `json_group_array(${DISTANCE_HUNDREDTHS}) FILTER (WHERE purpose IS ${purposeSql} AND ${FILTER_CONDITIONS.all})`;
  // One JSON value is decoded several times faster than thousands of rows.
  const [{ json }] = await database.queryRows<{ json: string }>(
    `SELECT json_object(
       'business', ${listDistances("'business'")},
       'personal', ${listDistances("'personal'")},
       'unmarked', ${listDistances("NULL")},
       'suggestedDriveCount', count(*) FILTER (WHERE ${FILTER_CONDITIONS.suggested})
     ) AS json
     FROM ${TRIPS_IN_RANGE}`,
    [range.startMs, range.endMs, METERS_PER_UNIT[rateUnit]],
  );
  return JSON.parse(json);
}

/** Returns the newest `limit` visible trips that match `filter`, newest first. */
export function listMileageTrips(
  database: SqlDatabase,
  { range, rateUnit }: MileageScope,
  filter: MileageFilter,
  limit: number = NO_LIMIT,
): Promise<MileageTrip[]> {
  return database.queryRows<MileageTrip>(
    `SELECT *, ${DISTANCE_HUNDREDTHS} AS distanceHundredths
     FROM ${TRIPS_IN_RANGE} AND ${FILTER_CONDITIONS[filter]} ORDER BY startAt DESC LIMIT ?4`,
    [range.startMs, range.endMs, METERS_PER_UNIT[rateUnit], limit],
  );
}
