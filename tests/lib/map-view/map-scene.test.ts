import { createSceneNode, findTappedPlace } from "@/lib/map-view/map-scene";
import { createPlace } from "@/tests/support/schematic-fixture";

const GYM = createPlace("Gym");
const POOL = createPlace("Pool");
const SCENE = {
  nodes: [
    createSceneNode(GYM, { x: 100, y: 100 }, 1),
    createSceneNode(POOL, { x: 130, y: 100 }, 1),
  ],
  labels: [{ place: POOL, bounds: { minX: 144, minY: 90, maxX: 200, maxY: 110 } }],
};

test.each([
  ["the nearer of two markers", { x: 118, y: 100 }, POOL],
  ["a marker at the edge of its 48 dp target", { x: 100, y: 124 }, GYM],
  ["a label", { x: 195, y: 100 }, POOL],
  ["nothing on the empty map", { x: 100, y: 126 }, null],
])("findTappedPlace selects %s", (_, point, expectedPlace) => {
  expect(findTappedPlace(SCENE, point)).toBe(expectedPlace);
});
