import { copyPathFixes } from "@/lib/database/import-paths";
import { readStagedRecords, type StagedRecord } from "@/lib/database/import-sources";
import type { Coordinate, TimeRange } from "@/lib/domain/types";
import { computeDistanceM } from "@/lib/geo/distance";
import { buildActivityTrip } from "@/lib/import/building/activity-trip";
import { createLineBuilder, type LineBuilder } from "@/lib/import/building/line-builder";
import type { ImportSession } from "@/lib/import/import-session";
import type {
  ActivityRecord,
  FileMetadata,
  SkipReason,
  TimelineRecord,
  VisitRecord,
} from "@/lib/import/types";
import { HOUR_MS, MINUTE_MS } from "@/lib/time/durations";

/** Records this close in time always share a line. */
const MAX_CONTIGUOUS_GAP_MS = 5 * MINUTE_MS;
/** A longer gap is bridged only while it hides no travel. */
const MAX_BRIDGED_GAP_MS = HOUR_MS;
const MAX_BRIDGED_DISTANCE_M = 500;

interface OpenLine extends TimeRange {
  builder: LineBuilder;
  endCoordinate: Coordinate;
}

function findEndpoint(
  { record, pathPoints }: StagedRecord,
  side: "start" | "end",
): Coordinate | null {
  if (record.kind === "visit") return record.center;
  const index = side === "start" ? 0 : -1;
  return record[side] ?? record.waypoints.at(index) ?? pathPoints.at(index) ?? null;
}

function areAdjacent(earlier: TimeRange, later: TimeRange): boolean {
  return later.startMs - earlier.endMs <= MAX_BRIDGED_GAP_MS;
}

/**
 * Stages the visits and activities as stays and trips. Consecutive records share a line, across
 * midnight too, so that a night at home is one stay from which the morning's trip leaves.
 */
export async function buildTimelineLines(
  session: ImportSession,
  { categoriesByGooglePlaceId }: FileMetadata,
  onRecordsProcessed: (recordCount: number) => void,
): Promise<void> {
  const { database, lineRanges, summary } = session;
  let openLine: OpenLine | null = null;

  function skipRecord({ kind }: TimelineRecord, reason: SkipReason): void {
    summary.skippedCounts[reason] += 1;
    summary[kind === "visit" ? "stayCount" : "tripCount"] -= 1;
  }

  function canContinueLine(line: OpenLine, range: TimeRange, start: Coordinate): boolean {
    if (lineRanges.overlapsRange({ startMs: line.startMs, endMs: range.endMs })) return false;
    if (range.startMs - line.endMs <= MAX_CONTIGUOUS_GAP_MS) return true;
    return (
      areAdjacent(line, range) &&
      computeDistanceM(line.endCoordinate, start) <= MAX_BRIDGED_DISTANCE_M
    );
  }

  function finishOpenLine(): void {
    openLine?.builder.finishLine(openLine);
    openLine = null;
  }

  /** Returns the line that now ends with the record, which is a new one after a gap. */
  function extendLine(range: TimeRange, start: Coordinate, end: Coordinate): OpenLine {
    if (openLine && !canContinueLine(openLine, range, start)) finishOpenLine();
    const line = openLine ?? {
      builder: createLineBuilder(session),
      startMs: range.startMs,
    };
    openLine = { ...line, endMs: range.endMs, endCoordinate: end };
    summary.addedCount += 1;
    return openLine;
  }

  function addVisit(visit: VisitRecord): void {
    const { center, name, googlePlaceId } = visit;
    const profileCategory = categoriesByGooglePlaceId.get(googlePlaceId) ?? "other";
    const category = visit.category === "other" ? profileCategory : visit.category;
    extendLine(visit, center, center).builder.addStay(visit, center, { name, category });
  }

  /** An activity without coordinates starts where the previous record ends, and ends where `next` starts. */
  function addActivity(
    activity: ActivityRecord,
    staged: StagedRecord,
    next: StagedRecord | null,
  ): void {
    const ownStart = findEndpoint(staged, "start");
    const ownEnd = findEndpoint(staged, "end");
    const previousEnd = openLine && areAdjacent(openLine, activity) ? openLine.endCoordinate : null;
    const nextStart =
      next && areAdjacent(activity, next.record) ? findEndpoint(next, "start") : null;
    const start = ownStart ?? previousEnd ?? ownEnd;
    const end = ownEnd ?? nextStart ?? ownStart;
    if (start === null || end === null) return skipRecord(activity, "incomplete");

    const { metrics, waypointFixes } = buildActivityTrip(
      { ...activity, start, end },
      staged.pathPoints,
    );
    const { builder } = extendLine(activity, start, end);
    builder.addTrip(metrics);
    if (waypointFixes) builder.addFixes(waypointFixes);
    else builder.addPathFixes(activity);
  }

  function addRecord(staged: StagedRecord, next: StagedRecord | null): void {
    const { record } = staged;
    if (lineRanges.overlapsRange(record)) return skipRecord(record, "overlap");
    // Neighbors often overlap slightly, and are trimmed. A record that is mostly covered is a duplicate.
    const startMs = Math.max(record.startMs, openLine?.endMs ?? 0);
    if (startMs >= (record.startMs + record.endMs) / 2) return skipRecord(record, "duplicate");
    if (record.kind === "visit") addVisit({ ...record, startMs });
    else addActivity({ ...record, startMs }, staged, next);
  }

  let current: StagedRecord | null = null;
  for await (const page of readStagedRecords(database)) {
    for (const next of page) {
      if (current) addRecord(current, next);
      current = next;
    }
    onRecordsProcessed(page.length);
    await session.completeStep();
  }
  if (current) addRecord(current, null);
  finishOpenLine();
  await session.writer.flushRows();
  await copyPathFixes(database);
}
