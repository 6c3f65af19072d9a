import type {
  Coordinate,
  ImportBatch,
  Mode,
  Place,
  PlaceCategory,
  RawFix,
  TimeRange,
} from "@/lib/domain/types";

export type PlaceLabel = Pick<Place, "name" | "category">;

/** A point of a Timeline route. */
export type PathPoint = Pick<RawFix, "t" | "lat" | "lon">;

/** Both ends are included. */
export interface PointSpan {
  firstMs: number;
  lastMs: number;
}

export interface VisitRecord extends TimeRange, PlaceLabel {
  kind: "visit";
  center: Coordinate;
  googlePlaceId: string | null;
  /** True for a visit inside another, such as a shop in a mall. */
  isNested: boolean;
}

export interface ActivityRecord extends TimeRange {
  kind: "activity";
  start: Coordinate | null;
  end: Coordinate | null;
  distanceM: number | null;
  mode: Mode | null;
  /** A route without times. Timed routes are pooled as path points. */
  waypoints: Coordinate[];
}

export type TimelineRecord = VisitRecord | ActivityRecord;

/** Receives what a parser finds. Null stands for an entry without a valid time or position. */
export interface RecordSink {
  addRecord(record: TimelineRecord | null): void;
  /** Each point belongs to whichever activity covers its time. */
  addPath(fixes: readonly (RawFix | null)[]): void;
  /** A point that needs stop detection.  */
  addTrackPoint(fix: RawFix | null, trackId: number, segmentId: number): void;
}

export interface FileMetadata {
  source: ImportBatch["source"];
  categoriesByGooglePlaceId: ReadonlyMap<string | null, PlaceCategory>;
}

/** Both methods throw an `ImportError` for a faulty file. */
export interface FileParser {
  parseChunk(text: string): void;
  finishParsing(): FileMetadata;
}

/**
 * `overlap`: the history or an earlier file has a line at that time.
 * `duplicate`: another record of the same file covers that time.
 * `incomplete`: it lacks a valid time, duration or position.
 */
export const SKIP_REASONS = ["overlap", "duplicate", "incomplete"] as const;
export type SkipReason = (typeof SKIP_REASONS)[number];

/** A record is a GPX track, a day of Records.json, or a Timeline visit or activity. */
export interface ImportSummary {
  addedCount: number;
  skippedCounts: Record<SkipReason, number>;
  lineCount: number;
  stayCount: number;
  tripCount: number;
  /** Track points that were invalid or repeated, or that the fix filter rejected. */
  droppedPointCount: number;
  /** From the start of the first added line to the end of the last. */
  addedRange: TimeRange | null;
}

export interface ImportProgress {
  phase: "reading" | "building" | "saving";
  /** An integer, over all files. */
  percent: number;
  fileName: string;
  /** The time of the record that was read last. */
  recordTimeMs: number | null;
  stayCount: number;
  tripCount: number;
  skippedCount: number;
}
