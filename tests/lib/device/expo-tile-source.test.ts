import { createExpoTileSource } from "@/lib/device/expo-tile-source";
import { version } from "@/package.json";
import { PNG_BYTES } from "@/tests/support/tile-server";

const mockFiles = new Map();

jest.mock("expo-file-system", () => {
  class File {
    constructor(...segments) {
      this.uri = segments.join("/");
      this.name = this.uri.split("/").at(-1);
      this.exists = mockFiles.has(this.uri);
      this.size = mockFiles.get(this.uri)?.length;
    }
    create() {
      mockFiles.set(this.uri, []);
    }
    write(bytes) {
      mockFiles.set(this.uri, bytes);
    }
    rename(name) {
      mockFiles.set(this.uri.replace(this.name, name), mockFiles.get(this.uri));
      this.delete();
    }
    delete() {
      mockFiles.delete(this.uri);
    }
  }
  class Directory {
    exists = mockFiles.size > 0;
    list() {
      return Array.from(mockFiles.keys(), (uri) => new File(uri));
    }
    delete() {
      mockFiles.clear();
    }
  }
  return { File, Directory, Paths: { cache: "file:///cache" } };
});

const TILE = { zoom: 3, x: 4, y: 2 };
const fetchMock = jest.fn();

beforeEach(() => {
  mockFiles.clear();
  globalThis.fetch = fetchMock.mockResolvedValue({
    ok: true,
    headers: new Map(),
    arrayBuffer: async () => PNG_BYTES.buffer,
  });
});

afterEach(() => jest.useRealTimers());

test("requests the OpenStreetMap tile with the app's name and without credentials", async () => {
  await createExpoTileSource().loadTile(TILE);

  expect(fetchMock).toHaveBeenCalledWith(
    "https://tile.openstreetmap.org/3/4/2.png",
    expect.objectContaining({
      headers: { "User-Agent": `Metromio/${version}` },
      credentials: "omit",
    }),
  );
});

test("stores the tile as one file in the cache directory", async () => {
  const uri = await createExpoTileSource().loadTile(TILE);

  expect(uri).toMatch(/^file:\/\/\/cache\/map-tiles\/3-4-2\.\d+\.png$/);
  expect([...mockFiles]).toEqual([[uri, PNG_BYTES]]);
});

test("finds the file again after a relaunch", async () => {
  await createExpoTileSource().loadTile(TILE);
  await createExpoTileSource().loadTile(TILE);

  expect(fetchMock).toHaveBeenCalledTimes(1);
});

test("aborts a request after 8 seconds", async () => {
  jest.useFakeTimers();
  fetchMock.mockReturnValue(new Promise(() => undefined));
  void createExpoTileSource().loadTile(TILE);
  const [, { signal }] = fetchMock.mock.calls[0];

  jest.advanceTimersByTime(7999);
  expect(signal.aborted).toBe(false);
  jest.advanceTimersByTime(1);
  expect(signal.aborted).toBe(true);
});

test("clearCache deletes the directory", async () => {
  const source = createExpoTileSource();
  await source.loadTile(TILE);

  await source.clearCache();

  expect(mockFiles.size).toBe(0);
});
