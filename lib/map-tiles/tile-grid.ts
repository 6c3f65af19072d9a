/** Web Mercator. The world is the unit square, with x growing east and y growing south. */
import type { Coordinate } from "@/lib/domain/types";
import { wrapLongitude } from "@/lib/geo/distance";
import type { Bounds, Point, Size } from "@/lib/geo/route-geometry";
import { type Camera, clampNumber, projectBounds } from "@/lib/map-view/camera";
import type { TileAddress } from "@/lib/services/tile-source";

const TILE_SIZE = 256;
export const MAX_TILE_ZOOM = 18;
const MAX_LATITUDE = 85.0511;

/** Returns the camera scale at which tiles of `zoom` have their natural size. */
export function getZoomScale(zoom: number): number {
  return TILE_SIZE * 2 ** zoom;
}

export function getTileZoom({ scale }: Camera): number {
  return clampNumber(Math.round(Math.log2(scale / TILE_SIZE)), 0, MAX_TILE_ZOOM);
}

/** Uses the copy of the world nearest to `referenceLon`, so x can lie outside [0, 1]. */
export function projectCoordinate({ lat, lon }: Coordinate, referenceLon: number): Point {
  const latitudeRadians = (clampNumber(lat, -MAX_LATITUDE, MAX_LATITUDE) * Math.PI) / 180;
  return {
    x: 0.5 + (referenceLon + wrapLongitude(lon - referenceLon)) / 360,
    y: 0.5 - Math.asinh(Math.tan(latitudeRadians)) / (2 * Math.PI),
  };
}

/** Returns the tiles under the viewport. Pass each through `wrapTileAddress` before loading it. */
export function listVisibleTiles(camera: Camera, { width, height }: Size): TileAddress[] {
  const zoom = getTileZoom(camera);
  const tileSize = camera.scale / 2 ** zoom;
  const startY = Math.max(0, Math.floor(-camera.offsetY / tileSize));
  const endY = Math.min(2 ** zoom, (height - camera.offsetY) / tileSize);
  const startX = Math.floor((0 - camera.offsetX) / tileSize);
  const endX = (width - camera.offsetX) / tileSize;
  const tiles: TileAddress[] = [];
  for (let y = startY; y < endY; y += 1) {
    for (let x = startX; x < endX; x += 1) tiles.push({ zoom, x, y });
  }
  return tiles;
}

export function wrapTileAddress({ zoom, x, y }: TileAddress): TileAddress {
  const columnCount = 2 ** zoom;
  return { zoom, x: x - columnCount * Math.floor(x / columnCount), y };
}

export function getTileKey({ zoom, x, y }: TileAddress): string {
  return `${zoom}/${x}/${y}`;
}

export function projectTile(camera: Camera, { zoom, x, y }: TileAddress): Bounds {
  const tileCamera = { ...camera, scale: camera.scale / 2 ** zoom };
  return projectBounds(tileCamera, { minX: x, minY: y, maxX: x + 1, maxY: y + 1 });
}
