export type SignalQuality = "waiting" | "weak" | "good";

export interface ActiveLineStatus {
  id: string;
  state: "recording" | "paused";
  distanceM: number;
  signal: SignalQuality;
  /** Total duration of the closed spans. */
  closedSpansMs: number;
  /** Start of the open span on the device clock, or null while paused. */
  openSpanStartMs: number | null;
}

export interface RecorderStatus {
  activeLine: ActiveLineStatus | null;
  /** True while buffered changes cannot be written, typically because the disk is full. */
  hasStorageError: boolean;
}

/** Returns the recorded time, which excludes pauses. */
export function getElapsedMs(
  { closedSpansMs, openSpanStartMs }: ActiveLineStatus,
  nowMs: number,
): number {
  return closedSpansMs + (openSpanStartMs === null ? 0 : Math.max(0, nowMs - openSpanStartMs));
}
