/** What a map draws for one camera position, in viewport coordinates. */
import { clipPolyline as clipCoordinates } from "lineclip";

import type { Mode, Place } from "@/lib/domain/types";
import type { Bounds, Point, Size } from "@/lib/geo/route-geometry";
import { containsPoint, expandBounds, getViewportBounds } from "@/lib/map-view/bounds";
import {
  type Camera,
  computeRelativeCamera,
  type MapFrame,
  projectBounds,
} from "@/lib/map-view/camera";
import type { LabelShape, LabelStyle } from "@/lib/map-view/label-metrics";

/** How far the drawing extends past each side of the viewport. On Android it is a bitmap of that size. */
export const CANVAS_OVERSCAN = 144;
const TOUCH_RADIUS = 24;
/** The radii of `PlaceMarker` at scale 1. */
const MARKER_RADII = { home: 16, work: 16, other: 12 };

export interface SceneContext {
  camera: Camera;
  frame: MapFrame;
  viewportSize: Size;
  labelStyle: LabelStyle;
}

export interface SceneStroke {
  key: string;
  mode: Mode;
  width: number;
  points: Point[];
  path: string;
  arrowheadPath?: string;
}

export interface SceneNode {
  place: Place;
  center: Point;
  markerScale: number;
  radius: number;
}

export interface SceneLabel extends LabelShape {
  place: Place;
  bounds: Bounds;
  /** The physical side that faces the marker. */
  alignment: "left" | "center" | "right";
  /** True when no free position exists, so that the text needs a background. */
  coversStroke: boolean;
}

export interface MapScene {
  /** In drawing order. */
  strokes: SceneStroke[];
  nodes: SceneNode[];
  labels: SceneLabel[];
}

export function createSceneNode(place: Place, center: Point, markerScale: number): SceneNode {
  return { place, center, markerScale, radius: MARKER_RADII[place.category] * markerScale };
}

export function getCanvasBounds(viewportSize: Size): Bounds {
  return expandBounds(getViewportBounds(viewportSize), CANVAS_OVERSCAN);
}

/** These bounds move with the map, so that a pan does not move a label to another side of its marker. */
export function getLabelBounds({ camera, frame }: SceneContext): Bounds {
  return projectBounds(computeRelativeCamera(frame.fittedCamera, camera), frame.area);
}

/** Returns the parts of a polyline inside `bounds`. A renderer computes dashes even where none is visible. */
export function clipPolyline(points: readonly Point[], bounds: Bounds): Point[][] {
  return clipCoordinates(
    points.map(({ x, y }) => [x, y]),
    [bounds.minX, bounds.minY, bounds.maxX, bounds.maxY],
  ).map((part) => part.map(([x, y]) => ({ x, y })));
}

/** Returns the place whose label contains `point`, or else the one with the nearest marker in reach. */
export function findTappedPlace({ nodes, labels }: MapScene, point: Point): Place | null {
  const tappedLabel = labels.find(({ bounds }) => containsPoint(bounds, point));
  if (tappedLabel) return tappedLabel.place;
  const distances = nodes.map(({ center }) => Math.hypot(center.x - point.x, center.y - point.y));
  const nearestDistance = Math.min(...distances);
  return nearestDistance <= TOUCH_RADIUS ? nodes[distances.indexOf(nearestDistance)].place : null;
}
