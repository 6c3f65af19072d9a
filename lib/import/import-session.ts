import type { Database } from "@/lib/database/database";
import { listLineRanges } from "@/lib/database/import-merge";
import { createStagingWriter, type StagingWriter } from "@/lib/database/import-staging";
import { yieldAfterTimeSlice } from "@/lib/files/event-loop";
import { createRangeSet, type RangeSet } from "@/lib/import/range-set";
import type { ImportSummary } from "@/lib/import/types";

const MIN_BATCH_LENGTH = 64 * 1024;

/** The state that the steps of one import share. */
export interface ImportSession {
  database: Database;
  nowMs: number;
  writer: StagingWriter;
  /** The time of the history's lines and of those staged so far. */
  lineRanges: RangeSet;
  summary: ImportSummary;
  throwIfCancelled(): void;
  /** Ends a unit of work: writes full batches, lets the event loop run, and throws after Cancel. */
  completeStep(): Promise<void>;
}

export function countSkippedRecords({ skippedCounts }: ImportSummary): number {
  return Object.values(skippedCounts).reduce((sum, count) => sum + count, 0);
}

export async function createImportSession(
  database: Database,
  nowMs: number,
  signal?: AbortSignal,
): Promise<ImportSession> {
  const writer = createStagingWriter(database);

  function throwIfCancelled(): void {
    if (signal?.aborted) throw new Error("The import was aborted");
  }

  return {
    database,
    nowMs,
    writer,
    throwIfCancelled,
    lineRanges: createRangeSet(await listLineRanges(database)),
    summary: {
      addedCount: 0,
      skippedCounts: { overlap: 0, duplicate: 0, incomplete: 0 },
      lineCount: 0,
      stayCount: 0,
      tripCount: 0,
      droppedPointCount: 0,
      addedRange: null,
    },
    async completeStep() {
      await writer.flushRows(MIN_BATCH_LENGTH);
      await yieldAfterTimeSlice();
      throwIfCancelled();
    },
  };
}
