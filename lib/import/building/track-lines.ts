import {
  copyTrackFixes,
  listStagedTrackFixes,
  readStagedTracks,
} from "@/lib/database/import-sources";
import { createLineBuilder, type LineBuilder } from "@/lib/import/building/line-builder";
import type { ImportSession } from "@/lib/import/import-session";
import { createRangeSet } from "@/lib/import/range-set";
import type { ImportSummary, PointSpan } from "@/lib/import/types";
import { createSegmenter } from "@/lib/segmentation/segmenter";
import type { Segment } from "@/lib/segmentation/types";

/** Track segments that share time are one span: some apps repeat earlier points in each segment. */
function mergeOverlappingSpans(trackSegments: readonly PointSpan[]): PointSpan[] {
  const spans: PointSpan[] = [];
  for (const segment of [...trackSegments].sort(
    (first, second) => first.firstMs - second.firstMs,
  )) {
    const lastSpan = spans.at(-1);
    if (lastSpan && segment.firstMs <= lastSpan.lastMs)
      lastSpan.lastMs = Math.max(lastSpan.lastMs, segment.lastMs);
    else spans.push({ ...segment });
  }
  return spans;
}

function addSegment(
  line: LineBuilder,
  summary: ImportSummary,
  segment: Segment,
  span: PointSpan,
): void {
  if (segment.kind === "trip") {
    line.addTrip(segment.metrics);
    summary.tripCount += 1;
  } else {
    const range = { startMs: segment.arrivedAt, endMs: segment.leftAt ?? span.lastMs };
    line.addStay(range, segment, { name: null, category: "other" });
    summary.stayCount += 1;
  }
}

/** Passes the span's points through the recorder's segmentation, and returns how many it accepted. */
async function segmentSpan(
  session: ImportSession,
  line: LineBuilder,
  trackId: number,
  span: PointSpan,
  onPointsProcessed: (pointCount: number) => void,
): Promise<number> {
  const segmenter = createSegmenter();
  let acceptedCount = 0;
  let firstMs = span.firstMs;
  while (firstMs <= span.lastMs) {
    const fixes = await listStagedTrackFixes(session.database, trackId, { ...span, firstMs });
    const timeMs = fixes[fixes.length - 1].t;
    const isClosed = timeMs === span.lastMs;
    const update = segmenter.addFixes(fixes, { timeMs, isClosed });
    line.addTrackFixes(trackId, update.acceptedFixes);
    for (const segment of [
      ...update.finalSegments,
      ...(isClosed ? update.provisionalSegments : []),
    ])
      addSegment(line, session.summary, segment, span);
    acceptedCount += update.acceptedFixes.length;
    firstMs = timeMs + 1;
    onPointsProcessed(fixes.length);
    await session.completeStep();
  }
  return acceptedCount;
}

/** Stages a line for each staged track whose time is free, with a pause between its spans. */
export async function buildTrackLines(
  session: ImportSession,
  onPointsProcessed: (pointCount: number) => void,
): Promise<void> {
  const { database, lineRanges, summary } = session;
  const fileRanges = createRangeSet();

  for await (const { trackId, pointCount, segments } of readStagedTracks(database)) {
    const spans = mergeOverlappingSpans(segments);
    const range = { startMs: spans[0].firstMs, endMs: spans[spans.length - 1].lastMs };
    if (range.startMs === range.endMs) summary.skippedCounts.incomplete += 1;
    else if (fileRanges.overlapsRange(range)) summary.skippedCounts.duplicate += 1;
    else if (lineRanges.overlapsRange(range)) summary.skippedCounts.overlap += 1;
    else {
      const line = createLineBuilder(session);
      let acceptedCount = 0;
      for (const [index, span] of spans.entries()) {
        if (index > 0) line.addPause({ startMs: spans[index - 1].lastMs, endMs: span.firstMs });
        acceptedCount += await segmentSpan(session, line, trackId, span, onPointsProcessed);
      }
      line.finishLine(range);
      fileRanges.addRange(range);
      summary.addedCount += 1;
      summary.droppedPointCount += pointCount - acceptedCount;
    }
    await session.completeStep();
  }
  await session.writer.flushRows();
  await copyTrackFixes(database);
}
