import type { Coordinate, RawFix } from "@/lib/domain/types";
import { joinPoints } from "@/lib/export/item-points";
import { getPlaceName } from "@/lib/export/item-properties";
import type { ExportItem, ExportSerializer, ExportStay } from "@/lib/export/types";
import { buildXml, XML_DECLARATION } from "@/lib/export/xml-text";
import { getDayKey } from "@/lib/time/days";

const ROOT_START_TAG =
  '<gpx version="1.1" creator="Metromio" xmlns="http://www.topografix.com/GPX/1/1" xmlns:metromio="urn:metromio:gpx:1">\n';
const TRACK_END_TAGS = "</trkseg></trk>\n";
/** Finer than the other formats, so that an import measures the same distances. */
const DEGREE_FRACTION_DIGITS = 9;

function formatLatitude({ lat }: Coordinate): string {
  return lat.toFixed(DEGREE_FRACTION_DIGITS);
}

/** The schema allows -180 but not 180. */
function formatLongitude({ lon }: Coordinate): string {
  const text = lon.toFixed(DEGREE_FRACTION_DIGITS);
  return text.startsWith("180.") ? `-${text}` : text;
}

function formatMeasurement(tagName: string, value: number | null): string {
  return value === null ? "" : `<${tagName}>${value.toFixed(3)}</${tagName}>`;
}

/** A point holds no text to escape, so it bypasses the much slower XML builder. */
function formatTrackPoint(point: RawFix): string {
  const extensions =
    formatMeasurement("metromio:accuracy", point.accuracyM) +
    formatMeasurement("metromio:speed", point.speedMps);
  return (
    `<trkpt lat="${formatLatitude(point)}" lon="${formatLongitude(point)}">` +
    formatMeasurement("ele", point.altitudeM) +
    `<time>${new Date(point.t).toISOString()}</time>` +
    (extensions && `<extensions>${extensions}</extensions>`) +
    "</trkpt>\n"
  );
}

function formatWaypoint({ stay, place, startMs }: ExportStay): string {
  const wpt = {
    "@lat": formatLatitude(stay),
    "@lon": formatLongitude(stay),
    time: new Date(startMs).toISOString(),
    name: getPlaceName(place) ?? undefined,
    desc: stay.note ?? undefined,
    type: place?.category,
  };
  return `${buildXml({ wpt })}\n`;
}

/** Returns the tags between two items, or an empty string when `item` continues the same segment. */
function formatBoundary(previousItem: ExportItem | null, item: ExportItem): string {
  if (previousItem?.lineId === item.lineId) return item.followsGap ? "</trkseg><trkseg>\n" : "";
  const startTags = `<trk><name>${getDayKey(item.startMs)}</name><trkseg>\n`;
  return previousItem ? TRACK_END_TAGS + startTags : startTags;
}

export const gpxSerializer: ExportSerializer = {
  mimeType: "application/gpx+xml",
  async *generateText(source) {
    yield XML_DECLARATION + ROOT_START_TAG;
    // The schema requires every waypoint before the first track.
    for await (const stay of source.readStays()) yield formatWaypoint(stay);

    let previousItem: ExportItem | null = null;
    for await (const item of source.readItems()) {
      const boundary = formatBoundary(previousItem, item);
      // Neighbors in a segment share the point between them.
      const writtenUntilMs: number = previousItem && !boundary ? previousItem.endMs : -Infinity;
      const points = (await source.loadPoints(item)).filter(({ t }) => t > writtenUntilMs);
      yield boundary;
      yield* joinPoints(points, formatTrackPoint, "");
      previousItem = item;
    }
    yield `${previousItem ? TRACK_END_TAGS : ""}</gpx>\n`;
  },
};
