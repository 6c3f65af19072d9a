/** Relates the staged rows to the history, and moves them into it. */
import { readQueryPages, type StagingRows } from "@/lib/database/import-staging";
import type { Coordinate, Place, TimeRange } from "@/lib/domain/types";
import type { SqlDatabase } from "@/lib/services/sql-database";

/** An active line occupies all later time. */
const LINE_END_SQL = `coalesce(endedAt, ${Number.MAX_SAFE_INTEGER})`;

/** The staged stays that share a center and a label. */
export interface StayGroup extends Coordinate, Pick<Place, "name" | "category"> {
  firstArrivalMs: number;
  stayRowIdsJson: string;
}

type StaylessEndpoint = Omit<StagingRows["endpointLinks"], "placeId"> &
  Coordinate & { placeId: string | null };

const MERGE_SQL = `
  INSERT INTO main.places SELECT * FROM staging.places WHERE true
    ON CONFLICT (id) DO UPDATE SET name = excluded.name, category = excluded.category;
  INSERT INTO main.lines SELECT * FROM staging.lines;
  INSERT INTO main.pauses SELECT * FROM staging.pauses;
  INSERT INTO main.fixes SELECT * FROM staging.fixes;
  INSERT INTO main.importBatches SELECT * FROM staging.importBatches;

  INSERT INTO main.stays (id, lineId, placeId, arrivedAt, leftAt, lat, lon)
    SELECT stay.id, lineId, placeId, arrivedAt, leftAt, lat, lon
    FROM staging.stayLinks CROSS JOIN json_each(stayRowIdsJson) AS link
      CROSS JOIN staging.stays AS stay ON stay.rowid = link.value
    ORDER BY arrivedAt;

  UPDATE staging.trips SET
    hidden = 0,
    startPlaceId = (SELECT placeId FROM main.stays WHERE id = fromStayId),
    endPlaceId = (SELECT placeId FROM main.stays WHERE id = toStayId);
  INSERT INTO main.trips SELECT * FROM staging.trips;

  -- The time condition passes over a trip in progress, which has moved since it was linked.
  UPDATE main.trips SET startPlaceId = link.placeId FROM staging.endpointLinks AS link
    WHERE id = link.tripId AND link.side = 'start' AND startAt = link.timeMs AND fromStayId IS NULL;
  UPDATE main.trips SET endPlaceId = link.placeId FROM staging.endpointLinks AS link
    WHERE id = link.tripId AND link.side = 'end' AND endAt = link.timeMs AND toStayId IS NULL;
`;

/** Returns the time of every line of the history, in order. */
export async function listLineRanges(database: SqlDatabase): Promise<TimeRange[]> {
  const [{ json }] = await database.queryRows<{ json: string }>(
    `SELECT json_group_array(json_object('startMs', startedAt, 'endMs', endMs)) AS json
     FROM (SELECT startedAt, ${LINE_END_SQL} AS endMs FROM main.lines ORDER BY startedAt, endMs)`,
  );
  return JSON.parse(json);
}

export function readHistoryPlaces(database: SqlDatabase): AsyncIterable<Place[]> {
  return readQueryPages(database, "SELECT * FROM main.places");
}

/** Home and work come first, then named and frequent stays, so that they set the centers of new places. */
export function readStayGroups(database: SqlDatabase): AsyncIterable<StayGroup[]> {
  return readQueryPages(
    database,
    `SELECT lat, lon, name, category, min(arrivedAt) AS firstArrivalMs, json_group_array(rowid) AS stayRowIdsJson
     FROM staging.stays GROUP BY lat, lon, name, category
     ORDER BY category = 'other', name IS NULL, count(*) DESC, firstArrivalMs`,
  );
}

/** Yields the endpoints of staged and existing trips. */
export function readStaylessEndpoints(database: SqlDatabase): AsyncIterable<StaylessEndpoint[]> {
  const queries = ["main.trips", "staging.trips"].map(
    (table) =>
      `SELECT id AS tripId, 'start' AS side, startAt AS timeMs, startLat AS lat, startLon AS lon, startPlaceId AS placeId
       FROM ${table} WHERE fromStayId IS NULL
       UNION ALL SELECT id, 'end', endAt, endLat, endLon, endPlaceId FROM ${table} WHERE toStayId IS NULL`,
  );
  return readQueryPages(database, queries.join(" UNION ALL "));
}

export function clearPlaceAssignments(database: SqlDatabase): Promise<void> {
  return database.executeScript(
    "DELETE FROM staging.places; DELETE FROM staging.stayLinks; DELETE FROM staging.endpointLinks;",
  );
}

/** Returns a value that changes when a place changes, or when a recording starts or ends a trip. */
export async function readHistoryFingerprint(database: SqlDatabase): Promise<string> {
  const [{ fingerprint }] = await database.queryRows<{ fingerprint: string }>(
    `SELECT json_array(
       (SELECT json_group_array(json_array(id, name, category, radiusM)) FROM main.places),
       (SELECT count(*) FROM main.trips),
       (SELECT state FROM main.lines WHERE state <> 'ended')
     ) AS fingerprint`,
  );
  return fingerprint;
}

/** Only a clock that was set back during the import lets a new recording reach into imported time. */
async function assertNoLineOverlap(transaction: SqlDatabase): Promise<void> {
  const conflicts = await transaction.queryRows<{ startedAt: number }>(
    `SELECT startedAt FROM staging.lines AS staged WHERE startedAt < (
       SELECT ${LINE_END_SQL} FROM main.lines WHERE startedAt < staged.endedAt ORDER BY startedAt DESC LIMIT 1
     ) LIMIT 1`,
  );
  if (conflicts.length > 0)
    throw new Error(`The staged line with startedAt ${conflicts[0].startedAt} overlaps a new line`);
}

export async function mergeStagedRows(transaction: SqlDatabase): Promise<void> {
  await assertNoLineOverlap(transaction);
  await transaction.executeScript(MERGE_SQL);
}
