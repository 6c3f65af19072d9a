import { lightFormat } from "date-fns/lightFormat";
import type { TFunction } from "i18next";

import type { Database } from "@/lib/database/database";
import type { Coordinate, Place } from "@/lib/domain/types";
import { CSV_BYTE_ORDER_MARK, formatCsvRows } from "@/lib/export/csv-text";
import { writeShareableFile } from "@/lib/files/shareable-file";
import {
  loadMileageEntries,
  type MileageEntry,
  type MileageRequest,
} from "@/lib/reports/mileage-log";
import { getPeriodKey } from "@/lib/reports/periods";
import type { FileService } from "@/lib/services/file-service";
import { getDayKey } from "@/lib/time/days";
import { getPlaceLabel, isUnnamedPlace } from "@/lib/timeline/labels";

const COLUMNS = [
  "date",
  "start",
  "end",
  "from",
  "to",
  "distance",
  "unit",
  "purpose",
  "note",
  "rate",
  "amount",
] as const;
/** About one meter. */
const COORDINATE_FRACTION_DIGITS = 5;

type CsvRecord = Record<(typeof COLUMNS)[number], string | null>;

interface Endpoint extends Coordinate {
  place: Place | null;
  placeId: string | null;
}

/** Names the hemispheres, because a spreadsheet reads a leading minus sign as a formula. */
function formatCoordinate({ lat, lon }: Coordinate): string {
  const [latitude, longitude] = [lat, lon].map((degrees) =>
    Math.abs(degrees).toFixed(COORDINATE_FRACTION_DIGITS),
  );
  return `${latitude} ${lat < 0 ? "S" : "N"} ${longitude} ${lon < 0 ? "W" : "E"}`;
}

function formatEndpoint({ place, placeId, ...coordinate }: Endpoint, t: TFunction): string {
  const isHiddenStay = place === null && placeId !== null;
  if (isHiddenStay) return t("timeline.hidden");
  return place && !isUnnamedPlace(place) ? getPlaceLabel(place, t) : formatCoordinate(coordinate);
}

function formatHundredths(hundredths: number): string {
  return (hundredths / 100).toFixed(2);
}

function buildRecord(
  { trip, origin, destination, amountHundredths }: MileageEntry,
  { mileageRate, rateUnit }: MileageRequest,
  t: TFunction,
): CsvRecord {
  const start = {
    place: origin,
    placeId: trip.startPlaceId,
    lat: trip.startLat,
    lon: trip.startLon,
  };
  const end = { place: destination, placeId: trip.endPlaceId, lat: trip.endLat, lon: trip.endLon };
  return {
    date: getDayKey(trip.startAt),
    start: lightFormat(trip.startAt, "HH:mm"),
    end: lightFormat(trip.endAt, "HH:mm"),
    from: formatEndpoint(start, t),
    to: formatEndpoint(end, t),
    distance: formatHundredths(trip.distanceHundredths),
    unit: rateUnit,
    purpose: trip.purpose,
    note: trip.note,
    rate: mileageRate,
    amount: amountHundredths === null ? null : formatHundredths(amountHundredths),
  };
}

/** Returns every drive of the period, oldest first. */
export async function buildMileageCsv(
  database: Database,
  request: MileageRequest,
  t: TFunction,
): Promise<string> {
  const entries = await database.runExclusively((connection) =>
    loadMileageEntries(connection, { ...request, filter: "all" }),
  );
  const rows = entries.reverse().map((entry) => {
    const record = buildRecord(entry, request, t);
    return COLUMNS.map((column) => record[column]);
  });
  return CSV_BYTE_ORDER_MARK + formatCsvRows([[...COLUMNS], ...rows]);
}

/** Writes the CSV and opens the share sheet. */
export async function shareMileageCsv(
  database: Database,
  fileService: FileService,
  request: MileageRequest,
  t: TFunction,
): Promise<void> {
  const csvText = await buildMileageCsv(database, request, t);
  const description = {
    name: `metromio-mileage-${getPeriodKey(request.period)}.csv`,
    mimeType: "text/csv",
  };
  const file = await writeShareableFile(fileService, description, async (output) =>
    output.appendText(csvText),
  );
  await file.openShareSheet();
}
