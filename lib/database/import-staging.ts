/**
 * The staging database of an import. SQLite unlinks its file on creation, so nothing in it
 * survives the import or the process, and filling it needs no transaction on the history.
 */
import { insertJsonTuples } from "@/lib/database/statements";
import type { DetectedTrip } from "@/lib/database/trip-repository";
import type { Fix, ImportBatch, Line, Pause, Place, RawFix, Stay } from "@/lib/domain/types";
import type { ActivityRecord, PointSpan, VisitRecord } from "@/lib/import/types";
import type { SqlDatabase } from "@/lib/services/sql-database";

const PAGE_ROW_COUNT = 200;

const CREATE_TABLES_SQL = `
  CREATE TABLE staging.trackPoints (
    trackId, t, ordinal, segmentId, lat, lon, accuracyM, speedMps, altitudeM,
    PRIMARY KEY (trackId, t, ordinal)
  ) WITHOUT ROWID;
  CREATE TABLE staging.acceptedTimes (lineId, firstFixId, trackId, times);
  CREATE TABLE staging.paths (firstOrdinal, t, latE7, lonE7, timeOffsets, latOffsets, lonOffsets);
  CREATE TABLE staging.pathPoints (t, latE7, lonE7, ordinal, PRIMARY KEY (t, latE7, lonE7)) WITHOUT ROWID;
  CREATE TABLE staging.visits (kind, startMs, endMs, center, name, category, googlePlaceId, isNested);
  CREATE TABLE staging.activities (kind, startMs, endMs, start, end, distanceM, mode, waypoints);
  CREATE TABLE staging.pathRanges (lineId, firstMs, lastMs);

  CREATE TABLE staging.lines AS SELECT * FROM main.lines LIMIT 0;
  CREATE TABLE staging.pauses AS SELECT * FROM main.pauses LIMIT 0;
  CREATE TABLE staging.fixes AS SELECT * FROM main.fixes LIMIT 0;
  CREATE TABLE staging.trips AS SELECT * FROM main.trips LIMIT 0;
  CREATE TABLE staging.importBatches AS SELECT * FROM main.importBatches LIMIT 0;
  CREATE TABLE staging.stays (id, lineId, arrivedAt, leftAt, lat, lon, name, category);

  CREATE TABLE staging.places AS SELECT * FROM main.places LIMIT 0;
  CREATE TABLE staging.stayLinks (placeId, stayRowIdsJson);
  CREATE TABLE staging.endpointLinks (placeId, tripId, side, timeMs);
`;

/** Paths are most of a Timeline export. Offsets from their first point halve the text that is staged. */
interface EncodedPath {
  /** The position of its first point among all path points of the file. */
  firstOrdinal: number;
  t: number;
  latE7: number;
  lonE7: number;
  timeOffsets: number[];
  latOffsets: number[];
  lonOffsets: number[];
}

/** The row type of each staging table. */
export interface StagingRows {
  /** `ordinal` is the position in the file. */
  trackPoints: RawFix & { trackId: number; segmentId: number; ordinal: number };
  /** The track points that become fixes of a line. */
  acceptedTimes: { lineId: string; firstFixId: number; trackId: number; times: number[] };
  paths: EncodedPath;
  visits: VisitRecord;
  activities: ActivityRecord;
  /** The path points that become fixes of a line. */
  pathRanges: PointSpan & { lineId: string };
  lines: Line;
  pauses: Pause;
  fixes: Fix;
  trips: Omit<DetectedTrip, "startPlaceId" | "endPlaceId">;
  importBatches: ImportBatch;
  stays: Omit<Stay, "placeId" | "note" | "hidden"> & Pick<Place, "name" | "category">;
  places: Place;
  stayLinks: { placeId: string; stayRowIdsJson: string };
  endpointLinks: { placeId: string; tripId: string; side: "start" | "end"; timeMs: number };
}

/** Collects rows, so that many cross to native code in one call. */
export interface StagingWriter {
  addRow<Table extends keyof StagingRows>(table: Table, row: StagingRows[Table]): void;
  /** Writes the tables whose collected rows have at least `minLength` characters of JSON. */
  flushRows(minLength?: number): Promise<void>;
}

export async function runWithStaging<Result>(
  database: SqlDatabase,
  work: () => Promise<Result>,
): Promise<Result> {
  await database.executeScript("ATTACH '' AS staging");
  try {
    await database.executeScript(CREATE_TABLES_SQL);
    return await work();
  } finally {
    await database.executeScript("DETACH staging");
  }
}

/** Rows travel as JSON arrays, which are half as long as objects. */
interface RowBatch {
  columns: string[];
  tuples: string[];
  length: number;
}

export function createStagingWriter(database: SqlDatabase): StagingWriter {
  const batchesByTable = new Map<string, RowBatch>();
  return {
    addRow(table, row) {
      const batch = batchesByTable.get(table) ?? {
        columns: Object.keys(row),
        tuples: [],
        length: 0,
      };
      const tuple = JSON.stringify(batch.columns.map((column) => row[column as keyof typeof row]));
      batch.tuples.push(tuple);
      batch.length += tuple.length;
      batchesByTable.set(table, batch);
    },
    async flushRows(minLength = 0) {
      for (const [table, batch] of batchesByTable) {
        if (batch.length < minLength) continue;
        batchesByTable.delete(table);
        await insertJsonTuples(database, `staging.${table}`, {
          json: `[${batch.tuples.join()}]`,
          columns: batch.columns,
        });
      }
    },
  };
}

/**
 * Runs `querySql` once and yields its rows in pages, so that no statement stays open between
 * them. `columnsSql` selects from a page, whose alias is `page`. Only one query can be read at a time.
 */
export async function* readQueryPages<Row>(
  database: SqlDatabase,
  querySql: string,
  columnsSql = "*",
): AsyncGenerator<Row[], void> {
  await database.executeScript(
    `DROP TABLE IF EXISTS staging.queryResult; CREATE TABLE staging.queryResult AS ${querySql}`,
  );
  for (let offset = 0; ; offset += PAGE_ROW_COUNT) {
    const rows = await database.queryRows<Row>(
      `SELECT ${columnsSql} FROM staging.queryResult AS page WHERE rowid > ? ORDER BY rowid LIMIT ${PAGE_ROW_COUNT}`,
      [offset],
    );
    yield rows;
    if (rows.length < PAGE_ROW_COUNT) return;
  }
}
