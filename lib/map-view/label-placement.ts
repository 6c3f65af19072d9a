import { clipPolyline } from "lineclip";

import { type Bounds, computeBounds, type Point } from "@/lib/geo/route-geometry";
import {
  computeDistanceToBounds,
  containsPoint,
  createCenteredBounds,
  expandBounds,
  intersectsBounds,
} from "@/lib/map-view/bounds";
import { clampNumber } from "@/lib/map-view/camera";
import { type LabelShape, type LabelStyle, listLabelShapes } from "@/lib/map-view/label-metrics";
import { type SceneLabel, type SceneNode, type SceneStroke } from "@/lib/map-view/map-scene";

const FONT_SIZE_PER_MARKER_SCALE = 15;
const MIN_FONT_SIZE = 11;
const HUB_FONT_SIZE_INCREASE = 2;
/** Text has a minimum size, so below this scale the labels that cover strokes would hide the map. */
const MIN_COVERING_MARKER_SCALE = 0.45;
const MARKER_GAP = 2;
/** The padding and leading of a label, which a stroke may touch. */
const INK_INSET = 1.5;
/** A label this close to another marker could be read as that marker's. */
const AMBIGUOUS_GAP = 8;

/** Directions from the marker to the label, in order of preference. */
const SIDES: readonly Point[] = [
  { x: 1, y: 0 },
  { x: -1, y: 0 },
  { x: 0, y: -1 },
  { x: 0, y: 1 },
  { x: 1, y: -1 },
  { x: 1, y: 1 },
  { x: -1, y: -1 },
  { x: -1, y: 1 },
  { x: 0.5, y: -1 },
  { x: -0.5, y: -1 },
  { x: 0.5, y: 1 },
  { x: -0.5, y: 1 },
];

const COSTS = {
  side: 0.2,
  secondLine: 1.5,
  ambiguity: 3,
  stroke: 3,
  strokeLength: 0.12,
  truncation: 16,
  truncatedShare: 15,
};

interface Segment {
  ends: [x: number, y: number][];
  halfWidth: number;
  bounds: Bounds;
}

interface Obstacles {
  nodes: readonly SceneNode[];
  labels: readonly SceneLabel[];
  segments: readonly Segment[];
}

function listSegments({ points, width }: SceneStroke): Segment[] {
  return points.slice(1).map((end, index) => ({
    ends: [
      [points[index].x, points[index].y],
      [end.x, end.y],
    ],
    halfWidth: width / 2,
    bounds: expandBounds(computeBounds([points[index], end]), width / 2),
  }));
}

function getFontSize({ place, markerScale }: SceneNode): number {
  const fontSize = Math.max(MIN_FONT_SIZE, Math.round(FONT_SIZE_PER_MARKER_SCALE * markerScale));
  return place.category === "other" ? fontSize : fontSize + HUB_FONT_SIZE_INCREASE;
}

/** Returns the bounds of `shape` on one `side` of the marker, inside `limits` if the marker is. */
function positionShape(node: SceneNode, shape: LabelShape, side: Point, limits: Bounds): Bounds {
  const isCorner = Math.abs(side.x * side.y) === 1;
  const gap = (node.radius + MARKER_GAP) * (isCorner ? Math.SQRT1_2 : 1);
  const extentX = shape.width / 2;
  const extentY = shape.height / 2;
  const x = node.center.x + side.x * (gap + extentX);
  const y = node.center.y + side.y * (gap + extentY);
  if (!containsPoint(limits, node.center)) return createCenteredBounds({ x, y }, shape);
  const center = {
    x: clampNumber(x, limits.minX + extentX, limits.maxX - extentX),
    y: clampNumber(y, limits.minY + extentY, limits.maxY - extentY),
  };
  return createCenteredBounds(center, shape);
}

function computeShapeCost({ lineCount, truncatedShare }: LabelShape): number {
  const truncationCost =
    truncatedShare > 0 ? COSTS.truncation + COSTS.truncatedShare * truncatedShare : 0;
  return COSTS.secondLine * (lineCount - 1) + truncationCost;
}

