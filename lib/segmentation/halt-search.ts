import type { Coordinate, RawFix } from "@/lib/domain/types";
import { computeDistanceM } from "@/lib/geo/distance";
import { addToCenter, createCenter, isWithinStayRadius } from "@/lib/segmentation/center";
import { getLastFix, measureStep } from "@/lib/segmentation/steps";
import { MIN_MOVING_SPEED_MPS, MIN_STAY_DURATION_MS } from "@/lib/segmentation/thresholds";
import { MINUTE_MS, SECOND_MS } from "@/lib/time/durations";

const MIN_HALT_DURATION_MS = MINUTE_MS;
/** Long enough for the slowest walk to exceed outdoor position noise. */
const STANDSTILL_WINDOW_MS = 30 * SECOND_MS;

/** The newest fixes that lie within the stay radius of their center. */
interface Cluster {
  center: Coordinate;
  startIndex: number;
}

interface HaltRange {
  arrivalIndex: number;
  departureIndex: number;
}

export function findTrailingCluster(fixes: readonly RawFix[]): Cluster {
  const lastFix = getLastFix(fixes);
  let center = createCenter(lastFix);
  let startIndex = fixes.length - 1;
  while (startIndex > 0) {
    const fix = fixes[startIndex - 1];
    const nextCenter = addToCenter(center, fix, fixes[startIndex].t - fix.t);
    if (!isWithinStayRadius(nextCenter, fix) || !isWithinStayRadius(nextCenter, lastFix)) break;
    center = nextCenter;
    startIndex -= 1;
  }
  return { center, startIndex };
}

/** Returns the mean speed away from `center`, which is negative on an approach. */
function computeRadialSpeedMps(center: Coordinate, from: RawFix, to: RawFix): number {
  const gainM = computeDistanceM(center, to) - computeDistanceM(center, from);
  return gainM / ((to.t - from.t) / SECOND_MS);
}

export function isReceding(center: Coordinate, from: RawFix, to: RawFix): boolean {
  return computeRadialSpeedMps(center, from, to) >= MIN_MOVING_SPEED_MPS;
}

/** Returns the index from which the fixes make no more progress towards `target`. */
function findApproachEnd(fixes: readonly RawFix[], startIndex: number, target: Coordinate): number {
  let endIndex = startIndex;
  for (let index = startIndex + 1; index < fixes.length; index += 1)
    if (computeRadialSpeedMps(target, fixes[endIndex], fixes[index]) <= -MIN_MOVING_SPEED_MPS)
      endIndex = index;
  return endIndex;
}

/** Returns the index from which the fixes keep receding from `center`. */
function findDeparture(fixes: readonly RawFix[], startIndex: number, center: Coordinate): number {
  let departureIndex = startIndex;
  for (let index = startIndex + 1; index < fixes.length; index += 1)
    if (!isReceding(center, fixes[departureIndex], fixes[index])) departureIndex = index;
  return departureIndex;
}

/** Returns the first index in `range` at which movement ceased, or null. */
function findStandstill(fixes: readonly RawFix[], range: HaltRange): number | null {
  let laterIndex = range.arrivalIndex;
  for (let index = range.arrivalIndex; index < range.departureIndex; index += 1) {
    const fix = fixes[index];
    while (laterIndex < fixes.length && fixes[laterIndex].t < fix.t + STANDSTILL_WINDOW_MS)
      laterIndex += 1;
    const laterFix = fixes.at(laterIndex);
    if (laterFix && measureStep(fix, laterFix).speedMps < MIN_MOVING_SPEED_MPS)
      return findApproachEnd(fixes, index, laterFix);
  }
  return null;
}

/** Returns where movement ceased and resumed in `cluster`, or null if the fixes only pass through. */
export function findHaltRange(fixes: readonly RawFix[], cluster: Cluster): HaltRange | null {
  const approachEnd = findApproachEnd(fixes, cluster.startIndex, cluster.center);
  const departureIndex = findDeparture(fixes, approachEnd, cluster.center);
  const standstillIndex = findStandstill(fixes, { arrivalIndex: approachEnd, departureIndex });
  const arrivalIndex = standstillIndex ?? approachEnd;
  // Walking about without a standstill differs from a winding path only by how long it lasts.
  const minDurationMs = standstillIndex === null ? MIN_STAY_DURATION_MS : MIN_HALT_DURATION_MS;
  const durationMs = fixes[departureIndex].t - fixes[arrivalIndex].t;
  return durationMs >= minDurationMs ? { arrivalIndex, departureIndex } : null;
}
