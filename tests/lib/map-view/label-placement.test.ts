import { placeLabels } from "@/lib/map-view/label-placement";
import { createSceneNode } from "@/lib/map-view/map-scene";
import { createPlace, LABEL_STYLE, VIEWPORT_BOUNDS } from "@/tests/support/schematic-fixture";

const CENTER = { x: 170, y: 200 };

function placeLabel(name, { center = CENTER, strokes = [], limits = VIEWPORT_BOUNDS, style } = {}) {
  const node = createSceneNode(createPlace(name), center, 1);
  return placeLabels([node], strokes, limits, { ...LABEL_STYLE, ...style }).at(0);
}

test("puts a label to the east of a free marker", () => {
  expect(placeLabel("Gym").bounds.minX).toBeGreaterThan(CENTER.x);
});

test("puts a label on the other side of a stroke", () => {
  const strokes = [{ width: 6, points: [CENTER, { x: 350, y: CENTER.y }] }];

  expect(placeLabel("Gym", { strokes }).bounds.maxX).toBeLessThan(CENTER.x);
});

test("keeps a label inside the limits", () => {
  const label = placeLabel("Garden centre", { center: { x: 340, y: 200 } });

  expect(label.bounds.maxX).toBeLessThanOrEqual(VIEWPORT_BOUNDS.maxX);
});

test("wraps a long name instead of truncating it", () => {
  expect(placeLabel("Municipal swimming pool")).toMatchObject({ lineCount: 2, truncatedShare: 0 });
});

test("wraps Chinese, which has no spaces", () => {
  expect(placeLabel("上海虹桥国际机场二号航站楼")).toMatchObject({
    lineCount: 2,
    truncatedShare: 0,
  });
});

test("truncates a name of 60 characters to less than half of the viewport", () => {
  expect(placeLabel("W".repeat(60)).width).toBeLessThan(VIEWPORT_BOUNDS.maxX / 2);
});

test("reserves more height for Nastaliq than for Arabic", () => {
  const getHeight = (script) => placeLabel("بازار", { style: { script } }).height;

  expect(getHeight("nastaliq")).toBeGreaterThan(getHeight("arabic"));
});

test("grows with the font scale", () => {
  expect(placeLabel("Gym", { style: { fontScale: 1.3 } }).width).toBeGreaterThan(
    placeLabel("Gym").width,
  );
});

test("omits a label that could only cover its marker", () => {
  expect(
    placeLabel("Gym", { limits: { minX: 150, minY: 180, maxX: 190, maxY: 220 } }),
  ).toBeUndefined();
});
