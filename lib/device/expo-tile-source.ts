import { Directory, File, Paths } from "expo-file-system";

import { createHttpTileSource } from "@/lib/map-tiles/http-tile-source";
import type { TileDirectory } from "@/lib/map-tiles/tile-cache";
import type { TileSource } from "@/lib/services/tile-source";
import { SECOND_MS } from "@/lib/time/durations";
import { version } from "@/package.json";

const DEFAULT_BASE_URL = "https://tile.openstreetmap.org";
const TIMEOUT_MS = 8 * SECOND_MS;
const MAX_CACHE_SIZE_BYTES = 40_000_000;
const CACHE_DIRECTORY_NAME = "map-tiles";
const PARTIAL_FILE_NAME = "download.partial";

function createTileDirectory(): TileDirectory {
  const getDirectory = (): Directory => new Directory(Paths.cache, CACHE_DIRECTORY_NAME);
  const getFile = (name: string): File => new File(Paths.cache, CACHE_DIRECTORY_NAME, name);
  return {
    listFiles() {
      const directory = getDirectory();
      if (!directory.exists) return [];
      return directory.list().map(({ name, size }) => ({ name, sizeBytes: size ?? 0 }));
    },
    findFileUri(name) {
      const file = getFile(name);
      return file.exists ? file.uri : null;
    },
    writeFile(name, bytes) {
      const partialFile = getFile(PARTIAL_FILE_NAME);
      partialFile.create({ intermediates: true, overwrite: true });
      partialFile.write(bytes);
      partialFile.rename(name);
      return getFile(name).uri;
    },
    deleteFile(name) {
      const file = getFile(name);
      if (file.exists) file.delete();
    },
    deleteAllFiles() {
      const directory = getDirectory();
      if (directory.exists) directory.delete();
    },
  };
}

export function createExpoTileSource(): TileSource {
  const contact = process.env.EXPO_PUBLIC_TILE_CONTACT;
  return createHttpTileSource({
    baseUrl: process.env.EXPO_PUBLIC_TILE_BASE_URL ?? DEFAULT_BASE_URL,
    userAgent: contact ? `Metromio/${version} (${contact})` : `Metromio/${version}`,
    timeoutMs: TIMEOUT_MS,
    directory: createTileDirectory(),
    maxCacheSizeBytes: MAX_CACHE_SIZE_BYTES,
    getNowMs: () => Date.now(),
  });
}
