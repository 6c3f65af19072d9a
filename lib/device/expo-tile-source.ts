import { Directory, File, Paths } from "expo-file-system";

import type { TileSource } from "@/lib/services/tile-source";

const CACHE_DIRECTORY_NAME = "map-tiles";

export function createExpoTileSource(): TileSource {
  return {
    async loadTile({ zoom, x, y }) {
      const file = new File(Paths.cache, CACHE_DIRECTORY_NAME, `${zoom}-${x}-${y}.png`);
      if (!file.exists) throw new Error(`Tile ${zoom}/${x}/${y} is not cached`);
      return file.uri;
    },
    async clearCache() {
      const directory = new Directory(Paths.cache, CACHE_DIRECTORY_NAME);
      if (directory.exists) directory.delete();
    },
  };
}
