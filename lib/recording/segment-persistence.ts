import { deletePlaceIfUnused, findContainingPlace } from "@/lib/database/place-repository";
import { isRowEdited, updateDetectedTrip } from "@/lib/database/segment-repository";
import { deleteStay, saveDetectedStay } from "@/lib/database/stay-repository";
import { deleteTrip, saveDetectedTrip } from "@/lib/database/trip-repository";
import type { Coordinate } from "@/lib/domain/types";
import { isPlaceEdited, type PlaceLink, snapToPlace } from "@/lib/recording/place-snapping";
import { isWithinStayRadius } from "@/lib/segmentation/center";
import { MIN_STAY_DURATION_MS } from "@/lib/segmentation/thresholds";
import type { Segment, StaySegment, TripSegment } from "@/lib/segmentation/types";
import type { SqlDatabase } from "@/lib/services/sql-database";

export interface SpanContext {
  transaction: SqlDatabase;
  lineId: string;
  spanId: string;
  isClosed: boolean;
  /** The provisional segments that the previous transaction stored. */
  storedSegments: readonly Segment[];
  /** By stay index, for the stored stays. `saveSegments` updates it. */
  placeLinks: Map<number, PlaceLink>;
}

interface TripEndpointIds {
  stayId: string | null;
  placeId: string | null;
}

/** Row ids derive from the segment index, so a revised segment updates its row and keeps the user's edits. */
function getRowId({ spanId }: SpanContext, index: number): string {
  return `${spanId}-${index}`;
}

/** The index of a retracted stay passes to the next stay, which is at another place or time. */
function isRevision(stored: Segment, segment: Segment): boolean {
  if (stored.kind !== segment.kind || stored.index !== segment.index) return false;
  if (stored.kind === "trip" || segment.kind === "trip") return true;
  const arrivalShiftMs = Math.abs(segment.arrivedAt - stored.arrivedAt);
  return arrivalShiftMs < MIN_STAY_DURATION_MS && isWithinStayRadius(stored, segment);
}

function listRetractedSegments(context: SpanContext, segments: readonly Segment[]): Segment[] {
  return context.storedSegments.filter(
    (stored) => !segments.some((segment) => isRevision(stored, segment)),
  );
}

async function isSegmentEdited(context: SpanContext, { kind, index }: Segment): Promise<boolean> {
  if (await isRowEdited(context.transaction, kind, getRowId(context, index))) return true;
  const link = kind === "stay" ? context.placeLinks.get(index) : undefined;
  return link !== undefined && isPlaceEdited(context.transaction, link);
}

/** Returns whether saving `segments` would delete a stay or trip that the user has edited. */
export async function wouldDiscardEdits(
  context: SpanContext,
  segments: readonly Segment[],
): Promise<boolean> {
  for (const segment of listRetractedSegments(context, segments))
    if (await isSegmentEdited(context, segment)) return true;
  return false;
}

async function deleteSegment(context: SpanContext, { kind, index }: Segment): Promise<void> {
  const { transaction, placeLinks } = context;
  if (kind === "trip") return deleteTrip(transaction, getRowId(context, index));
  await deleteStay(transaction, getRowId(context, index));
  const link = placeLinks.get(index);
  if (link?.isOwned) await deletePlaceIfUnused(transaction, link.place.id);
  placeLinks.delete(index);
}

async function saveStaySegment(context: SpanContext, stay: StaySegment): Promise<void> {
  const { transaction, lineId, placeLinks } = context;
  const { index, arrivedAt, leftAt, lat, lon } = stay;
  const previousLink = placeLinks.get(index);
  const link = await snapToPlace(transaction, stay, previousLink);
  placeLinks.set(index, link);
  const id = getRowId(context, index);
  const placeId = link.place.id;
  await saveDetectedStay(transaction, { id, lineId, placeId, arrivedAt, leftAt, lat, lon });
  if (previousLink?.isOwned && !link.isOwned)
    await deletePlaceIfUnused(transaction, previousLink.place.id);
}

async function resolveTripEndpoint(
  context: SpanContext,
  stayIndex: number,
  coordinate: Coordinate | null,
): Promise<TripEndpointIds> {
  const link = context.placeLinks.get(stayIndex);
  if (link) return { stayId: getRowId(context, stayIndex), placeId: link.place.id };
  const place = coordinate && (await findContainingPlace(context.transaction, coordinate));
  return { stayId: null, placeId: place?.id ?? null };
}

async function saveTripSegment(context: SpanContext, trip: TripSegment): Promise<void> {
  const { transaction, lineId } = context;
  const { index, metrics } = trip;
  const id = getRowId(context, index);
  // A trip in progress has no destination, even while it passes through a place.
  const endCoordinate = context.isClosed ? { lat: metrics.endLat, lon: metrics.endLon } : null;
  const end = await resolveTripEndpoint(context, index, endCoordinate);
  const changes = { ...metrics, toStayId: end.stayId, endPlaceId: end.placeId };

  // `savePlace` keeps a start without a stay linked, so its lookup is not repeated for every fix.
  const isStored = context.storedSegments.some((stored) => isRevision(stored, trip));
  if (isStored && index === 0) return updateDetectedTrip(transaction, id, changes);
  const startCoordinate = { lat: metrics.startLat, lon: metrics.startLon };
  const start = await resolveTripEndpoint(context, index - 1, startCoordinate);
  await saveDetectedTrip(transaction, {
    ...changes,
    id,
    lineId,
    fromStayId: start.stayId,
    startPlaceId: start.placeId,
  });
}

/** Replaces `context.storedSegments` with `segments`. Stays go first, because trips reference them. */
export async function saveSegments(
  context: SpanContext,
  segments: readonly Segment[],
): Promise<void> {
  for (const segment of listRetractedSegments(context, segments))
    await deleteSegment(context, segment);
  for (const segment of segments)
    if (segment.kind === "stay") await saveStaySegment(context, segment);
  for (const segment of segments)
    if (segment.kind === "trip") await saveTripSegment(context, segment);
}
