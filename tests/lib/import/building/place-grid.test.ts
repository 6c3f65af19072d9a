import fc from "fast-check";

import { createUnnamedPlace } from "@/lib/domain/places";
import { applyOffset } from "@/lib/geo/distance";
import { createPlaceGrid } from "@/lib/import/building/place-grid";

const generateNumbers = (min, max) => fc.double({ min, max, noNaN: true });

test("lists a place for every coordinate inside its radius, across the antimeridian too", () => {
  fc.assert(
    fc.property(
      generateNumbers(-85, 85),
      generateNumbers(-180, 180),
      generateNumbers(0, 7),
      (lat, lon, bearing) => {
        const grid = createPlaceGrid();
        const place = { ...createUnnamedPlace({ lat, lon }, 0), radiusM: 300 };
        grid.addPlace(place);

        const coordinate = applyOffset(place, {
          eastM: 299 * Math.sin(bearing),
          northM: 299 * Math.cos(bearing),
        });

        expect(grid.listCandidates(coordinate)).toContain(place);
      },
    ),
    { examples: [[-17, 179.9999, Math.PI / 2]] },
  );
});

test("does not list a distant place", () => {
  const grid = createPlaceGrid();
  grid.addPlace(createUnnamedPlace({ lat: 45, lon: 4 }, 0));

  expect(grid.listCandidates({ lat: 45, lon: 4.1 })).toEqual([]);
});
