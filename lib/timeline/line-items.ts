import type { PlacesById } from "@/lib/database/place-repository";
import type { Line, Pause, ResolvedTrip, Stay, TimeRange } from "@/lib/domain/types";
import type {
  Boundary,
  EndpointItem,
  PauseItem,
  StayItem,
  TimelineItem,
  TripItem,
} from "@/lib/timeline/types";

/** The rows that overlap one day. */
export interface DayRecords {
  range: TimeRange;
  lines: Line[];
  stays: Stay[];
  trips: ResolvedTrip[];
  pauses: Pause[];
  placesById: PlacesById;
}

type IntervalItem = StayItem | TripItem | PauseItem;

function getStartMs(item: IntervalItem): number {
  if (item.kind === "stay") return item.stay.arrivedAt;
  return item.kind === "trip" ? item.trip.startAt : item.pause.startAt;
}

function listIntervalItems(line: Line, records: DayRecords): IntervalItem[] {
  const belongsToLine = ({ lineId }: { lineId: string }): boolean => lineId === line.id;
  const stayItems = records.stays.filter(belongsToLine).map((stay): StayItem => {
    const place = records.placesById.get(stay.placeId);
    if (!place) throw new Error(`Stay ${stay.id} references missing placeId ${stay.placeId}`);
    return {
      kind: "stay",
      stay,
      place,
      endReason: stay.leftAt === line.endedAt ? line.endReason : null,
    };
  });
  const tripItems = records.trips
    .filter(belongsToLine)
    .map((trip): TripItem => ({ kind: "trip", trip, isInProgress: false }));
  const pauseItems = records.pauses
    .filter(belongsToLine)
    .map((pause): PauseItem => ({ kind: "pause", pause }));
  return [...pauseItems, ...tripItems, ...stayItems].sort(
    (first, second) => getStartMs(first) - getStartMs(second),
  );
}

/** Returns the endpoint next to `neighbor`. A visible stay is itself the endpoint, and gets none. */
function buildEndpoint(
  boundary: Boundary,
  timeMs: number,
  neighbor: IntervalItem | undefined,
  records: DayRecords,
): EndpointItem[] {
  if (neighbor?.kind === "stay" && !neighbor.stay.hidden) return [];
  const endpoint: EndpointItem = {
    kind: "endpoint",
    boundary,
    timeMs,
    place: null,
    coordinate: null,
    endReason: null,
  };
  if (neighbor?.kind !== "trip" || neighbor.trip.hidden) return [endpoint];
  const { trip } = neighbor;
  const isTripStart = boundary === "lineStart" || boundary === "pauseEnd";
  const placeId = isTripStart ? trip.originPlaceId : trip.destinationPlaceId;
  const isAtHiddenStay = placeId !== (isTripStart ? trip.startPlaceId : trip.endPlaceId);
  if (isAtHiddenStay) return [endpoint];
  const coordinate = isTripStart
    ? { lat: trip.startLat, lon: trip.startLon }
    : { lat: trip.endLat, lon: trip.endLon };
  return [{ ...endpoint, coordinate, place: records.placesById.get(placeId) ?? null }];
}

function insertPauseEndpoints(items: readonly IntervalItem[], records: DayRecords): TimelineItem[] {
  return items.flatMap((item, index): TimelineItem[] => {
    if (item.kind !== "pause") return [item];
    const { startAt, endAt } = item.pause;
    const [previous, next] = [items[index - 1], items[index + 1]];
    return [
      ...(previous?.kind === "trip" ? buildEndpoint("pauseStart", startAt, previous, records) : []),
      item,
      ...(next?.kind === "trip" && endAt !== null
        ? buildEndpoint("pauseEnd", endAt, next, records)
        : []),
    ];
  });
}

function appendLivePosition(items: readonly TimelineItem[]): TimelineItem[] {
  const lastItem = items[items.length - 1];
  if (lastItem.kind === "stay" && lastItem.stay.leftAt === null && !lastItem.stay.hidden)
    return [...items];
  if (lastItem.kind !== "trip") return [...items, { kind: "livePosition", mode: null }];
  const mode = lastItem.trip.hidden ? null : lastItem.trip.mode;
  return [
    ...items.slice(0, -1),
    { ...lastItem, isInProgress: true },
    { kind: "livePosition", mode },
  ];
}

/** Lists the part of `line` that lies within the day of `records`, from top to bottom. */
export function listLineItems(line: Line, records: DayRecords, nowMs: number): TimelineItem[] {
  const intervalItems = listIntervalItems(line, records);
  const startItems: TimelineItem[] =
    line.startedAt < records.range.startMs
      ? [{ kind: "continuation", dayOffset: -1 }]
      : buildEndpoint("lineStart", line.startedAt, intervalItems.at(0), records);
  const items = [...startItems, ...insertPauseEndpoints(intervalItems, records)];

  if ((line.endedAt ?? nowMs) > records.range.endMs)
    return [...items, { kind: "continuation", dayOffset: 1 }];
  if (line.endedAt === null) return line.state === "recording" ? appendLivePosition(items) : items;
  const endItems = buildEndpoint("lineEnd", line.endedAt, intervalItems.at(-1), records);
  return [...items, ...endItems.map((endpoint) => ({ ...endpoint, endReason: line.endReason }))];
}
