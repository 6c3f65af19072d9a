import type { Coordinate, Place } from "@/lib/domain/types";
import { computeOffset, METERS_PER_LATITUDE_DEGREE } from "@/lib/geo/distance";

const CELLS_PER_DEGREE = 200;
const COLUMN_COUNT = 360 * CELLS_PER_DEGREE;

/** A spatial index in memory, because a query for each of years of stays would take minutes. */
export interface PlaceGrid {
  addPlace(place: Place): void;
  /** The result includes every place whose radius contains `coordinate`. */
  listCandidates(coordinate: Coordinate): readonly Place[];
}

function getCellIndex(degrees: number): number {
  return Math.floor(degrees * CELLS_PER_DEGREE);
}

/** Columns wrap at the antimeridian. */
function getCellKey(row: number, column: number): number {
  return row * COLUMN_COUNT + ((column + COLUMN_COUNT) % COLUMN_COUNT);
}

export function createPlaceGrid(): PlaceGrid {
  const placesByCellKey = new Map<number, Place[]>();
  return {
    addPlace(place) {
      const { lat, lon, radiusM } = place;
      const metersPerLongitudeDegree = computeOffset(place, { lat, lon: lon + 1 }).eastM;
      const latRadius = radiusM / METERS_PER_LATITUDE_DEGREE;
      const lonRadius = Math.min(180, radiusM / metersPerLongitudeDegree);
      const lastRow = getCellIndex(lat + latRadius);
      const lastColumn = getCellIndex(lon + lonRadius);
      for (let row = getCellIndex(lat - latRadius); row <= lastRow; row += 1) {
        for (let column = getCellIndex(lon - lonRadius); column <= lastColumn; column += 1) {
          const cellKey = getCellKey(row, column);
          placesByCellKey.set(cellKey, [...(placesByCellKey.get(cellKey) ?? []), place]);
        }
      }
    },
    listCandidates: ({ lat, lon }) =>
      placesByCellKey.get(getCellKey(getCellIndex(lat), getCellIndex(lon))) ?? [],
  };
}
