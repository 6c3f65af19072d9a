import {
  deletePlaceIfUnused,
  findContainingPlace,
  savePlace,
} from "@/lib/database/place-repository";
import { deleteStay, saveDetectedStay } from "@/lib/database/stay-repository";
import { deleteTrip, saveDetectedTrip } from "@/lib/database/trip-repository";
import { createUnnamedPlace } from "@/lib/domain/places";
import type { Coordinate } from "@/lib/domain/types";
import type { Segment, StaySegment, TripSegment } from "@/lib/segmentation/types";
import type { SqlDatabase } from "@/lib/services/sql-database";

export interface SpanContext {
  transaction: SqlDatabase;
  lineId: string;
  spanId: string;
  isClosed: boolean;
  /** Place id by stay index, for the stored stays. A stay keeps its first place, which the user may have named. */
  stayPlaceIds: Map<number, string>;
}

interface TripEndpointIds {
  stayId: string | null;
  placeId: string | null;
}

/** Row ids derive from the segment index, so a revised segment updates its row and keeps the user's edits. */
function getRowId({ spanId }: SpanContext, index: number): string {
  return `${spanId}-${index}`;
}

async function snapToPlace(transaction: SqlDatabase, stay: StaySegment): Promise<string> {
  const existingPlace = await findContainingPlace(transaction, stay);
  if (existingPlace) return existingPlace.id;
  const place = createUnnamedPlace(stay, stay.arrivedAt);
  await savePlace(transaction, place);
  return place.id;
}

async function saveStaySegment(context: SpanContext, stay: StaySegment): Promise<void> {
  const { transaction, lineId, stayPlaceIds } = context;
  const { index, arrivedAt, leftAt, lat, lon } = stay;
  const placeId = stayPlaceIds.get(index) ?? (await snapToPlace(transaction, stay));
  stayPlaceIds.set(index, placeId);
  await saveDetectedStay(transaction, {
    id: getRowId(context, index),
    lineId,
    placeId,
    arrivedAt,
    leftAt,
    lat,
    lon,
  });
}

async function resolveTripEndpoint(
  context: SpanContext,
  stayIndex: number,
  coordinate: Coordinate | null,
): Promise<TripEndpointIds> {
  const stayPlaceId = context.stayPlaceIds.get(stayIndex);
  if (stayPlaceId) return { stayId: getRowId(context, stayIndex), placeId: stayPlaceId };
  const place = coordinate && (await findContainingPlace(context.transaction, coordinate));
  return { stayId: null, placeId: place?.id ?? null };
}

async function saveTripSegment(
  context: SpanContext,
  { index, metrics }: TripSegment,
): Promise<void> {
  const startCoordinate = { lat: metrics.startLat, lon: metrics.startLon };
  // A trip in progress has no destination, even while it passes through a place.
  const endCoordinate = context.isClosed ? { lat: metrics.endLat, lon: metrics.endLon } : null;
  const start = await resolveTripEndpoint(context, index - 1, startCoordinate);
  const end = await resolveTripEndpoint(context, index, endCoordinate);
  await saveDetectedTrip(context.transaction, {
    ...metrics,
    id: getRowId(context, index),
    lineId: context.lineId,
    fromStayId: start.stayId,
    startPlaceId: start.placeId,
    toStayId: end.stayId,
    endPlaceId: end.placeId,
  });
}

/** Saves stays first, because trips reference them. */
export async function saveSegments(
  context: SpanContext,
  segments: readonly Segment[],
): Promise<void> {
  for (const segment of segments)
    if (segment.kind === "stay") await saveStaySegment(context, segment);
  for (const segment of segments)
    if (segment.kind === "trip") await saveTripSegment(context, segment);
}

/** Deletes a provisional segment that later fixes contradicted. */
export async function retractSegment(
  context: SpanContext,
  { kind, index }: Segment,
): Promise<void> {
  const { transaction, stayPlaceIds } = context;
  if (kind === "trip") return deleteTrip(transaction, getRowId(context, index));
  await deleteStay(transaction, getRowId(context, index));
  const placeId = stayPlaceIds.get(index);
  if (placeId) await deletePlaceIfUnused(transaction, placeId);
  stayPlaceIds.delete(index);
}
