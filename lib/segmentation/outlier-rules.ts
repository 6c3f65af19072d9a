import type { RawFix } from "@/lib/domain/types";
import { computeDistanceM } from "@/lib/geo/distance";
import { measureStep, reportsMovement } from "@/lib/segmentation/steps";
import { MAX_ACCURACY_M, MIN_SIGNAL_GAP_S, SPEED_LIMITS_MPS } from "@/lib/segmentation/thresholds";

const MAX_SPEED_MPS = 300;
const MIN_FLIGHT_SPEED_MPS = SPEED_LIMITS_MPS.vehicle;
/** Above the ground speed of an airliner in the strongest jet stream. */
const MAX_FLIGHT_SPEED_MPS = 450;
/** Allows for acceleration within one step. */
const SPEED_TOLERANCE_RATIO = 1.5;
/** A run of up to this many outliers is removed. */
const LOOKAHEAD_FIX_COUNT = 3;

/** The end of the accepted fixes. */
export interface Track {
  lastFix: RawFix;
  /** Speed of the step to `lastFix`, or null if that is the first fix. */
  speedMps: number | null;
}

interface Verdict {
  isAccepted: boolean;
  /** False while a later fix can still reverse `isAccepted`. */
  isFinal: boolean;
}

const ACCEPTED: Verdict = { isAccepted: true, isFinal: true };
const REJECTED: Verdict = { isAccepted: false, isFinal: true };

/** A jump is longer than the known speed explains. An unverified step has no speed to compare. */
type StepKind = "plausible" | "unverified" | "jump" | "impossible";

function classifyStep(from: RawFix, to: RawFix, adjacentSpeedMps: number | null): StepKind {
  const { distanceM, durationS, speedMps } = measureStep(from, to);
  // A reflected signal corrupts the speed along with the position, so both fixes must report it.
  const reportedSpeedMps = Math.min(from.speedMps ?? 0, to.speedMps ?? 0);
  const knownSpeedMps = Math.max(adjacentSpeedMps ?? 0, reportedSpeedMps);
  const isFlying = knownSpeedMps >= MIN_FLIGHT_SPEED_MPS;
  if (speedMps > (isFlying ? MAX_FLIGHT_SPEED_MPS : MAX_SPEED_MPS)) return "impossible";
  if (distanceM <= MAX_ACCURACY_M) return "plausible";
  if (durationS >= MIN_SIGNAL_GAP_S || (adjacentSpeedMps ?? to.speedMps) === null)
    return "unverified";
  const reachableM = MAX_ACCURACY_M + SPEED_TOLERANCE_RATIO * knownSpeedMps * durationS;
  return distanceM <= reachableM ? "plausible" : "jump";
}

function isContradiction(stepKind: StepKind): boolean {
  return stepKind === "jump" || stepKind === "impossible";
}

/** A phone's fix without a speed can come from a Wi-Fi access point that is mapped elsewhere. */
function isPossibleNetworkFix(fix: RawFix): boolean {
  return fix.accuracyM !== null && !reportsMovement(fix);
}

/**
 * Returns whether `laterFix` is nearer to `track` than to `suspectFix`.
 * If its own step from `track` is not plausible, it must be twice as near.
 */
function returnsToTrack(track: Track, suspectFix: RawFix, laterFix: RawFix): boolean {
  const isOnTrack = classifyStep(track.lastFix, laterFix, track.speedMps) === "plausible";
  const maxDistanceM = computeDistanceM(suspectFix, laterFix) / (isOnTrack ? 1 : 2);
  return computeDistanceM(track.lastFix, laterFix) < maxDistanceM;
}

/** The first fix can be a cached position from elsewhere, so the fixes after it must agree with it. */
export function judgeFirstFix(fix: RawFix, laterFixes: readonly RawFix[]): Verdict {
  if (laterFixes.some((laterFix) => classifyStep(fix, laterFix, null) === "plausible"))
    return ACCEPTED;
  if (laterFixes.length < 2) return { isAccepted: true, isFinal: false };
  const [secondFix, thirdFix] = laterFixes;
  const nextStep = measureStep(secondFix, thirdFix);
  const isSecondFixOutlier = computeDistanceM(fix, thirdFix) < nextStep.distanceM;
  const isContradicted = isContradiction(classifyStep(fix, secondFix, nextStep.speedMps));
  return isContradicted && !isSecondFixOutlier ? REJECTED : ACCEPTED;
}

/** A track can begin in flight. The next fix then continues away from it at a plane's speed. */
function judgeFastFix({ lastFix }: Track, fix: RawFix, laterFixes: readonly RawFix[]): Verdict {
  if (measureStep(lastFix, fix).speedMps > MAX_FLIGHT_SPEED_MPS) return REJECTED;
  if (laterFixes.length === 0) return { isAccepted: false, isFinal: false };
  const isFlying = [lastFix, fix].every((from) => {
    const { speedMps } = measureStep(from, laterFixes[0]);
    return speedMps > MAX_SPEED_MPS / SPEED_TOLERANCE_RATIO && speedMps <= MAX_FLIGHT_SPEED_MPS;
  });
  return isFlying ? ACCEPTED : REJECTED;
}

/** A later fix that jumps can be an outlier itself, so it extends the lookahead, up to twice its length. */
function isLookaheadComplete(track: Track, fix: RawFix, laterFixes: readonly RawFix[]): boolean {
  const consistentFixes = laterFixes.filter((laterFix, index) => {
    const previousFix = index === 0 ? fix : laterFixes[index - 1];
    return !isContradiction(classifyStep(previousFix, laterFix, track.speedMps));
  });
  return (
    consistentFixes.length >= LOOKAHEAD_FIX_COUNT || laterFixes.length >= 2 * LOOKAHEAD_FIX_COUNT
  );
}

/** Rejects an impossible jump, and a suspicious fix from which `laterFixes` return to `track`. */
export function judgeFix(track: Track, fix: RawFix, laterFixes: readonly RawFix[]): Verdict {
  const entryKind = classifyStep(track.lastFix, fix, track.speedMps);
  if (entryKind === "plausible") return ACCEPTED;
  if (entryKind === "impossible") return judgeFastFix(track, fix, laterFixes);

  // On setting off, the speed that `fix` reports explains a step that the track's speed does not.
  const ownSpeedMps = fix.speedMps ?? track.speedMps;
  const matchesOwnSpeed = !isContradiction(classifyStep(track.lastFix, fix, ownSpeedMps));
  for (const [index, laterFix] of laterFixes.entries()) {
    const trackSpeedMps = track.speedMps ?? measureStep(track.lastFix, laterFix).speedMps;
    const exitKind = classifyStep(fix, laterFix, trackSpeedMps);
    const isAbrupt = entryKind === "jump" || isContradiction(exitKind);
    const isLoneNetworkFix = index === 0 && isPossibleNetworkFix(fix);
    if ((isAbrupt || isLoneNetworkFix) && returnsToTrack(track, fix, laterFix)) return REJECTED;
    if (matchesOwnSpeed && exitKind === "plausible" && reportsMovement(laterFix)) return ACCEPTED;
  }
  return {
    isAccepted: matchesOwnSpeed || laterFixes.length > 0,
    isFinal: isLookaheadComplete(track, fix, laterFixes),
  };
}
