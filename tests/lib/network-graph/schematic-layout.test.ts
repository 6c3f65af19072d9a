import { generateRandomGraph } from "@/dev/simulation/random-network";
import { MODES } from "@/lib/domain/types";
import { movePoint } from "@/lib/network-graph/directions";
import { layOutOverview } from "@/lib/network-graph/schematic-layout";
import { layOutAllLevels, listPairs, RANDOM_NETWORKS } from "@/tests/support/schematic-fixture";

const formatPoint = ({ x, y }) => `${x} ${y}`;
const listIndexes = (length) => Array.from({ length }, (_, index) => index);
const getSpiralOffset = (index) => ({
  x: 100 * index * Math.cos(index),
  y: 100 * index * Math.sin(index),
});

function createTopology(nodeCount, pairs, getOffset = getSpiralOffset) {
  return {
    offsets: listIndexes(nodeCount).map(getOffset),
    edges: pairs.map(([hubIndex, spokeIndex], index) => ({
      hubIndex,
      spokeIndex,
      tripCount: 1,
      mode: MODES[index % MODES.length],
    })),
  };
}

function createStar(nodeCount, getOffset) {
  return createTopology(
    nodeCount,
    listIndexes(nodeCount - 1).map((index) => [0, index + 1]),
    getOffset,
  );
}

/** Returns every grid point of `route` after its start. */
function traceRoute({ edge, runs }, positions) {
  let point = positions[edge.spokeIndex];
  return runs.flatMap(({ direction, linkCount }) =>
    listIndexes(linkCount).map(() => {
      point = movePoint(point, direction, 1);
      return formatPoint(point);
    }),
  );
}

function listRoutesThroughNodes({ routes, positions }) {
  const nodePoints = new Set(positions.map(formatPoint));
  return routes.filter((route) => {
    const hubPoint = formatPoint(positions[route.edge.hubIndex]);
    return traceRoute(route, positions).some(
      (point) => nodePoints.has(point) && point !== hubPoint,
    );
  });
}

/** A route must end at its hub, or on an earlier route of its mode that touches the hub. */
function listDisconnectedRoutes({ routes, positions }) {
  return routes.filter((route, index) => {
    const { hubIndex, mode } = route.edge;
    const endPoint = traceRoute(route, positions).at(-1);
    if (route.ending !== "trunk") return endPoint !== formatPoint(positions[hubIndex]);
    return !routes
      .slice(0, index)
      .filter(
        ({ edge }) => edge.mode === mode && [edge.hubIndex, edge.spokeIndex].includes(hubIndex),
      )
      .some((trunk) =>
        [formatPoint(positions[trunk.edge.spokeIndex]), ...traceRoute(trunk, positions)].includes(
          endPoint,
        ),
      );
  });
}

describe.each([
  [
    "seeded random networks",
    RANDOM_NETWORKS.map((options) => generateRandomGraph(options).topology),
  ],
  ["a hub with 29 edges in six modes", [createStar(30)]],
  ["30 places at one coordinate", [createStar(30, () => ({ x: 0, y: 0 }))]],
  ["30 places on one street", [createStar(30, (index) => ({ x: 200 * index, y: 0 }))]],
  ["14 places that all connect", [createTopology(14, listPairs(listIndexes(14)))]],
  ["places without trips", [createTopology(8, [])]],
])("%s", (_, topologies) => {
  let finestLevels;

  beforeAll(() => {
    finestLevels = topologies.map((topology) => layOutAllLevels(topology).at(-1));
  });

  test("every node has a grid point of its own", () => {
    expect(finestLevels.map(({ positions }) => new Set(positions.map(formatPoint)).size)).toEqual(
      topologies.map(({ offsets }) => offsets.length),
    );
  });

  test("every edge has a route", () => {
    expect(finestLevels.map(({ routes }) => routes.length)).toEqual(
      topologies.map(({ edges }) => edges.length),
    );
  });

  test("every route leads to its hub", () => {
    expect(finestLevels.flatMap(listDisconnectedRoutes)).toEqual([]);
  });

  test("no route passes through an unrelated node", () => {
    expect(finestLevels.flatMap(listRoutesThroughNodes)).toEqual([]);
  });
});

test("the layout is deterministic", () => {
  const layOut = () => layOutOverview(generateRandomGraph({ seed: 1, placeCount: 30 }).topology);

  expect(layOut()).toEqual(layOut());
});

test("over 95% of place pairs keep their compass direction to within 90°", () => {
  const alignments = RANDOM_NETWORKS.flatMap((options) => {
    const { topology } = generateRandomGraph(options);
    const { offsets } = topology;
    const { positions } = layOutOverview(topology);
    return listPairs(listIndexes(offsets.length)).map(
      ([from, to]) =>
        (offsets[to].x - offsets[from].x) * (positions[to].x - positions[from].x) +
        (offsets[to].y - offsets[from].y) * (positions[to].y - positions[from].y),
    );
  });

  expect(
    alignments.filter((alignment) => alignment > 0).length / alignments.length,
  ).toBeGreaterThan(0.95);
});

test("two places are joined by one straight run", () => {
  expect(layOutOverview(createStar(2)).routes[0].runs).toHaveLength(1);
});

describe("2,000 places", () => {
  let levels;

  beforeAll(() => {
    levels = layOutAllLevels(
      generateRandomGraph({ seed: 2, placeCount: 2000, cityCount: 3 }).topology,
    );
  });

  test("each level reveals more of them, and the last one all", () => {
    expect(levels.map(({ positions }) => positions.length)).toEqual([16, 48, 144, 432, 1296, 2000]);
  });

  test("the overview's nodes stay where they are", () => {
    const { positions, resolution } = levels.at(-1);

    expect(
      positions.slice(0, 16).map(({ x, y }) => ({ x: x / resolution, y: y / resolution })),
    ).toEqual(levels[0].positions);
  });

  test("no route passes through an unrelated node", () => {
    expect(levels.flatMap(listRoutesThroughNodes)).toEqual([]);
  });
});
