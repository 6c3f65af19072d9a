import { countExportItems } from "@/lib/database/history-counts";
import type { TimeRange } from "@/lib/domain/types";
import { csvSerializer } from "@/lib/export/csv-serializer";
import { readExportItems } from "@/lib/export/export-items";
import { geoJsonSerializer } from "@/lib/export/geojson-serializer";
import { gpxSerializer } from "@/lib/export/gpx-serializer";
import { loadItemPoints } from "@/lib/export/item-points";
import { kmlSerializer } from "@/lib/export/kml-serializer";
import type { ExportSerializer, ExportSource } from "@/lib/export/types";
import { reportProgress, type TaskMonitor } from "@/lib/files/task-monitor";
import { type TextOutput, writeTextPieces } from "@/lib/files/text-output";
import type { SqlDatabase } from "@/lib/services/sql-database";

/** Each name is also the format's file extension. */
export const EXPORT_FORMATS = ["gpx", "kml", "geojson", "csv"] as const;
export type ExportFormat = (typeof EXPORT_FORMATS)[number];

const SERIALIZERS: Record<ExportFormat, ExportSerializer> = {
  gpx: gpxSerializer,
  kml: kmlSerializer,
  geojson: geoJsonSerializer,
  csv: csvSerializer,
};

interface ExportOptions extends TaskMonitor {
  /** The end of a stay in progress. The default is the end of the range. */
  nowMs?: number;
}

function createExportSource(
  database: SqlDatabase,
  range: TimeRange,
  { nowMs = range.endMs, ...monitor }: ExportOptions,
): ExportSource {
  return {
    loadPoints: (item) => loadItemPoints(database, item),
    async *readStays() {
      for await (const item of readExportItems(database, range, nowMs)) {
        if (item.kind === "stay") yield item;
        reportProgress(monitor, 0);
      }
    },
    async *readItems() {
      const counts = await countExportItems(database, range);
      let writtenItemCount = 0;
      for await (const item of readExportItems(database, range, nowMs)) {
        yield item;
        writtenItemCount += 1;
        reportProgress(monitor, writtenItemCount / (counts.stays + counts.trips));
      }
    },
  };
}

export function getExportMimeType(format: ExportFormat): string {
  return SERIALIZERS[format].mimeType;
}

/** Writes the visible history of `range`. It reads in short statements, so a recording keeps saving. */
export function writeExport(
  database: SqlDatabase,
  format: ExportFormat,
  range: TimeRange,
  output: TextOutput,
  options: ExportOptions = {},
): Promise<void> {
  const source = createExportSource(database, range, options);
  return writeTextPieces(SERIALIZERS[format].generateText(source), output);
}
