/** Stages the routes of Timeline activities, with coordinates as integers of 10⁻⁷ degrees. */
import type { StagingRows } from "@/lib/database/import-staging";
import { E7_PER_DEGREE } from "@/lib/import/parsing/values";
import type { PathPoint } from "@/lib/import/types";
import type { SqlDatabase } from "@/lib/services/sql-database";

/** SQLite finds an array element by counting from the start, so a long path is split. */
const MAX_ROW_POINT_COUNT = 64;

/** `points` must not be empty. Google's coordinates have at most seven decimals, so none is lost. */
function encodePathRow(points: readonly PathPoint[], firstOrdinal: number): StagingRows["paths"] {
  const { t } = points[0];
  const latE7 = Math.round(points[0].lat * E7_PER_DEGREE);
  const lonE7 = Math.round(points[0].lon * E7_PER_DEGREE);
  return {
    firstOrdinal,
    t,
    latE7,
    lonE7,
    timeOffsets: points.map((point) => point.t - t),
    latOffsets: points.map((point) => Math.round(point.lat * E7_PER_DEGREE) - latE7),
    lonOffsets: points.map((point) => Math.round(point.lon * E7_PER_DEGREE) - lonE7),
  };
}

export function encodePath(
  points: readonly PathPoint[],
  firstOrdinal: number,
): StagingRows["paths"][] {
  const rows: StagingRows["paths"][] = [];
  for (let index = 0; index < points.length; index += MAX_ROW_POINT_COUNT)
    rows.push(
      encodePathRow(points.slice(index, index + MAX_ROW_POINT_COUNT), firstOrdinal + index),
    );
  return rows;
}

/** Decodes the staged paths into one table by time, without exact repeats. `ordinal` keeps the file's order. */
export async function poolPathPoints(database: SqlDatabase): Promise<void> {
  await database.runStatement(
    `WITH parsedPaths AS MATERIALIZED (
       SELECT firstOrdinal, t, latE7, lonE7, timeOffsets, jsonb(latOffsets) AS latOffsets, jsonb(lonOffsets) AS lonOffsets
       FROM staging.paths
     )
     INSERT OR IGNORE INTO staging.pathPoints (t, latE7, lonE7, ordinal)
     SELECT t + value, latE7 + (latOffsets ->> key), lonE7 + (lonOffsets ->> key), firstOrdinal + key
     FROM parsedPaths CROSS JOIN json_each(timeOffsets)`,
  );
}

/** `json` holds the columns `t`, `latE7` and `lonE7` of `pathPoints` as three arrays. */
export function decodePathPoints(json: string): PathPoint[] {
  const [times, latsE7, lonsE7]: number[][] = JSON.parse(json);
  return times.map((t, index) => ({
    t,
    lat: latsE7[index] / E7_PER_DEGREE,
    lon: lonsE7[index] / E7_PER_DEGREE,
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
