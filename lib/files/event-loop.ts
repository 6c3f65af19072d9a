/** On a phone a timer can wait for the next frame, so shorter slices would mostly be spent waiting. */
const TIME_SLICE_MS = 20;

let sliceStartMs = 0;

/**
 * Lets touches, rendering and location updates run, once `TIME_SLICE_MS` has passed since the last
 * yield. Do not call it while holding the database queue during a recording: Android suspends timers
 * in the background, which would stall the recording's writes.
 */
export async function yieldAfterTimeSlice(): Promise<void> {
  if (performance.now() - sliceStartMs < TIME_SLICE_MS) return;
  await new Promise((resolve) => setTimeout(resolve, 0));
  sliceStartMs = performance.now();
}
