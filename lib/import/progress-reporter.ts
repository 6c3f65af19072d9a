import { countSkippedRecords } from "@/lib/import/import-session";
import type { ImportProgress, ImportSummary } from "@/lib/import/types";
import type { PickedFile } from "@/lib/services/file-service";

/** The part of a file's work that is reading; building is the rest. */
const READING_FRACTION = 0.65;
const SAVING_PERCENT = 95;

export interface ProgressReporter {
  startFile(file: PickedFile): void;
  reportReading(bytesRead: number, recordTimeMs: number | null): void;
  /** `fraction` runs from 0 to 1 for each file. */
  reportBuilding(fraction: number): void;
  reportSaving(): void;
}

/** Weights the files by size, and calls `onProgress` only when the file, phase or percentage changes. */
export function createProgressReporter(
  files: readonly PickedFile[],
  summary: ImportSummary,
  onProgress?: (progress: ImportProgress) => void,
): ProgressReporter {
  const totalBytes = files.reduce((sum, file) => sum + file.sizeBytes, 0) || 1;
  let completedBytes = 0;
  let currentFile = { name: "", sizeBytes: 0 };
  let lastProgress: ImportProgress | null = null;

  function emitProgress(
    phase: ImportProgress["phase"],
    fileBytes: number,
    recordTimeMs: number | null = null,
  ): void {
    const percent = Math.floor((SAVING_PERCENT * (completedBytes + fileBytes)) / totalBytes);
    if (phase === lastProgress?.phase && percent === lastProgress.percent) return;
    lastProgress = {
      phase,
      percent,
      recordTimeMs,
      fileName: currentFile.name,
      stayCount: summary.stayCount,
      tripCount: summary.tripCount,
      skippedCount: countSkippedRecords(summary),
    };
    onProgress?.(lastProgress);
  }

  return {
    startFile(file) {
      completedBytes += currentFile.sizeBytes;
      currentFile = file;
      lastProgress = null;
      emitProgress("reading", 0);
    },
    reportReading: (bytesRead, recordTimeMs) =>
      emitProgress("reading", bytesRead * READING_FRACTION, recordTimeMs),
    reportBuilding(fraction) {
      const fileFraction = READING_FRACTION + (1 - READING_FRACTION) * fraction;
      emitProgress("building", currentFile.sizeBytes * fileFraction);
    },
    reportSaving: () => emitProgress("saving", currentFile.sizeBytes),
  };
}
