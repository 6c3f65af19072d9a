import { MINUTE_MS } from "@/lib/time/durations";

export const MIN_STAY_DURATION_MS = 5 * MINUTE_MS;
export const STAY_RADIUS_M = 100;
export const MAX_ACCURACY_M = 50;
export const MIN_MOVING_SPEED_MPS = 0.5;

/** The recorder samples at least once a minute, so a longer step means that fixes are missing. */
export const MIN_SIGNAL_GAP_S = 90;

/** Exclusive upper bounds, in ascending order. */
export const SPEED_LIMITS_MPS = {
  walk: 2.2,
  run: 4,
  bike: 8,
  bikeSprint: 8.5,
  motorway: 33,
  vehicle: 45,
  highSpeedTrain: 100,
};
