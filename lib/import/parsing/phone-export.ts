/** The Timeline export of Android and of the iPhone, which differ only in how they encode values. */
import type { RawFix, TimeRange } from "@/lib/domain/types";
import { parseActivityType, parseSemanticType } from "@/lib/import/parsing/timeline-vocabulary";
import {
  buildFix,
  listNodes,
  type ParsedNode,
  parseLatLng,
  parseMagnitude,
  parseText,
  parseTime,
  parseTimeRange,
} from "@/lib/import/parsing/values";
import type { ActivityRecord, FileMetadata, RecordSink, VisitRecord } from "@/lib/import/types";
import { MINUTE_MS } from "@/lib/time/durations";

function convertVisit(visit: ParsedNode, range: TimeRange): VisitRecord | null {
  const candidate = visit?.topCandidate;
  const center = parseLatLng(candidate?.placeLocation);
  if (center === null) return null;
  return {
    kind: "visit",
    ...range,
    center,
    name: null,
    category: parseSemanticType(candidate?.semanticType),
    googlePlaceId: parseText(candidate?.placeId ?? candidate?.placeID),
    isNested: (parseMagnitude(visit?.hierarchyLevel) ?? 0) > 0,
  };
}

function convertActivity(activity: ParsedNode, range: TimeRange): ActivityRecord {
  return {
    kind: "activity",
    ...range,
    start: parseLatLng(activity?.start),
    end: parseLatLng(activity?.end),
    distanceM: parseMagnitude(activity?.distanceMeters),
    mode: parseActivityType(activity?.topCandidate?.type),
    waypoints: [],
  };
}

function convertPathPoint(point: ParsedNode, pathStartMs: number | null): RawFix | null {
  const offsetMinutes = parseMagnitude(point?.durationMinutesOffsetFromStartTime);
  const timeMs =
    offsetMinutes === null || pathStartMs === null
      ? parseTime(point?.time)
      : pathStartMs + Math.round(offsetMinutes * MINUTE_MS);
  return buildFix(timeMs, parseLatLng(point?.point));
}

export function readPhoneSegment(segment: ParsedNode, sink: RecordSink): void {
  const range = parseTimeRange(segment?.startTime, segment?.endTime);
  if (segment?.visit) sink.addRecord(range && convertVisit(segment.visit, range));
  else if (segment?.activity) sink.addRecord(range && convertActivity(segment.activity, range));

  if (!segment?.timelinePath) return;
  const pathStartMs = range?.startMs ?? parseTime(segment.startTime);
  sink.addPath(
    listNodes(segment.timelinePath).map((point) => convertPathPoint(point, pathStartMs)),
  );
}

export function readProfileCategories(root: ParsedNode): FileMetadata["categoriesByGooglePlaceId"] {
  return new Map(
    listNodes(root?.userLocationProfile?.frequentPlaces).flatMap((place) => {
      const googlePlaceId = parseText(place?.placeId);
      return googlePlaceId === null ? [] : [[googlePlaceId, parseSemanticType(place?.label)]];
    }),
  );
}