/** Infinite when `bounds` overlaps a marker or a label. */
function computeCrowdingCost(
  node: SceneNode,
  bounds: Bounds,
  { nodes, labels }: Obstacles,
): number {
  if (labels.some((label) => intersectsBounds(label.bounds, bounds))) return Infinity;
  let cost = 0;
  for (const other of nodes) {
    const gap = computeDistanceToBounds(other.center, bounds) - other.radius;
    if (gap < 0) return Infinity;
    if (other !== node && gap < AMBIGUOUS_GAP) cost += COSTS.ambiguity;
  }
  return cost;
}

/**
 * Covering a stroke lengthwise costs the most, because it can hide a whole edge.
 * Returns any value from `limit` up once that is reached.
 */
function computeStrokeCost(bounds: Bounds, { segments }: Obstacles, limit: number): number {
  const { minX, minY, maxX, maxY } = bounds;
  let cost = 0;
  for (let index = 0; index < segments.length && cost < limit; index += 1) {
    if (!intersectsBounds(bounds, segments[index].bounds)) continue;
    const { ends, halfWidth } = segments[index];
    const part = clipPolyline(ends, [
      minX - halfWidth,
      minY - halfWidth,
      maxX + halfWidth,
      maxY + halfWidth,
    ]).at(0);
    if (!part) continue;
    const length = Math.hypot(part[1][0] - part[0][0], part[1][1] - part[0][1]);
    cost += COSTS.stroke + COSTS.strokeLength * length;
  }
  return cost;
}

function mayCoverStrokes({ place, markerScale }: SceneNode): boolean {
  return place.category !== "other" || markerScale >= MIN_COVERING_MARKER_SCALE;
}

function chooseLabel(
  node: SceneNode,
  shapes: readonly LabelShape[],
  limits: Bounds,
  obstacles: Obstacles,
): SceneLabel | null {
  let cheapestLabel: SceneLabel | null = null;
  let lowestCost = Infinity;
  for (const shape of shapes) {
    for (let sideIndex = 0; sideIndex < SIDES.length; sideIndex += 1) {
      let cost = computeShapeCost(shape) + COSTS.side * sideIndex;
      if (cost >= lowestCost) break;
      const side = SIDES[sideIndex];
      const bounds = positionShape(node, shape, side, limits);
      cost += computeCrowdingCost(node, bounds, obstacles);
      if (cost >= lowestCost) continue;
      const strokeCost = computeStrokeCost(
        expandBounds(bounds, -INK_INSET),
        obstacles,
        lowestCost - cost,
      );
      if (strokeCost >= lowestCost - cost) continue;
      const alignment = side.x === 0 ? "center" : side.x > 0 ? "left" : "right";
      const coversStroke = strokeCost > 0;
      cheapestLabel = { ...shape, place: node.place, bounds, alignment, coversStroke };
      lowestCost = cost + strokeCost;
    }
  }
  return cheapestLabel;
}

/**
 * Labels `nodes` in order, inside `limits`. A label never overlaps a marker or another label, and
 * avoids `strokes` where it can. A node without room gets no label.
 */
export function placeLabels(
  nodes: readonly SceneNode[],
  strokes: readonly SceneStroke[],
  limits: Bounds,
  style: LabelStyle,
): SceneLabel[] {
  const segments = strokes.flatMap(listSegments);
  const labels: SceneLabel[] = [];
  for (const node of nodes) {
    const shapes = listLabelShapes(node.place, getFontSize(node), style);
    const clearance = node.radius + MARKER_GAP + AMBIGUOUS_GAP;
    const vicinity = createCenteredBounds(node.center, {
      width: 2 * (clearance + Math.max(...shapes.map(({ width }) => width))),
      height: 2 * (clearance + Math.max(...shapes.map(({ height }) => height))),
    });
    const label = chooseLabel(node, shapes, limits, {
      nodes: nodes.filter(
        ({ center, radius }) => computeDistanceToBounds(center, vicinity) < radius,
      ),
      labels: labels.filter(({ bounds }) => intersectsBounds(bounds, vicinity)),
      segments: segments.filter(({ bounds }) => intersectsBounds(bounds, vicinity)),
    });
    if (label && (!label.coversStroke || mayCoverStrokes(node))) labels.push(label);
  }
  return labels;
}
