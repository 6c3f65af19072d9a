/** Reanimated skips every animation when the system's Reduce Motion setting is on. */
export const TRANSITION_MS = 200;
