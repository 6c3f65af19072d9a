import {
  getZoomScale,
  listVisibleTiles,
  projectCoordinate,
  wrapTileAddress,
} from "@/lib/map-tiles/tile-grid";

test("projects Greenwich into tile 10/512/340", () => {
  const { x, y } = projectCoordinate({ lat: 51.4779, lon: 0.001 }, 0);

  expect([Math.floor(x * 1024), Math.floor(y * 1024)]).toEqual([512, 340]);
});

test("keeps the two sides of the antimeridian adjacent", () => {
  const west = projectCoordinate({ lat: -17, lon: 179.9 }, 179.9);
  const east = projectCoordinate({ lat: -17, lon: -179.9 }, 179.9);

  expect(east.x - west.x).toBeCloseTo(0.2 / 360, 9);
});

test("projects the pole onto the edge of the world", () => {
  expect(projectCoordinate({ lat: 90, lon: 0 }, 0).y).toBeCloseTo(0, 4);
});

test("lists only the tiles under the viewport", () => {
  const camera = { scale: getZoomScale(3), offsetX: -300, offsetY: -512 };

  expect(listVisibleTiles(camera, { width: 300, height: 256 })).toEqual([
    { zoom: 3, x: 1, y: 2 },
    { zoom: 3, x: 2, y: 2 },
  ]);
});

test("lists no tile beyond the poles", () => {
  const camera = { scale: getZoomScale(0), offsetX: 0, offsetY: 300 };

  expect(listVisibleTiles(camera, { width: 256, height: 900 })).toEqual([{ zoom: 0, x: 0, y: 0 }]);
});

test.each([
  [-1, 7],
  [8, 0],
])("wraps column %d of zoom 3 to %d", (x, expectedX) => {
  expect(wrapTileAddress({ zoom: 3, x, y: 0 }).x).toBe(expectedX);
});
