/** Draws an imaginary city. Every feature derives from its world position, so neighboring tiles match. */
import type { TileAddress } from "@/lib/services/tile-source";

const TILE_SIZE = 256;
const BLOCKS_PER_TILE = 8;
const BLOCK_SIZE = TILE_SIZE / BLOCKS_PER_TILE;
const AVENUE_INTERVAL = 6;
const RIVER_INTERVAL = 17;

/** Returns a repeatable number in [0, 1). */
function hashPosition(column: number, row: number): number {
  const hash = Math.imul(Math.imul(column, 73_856_093) ^ Math.imul(row, 19_349_663), 0x45d9f3b);
  return (hash >>> 0) / 2 ** 32;
}

function chooseBlockColor(column: number, row: number): string {
  const value = hashPosition(column, row);
  if (value < 0.1) return "#C8E6B5";
  return value < 0.55 ? "#E2DED7" : "#ECE8E1";
}

export function drawStreetTile({ x, y }: TileAddress): string {
  const listIndexes = (tileIndex: number): number[] =>
    Array.from(
      { length: BLOCKS_PER_TILE + 5 },
      (_, index) => tileIndex * BLOCKS_PER_TILE + index - 2,
    );
  const columns = listIndexes(x);
  const rows = listIndexes(y);

  function formatCorner(column: number, row: number): string {
    const warpX = 0.9 * Math.sin(row / 3.1 + column / 9) + 0.3 * hashPosition(column, row);
    const warpY = 0.7 * Math.sin(column / 3.7 - row / 11) + 0.3 * hashPosition(row, column);
    const cornerX = (column + warpX) * BLOCK_SIZE - x * TILE_SIZE;
    return `${cornerX.toFixed(1)},${((row + warpY) * BLOCK_SIZE - y * TILE_SIZE).toFixed(1)}`;
  }

  function drawLines(interval: number, color: string, width: number, lineRows = rows): string {
    const isDrawn = (index: number): boolean => index % interval === 0;
    const lines = [
      ...columns.filter(isDrawn).map((column) => rows.map((row) => formatCorner(column, row))),
      ...lineRows.filter(isDrawn).map((row) => columns.map((column) => formatCorner(column, row))),
    ];
    const path = lines.map((corners) => `M${corners.join(" ")}`).join("");
    return `<path d="${path}" fill="none" stroke="${color}" stroke-width="${width}" stroke-linejoin="round"/>`;
  }

  const blocks = rows.flatMap((row) =>
    columns.map((column) => {
      const corners = [
        formatCorner(column, row),
        formatCorner(column + 1, row),
        formatCorner(column + 1, row + 1),
        formatCorner(column, row + 1),
      ];
      return `<path d="M${corners.join(" ")}" fill="${chooseBlockColor(column, row)}"/>`;
    }),
  );
  const layers = [
    ...blocks,
    drawLines(1, "#FFFFFF", 3),
    drawLines(RIVER_INTERVAL, "#AAD3DF", 18, []),
    drawLines(AVENUE_INTERVAL, "#D9C58F", 7),
    drawLines(AVENUE_INTERVAL, "#FBEFC0", 5),
  ];
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${TILE_SIZE}" height="${TILE_SIZE}">${layers.join("")}</svg>`;
  return `data:image/svg+xml,${encodeURIComponent(svg)}`;
}
