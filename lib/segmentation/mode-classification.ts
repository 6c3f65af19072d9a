import type { Mode } from "@/lib/domain/types";
import { isPercentileBelow, type SpeedProfile } from "@/lib/segmentation/speed-profile";
import { isSteady } from "@/lib/segmentation/steadiness";
import { SPEED_LIMITS_MPS } from "@/lib/segmentation/thresholds";

const MEDIAN = 0.5;
const P90 = 0.9;
const GROUND_MODES = ["walk", "run", "bike", "vehicle"] as const;
/** Tunnels and coated windows hide more of a rail journey than of any drive. */
const MAX_ROAD_GAP_SHARE = 0.4;
/** A car park or a street between towers can hide this much of a short drive. */
const MAX_ROAD_GAP_M = 2000;

export function guessMode(profile: SpeedProfile): Mode {
  const mode = GROUND_MODES.find((name) => isPercentileBelow(profile, MEDIAN, name)) ?? "plane";
  const isTrain =
    mode === "vehicle" &&
    !isPercentileBelow(profile, P90, "motorway") &&
    isSteady(profile.steadiness);
  return isTrain ? "train" : mode;
}

/** Guesses the mode of a trip for which only the average speed is known. */
export function guessModeFromAverageSpeed(speedMps: number): Mode {
  return GROUND_MODES.find((mode) => speedMps < SPEED_LIMITS_MPS[mode]) ?? "plane";
}

/** In a sparse imported track most samples are gaps, which says nothing about the signal. */
function hasRailSignalLoss(profile: SpeedProfile): boolean {
  const isSparse = profile.gapCount > profile.sampleCount / 2;
  const maxRoadGapM = Math.max(MAX_ROAD_GAP_M, MAX_ROAD_GAP_SHARE * profile.distanceM);
  return !isSparse && profile.gapDistanceM > maxRoadGapM;
}

/** Returns the mode that other evidence than the median speed indicates, if it differs from `modeGuess`. */
export function findModeHint(profile: SpeedProfile, modeGuess: Mode): Mode | null {
  if (modeGuess === "walk" || modeGuess === "train") return null;
  if (modeGuess === "plane")
    return isPercentileBelow(profile, MEDIAN, "highSpeedTrain") ? "train" : null;
  if (hasRailSignalLoss(profile)) return "train";
  return modeGuess === "bike" && !isPercentileBelow(profile, P90, "bikeSprint") ? "vehicle" : null;
}
