import type { RawFix } from "@/lib/domain/types";
import { judgeFirstFix, judgeFix, type Track } from "@/lib/segmentation/outlier-rules";
import { measureStep } from "@/lib/segmentation/steps";
import { MAX_ACCURACY_M } from "@/lib/segmentation/thresholds";

export interface FilterState {
  /** Null until a fix is accepted. */
  track: Track | null;
  /** A suspicious fix and the fixes after it, which will decide it. */
  heldFixes: readonly RawFix[];
}

export interface FilterResult {
  state: FilterState;
  acceptedFixes: RawFix[];
}

export const INITIAL_FILTER_STATE: FilterState = { track: null, heldFixes: [] };

/** An unknown accuracy passes. Both platforms report an invalid fix with an accuracy of 0 or less. */
export function hasAcceptableAccuracy({ accuracyM }: RawFix): boolean {
  return accuracyM === null || (accuracyM > 0 && accuracyM <= MAX_ACCURACY_M);
}

function judgeHeldFixes(state: FilterState, canHold: boolean): FilterResult {
  let { track, heldFixes } = state;
  const acceptedFixes: RawFix[] = [];
  while (heldFixes.length > 0) {
    const fix = heldFixes[0];
    const laterFixes = heldFixes.slice(1);
    const verdict = track ? judgeFix(track, fix, laterFixes) : judgeFirstFix(fix, laterFixes);
    if (canHold && !verdict.isFinal) break;
    if (verdict.isAccepted) {
      track = { lastFix: fix, speedMps: track && measureStep(track.lastFix, fix).speedMps };
      acceptedFixes.push(fix);
    }
    heldFixes = laterFixes;
  }
  return { state: { track, heldFixes }, acceptedFixes };
}

/** Drops inaccurate, repeated, out-of-order and outlying fixes. */
export function filterFixes(initialState: FilterState, fixes: readonly RawFix[]): FilterResult {
  let state = initialState;
  const acceptedFixes: RawFix[] = [];
  for (const fix of fixes) {
    const { track, heldFixes } = state;
    const latestFix = heldFixes.at(-1) ?? track?.lastFix;
    if (!hasAcceptableAccuracy(fix) || (latestFix && fix.t <= latestFix.t)) continue;
    const result = judgeHeldFixes({ track, heldFixes: heldFixes.concat(fix) }, true);
    state = result.state;
    acceptedFixes.push(...result.acceptedFixes);
  }
  return { state, acceptedFixes };
}

/** Decides the held fixes on the evidence so far. */
export function flushFilter(state: FilterState): FilterResult {
  return judgeHeldFixes(state, false);
}
