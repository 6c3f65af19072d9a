import { useIsFocused } from "expo-router";
import { useEffect, useMemo, useState } from "react";

import { useRuntime } from "@/hooks/use-runtime";
import type { Size } from "@/lib/geo/route-geometry";
import {
  getTileKey,
  getTileZoom,
  listVisibleTiles,
  projectTile,
  wrapTileAddress,
} from "@/lib/map-tiles/tile-grid";
import { intersectsBounds } from "@/lib/map-view/bounds";
import type { Camera } from "@/lib/map-view/camera";
import { getCanvasBounds } from "@/lib/map-view/map-scene";
import type { TileAddress } from "@/lib/services/tile-source";

const MAX_RESULT_COUNT = 48;
const MAX_PLACEHOLDER_ZOOM_DIFFERENCE = 2;

export interface LoadedTile extends TileAddress {
  uri: string;
}

/** `uri` is null after a failure. */
type TileResult = TileAddress & { uri: string | null };

interface MapTiles {
  /** In drawing order. Tiles of nearby zoom levels fill in until the visible ones arrive. */
  tiles: LoadedTile[];
  hasFailedTile: boolean;
}

function appendResult(results: readonly TileResult[], result: TileResult): TileResult[] {
  const otherResults = results.filter((other) => getTileKey(other) !== getTileKey(result));
  return [...otherResults, result].slice(-MAX_RESULT_COUNT);
}

/** Loads the tiles under the viewport and no others. Every camera change retries those that failed. */
export function useMapTiles(camera: Camera, viewportSize: Size): MapTiles {
  const { tileSource } = useRuntime().services;
  const isFocused = useIsFocused();
  const [results, setResults] = useState<TileResult[]>([]);
  const visibleTiles = useMemo(
    () => listVisibleTiles(camera, viewportSize),
    [camera, viewportSize],
  );

  useEffect(() => {
    // A covered screen stays mounted, and its map follows changes to the history.
    if (!isFocused) return;
    for (const tile of visibleTiles) {
      void tileSource
        .loadTile(wrapTileAddress(tile))
        .catch(() => null)
        .then((uri) => setResults((current) => appendResult(current, { ...tile, uri })));
    }
  }, [tileSource, visibleTiles, isFocused]);

  const visibleKeys = visibleTiles.map(getTileKey);
  const getZoomDifference = ({ zoom }: TileAddress): number => Math.abs(zoom - getTileZoom(camera));
  return {
    tiles: results
      .filter((result): result is LoadedTile => result.uri !== null)
      .filter((tile) => getZoomDifference(tile) <= MAX_PLACEHOLDER_ZOOM_DIFFERENCE)
      .filter((tile) => intersectsBounds(projectTile(camera, tile), getCanvasBounds(viewportSize)))
      .sort(
        (first, second) =>
          getZoomDifference(second) - getZoomDifference(first) ||
          first.zoom - second.zoom ||
          first.y - second.y ||
          first.x - second.x,
      ),
    hasFailedTile: results.some(
      (result) => !result.uri && visibleKeys.includes(getTileKey(result)),
    ),
  };
}
