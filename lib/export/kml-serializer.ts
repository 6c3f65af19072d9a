import { PALETTES } from "@/constants/palettes";
import { type Mode, MODES } from "@/lib/domain/types";
import { joinPoints } from "@/lib/export/item-points";
import { buildItemProperties, formatLonLat, getPlaceName } from "@/lib/export/item-properties";
import type { ExportItem, ExportSerializer, ExportTrip } from "@/lib/export/types";
import { buildXml, XML_DECLARATION } from "@/lib/export/xml-text";

const DOCUMENT_START_TAGS =
  '<kml xmlns="http://www.opengis.net/kml/2.2"><Document><name>Metromio</name>\n';
const LINE_WIDTH = 4;

function formatModeStyle(mode: Mode): string {
  // KML orders the channels as alpha, blue, green, red.
  const color = PALETTES.light[mode].replace(/#(..)(..)(..)/, "FF$3$2$1");
  return `${buildXml({ Style: { "@id": mode, LineStyle: { color, width: LINE_WIDTH } } })}\n`;
}

function getTripName({ trip, origin, destination }: ExportTrip): string {
  const names = [getPlaceName(origin), getPlaceName(destination)];
  return names.some(Boolean) ? names.map((name) => name ?? "…").join(" → ") : trip.mode;
}

/** Returns the elements that precede a placemark's geometry, in the schema's order. */
function formatPlacemarkFields(item: ExportItem): string {
  const properties = buildItemProperties(item);
  return buildXml({
    name: item.kind === "trip" ? getTripName(item) : (getPlaceName(item.place) ?? undefined),
    TimeSpan: { begin: properties.start, end: properties.end },
    styleUrl: item.kind === "trip" ? `#${item.trip.mode}` : undefined,
    ExtendedData: {
      Data: Object.entries(properties)
        .filter(([, value]) => value !== null)
        .map(([name, value]) => ({ "@name": name, value })),
    },
  });
}

export const kmlSerializer: ExportSerializer = {
  mimeType: "application/vnd.google-earth.kml+xml",
  async *generateText(source) {
    yield XML_DECLARATION + DOCUMENT_START_TAGS + MODES.map(formatModeStyle).join("");
    for await (const item of source.readItems()) {
      const points = item.kind === "stay" ? [item.stay] : await source.loadPoints(item);
      yield `<Placemark>${formatPlacemarkFields(item)}`;
      if (points.length === 1) yield buildXml({ Point: { coordinates: formatLonLat(points[0]) } });
      if (points.length > 1) {
        yield "<LineString><tessellate>1</tessellate><coordinates>";
        yield* joinPoints(points, formatLonLat, " ");
        yield "</coordinates></LineString>";
      }
      yield "</Placemark>\n";
    }
    yield "</Document></kml>\n";
  },
};
