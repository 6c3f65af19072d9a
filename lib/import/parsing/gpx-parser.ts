import { ImportError } from "@/lib/import/import-error";
import { assertRecordLength } from "@/lib/import/limits";
import { isPointValue, parseTrackPoints } from "@/lib/import/parsing/gpx-points";
import { createXmlScanner } from "@/lib/import/parsing/xml-scanner";
import type { FileParser, RecordSink } from "@/lib/import/types";
import { HOUR_MS } from "@/lib/time/durations";

/** A longer jump in time splits a track, so that one wrong date cannot create a line of years. */
const MAX_TRACK_GAP_MS = 7 * 24 * HOUR_MS;

/** The points of one `trk` element that lie within `MAX_TRACK_GAP_MS` of their predecessor. */
interface TrackPart {
  trackId: number;
  lastFixMs: number;
}

/** Reads the track points of a GPX document. Routes and waypoints are plans, and are ignored. */
export function createGpxParser(sink: RecordSink): FileParser {
  let lastTrackId = 0;
  let segmentId = 0;
  /** Only the elements that a fix needs, because parsing is several times slower than scanning. */
  let pendingPointsXml = "";
  let openPoint: { depth: number; xml: string } | null = null;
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
    for (const fix of parseTrackPoints(pendingPointsXml))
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
    onStartTag(localName, depth, tagXml) {
      if (openPoint) return isPointValue(localName, depth - openPoint.depth);
      if (depth === 0 && localName !== "gpx")
        throw new ImportError("unsupported", `The root element is <${localName}>, not <gpx>`);
      if (localName === "trk") endTrack();
      if (localName === "trkseg") endSegment();
      if (localName === "trkpt")
        openPoint = { depth, xml: tagXml.endsWith("/>") ? tagXml : `${tagXml.slice(0, -1)}/>` };
      return false;
    },
    onElement(xml) {
      if (openPoint === null) return;
      openPoint.xml += xml;
      assertRecordLength(openPoint.xml.length);
    },
    onEndTag(depth) {
      if (depth !== openPoint?.depth) return;
      pendingPointsXml += openPoint.xml;
      openPoint = null;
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
