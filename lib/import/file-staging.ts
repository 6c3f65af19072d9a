import { encodePath, poolPathPoints } from "@/lib/database/import-paths";
import { clearStagedSources } from "@/lib/database/import-sources";
import type { RawFix } from "@/lib/domain/types";
import { readTextChunks } from "@/lib/files/text-chunks";
import type { ImportSession } from "@/lib/import/import-session";
import { createFileParser } from "@/lib/import/parsing/file-parser";
import type { FileMetadata, RecordSink } from "@/lib/import/types";
import { hasAcceptableAccuracy } from "@/lib/segmentation/fix-filter";
import type { PickedFile } from "@/lib/services/file-service";

interface StagedFile extends FileMetadata {
  /** Staged Timeline records and track points. */
  entryCount: number;
}

interface ReadState {
  entryCount: number;
  lastEntryMs: number | null;
}

/** Entries dated in the future are invalid: a later recording would overlap them. */
function createStagingSink(
  { writer, summary, nowMs }: ImportSession,
  state: ReadState,
): RecordSink {
  let pathPointCount = 0;

  function isUsableFix(fix: RawFix | null): fix is RawFix {
    return fix !== null && fix.t <= nowMs && hasAcceptableAccuracy(fix);
  }

  function countEntry(timeMs: number): void {
    state.entryCount += 1;
    state.lastEntryMs = timeMs;
  }

  return {
    addPath(fixes) {
      const usableFixes = fixes.filter(isUsableFix);
      for (const row of encodePath(usableFixes, pathPointCount)) writer.addRow("paths", row);
      pathPointCount += usableFixes.length;
    },

    addTrackPoint(fix, trackId, segmentId) {
      if (!isUsableFix(fix)) {
        summary.droppedPointCount += 1;
        return;
      }
      writer.addRow("trackPoints", { trackId, segmentId, ordinal: state.entryCount, ...fix });
      countEntry(fix.t);
    },

    addRecord(record) {
      if (record === null || record.endMs > nowMs) {
        summary.skippedCounts.incomplete += 1;
        return;
      }
      if (record.kind === "visit") writer.addRow("visits", record);
      else writer.addRow("activities", record);
      // Counted now for the progress display; a record that is skipped later is subtracted.
      summary[record.kind === "visit" ? "stayCount" : "tripCount"] += 1;
      countEntry(record.startMs);
    },
  };
}

/** Parses `file` into the staging database, in place of the previous file's content. */
export async function stageFile(
  session: ImportSession,
  file: PickedFile,
  onProgress: (bytesRead: number, lastEntryMs: number | null) => void,
): Promise<StagedFile> {
  await clearStagedSources(session.database);
  const state: ReadState = { entryCount: 0, lastEntryMs: null };
  const parser = createFileParser(createStagingSink(session, state));
  for await (const { text, bytesRead } of readTextChunks(file)) {
    parser.parseChunk(text);
    onProgress(bytesRead, state.lastEntryMs);
    await session.completeStep();
  }
  const metadata = parser.finishParsing();
  await session.writer.flushRows();
  await poolPathPoints(session.database);
  return { ...metadata, entryCount: state.entryCount };
}
