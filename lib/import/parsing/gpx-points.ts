import { XMLParser } from "fast-xml-parser";

import type { RawFix } from "@/lib/domain/types";
import { ImportError } from "@/lib/import/import-error";
import { buildFix, parseCoordinate, parseTime } from "@/lib/import/parsing/values";

type PointField = "time" | "altitude" | "speed" | "accuracy";
type PointValues = Partial<Record<PointField | "lat" | "lon", string>>;

/** An element has its children under its name, which is its first key, and its attributes under ":@". */
type XmlNode = { [name: string]: XmlNode[] } & { "#text"?: string; ":@"?: PointValues };

const FIELDS_BY_ELEMENT = new Map<string, PointField>([
  ["time", "time"],
  ["ele", "altitude"],
  ["speed", "speed"],
  ["accuracy", "accuracy"],
  ["hAcc", "accuracy"],
  ["accuracy_horizontal", "accuracy"],
]);

const xmlParser = new XMLParser({
  preserveOrder: true,
  ignoreAttributes: false,
  attributeNamePrefix: "",
  removeNSPrefix: true,
  parseTagValue: false,
  // Also enables character references, such as &#43; in a time zone offset.
  htmlEntities: true,
  jPath: false,
});

/** Returns whether a descendant of `trkpt` holds a value of the fix. `depth` is 1 for a child. */
export function isPointValue(localName: string, depth: number): boolean {
  const field = FIELDS_BY_ELEMENT.get(localName);
  return depth === 1 ? field !== undefined : field === "speed" || field === "accuracy";
}

function parseElements(xml: string): XmlNode[] {
  try {
    return xmlParser.parse(xml);
  } catch (error) {
    throw new ImportError("malformed", `Invalid trkpt element (${String(error)})`);
  }
}

/** `xml` is a sequence of empty `trkpt` elements, each followed by its values. An invalid point is null. */
export function parseTrackPoints(xml: string): (RawFix | null)[] {
  const points: PointValues[] = [];
  for (const element of parseElements(xml)) {
    const name = Object.keys(element)[0];
    const field = FIELDS_BY_ELEMENT.get(name);
    if (field === undefined) points.push({ lat: element[":@"]?.lat, lon: element[":@"]?.lon });
    else points[points.length - 1][field] ??= element[name].map((child) => child["#text"]).join("");
  }
  return points.map((point) =>
    buildFix(parseTime(point.time), parseCoordinate(point.lat, point.lon), point),
  );
}
