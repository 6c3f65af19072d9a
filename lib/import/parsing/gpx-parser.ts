import { XMLParser } from "fast-xml-parser";

import type { RawFix } from "@/lib/domain/types";
import { ImportError } from "@/lib/import/import-error";
import { buildFix, parseCoordinate, type ParsedNode, parseTime } from "@/lib/import/parsing/values";
import { createXmlScanner } from "@/lib/import/parsing/xml-scanner";
import type { FileParser, RecordSink } from "@/lib/import/types";
import { HOUR_MS } from "@/lib/time/durations";

/** A longer jump in time splits a track, so that one wrong date cannot create a line of years. */
const MAX_TRACK_GAP_MS = 7 * 24 * HOUR_MS;
const ACCURACY_ELEMENTS = ["accuracy", "hAcc", "accuracy_horizontal"];
const SPEED_ELEMENTS = ["speed"];

/** The points of one `trk` element that lie within `MAX_TRACK_GAP_MS` of their predecessor. */
interface TrackPart {
  trackId: number;
  lastFixMs: number;
}

const xmlParser = new XMLParser({
  ignoreAttributes: false,
  attributeNamePrefix: "@",
  removeNSPrefix: true,
  parseTagValue: false,
  // Also enables character references, such as &#43; in a time zone offset.
  htmlEntities: true,
  jPath: false,
});

/** An element with attributes is parsed as an object. */
function getElementText(element: ParsedNode): ParsedNode {
  return element?.["#text"] ?? element;
}

function findDescendantText(element: ParsedNode, names: readonly string[]): ParsedNode {
  if (typeof element !== "object") return undefined;
  for (const name in element) {
    const child = element[name];
    const text = names.includes(name) ? getElementText(child) : findDescendantText(child, names);
    if (text !== undefined) return text;
  }
  return undefined;
}

function convertTrackPoint(point: ParsedNode): RawFix | null {
  const coordinate = parseCoordinate(point?.["@lat"], point?.["@lon"]);
  return buildFix(parseTime(getElementText(point?.time)), coordinate, {
    accuracy: findDescendantText(point?.extensions, ACCURACY_ELEMENTS),
    speed: point?.speed ?? findDescendantText(point?.extensions, SPEED_ELEMENTS),
    altitude: getElementText(point?.ele),
  });
}

function parseTrackPoints(xml: string): ParsedNode[] {
  try {
    return [xmlParser.parse(xml).trkpt].flat();
  } catch (error) {
    throw new ImportError("malformed", `Invalid trkpt element (${String(error)})`);
  }
}

/** Reads the track points of a GPX document. Routes and waypoints are plans, and are ignored. */
export function createGpxParser(sink: RecordSink): FileParser {
  let lastTrackId = 0;
  let segmentId = 0;
  let pendingPointsXml = "";
  let trackHasPoints = false;
  let trackParts: TrackPart[] = [];

  function assignTrackId(timeMs: number): number {
    let part = trackParts.findLast(
      ({ lastFixMs }) => Math.abs(timeMs - lastFixMs) <= MAX_TRACK_GAP_MS,
    );
    if (part === undefined) {
      lastTrackId += 1;
      part = { trackId: lastTrackId, lastFixMs: timeMs };
      trackParts.push(part);
    }
    part.lastFixMs = timeMs;
    return part.trackId;
  }

  function emitPendingPoints(): void {
    if (pendingPointsXml === "") return;
    for (const fix of parseTrackPoints(pendingPointsXml).map(convertTrackPoint))
      sink.addTrackPoint(fix, fix ? assignTrackId(fix.t) : lastTrackId, segmentId);
    trackHasPoints = true;
    pendingPointsXml = "";
  }

  function endSegment(): void {
    emitPendingPoints();
    segmentId += 1;
  }

  function endTrack(): void {
    endSegment();
    if (trackHasPoints && trackParts.length === 0) sink.addRecord(null);
    trackHasPoints = false;
    trackParts = [];
  }

  const scanner = createXmlScanner({
    onStartTag(localName, depth) {
      if (depth === 0 && localName !== "gpx")
        throw new ImportError("unsupported", `The root element is <${localName}>, not <gpx>`);
      if (localName === "trk") endTrack();
      if (localName === "trkseg") endSegment();
      return localName === "trkpt";
    },
    onElement(xml) {
      pendingPointsXml += xml;
    },
  });

  return {
    parseChunk(text) {
      scanner.scanChunk(text);
      emitPendingPoints();
    },
    finishParsing() {
      scanner.finishScan();
      endTrack();
      return { source: "gpx", categoriesByGooglePlaceId: new Map() };
    },
  };
}
