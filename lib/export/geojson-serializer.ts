import type { Coordinate } from "@/lib/domain/types";
import { joinPoints } from "@/lib/export/item-points";
import { buildItemProperties, formatLonLat } from "@/lib/export/item-properties";
import type { ExportSerializer } from "@/lib/export/types";
import { wrapLongitude } from "@/lib/geo/distance";

function formatPosition(coordinate: Coordinate): string {
  return `[${formatLonLat(coordinate)}]`;
}

/** Cuts `route` where it crosses the antimeridian, as RFC 7946 section 3.1.9 asks. */
function splitAtAntimeridian(route: readonly Coordinate[]): Coordinate[][] {
  const parts = [[route[0]]];
  for (let index = 1; index < route.length; index += 1) {
    const from = route[index - 1];
    const to = route[index];
    if (Math.abs(to.lon - from.lon) > 180) {
      const lon = Math.sign(from.lon) * 180;
      const stepDegrees = wrapLongitude(to.lon - from.lon);
      const fraction = stepDegrees === 0 ? 0 : (lon - from.lon) / stepDegrees;
      const lat = from.lat + (to.lat - from.lat) * fraction;
      parts[parts.length - 1].push({ lat, lon });
      parts.push([{ lat, lon: -lon }]);
    }
    parts[parts.length - 1].push(to);
  }
  return parts;
}

function* generateRouteGeometry(route: readonly Coordinate[]): Generator<string, void> {
  const parts = splitAtAntimeridian(route);
  const isMultiPart = parts.length > 1;
  yield isMultiPart
    ? '{"type":"MultiLineString","coordinates":[['
    : '{"type":"LineString","coordinates":[';
  for (const [index, part] of parts.entries()) {
    if (index > 0) yield "],[";
    yield* joinPoints(part, formatPosition, ",");
  }
  yield isMultiPart ? "]]}" : "]}";
}

function generateGeometry(points: readonly Coordinate[]): Iterable<string> {
  if (points.length === 0) return ["null"];
  if (points.length === 1) return [`{"type":"Point","coordinates":${formatPosition(points[0])}}`];
  return generateRouteGeometry(points);
}

export const geoJsonSerializer: ExportSerializer = {
  mimeType: "application/geo+json",
  async *generateText(source) {
    yield '{"type":"FeatureCollection","features":[';
    let separator = "\n";
    for await (const item of source.readItems()) {
      const properties = JSON.stringify(buildItemProperties(item));
      yield `${separator}{"type":"Feature","properties":${properties},"geometry":`;
      yield* generateGeometry(item.kind === "stay" ? [item.stay] : await source.loadPoints(item));
      yield "}";
      separator = ",\n";
    }
    yield "\n]}\n";
  },
};
