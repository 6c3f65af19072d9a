/** The stored data model. Every timestamp is in epoch milliseconds. */

export const MODES = ["walk", "run", "bike", "vehicle", "train", "plane"] as const;
export type Mode = (typeof MODES)[number];

export const PLACE_CATEGORIES = ["home", "work", "other"] as const;
export type PlaceCategory = (typeof PLACE_CATEGORIES)[number];

export const END_REASONS = ["user", "time", "battery", "home", "killed"] as const;
export type EndReason = (typeof END_REASONS)[number];

export const PURPOSES = ["business", "personal"] as const;
export type Purpose = (typeof PURPOSES)[number];

export const MAX_NOTE_LENGTH = 500;
export const MAX_PLACE_NAME_LENGTH = 60;

export interface Coordinate {
  lat: number;
  lon: number;
}

/** The half-open interval [startMs, endMs). */
export interface TimeRange {
  startMs: number;
  endMs: number;
}

export interface Line {
  id: string;
  startedAt: number;
  endedAt: number | null;
  state: "recording" | "paused" | "ended";
  /** Null while the line is active, and for imported lines. */
  endReason: EndReason | null;
  /** Sum of the line's trips, hidden ones included. */
  distanceM: number;
}

export interface Pause {
  lineId: string;
  startAt: number;
  endAt: number | null;
}

/** A position as the device or a file reports it, before it belongs to a line. */
export interface RawFix extends Coordinate {
  t: number;
  /** Null for imported points without an accuracy. */
  accuracyM: number | null;
  speedMps: number | null;
  altitudeM: number | null;
}

export interface Fix extends RawFix {
  /** Ordinal within the line; orders fixes that share a timestamp. */
  id: number;
  lineId: string;
}

export interface Place extends Coordinate {
  id: string;
  name: string | null;
  category: PlaceCategory;
  radiusM: number;
  createdAt: number;
}

/** `lat` and `lon` are the time-weighted center of the stay's fixes. */
export interface Stay extends Coordinate {
  id: string;
  lineId: string;
  placeId: string;
  arrivedAt: number;
  leftAt: number | null;
  note: string | null;
  hidden: boolean;
}

/** The part of a trip that is derived from its fixes. */
export interface TripMetrics {
  startAt: number;
  endAt: number;
  startLat: number;
  startLon: number;
  endLat: number;
  endLon: number;
  distanceM: number;
  movingS: number;
  maxSpeedMps: number;
  modeGuess: Mode;
  /** The mode that the speed profile or signal gaps indicate, when it differs from `modeGuess`. */
  modeHint: Mode | null;
}

export interface Trip extends TripMetrics {
  id: string;
  lineId: string;
  fromStayId: string | null;
  toStayId: string | null;
  /** The place of `fromStayId`; without a stay, the place that contains the start coordinate. */
  startPlaceId: string | null;
  /** The place of `toStayId`; without a stay, the place that contains the end coordinate. */
  endPlaceId: string | null;
  modeUser: Mode | null;
  note: string | null;
  hidden: boolean;
  purpose: Purpose | null;
}

/** A trip with the values that the `resolvedTrips` view derives. */
export interface ResolvedTrip extends Trip {
  /** The effective mode. */
  mode: Mode;
  suggestedMode: Mode | null;
  /** `startPlaceId`, or null when the stay there is hidden. */
  originPlaceId: string | null;
  /** `endPlaceId`, or null when the stay there is hidden. */
  destinationPlaceId: string | null;
}

export interface ImportBatch {
  id: string;
  source: "gpx" | "timeline";
  importedAt: number;
  added: number;
  skipped: number;
}
