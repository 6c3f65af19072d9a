/** Reads the staged content of one file back in time order. */
import { decodePathPoints } from "@/lib/database/import-paths";
import { readQueryPages } from "@/lib/database/import-staging";
import type { RawFix } from "@/lib/domain/types";
import type { PathPoint, PointSpan, TimelineRecord } from "@/lib/import/types";
import type { SqlDatabase } from "@/lib/services/sql-database";

const PAGE_FIX_COUNT = 250;

interface StagedTrack {
  trackId: number;
  pointCount: number;
  segments: PointSpan[];
}

export interface StagedRecord {
  record: TimelineRecord;
  /** For an activity, the distinct path points within its time, in order. */
  pathPoints: PathPoint[];
}

export function clearStagedSources(database: SqlDatabase): Promise<void> {
  return database.executeScript(`
    DELETE FROM staging.trackPoints;
    DELETE FROM staging.acceptedTimes;
    DELETE FROM staging.paths;
    DELETE FROM staging.pathPoints;
    DELETE FROM staging.visits;
    DELETE FROM staging.activities;
    DELETE FROM staging.pathRanges;
  `);
}

/**
 * Tracks that cover more cells of about 100 m come first. Of two simultaneous tracks only the first
 * is imported, which must be that of the carried phone and not of the tablet left at home.
 */
export async function* readStagedTracks(database: SqlDatabase): AsyncGenerator<StagedTrack, void> {
  const pages = readQueryPages<{ trackId: number; pointCount: number; segmentsJson: string }>(
    database,
    `SELECT trackId, sum(pointCount) AS pointCount,
       json_group_array(json_object('firstMs', firstMs, 'lastMs', lastMs)) AS segmentsJson
     FROM (
       SELECT trackId, min(t) AS firstMs, max(t) AS lastMs, count(*) AS pointCount,
         count(DISTINCT CAST(lat * 1000 AS INTEGER) * 1000000 + CAST(lon * 1000 AS INTEGER)) AS cellCount
       FROM staging.trackPoints GROUP BY trackId, segmentId
     )
     GROUP BY trackId ORDER BY sum(cellCount) DESC, sum(pointCount) DESC, trackId`,
  );
  for await (const rows of pages) {
    for (const { segmentsJson, ...track } of rows)
      yield { ...track, segments: JSON.parse(segmentsJson) };
  }
}

/** Returns the first page of the track's points in `span`. Of points that share a time, it keeps the first. */
export async function listStagedTrackFixes(
  database: SqlDatabase,
  trackId: number,
  span: PointSpan,
): Promise<RawFix[]> {
  const [{ json }] = await database.queryRows<{ json: string }>(
    `SELECT json_group_array(json_object(
       't', t, 'lat', lat, 'lon', lon, 'accuracyM', accuracyM, 'speedMps', speedMps, 'altitudeM', altitudeM
     )) AS json
     FROM (
       SELECT *, min(ordinal) FROM staging.trackPoints WHERE trackId = ? AND t BETWEEN ? AND ?
       GROUP BY t ORDER BY t LIMIT ${PAGE_FIX_COUNT}
     )`,
    [trackId, span.firstMs, span.lastMs],
  );
  return JSON.parse(json);
}

/** Turns the points at the accepted times into staged fixes, without their crossing from JavaScript again. */
export async function copyTrackFixes(database: SqlDatabase): Promise<void> {
  await database.runStatement(
    `INSERT INTO staging.fixes (lineId, t, id, lat, lon, accuracyM, speedMps, altitudeM)
     SELECT lineId, t, firstFixId + key, lat, lon, accuracyM, speedMps, altitudeM
     FROM staging.acceptedTimes AS accepted CROSS JOIN json_each(times)
       CROSS JOIN staging.trackPoints AS point ON point.trackId = accepted.trackId AND t = value
     WHERE ordinal = (SELECT min(ordinal) FROM staging.trackPoints WHERE trackId = accepted.trackId AND t = value)`,
  );
}

/** Yields pages of records by start time. A visit precedes those nested in it. */
export async function* readStagedRecords(
  database: SqlDatabase,
): AsyncGenerator<StagedRecord[], void> {
  const pages = readQueryPages<{ record: string; pathJson: string }>(
    database,
    `SELECT kind, startMs, endMs, isNested, rowid AS ordinal, json_object(
       'kind', kind, 'startMs', startMs, 'endMs', endMs, 'center', json(center), 'name', name,
       'category', category, 'googlePlaceId', googlePlaceId, 'isNested', json(iif(isNested, 'true', 'false'))
     ) AS record FROM staging.visits
     UNION ALL SELECT kind, startMs, endMs, 0, rowid, json_object(
       'kind', kind, 'startMs', startMs, 'endMs', endMs, 'start', json(start), 'end', json(end),
       'distanceM', distanceM, 'mode', mode, 'waypoints', json(waypoints)
     ) FROM staging.activities
     ORDER BY startMs, isNested, endMs DESC, ordinal`,
    `record, iif(kind = 'activity', (
       SELECT json_array(json_group_array(t), json_group_array(latE7), json_group_array(lonE7)) FROM (
         SELECT * FROM staging.pathPoints WHERE t BETWEEN page.startMs AND page.endMs ORDER BY t, ordinal
       )
     ), '[[],[],[]]') AS pathJson`,
  );
  for await (const rows of pages)
    yield rows.map((row) => ({
      record: JSON.parse(row.record),
      pathPoints: decodePathPoints(row.pathJson),
    }));
}
