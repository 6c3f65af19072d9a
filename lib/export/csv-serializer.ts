import type { Coordinate } from "@/lib/domain/types";
import { CSV_BYTE_ORDER_MARK, formatCsvRows } from "@/lib/export/csv-text";
import { buildItemProperties, PROPERTY_NAMES, roundDegrees } from "@/lib/export/item-properties";
import type { ExportSerializer } from "@/lib/export/types";

const HEADER_ROW = [...PROPERTY_NAMES, "start_lat", "start_lon", "end_lat", "end_lon"];

function listCoordinateCells(coordinate: Coordinate | null): (number | null)[] {
  return coordinate ? [roundDegrees(coordinate.lat), roundDegrees(coordinate.lon)] : [null, null];
}

export const csvSerializer: ExportSerializer = {
  mimeType: "text/csv",
  async *generateText(source) {
    yield CSV_BYTE_ORDER_MARK + formatCsvRows([HEADER_ROW]);
    for await (const item of source.readItems()) {
      const properties = buildItemProperties(item);
      const row = [
        ...PROPERTY_NAMES.map((name) => properties[name] ?? null),
        ...listCoordinateCells(item.startCoordinate),
        ...listCoordinateCells(item.endCoordinate),
      ];
      yield formatCsvRows([row]);
    }
  },
};
