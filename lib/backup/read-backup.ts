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
import { type BatchSummary, createBatchValidator } from "@/lib/backup/batch-validator";
import { readTextLines } from "@/lib/backup/text-lines";
import { reportProgress, type TaskMonitor } from "@/lib/files/task-monitor";
import type { PickedFile } from "@/lib/services/file-service";

export interface BackupSummary extends BackupHeader {
  rowCounts: RowCounts;
  /** One for each line between the header and the trailer. */
  batches: BatchSummary[];
}

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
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

/** Validates all of `file`. Rejects with a `BackupError` unless it is a whole backup of a known version. */
export async function readBackup(file: PickedFile, monitor: TaskMonitor): Promise<BackupSummary> {
  const validateBatch = createBatchValidator();
  const rowCounts = createZeroRowCounts();
  const batches: BatchSummary[] = [];
  let header: BackupHeader | undefined;
  let expectedRowCounts: RowCounts | undefined;

  for await (const { text, isUnterminated, bytesRead } of readTextLines(file)) {
    reportProgress(monitor, bytesRead / file.sizeBytes);
    const value = parseJson(text);
    if (!header) {
      header = parseHeader(value);
      continue;
    }
    if (expectedRowCounts) throw new BackupError("damaged", "A line follows the trailer");
    if (isUnterminated && value === undefined) break;
    expectedRowCounts = trailerSchema.safeParse(value).data?.rowCounts;
    if (expectedRowCounts) continue;

    const batch = validateBatch(value);
    rowCounts[batch.table] += batch.rowCount;
    batches.push(batch);
  }

  if (!header) throw new BackupError("notBackup", "The file is empty");
  if (!expectedRowCounts) throw new BackupError("incomplete", "The file ends before its trailer");
  if (!dequal(rowCounts, expectedRowCounts))
    throw new BackupError("damaged", "The trailer's rowCounts differ from the rows in the file");
  return { ...header, rowCounts, batches };
}
