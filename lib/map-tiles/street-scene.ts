import simplify from "simplify-js";

import { STROKE_STYLES } from "@/constants/stroke-styles";
import type { Coordinate, Place } from "@/lib/domain/types";
import { computeDistanceM } from "@/lib/geo/distance";
import {
  type Bounds,
  buildPolylinePath,
  computeBounds,
  type Point,
} from "@/lib/geo/route-geometry";
import type { StreetRoute } from "@/lib/map-tiles/street-routes";
import { getZoomScale, MAX_TILE_ZOOM, projectCoordinate } from "@/lib/map-tiles/tile-grid";
import { containsPoint, expandBounds } from "@/lib/map-view/bounds";
import { fitCamera, type MapFrame, projectPoint } from "@/lib/map-view/camera";
import { placeLabels } from "@/lib/map-view/label-placement";
import {
  clipPolyline,
  createSceneNode,
  getCanvasBounds,
  getLabelBounds,
  type MapScene,
  type SceneContext,
  type SceneNode,
} from "@/lib/map-view/map-scene";

const MIN_ZOOM = 1;
const MAX_FITTED_ZOOM = 16;
const LOCAL_RADIUS_M = 20_000;
/** Sizes are in dp. */
const FIT_PADDING = 26;
const MIN_MARKER_SPACING = 26;
const SIMPLIFY_TOLERANCE = 0.5;
const MAX_MARKER_COUNT = 30;
const MARKER_SCALE = 0.8;
const ROUTE_WIDTH_SCALE = 0.65;

export interface StreetMapContent {
  /** In order of priority. */
  places: readonly Place[];
  routes: readonly StreetRoute[];
  /** What the fitted view shows. It must not be empty. */
  focus: readonly Coordinate[];
}

/** Returns the places around the first one, so that one holiday does not shrink the home town to a dot. */
export function selectLocalPlaces(places: readonly Place[]): Place[] {
  return places.filter((place) => computeDistanceM(places[0], place) <= LOCAL_RADIUS_M);
}

export function frameStreetMap({ focus }: StreetMapContent, area: Bounds): MapFrame {
  const bounds = computeBounds(
    focus.map((coordinate) => projectCoordinate(coordinate, focus[0].lon)),
  );
  const fittedCamera = fitCamera(
    bounds,
    expandBounds(area, -FIT_PADDING),
    getZoomScale(MAX_FITTED_ZOOM),
  );
  return {
    area,
    fittedCamera,
    panBounds: { minX: bounds.minX - 0.5, minY: 0, maxX: bounds.maxX + 0.5, maxY: 1 },
    minScale: Math.min(fittedCamera.scale, getZoomScale(MIN_ZOOM)),
    maxScale: getZoomScale(MAX_TILE_ZOOM),
  };
}

/** Omits a place whose marker would touch that of an earlier one. */
function selectNodes(
  places: readonly Place[],
  project: (coordinate: Coordinate) => Point,
  canvasBounds: Bounds,
): SceneNode[] {
  const nodes: SceneNode[] = [];
  for (const place of places) {
    const point = project(place);
    const hasRoom =
      containsPoint(canvasBounds, point) &&
      nodes.every(
        ({ center }) => Math.hypot(center.x - point.x, center.y - point.y) >= MIN_MARKER_SPACING,
      );
    if (hasRoom) nodes.push(createSceneNode(place, point, MARKER_SCALE));
    if (nodes.length === MAX_MARKER_COUNT) break;
  }
  return nodes;
}

export function buildStreetScene(
  { places, routes, focus }: StreetMapContent,
  context: SceneContext,
): MapScene {
  const canvasBounds = getCanvasBounds(context.viewportSize);
  const project = (coordinate: Coordinate): Point =>
    projectPoint(context.camera, projectCoordinate(coordinate, focus[0].lon));

  const strokes = [...routes].reverse().flatMap(({ mode, coordinates }, routeIndex) => {
    const polyline = simplify(coordinates.map(project), SIMPLIFY_TOLERANCE);
    return clipPolyline(polyline, canvasBounds).map((points, partIndex) => ({
      key: `${routeIndex} ${partIndex}`,
      mode,
      width: STROKE_STYLES[mode].width * ROUTE_WIDTH_SCALE,
      points,
      path: buildPolylinePath(points),
    }));
  });
  const nodes = selectNodes(places, project, canvasBounds);
  return {
    strokes,
    nodes,
    labels: placeLabels(nodes, strokes, getLabelBounds(context), context.labelStyle),
  };
}
