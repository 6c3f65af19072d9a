import { generateRandomGraph } from "@/dev/simulation/random-network";
import { MODES } from "@/lib/domain/types";
import { computeDistanceToBounds, containsPoint, intersectsBounds } from "@/lib/map-view/bounds";
import { buildRoundedPath } from "@/lib/network-graph/route-shape";
import { layOutOverview } from "@/lib/network-graph/schematic-layout";
import {
  buildSchematicScene,
  computeEdgeWidth,
  frameSchematic,
  getPanBounds,
} from "@/lib/network-graph/schematic-scene";
import {
  createSceneContext,
  layOutAllLevels,
  listPairs,
  RANDOM_NETWORKS,
  VIEWPORT_BOUNDS,
} from "@/tests/support/schematic-fixture";

const listSegments = ({ points }) => points.slice(1).map((end, index) => [points[index], end]);

function computeDistanceToSegment(point, [start, end]) {
  const deltaX = end.x - start.x;
  const deltaY = end.y - start.y;
  const projection =
    ((point.x - start.x) * deltaX + (point.y - start.y) * deltaY) / (deltaX ** 2 + deltaY ** 2);
  const fraction = Math.min(1, Math.max(0, projection));
  return Math.hypot(start.x + fraction * deltaX - point.x, start.y + fraction * deltaY - point.y);
}

describe("the fitted view of seeded random networks of up to 30 places", () => {
  const scenes = RANDOM_NETWORKS.map((options) => {
    const graph = generateRandomGraph(options);
    const overview = layOutOverview(graph.topology);
    return buildSchematicScene(
      graph,
      overview,
      createSceneContext(frameSchematic(overview, 1, VIEWPORT_BOUNDS)),
    );
  });

  test("shows every place inside the viewport", () => {
    const visibleCounts = scenes.map(
      ({ nodes }) => nodes.filter(({ center }) => containsPoint(VIEWPORT_BOUNDS, center)).length,
    );

    expect(visibleCounts).toEqual(RANDOM_NETWORKS.map(({ placeCount }) => placeCount));
  });

  test("labels every place", () => {
    expect(scenes.map(({ labels }) => labels.length)).toEqual(
      RANDOM_NETWORKS.map(({ placeCount }) => placeCount),
    );
  });

  test("has no overlapping markers", () => {
    const overlaps = scenes
      .flatMap(({ nodes }) => listPairs(nodes))
      .filter(
        ([first, second]) =>
          Math.hypot(first.center.x - second.center.x, first.center.y - second.center.y) <
          first.radius + second.radius,
      );

    expect(overlaps).toEqual([]);
  });

  test("has no overlapping labels", () => {
    const overlaps = scenes
      .flatMap(({ labels }) => listPairs(labels))
      .filter(([first, second]) => intersectsBounds(first.bounds, second.bounds));

    expect(overlaps).toEqual([]);
  });

  test("has no label over a marker", () => {
    const overlaps = scenes.flatMap(({ labels, nodes }) =>
      labels.filter(({ bounds }) =>
        nodes.some(({ center, radius }) => computeDistanceToBounds(center, bounds) < radius),
      ),
    );

    expect(overlaps).toEqual([]);
  });

  test("has no stroke that touches an unrelated marker", () => {
    const contacts = scenes.flatMap(({ strokes, nodes }) =>
      strokes.flatMap((stroke) => {
        const [hubIndex, spokeIndex] = stroke.key.split(" ").map(Number);
        return nodes
          .filter((_, index) => index !== hubIndex && index !== spokeIndex)
          .filter(({ center, radius }) =>
            listSegments(stroke).some(
              (segment) => computeDistanceToSegment(center, segment) < radius + stroke.width / 2,
            ),
          );
      }),
    );

    expect(contacts).toEqual([]);
  });

  test("has only horizontal, vertical and 45° segments", () => {
    const deviations = scenes
      .flatMap(({ strokes }) => strokes.flatMap(listSegments))
      .map(([start, end]) => Math.abs(Math.sin(4 * Math.atan2(end.y - start.y, end.x - start.x))));

    expect(Math.max(...deviations)).toBeCloseTo(0, 6);
  });
});

test("every place of the finest level is within the pan limits", () => {
  const levels = layOutAllLevels(
    generateRandomGraph({ seed: 3, placeCount: 500, cityCount: 4 }).topology,
  );
  const panBounds = getPanBounds(levels.at(-1));
  const { positions, resolution } = levels.at(-1);

  expect(
    positions.filter(
      ({ x, y }) => !containsPoint(panBounds, { x: x / resolution, y: y / resolution }),
    ),
  ).toEqual([]);
});

test.each(MODES)("a %s edge gets thicker with more trips", (mode) => {
  const [thin, medium, thick] = [1, 2, 50].map((tripCount) =>
    computeEdgeWidth({ mode, tripCount }, 50),
  );

  expect(medium).toBeGreaterThan(thin);
  expect(thick).toBeGreaterThan(medium);
});

test("a bend is rounded", () => {
  const points = [
    { x: 0, y: 0 },
    { x: 50, y: 0 },
    { x: 50, y: 40 },
  ];

  expect(buildRoundedPath(points, 10)).toBe("M0.0 0.0L40.0 0.0Q50.0 0.0 50.0 10.0L50.0 40.0");
});
