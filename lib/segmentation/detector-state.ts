import type { RawFix } from "@/lib/domain/types";
import type { Center } from "@/lib/segmentation/center";
import { exceedsPositionNoise } from "@/lib/segmentation/drift";
import { MIN_STAY_DURATION_MS } from "@/lib/segmentation/thresholds";
import {
  addTripFix,
  createTripTotals,
  summarizeTrip,
  type TripTotals,
} from "@/lib/segmentation/trip-metrics";
import type { Segment } from "@/lib/segmentation/types";

/** A period without movement. It is a stay once it has lasted `MIN_STAY_DURATION_MS`. */
export interface Halt {
  /** From the arrival to the departure. */
  center: Center;
  /** From the arrival to the last fix, without drift. The stay radius is measured from it. */
  runningCenter: Center;
  /** The trip as it was on arrival. */
  inboundTrip: TripTotals;
  /** True if the halt is a stay whatever its duration. */
  isPinned: boolean;
}

export interface DetectorState {
  /** Index of the current trip and of the stay that will end it. */
  index: number;
  /** The current trip up to `pendingFixes[0]`. It continues through a halt that is not a stay. */
  trip: TripTotals;
  halt: Halt | null;
  /**
   * The fixes that can still belong to either a trip or a halt; never empty.
   * During a halt, the first is the departure, unless a later fix is stationary again.
   */
  pendingFixes: readonly RawFix[];
  nextSearchMs: number;
}

export function createDetectorState(firstFix: RawFix, index: number): DetectorState {
  const trip = createTripTotals(firstFix);
  return { index, trip, halt: null, pendingFixes: [firstFix], nextSearchMs: firstFix.t };
}

/** Returns the current halt if it is a stay. */
export function findStay({ halt, pendingFixes }: DetectorState): Halt | null {
  if (halt === null) return null;
  const durationMs = pendingFixes[0].t - halt.inboundTrip.lastFix.t;
  return halt.isPinned || durationMs >= MIN_STAY_DURATION_MS ? halt : null;
}

/** Adds the pending fixes up to `lastIndex` to the trip. */
export function consumePendingFixes(
  state: DetectorState,
  lastIndex = state.pendingFixes.length - 1,
): DetectorState {
  return {
    ...state,
    trip: state.pendingFixes.slice(1, lastIndex + 1).reduce(addTripFix, state.trip),
    pendingFixes: state.pendingFixes.slice(lastIndex),
  };
}

/** Returns no segment for the position noise of a span that begins at rest. */
export function buildTrip(index: number, trip: TripTotals): Segment[] {
  const hasMoved = index > 0 || exceedsPositionNoise(trip.displacement);
  return hasMoved ? [{ kind: "trip", index, metrics: summarizeTrip(trip) }] : [];
}

export function buildTripAndStay(index: number, stay: Halt, leftAt: number | null): Segment[] {
  const { center, inboundTrip } = stay;
  const trips = buildTrip(index, inboundTrip);
  const arrivedAt = trips.length > 0 ? inboundTrip.lastFix.t : inboundTrip.firstFix.t;
  return [...trips, { kind: "stay", index, lat: center.lat, lon: center.lon, arrivedAt, leftAt }];
}
