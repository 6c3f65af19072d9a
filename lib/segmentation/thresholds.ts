import { MINUTE_MS } from "@/lib/time/durations";

export const MIN_STAY_DURATION_MS = 5 * MINUTE_MS;
export const STAY_RADIUS_M = 100;
