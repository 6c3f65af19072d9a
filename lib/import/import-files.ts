import type { Database } from "@/lib/database/database";
import { mergeStagedRows, readHistoryFingerprint } from "@/lib/database/import-merge";
import { runWithStaging } from "@/lib/database/import-staging";
import { generateId } from "@/lib/domain/ids";
import { assignPlaces } from "@/lib/import/building/place-assignment";
import { buildTimelineLines } from "@/lib/import/building/timeline-lines";
import { buildTrackLines } from "@/lib/import/building/track-lines";
import { stageFile } from "@/lib/import/file-staging";
import { ImportError } from "@/lib/import/import-error";
import {
  countSkippedRecords,
  createImportSession,
  type ImportSession,
} from "@/lib/import/import-session";
import { MAX_FILE_SIZE_BYTES } from "@/lib/import/limits";
import { createProgressReporter, type ProgressReporter } from "@/lib/import/progress-reporter";
import type { ImportProgress, ImportSummary } from "@/lib/import/types";
import { logError } from "@/lib/logging/log-error";
import type { PickedFile } from "@/lib/services/file-service";

interface ImportOptions {
  nowMs: number;
  signal?: AbortSignal;
  onProgress?: (progress: ImportProgress) => void;
}

function attachFileName(error: unknown, { name }: PickedFile): unknown {
  if (error instanceof ImportError) error.fileName = name;
  return error;
}

function assertFileSize(file: PickedFile): void {
  if (file.sizeBytes <= MAX_FILE_SIZE_BYTES) return;
  const message = `sizeBytes ${file.sizeBytes} exceeds ${MAX_FILE_SIZE_BYTES}`;
  throw attachFileName(new ImportError("fileTooLarge", message), file);
}

/** A failure must not hide the import's outcome. The next launch clears the copy. */
function deletePickedCopy(file: PickedFile): void {
  try {
    file.deleteCopy();
  } catch (error) {
    logError(error);
  }
}

function countCompleteRecords({ addedCount, skippedCounts }: ImportSummary): number {
  return addedCount + skippedCounts.overlap + skippedCounts.duplicate;
}

async function stageFileLines(
  session: ImportSession,
  file: PickedFile,
  progress: ProgressReporter,
): Promise<void> {
  const { summary, writer, nowMs } = session;
  const initialSummary = { ...summary, skippedCounts: { ...summary.skippedCounts } };
  progress.startFile(file);
  const stagedFile = await stageFile(session, file, progress.reportReading);

  let processedCount = 0;
  function reportProcessedEntries(entryCount: number): void {
    processedCount += entryCount;
    progress.reportBuilding(processedCount / (stagedFile.entryCount || 1));
  }
  await buildTimelineLines(session, stagedFile, reportProcessedEntries);
  await buildTrackLines(session, reportProcessedEntries);
  if (countCompleteRecords(summary) === countCompleteRecords(initialSummary))
    throw new ImportError("untimed", "No track, visit or activity has valid times and a position");

  writer.addRow("importBatches", {
    id: generateId(),
    source: stagedFile.source,
    importedAt: nowMs,
    added: summary.addedCount - initialSummary.addedCount,
    skipped: countSkippedRecords(summary) - countSkippedRecords(initialSummary),
  });
}

/**
 * Places are assigned outside the transaction, which would hold up a recording. Returns false,
 * with nothing written, when the history changed meanwhile and they must be assigned again.
 */
async function attemptMerge(session: ImportSession): Promise<boolean> {
  const fingerprint = await readHistoryFingerprint(session.database);
  await assignPlaces(session);
  return session.database.runTransaction(async (transaction) => {
    if ((await readHistoryFingerprint(transaction)) !== fingerprint) return false;
    await mergeStagedRows(transaction);
    session.throwIfCancelled();
    return true;
  });
}

/**
 * Adds the content of `files` to the history in one transaction, and deletes the picked copies.
 * It rejects, with nothing written, when a file is refused (`ImportError`), when `signal` aborts,
 * or when storage fails.
 */
export async function importFiles(
  database: Database,
  files: readonly PickedFile[],
  { nowMs, signal, onProgress }: ImportOptions,
): Promise<ImportSummary> {
  try {
    files.forEach(assertFileSize);
    return await runWithStaging(database, async () => {
      const session = await createImportSession(database, nowMs, signal);
      const progress = createProgressReporter(files, session.summary, onProgress);
      for (const file of files) {
        await stageFileLines(session, file, progress).catch((error: unknown) => {
          throw attachFileName(error, file);
        });
      }
      await session.writer.flushRows();

      progress.reportSaving();
      let isMerged = false;
      while (!isMerged) isMerged = await attemptMerge(session);
      return session.summary;
    });
  } finally {
    files.forEach(deletePickedCopy);
  }
}
