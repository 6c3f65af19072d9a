import type { StrokeKind } from "@/constants/stroke-styles";
import type {
  Coordinate,
  EndReason,
  Mode,
  Pause,
  Place,
  ResolvedTrip,
  Stay,
} from "@/lib/domain/types";

export type Boundary = "lineStart" | "lineEnd" | "pauseStart" | "pauseEnd";

/** A point where recording began or ceased outside a stay. */
export interface EndpointItem {
  kind: "endpoint";
  boundary: Boundary;
  timeMs: number;
  place: Place | null;
  /** Null when no visible trip touches the endpoint. */
  coordinate: Coordinate | null;
  endReason: EndReason | null;
}

export interface StayItem {
  kind: "stay";
  stay: Stay;
  place: Place;
  /** Set when the line ended during this stay. */
  endReason: EndReason | null;
}

export interface TripItem {
  kind: "trip";
  trip: ResolvedTrip;
  isInProgress: boolean;
}

export interface PauseItem {
  kind: "pause";
  pause: Pause;
}

export interface LivePositionItem {
  kind: "livePosition";
  /** Null before the first movement. */
  mode: Mode | null;
}

/** Marks a line that continues from the previous day or into the next. */
export interface ContinuationItem {
  kind: "continuation";
  dayOffset: -1 | 1;
}

export type TimelineItem =
  EndpointItem | StayItem | TripItem | PauseItem | LivePositionItem | ContinuationItem;

export interface RowLayout {
  key: string;
  strokeAbove: StrokeKind | null;
  strokeBelow: StrokeKind | null;
  isFirstInLine: boolean;
  isLastInLine: boolean;
}

/** Separates the active line, which comes first, from the day's ended lines. */
interface EarlierLinesHeading {
  kind: "earlierLinesHeading";
  key: string;
}

export type TimelineRow = (TimelineItem & RowLayout) | EarlierLinesHeading;

export interface DayTimeline {
  rows: TimelineRow[];
  /** Sum of the visible trips that start on the day. */
  distanceM: number;
  visibleStayCount: number;
}
