import type { RawFix } from "@/lib/domain/types";
import { addToCenter, computeCenter, isWithinStayRadius } from "@/lib/segmentation/center";
import {
  buildTrip,
  buildTripAndStay,
  consumePendingFixes,
  createDetectorState,
  type DetectorState,
  findStay,
  type Halt,
} from "@/lib/segmentation/detector-state";
import { isPossibleDrift } from "@/lib/segmentation/drift";
import { findHaltRange, findTrailingCluster, isReceding } from "@/lib/segmentation/halt-search";
import { inferWaitInSilence, inferWaitInStep } from "@/lib/segmentation/signal-gaps";
import { getLastFix } from "@/lib/segmentation/steps";
import { MIN_STAY_DURATION_MS } from "@/lib/segmentation/thresholds";
import type { Segment, SpanEnd } from "@/lib/segmentation/types";
import { SECOND_MS } from "@/lib/time/durations";

/** A search reads all pending fixes, so dense input must not repeat it for each one. */
const HALT_SEARCH_INTERVAL_MS = 30 * SECOND_MS;

interface DetectorResult {
  state: DetectorState;
  /** The segments that ended on the way to `state`. */
  segments: Segment[];
}

function reduceFixes(
  initialState: DetectorState,
  fixes: readonly RawFix[],
  reduceFix: (state: DetectorState, fix: RawFix) => DetectorResult,
): DetectorResult {
  let state = initialState;
  const segments: Segment[] = [];
  for (const fix of fixes) {
    const result = reduceFix(state, fix);
    state = result.state;
    segments.push(...result.segments);
  }
  return { state, segments };
}

function searchForHalt(state: DetectorState): DetectorState {
  const { pendingFixes } = state;
  const cluster = findTrailingCluster(pendingFixes);
  const range = findHaltRange(pendingFixes, cluster);
  if (range === null) {
    const nextSearchMs = getLastFix(pendingFixes).t + HALT_SEARCH_INTERVAL_MS;
    return { ...consumePendingFixes(state, cluster.startIndex), nextSearchMs };
  }
  const { arrivalIndex, departureIndex } = range;
  const halt = {
    center: computeCenter(pendingFixes.slice(arrivalIndex, departureIndex + 1)),
    runningCenter: computeCenter(pendingFixes.slice(arrivalIndex)),
    inboundTrip: consumePendingFixes(state, arrivalIndex).trip,
    isPinned: false,
  };
  return { ...consumePendingFixes(state, departureIndex), halt };
}

/** Adds the last pending fix, which lies within the stay radius, to `halt`. */
function extendHalt(state: DetectorState, halt: Halt): DetectorState {
  const [previousFix, fix] = state.pendingFixes.slice(-2);
  const runningCenter = addToCenter(halt.runningCenter, fix, fix.t - previousFix.t);
  return isReceding(runningCenter, state.pendingFixes[0], fix)
    ? { ...state, halt: { ...halt, runningCenter } }
    : { ...consumePendingFixes(state), halt: { ...halt, runningCenter, center: runningCenter } };
}

/** Decides whether the last pending fix, which lies outside the stay radius, ends `halt`. */
function hasLeftHalt(state: DetectorState, halt: Halt): boolean {
  const { pendingFixes } = state;
  const absenceMs = getLastFix(pendingFixes).t - pendingFixes[0].t;
  // A brief halt, such as a red light, must not absorb a stay nearby as drift.
  if (findStay(state) === null && absenceMs >= MIN_STAY_DURATION_MS) return true;
  return !isPossibleDrift(halt.runningCenter, pendingFixes);
}

/** The fixes since the departure are read again, because the next halt can begin among them. */
function leaveHalt(state: DetectorState): DetectorResult {
  const [departureFix, ...laterFixes] = state.pendingFixes;
  const stay = findStay(state);
  if (stay === null)
    return reduceFixes({ ...state, halt: null, pendingFixes: [departureFix] }, laterFixes, addFix);
  const next = reduceFixes(createDetectorState(departureFix, state.index + 1), laterFixes, addFix);
  const segments = buildTripAndStay(state.index, stay, departureFix.t);
  return { state: next.state, segments: [...segments, ...next.segments] };
}

function addFix(previousState: DetectorState, fix: RawFix): DetectorResult {
  const state = { ...previousState, pendingFixes: previousState.pendingFixes.concat(fix) };
  const { halt, nextSearchMs } = state;
  if (halt === null)
    return { state: fix.t >= nextSearchMs ? searchForHalt(state) : state, segments: [] };
  if (!isWithinStayRadius(halt.runningCenter, fix))
    return hasLeftHalt(state, halt) ? leaveHalt(state) : { state, segments: [] };
  return { state: extendHalt(state, halt), segments: [] };
}

function addWaitAndFix(state: DetectorState, fix: RawFix): DetectorResult {
  const isKnownStay = state.halt?.isPinned ?? false;
  const waitFix = inferWaitInStep(getLastFix(state.pendingFixes), fix, isKnownStay);
  return waitFix ? reduceFixes(state, [waitFix, fix], addFix) : addFix(state, fix);
}

/** `fixes` must be accepted fixes, each later than the one before. */
export function advanceDetector(state: DetectorState, fixes: readonly RawFix[]): DetectorResult {
  return reduceFixes(state, fixes, addWaitAndFix);
}

/** Counts the silence from the last fix to `timeMs` as a wait, if that makes a stay. */
function assumeStayInSilence(state: DetectorState, timeMs: number): DetectorResult {
  const lastFix = getLastFix(state.pendingFixes);
  // A longer wait would only shift the center, and cause a write on every clock tick.
  const waitFix = inferWaitInSilence(lastFix, Math.min(timeMs, lastFix.t + MIN_STAY_DURATION_MS));
  if (waitFix === null || findStay(state)) return { state, segments: [] };
  const result = addFix(state, waitFix);
  return findStay(result.state) ? result : { state, segments: [] };
}

/** Returns the segments that no fix has ended yet. */
export function listOpenSegments(lastState: DetectorState, spanEnd: SpanEnd): Segment[] {
  const { state, segments } = assumeStayInSilence(lastState, spanEnd.timeMs);
  const stay = findStay(state);
  if (stay === null) return buildTrip(state.index, consumePendingFixes(state).trip);
  const leftAt = spanEnd.isClosed ? spanEnd.timeMs : null;
  return [...segments, ...buildTripAndStay(state.index, stay, leftAt)];
}

/** Returns a state from which no later fix removes the segments that are open at `timeMs`. */
export function pinOpenSegments(lastState: DetectorState, timeMs: number): DetectorResult {
  const { state, segments } = assumeStayInSilence(lastState, timeMs);
  const stay = findStay(state);
  const pinnedState = {
    ...consumePendingFixes(state),
    halt: stay && { ...stay, isPinned: true },
    // The assumed wait is left out, because fixes from that time can still arrive.
    pendingFixes: lastState.pendingFixes.slice(-1),
  };
  return { state: pinnedState, segments };
}
