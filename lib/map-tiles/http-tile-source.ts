import { createTileCache, type TileDirectory } from "@/lib/map-tiles/tile-cache";
import { getTileKey } from "@/lib/map-tiles/tile-grid";
import type { TileSource } from "@/lib/services/tile-source";
import { HOUR_MS, SECOND_MS } from "@/lib/time/durations";

/** The tile usage policy's minimum. A longer `max-age` extends it. */
const MIN_LIFETIME_MS = 7 * 24 * HOUR_MS;
const PNG_SIGNATURE = [0x89, 0x50, 0x4e, 0x47, 0x0d, 0x0a, 0x1a, 0x0a];

interface HttpTileSourceOptions {
  /** Tiles are at `${baseUrl}/{z}/{x}/{y}.png`. */
  baseUrl: string;
  userAgent: string;
  timeoutMs: number;
  directory: TileDirectory;
  maxCacheSizeBytes: number;
  getNowMs(): number;
}

interface DownloadedTile {
  bytes: Uint8Array;
  lifetimeMs: number;
}

async function downloadTile(
  url: string,
  userAgent: string,
  signal: AbortSignal,
): Promise<DownloadedTile> {
  const response = await fetch(url, {
    headers: { "User-Agent": userAgent },
    credentials: "omit",
    signal,
  });
  if (!response.ok) throw new Error(`Tile server responded with status ${response.status}`);
  const bytes = new Uint8Array(await response.arrayBuffer());
  // A captive portal answers with its login page and status 200.
  if (PNG_SIGNATURE.some((byte, index) => bytes[index] !== byte)) {
    throw new Error("Tile response body lacks the PNG signature");
  }
  const maxAgeS = Number(response.headers.get("Cache-Control")?.match(/max-age=(\d+)/)?.[1] ?? 0);
  return { bytes, lifetimeMs: Math.max(MIN_LIFETIME_MS, maxAgeS * SECOND_MS) };
}

export function createHttpTileSource(options: HttpTileSourceOptions): TileSource {
  const { baseUrl, userAgent, timeoutMs, directory, maxCacheSizeBytes, getNowMs } = options;
  const cache = createTileCache(directory, maxCacheSizeBytes);
  const downloads = new Map<string, { controller: AbortController; uri: Promise<string> }>();

  async function refreshTile(tileKey: string, signal: AbortSignal): Promise<string> {
    const { bytes, lifetimeMs } = await downloadTile(
      `${baseUrl}/${tileKey}.png`,
      userAgent,
      signal,
    );
    if (signal.aborted) throw new Error("Tile download was aborted");
    return cache.storeTile(tileKey, bytes, getNowMs() + lifetimeMs);
  }

  function startDownload(tileKey: string): Promise<string> {
    const controller = new AbortController();
    const timer = setTimeout(() => controller.abort(), timeoutMs);
    const uri = refreshTile(tileKey, controller.signal).finally(() => {
      clearTimeout(timer);
      downloads.delete(tileKey);
    });
    downloads.set(tileKey, { controller, uri });
    return uri;
  }

  return {
    async loadTile(address) {
      const tileKey = getTileKey(address);
      const cachedTile = cache.findTile(tileKey);
      if (cachedTile && cachedTile.expiresAt > getNowMs()) return cachedTile.uri;
      try {
        return await (downloads.get(tileKey)?.uri ?? startDownload(tileKey));
      } catch (error) {
        const expiredTile = cache.findTile(tileKey);
        if (expiredTile) return expiredTile.uri;
        throw error;
      }
    },
    async clearCache() {
      // A download that finished later would store a tile of the deleted history.
      for (const { controller } of downloads.values()) controller.abort();
      cache.clearTiles();
    },
  };
}
