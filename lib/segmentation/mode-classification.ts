import type { Mode } from "@/lib/domain/types";

/** Distance-weighted speed percentiles of a trip, in m/s. */
export interface SpeedProfile {
  medianMps: number;
  p90Mps: number;
  isSteady: boolean;
}

export function guessMode({ medianMps, p90Mps, isSteady }: SpeedProfile): Mode {
  if (medianMps < 2.2) return "walk";
  if (medianMps < 4) return "run";
  if (medianMps < 8) return "bike";
  if (medianMps < 45) return p90Mps > 33 && isSteady ? "train" : "vehicle";
  return "plane";
}

/** Guesses the mode of a trip for which only the average speed is known. */
export function guessModeFromAverageSpeed(speedMps: number): Mode {
  return guessMode({ medianMps: speedMps, p90Mps: speedMps, isSteady: false });
}
