import type { Mode } from "@/lib/domain/types";
import { type Bounds, computeBounds } from "@/lib/geo/route-geometry";
import { containsPoint, expandBounds, uniteBounds } from "@/lib/map-view/bounds";
import {
  type Camera,
  fitCamera,
  type MapFrame,
  projectBounds,
  projectPoint,
} from "@/lib/map-view/camera";
import { placeLabels } from "@/lib/map-view/label-placement";
import {
  clipPolyline,
  createSceneNode,
  getCanvasBounds,
  getLabelBounds,
  type MapScene,
  type SceneContext,
} from "@/lib/map-view/map-scene";
import {
  buildArrowheadPath,
  buildRoundedPath,
  buildRoutePolyline,
} from "@/lib/network-graph/route-shape";
import type { GraphEdge, LayoutLevel, NetworkGraph } from "@/lib/network-graph/types";

/** Sizes are in dp. Symbols have their full size from this cell size up. */
const FULL_SYMBOL_CELL_SIZE = 28;
const MAX_FITTED_CELL_SIZE = 38;
/** A finer level appears once its cells are this large. */
const MIN_DETAIL_CELL_SIZE = 21;
const MAX_DETAIL_CELL_SIZE = 80;
const NODE_PADDING = 40;
const ROUTE_PADDING = 14;
const PAN_MARGIN_CELLS = 3;
const MARKER_SCALE = 0.88;
const LANE_WIDTH = 8;
const CURVE_LENGTH = 11;
const ARROWHEAD_OVERHANG = 2.5;
/** The widths of an edge with one trip, and of the busiest edge. */
const WIDTH_RANGES: Record<Mode, [number, number]> = {
  walk: [4, 6.5],
  run: [3.5, 7],
  bike: [3.5, 7.5],
  vehicle: [3.5, 8],
  train: [5.5, 9.5],
  plane: [3, 6],
};
/** Keeps the edges of a new network thin, so that they visibly grow. */
const MIN_FULL_WIDTH_TRIP_COUNT = 10;

export function computeEdgeWidth({ mode, tripCount }: GraphEdge, maxTripCount: number): number {
  const [minWidth, maxWidth] = WIDTH_RANGES[mode];
  const share = Math.log(tripCount) / Math.log(Math.max(maxTripCount, MIN_FULL_WIDTH_TRIP_COUNT));
  return minWidth + (maxWidth - minWidth) * share;
}

/** Returns the index of the finest level that is legible at the camera's scale. */
export function getLevelIndex({ scale }: Camera): number {
  return Math.max(0, Math.floor(Math.log2(scale / MIN_DETAIL_CELL_SIZE)));
}

/** Each level has its own limits, because it can add nodes outside the previous one. */
export function getPanBounds({ bounds, resolution }: LayoutLevel): Bounds {
  const gridToWorld = { scale: 1 / resolution, offsetX: 0, offsetY: 0 };
  return projectBounds(gridToWorld, expandBounds(bounds, PAN_MARGIN_CELLS));
}

/** Fits `overview` into `area` of the viewport. One world unit is a cell of the overview. */
export function frameSchematic(overview: LayoutLevel, levelCount: number, area: Bounds): MapFrame {
  const nodeBounds = computeBounds(overview.positions);
  const nodeFit = fitCamera(nodeBounds, expandBounds(area, -NODE_PADDING), MAX_FITTED_CELL_SIZE);
  const labelMargin = (NODE_PADDING - ROUTE_PADDING) / nodeFit.scale;
  const contentBounds = uniteBounds(overview.bounds, expandBounds(nodeBounds, labelMargin));
  const fittedCamera = fitCamera(contentBounds, expandBounds(area, -ROUTE_PADDING), nodeFit.scale);
  return {
    area,
    fittedCamera,
    panBounds: getPanBounds(overview),
    minScale: fittedCamera.scale,
    maxScale: MAX_DETAIL_CELL_SIZE * 2 ** (levelCount - 1),
  };
}

/** Symbols scale with the cells, which keeps their clearance, but zooming grows them only to their full size. */
function computeSymbolScale(cellSize: number, { fittedCamera }: MapFrame): number {
  const maxCellSize = Math.max(fittedCamera.scale, FULL_SYMBOL_CELL_SIZE);
  return Math.min(cellSize, maxCellSize) / FULL_SYMBOL_CELL_SIZE;
}

export function buildSchematicScene(
  { nodes, topology }: NetworkGraph,
  { resolution, positions, routes }: LayoutLevel,
  context: SceneContext,
): MapScene {
  const { camera, viewportSize } = context;
  const gridCamera = { ...camera, scale: camera.scale / resolution };
  const symbolScale = computeSymbolScale(gridCamera.scale, context.frame);
  const canvasBounds = getCanvasBounds(viewportSize);

  // Reversed, so that a trunk is drawn over its branches.
  const strokes = [...routes].reverse().flatMap((route) => {
    const { edge } = route;
    const laneWidth = (LANE_WIDTH * symbolScale) / gridCamera.scale;
    const polyline = buildRoutePolyline(route, positions, laneWidth).map((point) =>
      projectPoint(gridCamera, point),
    );
    const width = computeEdgeWidth(edge, topology.edges[0].tripCount) * symbolScale;
    return clipPolyline(polyline, canvasBounds).map((points, partIndex) => ({
      key: `${edge.hubIndex} ${edge.spokeIndex} ${partIndex}`,
      mode: edge.mode,
      width,
      points,
      path: buildRoundedPath(points, CURVE_LENGTH * symbolScale),
      arrowheadPath:
        route.ending === "arrow"
          ? buildArrowheadPath(polyline[0], polyline[1], width + ARROWHEAD_OVERHANG)
          : undefined,
    }));
  });

  const sceneNodes = positions.flatMap((position, index) => {
    const center = projectPoint(gridCamera, position);
    return containsPoint(canvasBounds, center)
      ? [createSceneNode(nodes[index].place, center, MARKER_SCALE * symbolScale)]
      : [];
  });
  const labels = placeLabels(sceneNodes, strokes, getLabelBounds(context), context.labelStyle);
  return { strokes, nodes: sceneNodes, labels };
}
