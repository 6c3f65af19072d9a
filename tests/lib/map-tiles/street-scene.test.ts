import { buildStreetScene, frameStreetMap, selectLocalPlaces } from "@/lib/map-tiles/street-scene";
import { containsPoint } from "@/lib/map-view/bounds";
import { getCanvasBounds } from "@/lib/map-view/map-scene";
import { offsetFromOrigin } from "@/tests/support/runtime-fixture";
import {
  createPlace,
  createSceneContext,
  VIEWPORT_BOUNDS,
  VIEWPORT_SIZE,
} from "@/tests/support/schematic-fixture";

const HOME = createPlace("Home", offsetFromOrigin(0));
const KIOSK = createPlace("Kiosk", offsetFromOrigin(120));
const OFFICE = createPlace("Office", offsetFromOrigin(6000, 4000));
const HOTEL = createPlace("Hotel", offsetFromOrigin(400_000));

function buildFittedScene(places, routes = []) {
  const content = { places, routes, focus: selectLocalPlaces(places) };
  return buildStreetScene(content, createSceneContext(frameStreetMap(content, VIEWPORT_BOUNDS)));
}

test("fits the town of the first place and leaves a distant one outside", () => {
  const { nodes } = buildFittedScene([HOME, OFFICE, HOTEL]);

  const visibleNodes = nodes.filter(({ center }) => containsPoint(VIEWPORT_BOUNDS, center));
  expect(visibleNodes.map(({ place }) => place)).toEqual([HOME, OFFICE]);
});

test("omits the later of two places whose markers would overlap", () => {
  const { nodes } = buildFittedScene([HOME, KIOSK, OFFICE]);

  expect(nodes.map(({ place }) => place)).toEqual([HOME, OFFICE]);
});

test("clips a long route to the canvas", () => {
  const { strokes } = buildFittedScene([HOME], [{ mode: "plane", coordinates: [HOME, HOTEL] }]);

  expect(strokes[0].points.at(-1).x).toBe(getCanvasBounds(VIEWPORT_SIZE).maxX);
});
