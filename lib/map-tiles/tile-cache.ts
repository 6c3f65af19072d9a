/** The files of one flat directory. */
export interface TileDirectory {
  listFiles(): { name: string; sizeBytes: number }[];
  /** Returns null for a missing file: the system may purge a cache directory at any time. */
  findFileUri(name: string): string | null;
  /** Leaves no partial file under `name`. Returns the file's URI. */
  writeFile(name: string, bytes: Uint8Array): string;
  deleteFile(name: string): void;
  deleteAllFiles(): void;
}

interface CacheEntry {
  name: string;
  sizeBytes: number;
  expiresAt: number;
}

interface TileCache {
  findTile(tileKey: string): { uri: string; expiresAt: number } | null;
  /** Returns the URI of the stored file. */
  storeTile(tileKey: string, bytes: Uint8Array, expiresAt: number): string;
  clearTiles(): void;
}

/** The name holds the expiry time, so the cache needs no index file. */
const FILE_NAME_PATTERN = /^(\d+-\d+-\d+)\.(\d+)\.png$/;

function buildFileName(tileKey: string, expiresAt: number): string {
  return `${tileKey.replaceAll("/", "-")}.${expiresAt}.png`;
}

function readEntries(directory: TileDirectory): Map<string, CacheEntry> {
  const entries = directory.listFiles().flatMap((file): [string, CacheEntry][] => {
    const match = FILE_NAME_PATTERN.exec(file.name);
    return match ? [[match[1].replaceAll("-", "/"), { ...file, expiresAt: Number(match[2]) }]] : [];
  });
  return new Map(entries.sort(([, first], [, second]) => first.expiresAt - second.expiresAt));
}

/** Deletes the least recently used tiles to stay within `maxSizeBytes`. */
export function createTileCache(directory: TileDirectory, maxSizeBytes: number): TileCache {
  /** In order of last use. Read on first use, so that a launch does not pay for it. */
  let loadedEntries: Map<string, CacheEntry> | null = null;

  function getEntries(): Map<string, CacheEntry> {
    loadedEntries ??= readEntries(directory);
    return loadedEntries;
  }

  function deleteTile(tileKey: string): void {
    const entry = getEntries().get(tileKey);
    if (entry) directory.deleteFile(entry.name);
    getEntries().delete(tileKey);
  }

  function evictTiles(requiredBytes: number): void {
    const entries = [...getEntries()];
    let totalBytes = entries.reduce((total, [, entry]) => total + entry.sizeBytes, requiredBytes);
    for (const [tileKey, { sizeBytes }] of entries) {
      if (totalBytes <= maxSizeBytes) return;
      deleteTile(tileKey);
      totalBytes -= sizeBytes;
    }
  }

  return {
    findTile(tileKey) {
      const entry = getEntries().get(tileKey);
      const uri = entry && directory.findFileUri(entry.name);
      getEntries().delete(tileKey);
      if (!entry || !uri) return null;
      getEntries().set(tileKey, entry);
      return { uri, expiresAt: entry.expiresAt };
    },
    storeTile(tileKey, bytes, expiresAt) {
      deleteTile(tileKey);
      evictTiles(bytes.length);
      const name = buildFileName(tileKey, expiresAt);
      const uri = directory.writeFile(name, bytes);
      getEntries().set(tileKey, { name, sizeBytes: bytes.length, expiresAt });
      return uri;
    },
    clearTiles() {
      directory.deleteAllFiles();
      loadedEntries = null;
    },
  };
}
