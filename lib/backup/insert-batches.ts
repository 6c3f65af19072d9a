import { ROW_SCHEMAS } from "@/lib/backup/backup-format";
import type { BatchSummary } from "@/lib/backup/batch-validator";
import { readTextLines } from "@/lib/backup/text-lines";
import { insertFixBatch, insertTableRows } from "@/lib/database/backup-repository";
import { reportProgress, type TaskMonitor } from "@/lib/files/task-monitor";
import type { PickedFile } from "@/lib/services/file-service";
import type { SqlDatabase } from "@/lib/services/sql-database";

/** Fixes are most of a backup, so only SQLite parses them. Returns the number of inserted rows. */
function insertBatch(transaction: SqlDatabase, batch: BatchSummary, json: string): Promise<number> {
  if (batch.table === "fixes") return insertFixBatch(transaction, batch.lineId, json);
  const columns = Object.keys(ROW_SCHEMAS[batch.table].shape);
  return insertTableRows(transaction, batch.table, columns, JSON.parse(json).rows);
}

/** Inserts the rows of `file`, the app's private copy, which `readBackup` has validated as `batches`. */
export async function insertBatches(
  transaction: SqlDatabase,
  file: PickedFile,
  batches: readonly BatchSummary[],
  monitor: TaskMonitor,
): Promise<void> {
  let isHeader = true;
  let batchIndex = 0;
  for await (const { text, bytesRead } of readTextLines(file)) {
    reportProgress(monitor, bytesRead / file.sizeBytes);
    if (batchIndex === batches.length) return;
    if (isHeader) {
      isHeader = false;
      continue;
    }
    const batch = batches[batchIndex];
    if ((await insertBatch(transaction, batch, text)) !== batch.rowCount) break;
    batchIndex += 1;
  }
  throw new Error(`The file differs from its validated content at batchIndex ${batchIndex}`);
}
