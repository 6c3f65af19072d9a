import type { RawFix } from "@/lib/domain/types";
import type { Unsubscribe } from "@/lib/services/subscription";

/** `blocked` means that the system no longer shows the prompt; only its settings can grant access. */
export type PermissionStatus = "undetermined" | "granted" | "denied" | "blocked";
export type LocationPermission = PermissionStatus | "approximate";

export type SamplingRate = "moving" | "stationary" | "paused";

export interface LocationRequest {
  samplingRate: SamplingRate;
  /** Text of the notification that Android requires for a foreground service. */
  serviceNotification: { title: string; body: string };
}

export type FixListener = (fixes: RawFix[]) => Promise<void>;

export interface LocationProvider {
  getPermission(): Promise<LocationPermission>;
  /** Prompts for while-in-use access. */
  requestPermission(): Promise<LocationPermission>;
  isServiceEnabled(): Promise<boolean>;
  /** Starts updates, or replaces the request of running updates. Starting requires the foreground. */
  requestUpdates(request: LocationRequest): Promise<void>;
  /** Stops updates, including those that the system restored from an earlier process. */
  stopUpdates(): Promise<void>;
  /** The system keeps the process awake until the promise of `listener` settles. */
  subscribeToFixes(listener: FixListener): Unsubscribe;
}
