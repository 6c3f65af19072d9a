import { dequal } from "dequal";

import { BackupError, parseBackupValue } from "@/lib/backup/backup-error";
import {
  BACKUP_VERSION,
  type BackupHeader,
  createZeroRowCounts,
  headerSchema,
  type RowCounts,
  signatureSchema,
  trailerSchema,
} from "@/lib/backup/backup-format";
import { type BackupBatch, createBatchValidator } from "@/lib/backup/batch-validator";
import { readJsonLines } from "@/lib/backup/json-lines";
import { reportProgress, type TaskMonitor } from "@/lib/files/task-monitor";
import type { PickedFile } from "@/lib/services/file-service";

export interface BackupSummary extends BackupHeader {
  rowCounts: RowCounts;
}

/** Checks the version first, because the rest of a newer header can have any shape. */
function parseHeader(value: unknown): BackupHeader {
  const signature = signatureSchema.safeParse(value);
  if (!signature.success) throw new BackupError("notBackup", "The first line is not a header");
  const { version } = signature.data;
  if (typeof version === "number" && version > BACKUP_VERSION)
    throw new BackupError("newerVersion", `version ${version} is newer than ${BACKUP_VERSION}`);
  if (version !== BACKUP_VERSION)
    throw new BackupError("unknownVersion", `version ${JSON.stringify(version)} is unknown`);
  return parseBackupValue(headerSchema, value);
}

/**
 * Validates all of `file`, and passes each valid batch to `onBatch`.
 * Rejects with a `BackupError` if the file is not a whole backup of a known version.
 */
export async function readBackup(
  file: PickedFile,
  monitor: TaskMonitor,
  onBatch?: (batch: BackupBatch) => Promise<void>,
): Promise<BackupSummary> {
  const validateBatch = createBatchValidator();
  const rowCounts = createZeroRowCounts();
  let header: BackupHeader | undefined;
  let expectedRowCounts: RowCounts | undefined;

  for await (const { value, isUnterminated, bytesRead } of readJsonLines(file)) {
    reportProgress(monitor, bytesRead / file.sizeBytes);
    if (!header) {
      header = parseHeader(value);
      continue;
    }
    if (expectedRowCounts) throw new BackupError("damaged", "A line follows the trailer");
    if (isUnterminated && value === undefined) break;
    expectedRowCounts = trailerSchema.safeParse(value).data?.rowCounts;
    if (expectedRowCounts) continue;

    const batch = validateBatch(value);
    rowCounts[batch.table] += batch.rows.length;
    await onBatch?.(batch);
  }

  if (!header) throw new BackupError("notBackup", "The file is empty");
  if (!expectedRowCounts) throw new BackupError("incomplete", "The file ends before its trailer");
  if (!dequal(rowCounts, expectedRowCounts))
    throw new BackupError("damaged", "The trailer's rowCounts differ from the rows in the file");
  return { ...header, rowCounts };
}
