/** Lets the caller of a long operation follow and cancel it. */
export interface TaskMonitor {
  signal?: AbortSignal;
  /** `fraction` is from 0 to 1. */
  onProgress?(fraction: number): void;
}

/** Throws if `monitor.signal` is aborted, so every progress report is also a cancellation point. */
export function reportProgress(monitor: TaskMonitor, fraction: number): void {
  // React Native's AbortSignal lacks throwIfAborted.
  if (monitor.signal?.aborted) throw new Error("monitor.signal was aborted");
  monitor.onProgress?.(Math.min(1, fraction));
}
