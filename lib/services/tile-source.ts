export interface TileAddress {
  zoom: number;
  x: number;
  y: number;
}

export interface TileSource {
  /** Resolves to the URI of the tile's image. Rejects when the tile is neither reachable nor cached. */
  loadTile(address: TileAddress): Promise<string>;
  clearCache(): Promise<void>;
}
