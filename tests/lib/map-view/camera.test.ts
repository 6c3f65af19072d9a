import {
  computeRelativeCamera,
  fitCamera,
  panCamera,
  projectPoint,
  zoomCamera,
} from "@/lib/map-view/camera";

const AREA = { minX: 0, minY: 0, maxX: 200, maxY: 400 };
const WORLD = { minX: 0, minY: 0, maxX: 10, maxY: 10 };
const CAMERA = fitCamera(WORLD, AREA, 100);
const FRAME = { area: AREA, fittedCamera: CAMERA, panBounds: WORLD, minScale: 20, maxScale: 80 };

test("fitCamera centers the world at the largest scale that fits", () => {
  expect(CAMERA).toEqual({ scale: 20, offsetX: 0, offsetY: 100 });
});

test("fitCamera centers a single point at maxScale", () => {
  const camera = fitCamera({ minX: 1, minY: 1, maxX: 1, maxY: 1 }, AREA, 50);

  expect(camera).toEqual({ scale: 50, offsetX: 50, offsetY: 150 });
});

test("zoomCamera keeps the focus in place", () => {
  const focus = projectPoint(CAMERA, { x: 3, y: 7 });

  expect(projectPoint(zoomCamera(CAMERA, 2, focus, FRAME), { x: 3, y: 7 })).toEqual(focus);
});

test.each([
  [100, 80],
  [0.01, 20],
])("zoomCamera limits a factor of %d to scale %d", (factor, expectedScale) => {
  expect(zoomCamera(CAMERA, factor, { x: 0, y: 0 }, FRAME).scale).toBe(expectedScale);
});

test("panCamera stops when the edge of panBounds reaches the middle", () => {
  const camera = panCamera(CAMERA, { x: 5000, y: 5000 }, FRAME);

  expect(projectPoint(camera, { x: 0, y: 0 })).toEqual({ x: 100, y: 200 });
});

test("computeRelativeCamera maps one viewport onto another", () => {
  const other = { scale: 40, offsetX: -30, offsetY: 12 };
  const point = { x: 4, y: 9 };

  const mappedPoint = projectPoint(
    computeRelativeCamera(CAMERA, other),
    projectPoint(CAMERA, point),
  );

  expect(mappedPoint).toEqual(projectPoint(other, point));
});
