import {
  BACKUP_FORMAT_NAME,
  BACKUP_VERSION,
  type BackupHeader,
  backupSettingsSchema,
  createZeroRowCounts,
} from "@/lib/backup/backup-format";
import { createHistorySnapshot, type HistorySnapshot } from "@/lib/database/backup-repository";
import type { Database } from "@/lib/database/database";
import { readFixPages } from "@/lib/database/fix-pages";
import { type HistoryTable, RECORD_TABLES } from "@/lib/database/history-tables";
import { type ShareableFile, writeShareableFile } from "@/lib/files/shareable-file";
import { reportProgress, type TaskMonitor } from "@/lib/files/task-monitor";
import { writeTextPieces } from "@/lib/files/text-output";
import { logError } from "@/lib/logging/log-error";
import type { KeyValueStore } from "@/lib/services/key-value-store";
import type { AppThunk } from "@/lib/store/create-store";
import { invalidateHistory } from "@/lib/store/history-api";
import { getDayKey } from "@/lib/time/days";

const LAST_BACKUP_TIME_KEY = "lastBackupTime";
/** A more specific type makes some apps rename the file or refuse it. */
const BACKUP_MIME_TYPE = "application/octet-stream";

interface BatchText {
  table: HistoryTable;
  rowCount: number;
  json: string;
}

async function* generateBatches(
  database: Database,
  snapshot: HistorySnapshot,
): AsyncGenerator<BatchText, void> {
  for (const table of RECORD_TABLES) {
    for await (const rows of snapshot.readRowPages(table))
      yield { table, rowCount: rows.length, json: JSON.stringify({ table, rows }) };
  }
  for (const { lineId, firstMs, lastMs } of snapshot.fixExtents) {
    for await (const page of readFixPages(database, lineId, firstMs, lastMs)) {
      const json = `{"table":"fixes","lineId":${JSON.stringify(lineId)},"rows":${page.json}}`;
      yield { table: "fixes", rowCount: page.rowCount, json };
    }
  }
}

async function* generateLines(
  database: Database,
  header: BackupHeader,
  monitor: TaskMonitor,
): AsyncGenerator<string, void> {
  const snapshot = await createHistorySnapshot(database);
  try {
    const rowCounts = createZeroRowCounts();
    let writtenRowCount = 0;
    yield `${JSON.stringify({ format: BACKUP_FORMAT_NAME, version: BACKUP_VERSION, ...header })}\n`;
    for await (const { table, rowCount, json } of generateBatches(database, snapshot)) {
      yield `${json}\n`;
      rowCounts[table] += rowCount;
      writtenRowCount += rowCount;
      reportProgress(monitor, writtenRowCount / snapshot.rowCount);
    }
    yield `${JSON.stringify({ rowCounts })}\n`;
  } finally {
    await snapshot.releaseTables();
  }
}

/** Writes the whole history and the settings as they are now. A recording keeps saving meanwhile. */
export function createBackupFile(monitor: TaskMonitor = {}): AppThunk<Promise<ShareableFile>> {
  return async (dispatch, getState, { database, services }) => {
    const createdAt = services.clock.getNowMs();
    const header = { createdAt, settings: backupSettingsSchema.parse(getState().settings) };
    const file = await writeShareableFile(
      services.fileService,
      { name: `metromio-backup-${getDayKey(createdAt)}.jsonl`, mimeType: BACKUP_MIME_TYPE },
      (output) => writeTextPieces(generateLines(database, header, monitor), output),
    );
    await services.keyValueStore.setItem(LAST_BACKUP_TIME_KEY, String(createdAt)).catch(logError);
    dispatch(invalidateHistory());
    return file;
  };
}

/** Returns when this device last wrote a backup. Whether the user then kept the file is unknown. */
export async function readLastBackupTime(keyValueStore: KeyValueStore): Promise<number | null> {
  const storedTime = await keyValueStore.getItem(LAST_BACKUP_TIME_KEY);
  return storedTime === null ? null : Number(storedTime);
}
