import type { Database } from "@/lib/database/database";
import { recomputeLineDistance, saveLine } from "@/lib/database/line-repository";
import { replacePauses } from "@/lib/database/pause-repository";
import { generateId } from "@/lib/domain/ids";
import type { EndReason, Line, Pause, RawFix } from "@/lib/domain/types";
import { createSpanWriter, type SpanWriter } from "@/lib/recording/span-writer";
import type { HistoryChange } from "@/lib/store/history-api";

/** An uninterrupted part of a line. Pauses lie between spans. */
export interface Span {
  startMs: number;
  endMs: number | null;
  writer: SpanWriter;
}

/** One line in memory. State changes take effect at once, even if `commitChanges` then fails. */
export interface LineWriter {
  getLine(): Line;
  listSpans(): readonly Span[];
  /** Assigns each fix to the span that covers its timestamp; fixes outside every span are discarded. */
  addFixes(fixes: readonly RawFix[], nowMs: number): void;
  pauseLine(timeMs: number): void;
  resumeLine(timeMs: number): void;
  endLine(timeMs: number, endReason: EndReason | null): void;
  /** Writes all buffered changes in one transaction. Returns their kind, or null if there were none. */
  commitChanges(database: Database): Promise<HistoryChange | null>;
}

function listPauses(line: Line, spans: readonly Span[]): Pause[] {
  return spans.flatMap(({ endMs: startAt }, index) => {
    const endAt = spans.at(index + 1)?.startMs ?? line.endedAt;
    return startAt === null || startAt === line.endedAt
      ? []
      : [{ lineId: line.id, startAt, endAt }];
  });
}

export function createLineWriter(startedAt: number): LineWriter {
  let line: Line = {
    id: generateId(),
    startedAt,
    endedAt: null,
    state: "recording",
    endReason: null,
    distanceM: 0,
  };
  let lastSpan: Span = { startMs: startedAt, endMs: null, writer: createSpanWriter(line.id, 0) };
  const spans = [lastSpan];
  let hasStateChanged = true;
  let storedSegmentCount = 0;

  function changeState(changes: Partial<Line>): void {
    line = { ...line, ...changes };
    hasStateChanged = true;
  }

  function closeLastSpan(timeMs: number): void {
    lastSpan.endMs ??= timeMs;
    lastSpan.writer.addFixes([], { timeMs: lastSpan.endMs, isClosed: true });
  }

  return {
    getLine: () => line,
    listSpans: () => spans,

    addFixes(fixes, nowMs) {
      for (const [index, { startMs, endMs, writer }] of spans.entries()) {
        // After a pause of zero length, the shared timestamp belongs to the later span.
        const nextStartMs = spans.at(index + 1)?.startMs ?? Infinity;
        const spanFixes = fixes.filter(
          ({ t }) => t >= startMs && t <= (endMs ?? Infinity) && t < nextStartMs,
        );
        if (endMs !== null && spanFixes.length === 0) continue;
        writer.addFixes(spanFixes, { timeMs: endMs ?? nowMs, isClosed: endMs !== null });
      }
    },

    pauseLine(timeMs) {
      closeLastSpan(timeMs);
      changeState({ state: "paused" });
    },

    resumeLine(timeMs) {
      lastSpan = {
        startMs: timeMs,
        endMs: null,
        writer: createSpanWriter(line.id, lastSpan.writer.getNextFixId()),
      };
      spans.push(lastSpan);
      changeState({ state: "recording" });
    },

    endLine(timeMs, endReason) {
      closeLastSpan(timeMs);
      changeState({ state: "ended", endedAt: timeMs, endReason });
    },

    async commitChanges(database) {
      const changedWriters = spans
        .map((span) => span.writer)
        .filter((writer) => writer.hasChanges());
      if (!hasStateChanged && changedWriters.length === 0) return null;

      const commitCallbacks: (() => void)[] = [];
      const distanceM = await database.runTransaction(async (transaction) => {
        if (hasStateChanged) {
          await saveLine(transaction, line);
          await replacePauses(transaction, line.id, listPauses(line, spans));
        }
        for (const writer of changedWriters)
          commitCallbacks.push(await writer.writeChanges(transaction));
        return recomputeLineDistance(transaction, line.id);
      });
      for (const confirmCommit of commitCallbacks) confirmCommit();

      const segmentCount = spans.reduce((sum, span) => sum + span.writer.countSegments(), 0);
      const change =
        hasStateChanged || segmentCount !== storedSegmentCount ? "structure" : "progress";
      line = { ...line, distanceM };
      hasStateChanged = false;
      storedSegmentCount = segmentCount;
      return change;
    },
  };
}
