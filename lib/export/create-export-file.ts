import { type ExportFormat, getExportMimeType, writeExport } from "@/lib/export/write-export";
import { type ShareableFile, writeShareableFile } from "@/lib/files/shareable-file";
import type { TaskMonitor } from "@/lib/files/task-monitor";
import type { AppThunk } from "@/lib/store/create-store";
import { type DayKeyRange, getDayRange } from "@/lib/time/days";

export function createExportFile(
  format: ExportFormat,
  { firstDayKey, lastDayKey }: DayKeyRange,
  monitor: TaskMonitor = {},
): AppThunk<Promise<ShareableFile>> {
  const days = firstDayKey === lastDayKey ? firstDayKey : `${firstDayKey}-to-${lastDayKey}`;
  const description = { name: `metromio-${days}.${format}`, mimeType: getExportMimeType(format) };
  const range = getDayRange(firstDayKey, lastDayKey);
  return (_dispatch, _getState, { database, services: { clock, fileService } }) =>
    writeShareableFile(fileService, description, (output) =>
      writeExport(database, format, range, output, { ...monitor, nowMs: clock.getNowMs() }),
    );
}
