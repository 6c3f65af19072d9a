import { formatISO } from "date-fns/formatISO";

import type { Coordinate, Place } from "@/lib/domain/types";
import type { ExportItem } from "@/lib/export/types";
import { SECOND_MS } from "@/lib/time/durations";
import { isUnnamedPlace } from "@/lib/timeline/labels";

/** About one centimeter. */
const DEGREE_FRACTION_DIGITS = 7;

export const PROPERTY_NAMES = [
  "type",
  "start",
  "end",
  "duration_s",
  "name",
  "category",
  "origin",
  "destination",
  "mode",
  "distance_m",
  "moving_s",
  "max_speed_mps",
  "purpose",
  "note",
] as const;

type ItemProperties = Partial<Record<(typeof PROPERTY_NAMES)[number], string | number | null>>;

function roundToDigits(value: number, fractionDigits: number): number {
  return Number(value.toFixed(fractionDigits));
}

export function roundDegrees(degrees: number): number {
  return roundToDigits(degrees, DEGREE_FRACTION_DIGITS);
}

/** Returns "longitude,latitude", the order of both KML and GeoJSON. */
export function formatLonLat({ lat, lon }: Coordinate): string {
  return `${lon.toFixed(DEGREE_FRACTION_DIGITS)},${lat.toFixed(DEGREE_FRACTION_DIGITS)}`;
}

/** An imported Home or Work can lack a name, and then goes by its category. */
export function getPlaceName(place: Place | undefined): string | null {
  return !place || isUnnamedPlace(place) ? null : (place.name ?? place.category);
}

/** Returns the fields that KML, GeoJSON and CSV share. Times are local, with their UTC offset. */
export function buildItemProperties(item: ExportItem): ItemProperties {
  const commonProperties = {
    type: item.kind,
    start: formatISO(item.startMs),
    end: formatISO(item.endMs),
    duration_s: Math.round((item.endMs - item.startMs) / SECOND_MS),
  };
  if (item.kind === "stay") {
    return {
      ...commonProperties,
      name: getPlaceName(item.place),
      category: item.place?.category ?? null,
      note: item.stay.note,
    };
  }
  const { trip } = item;
  return {
    ...commonProperties,
    origin: getPlaceName(item.origin),
    destination: getPlaceName(item.destination),
    mode: trip.mode,
    distance_m: roundToDigits(trip.distanceM, 1),
    moving_s: trip.movingS,
    max_speed_mps: roundToDigits(trip.maxSpeedMps, 1),
    purpose: trip.mode === "vehicle" ? trip.purpose : null,
    note: trip.note,
  };
}
