import { getTileKey } from "@/lib/map-tiles/tile-grid";
import type { TileSource } from "@/lib/services/tile-source";

import type { FakeHardware } from "@/dev/fakes/fake-hardware";
import { drawStreetTile } from "@/dev/fakes/street-tile-image";

export interface FakeTileSource extends TileSource {
  state: { requestCount: number; cachedTileKeys: Set<string> };
}

export function createFakeTileSource(hardware: FakeHardware): FakeTileSource {
  const state = { requestCount: 0, cachedTileKeys: new Set<string>() };
  return {
    state,
    clearCache: async () => state.cachedTileKeys.clear(),
    async loadTile(address) {
      const tileKey = getTileKey(address);
      state.requestCount += 1;
      if (!hardware.isOnline && !state.cachedTileKeys.has(tileKey))
        throw new Error(`Tile ${tileKey} is unreachable`);
      state.cachedTileKeys.add(tileKey);
      return drawStreetTile(address);
    },
  };
}
