/** Takeout's monthly Semantic Location History. Any field can be missing. */
import {
  type Coordinate,
  MAX_PLACE_NAME_LENGTH,
  type Mode,
  type RawFix,
  type TimeRange,
} from "@/lib/domain/types";
import { parseActivityType, parseSemanticType } from "@/lib/import/parsing/timeline-vocabulary";
import {
  buildFix,
  listNodes,
  type ParsedNode,
  parseE7Coordinate,
  parseMagnitude,
  parseText,
  parseTime,
  parseTimeRange,
} from "@/lib/import/parsing/values";
import type { ActivityRecord, RecordSink, VisitRecord } from "@/lib/import/types";

const TRAILING_HIGH_SURROGATE_PATTERN = /[\uD800-\uDBFF]$/;

function parseLocation(location: ParsedNode): Coordinate | null {
  return parseE7Coordinate(
    location?.latitudeE7 ?? location?.latE7,
    location?.longitudeE7 ?? location?.lngE7,
  );
}

function parseLocations(locations: ParsedNode): Coordinate[] {
  return listNodes(locations).flatMap((location) => parseLocation(location) ?? []);
}

function parseDuration(duration: ParsedNode): TimeRange | null {
  return parseTimeRange(
    duration?.startTimestamp ?? duration?.startTimestampMs,
    duration?.endTimestamp ?? duration?.endTimestampMs,
  );
}

function parsePlaceName(value: unknown): string | null {
  const singleLineText = (parseText(value) ?? "").replace(/\s+/g, " ");
  return parseText(
    singleLineText.slice(0, MAX_PLACE_NAME_LENGTH).replace(TRAILING_HIGH_SURROGATE_PATTERN, ""),
  );
}

function convertPlaceVisit(visit: ParsedNode): VisitRecord | null {
  const location = visit?.location;
  const range = parseDuration(visit?.duration);
  const center =
    parseLocation(location) ??
    parseE7Coordinate(visit?.centerLatE7, visit?.centerLngE7) ??
    parseLocations(visit?.otherCandidateLocations).at(0);
  if (!range || !center) return null;
  const category = parseSemanticType(location?.semanticType);
  // An unnamed home or workplace is shown by its category, which reads better than its address.
  const fallbackName = category === "other" ? parsePlaceName(location?.address) : null;
  return {
    kind: "visit",
    ...range,
    center,
    name: parsePlaceName(location?.name) ?? fallbackName,
    category,
    googlePlaceId: parseText(location?.placeId),
    isNested: false,
  };
}

function parseSegmentMode(segment: ParsedNode): Mode | null {
  const likeliestActivity = listNodes(segment?.activities).at(0);
  const isLikely = (parseMagnitude(likeliestActivity?.probability) ?? 0) > 0;
  return parseActivityType(
    segment?.activityType ?? (isLikely ? likeliestActivity?.activityType : null),
  );
}

function convertActivitySegment(segment: ParsedNode): ActivityRecord | null {
  const range = parseDuration(segment?.duration);
  if (range === null) return null;
  const { waypointPath, transitPath, simplifiedRawPath } = segment ?? {};
  const waypoints = parseLocations(waypointPath?.waypoints);
  return {
    kind: "activity",
    ...range,
    start: parseLocation(segment?.startLocation),
    end: parseLocation(segment?.endLocation),
    distanceM: parseMagnitude(
      segment?.distance ??
        waypointPath?.distanceMeters ??
        transitPath?.distanceMeters ??
        simplifiedRawPath?.distanceMeters,
    ),
    mode: parseSegmentMode(segment),
    waypoints: waypoints.length > 0 ? waypoints : parseLocations(transitPath?.transitStops),
  };
}

function convertRawPathPoint(point: ParsedNode): RawFix | null {
  const timeMs = parseTime(point?.timestamp ?? point?.timestampMs);
  return buildFix(timeMs, parseLocation(point), { accuracy: point?.accuracyMeters });
}

export function readTimelineObject(timelineObject: ParsedNode, sink: RecordSink): void {
  const { placeVisit, activitySegment } = timelineObject ?? {};
  if (placeVisit) sink.addRecord(convertPlaceVisit(placeVisit));
  if (activitySegment) sink.addRecord(convertActivitySegment(activitySegment));
  sink.addPath(listNodes(activitySegment?.simplifiedRawPath?.points).map(convertRawPathPoint));
}
