/** Stages the routes of Timeline activities, with coordinates as integers of 10⁻⁷ degrees. */
import type { StagingRows } from "@/lib/database/import-staging";
import { E7_PER_DEGREE } from "@/lib/import/parsing/values";
import type { PathPoint } from "@/lib/import/types";
import type { SqlDatabase } from "@/lib/services/sql-database";
import { SECOND_MS } from "@/lib/time/durations";

/** `points` must not be empty. Google's coordinates have at most seven decimals, so none is lost. */
export function encodePath(points: readonly PathPoint[]): StagingRows["paths"] {
  const { t } = points[0];
  const latE7 = Math.round(points[0].lat * E7_PER_DEGREE);
  const lonE7 = Math.round(points[0].lon * E7_PER_DEGREE);
  return {
    t,
    latE7,
    lonE7,
    offsets: points.map((point) => [
      (point.t - t) / SECOND_MS,
      Math.round(point.lat * E7_PER_DEGREE) - latE7,
      Math.round(point.lon * E7_PER_DEGREE) - lonE7,
    ]),
  };
}

/** Decodes the staged paths into one table by time, without exact repeats. `ordinal` keeps the file's order. */
export async function poolPathPoints(database: SqlDatabase): Promise<void> {
  await database.runStatement(
    `INSERT OR IGNORE INTO staging.pathPoints (t, latE7, lonE7, ordinal)
     SELECT t + CAST(round((value ->> 0) * ${SECOND_MS}) AS INTEGER), latE7 + (value ->> 1), lonE7 + (value ->> 2), firstOrdinal + key
     FROM (
       SELECT *, sum(json_array_length(offsets)) OVER (ORDER BY rowid) - json_array_length(offsets) AS firstOrdinal
       FROM staging.paths
     ) CROSS JOIN json_each(offsets)`,
  );
}

/** `json` holds rows of `pathPoints` as `[t, latE7, lonE7]`. */
export function decodePathPoints(json: string): PathPoint[] {
  const tuples: number[][] = JSON.parse(json);
  return tuples.map((tuple) => ({
    t: tuple[0],
    lat: tuple[1] / E7_PER_DEGREE,
    lon: tuple[2] / E7_PER_DEGREE,
  }));
}

/** Turns the points of the staged path ranges into staged fixes, without their crossing to JavaScript again. */
export async function copyPathFixes(database: SqlDatabase): Promise<void> {
  await database.runStatement(
    `INSERT INTO staging.fixes (lineId, t, id, lat, lon)
     SELECT lineId, t, ordinal, latE7 / 1e7, lonE7 / 1e7
     FROM staging.pathRanges CROSS JOIN staging.pathPoints ON t BETWEEN firstMs AND lastMs`,
  );
}
