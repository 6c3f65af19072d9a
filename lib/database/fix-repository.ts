import type { Coordinate, Fix, RawFix } from "@/lib/domain/types";
import type { SqlDatabase } from "@/lib/services/sql-database";

/**
 * Inserts `fixes` with consecutive ids from `firstId`.
 * They travel as one JSON parameter, so a batch of any size is one native call.
 */
export async function insertFixes(
  database: SqlDatabase,
  lineId: string,
  firstId: number,
  fixes: readonly RawFix[],
): Promise<void> {
  if (fixes.length === 0) return;
  const tuples = fixes.map((fix) => [
    fix.t,
    fix.lat,
    fix.lon,
    fix.accuracyM,
    fix.speedMps,
    fix.altitudeM,
  ]);
  await database.runStatement(
    `INSERT INTO fixes (lineId, id, t, lat, lon, accuracyM, speedMps, altitudeM)
     SELECT ?, ? + key, value ->> 0, value ->> 1, value ->> 2, value ->> 3, value ->> 4, value ->> 5
     FROM json_each(?)`,
    [lineId, firstId, JSON.stringify(tuples)],
  );
}

/** Returns the line's fixes from `firstMs` to `lastMs`, both inclusive, in time order. */
export function listFixes(
  database: SqlDatabase,
  lineId: string,
  firstMs: number,
  lastMs: number,
): Promise<Fix[]> {
  return database.queryRows<Fix>(
    "SELECT * FROM fixes WHERE lineId = ? AND t BETWEEN ? AND ? ORDER BY t, id",
    [lineId, firstMs, lastMs],
  );
}

/**
 * As `listFixes`, but only the coordinates, to a centimeter. They cross from native code as one
 * string of integers, which SQLite formats several times faster than floats.
 */
export async function listFixCoordinates(
  database: SqlDatabase,
  lineId: string,
  firstMs: number,
  lastMs: number,
): Promise<Coordinate[]> {
  const [{ json }] = await database.queryRows<{ json: string }>(
    `SELECT json_array(
       json_group_array(CAST(round(lat * 1e7) AS INTEGER)),
       json_group_array(CAST(round(lon * 1e7) AS INTEGER))
     ) AS json
     FROM (SELECT lat, lon FROM fixes WHERE lineId = ? AND t BETWEEN ? AND ? ORDER BY t, id)`,
    [lineId, firstMs, lastMs],
  );
  const [latsE7, lonsE7]: number[][] = JSON.parse(json);
  return latsE7.map((latE7, index) => ({ lat: latE7 / 1e7, lon: lonsE7[index] / 1e7 }));
}

export async function findLastFixTime(
  database: SqlDatabase,
  lineId: string,
): Promise<number | null> {
  const [{ t }] = await database.queryRows<{ t: number | null }>(
    "SELECT max(t) AS t FROM fixes WHERE lineId = ?",
    [lineId],
  );
  return t;
}
