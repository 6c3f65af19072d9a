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

const xmlParser = new XMLParser({
  ignoreAttributes: false,
  attributeNamePrefix: "@",
  removeNSPrefix: true,
  parseTagValue: false,
  processEntities: false,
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
  let trackId = 1;
  let segmentId = 0;
  let pendingPointsXml = "";
  let track: { hasPoints: boolean; lastFixMs: number | null } = {
    hasPoints: false,
    lastFixMs: null,
  };

  function emitPendingPoints(): void {
    if (pendingPointsXml === "") return;
    for (const fix of parseTrackPoints(pendingPointsXml).map(convertTrackPoint)) {
      if (fix !== null) {
        if (Math.abs(fix.t - (track.lastFixMs ?? fix.t)) > MAX_TRACK_GAP_MS) trackId += 1;
        track.lastFixMs = fix.t;
      }
      sink.addTrackPoint(fix, trackId, segmentId);
    }
    track.hasPoints = true;
    pendingPointsXml = "";
  }

  function endSegment(): void {
    emitPendingPoints();
    segmentId += 1;
  }

  function endTrack(): void {
    endSegment();
    if (track.hasPoints && track.lastFixMs === null) sink.addRecord(null);
    track = { hasPoints: false, lastFixMs: null };
    trackId += 1;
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
