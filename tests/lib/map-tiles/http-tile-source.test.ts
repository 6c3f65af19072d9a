import { createHttpTileSource } from "@/lib/map-tiles/http-tile-source";
import { HOUR_MS } from "@/lib/time/durations";
import { createMemoryTileDirectory, PNG_BYTES, startTileServer } from "@/tests/support/tile-server";

const DAY_MS = 24 * HOUR_MS;
const TIMEOUT_MS = 8000;
const TILE = { zoom: 12, x: 2103, y: 1461 };

let server;
let directory;
let nowMs;

function createSource(options = {}) {
  return createHttpTileSource({
    baseUrl: server.baseUrl,
    userAgent: "Metromio/test",
    timeoutMs: TIMEOUT_MS,
    directory,
    maxCacheSizeBytes: 1000,
    getNowMs: () => nowMs,
    ...options,
  });
}

beforeEach(async () => {
  server = await startTileServer();
  directory = createMemoryTileDirectory();
  nowMs = 0;
});

afterEach(() => server.stopServer());

test("requests /{z}/{x}/{y}.png with the app's User-Agent", async () => {
  await createSource().loadTile(TILE);

  expect(server.requests[0].url).toBe("/12/2103/1461.png");
  expect(server.requests[0].headers["user-agent"]).toBe("Metromio/test");
});

test("resolves to a file with the downloaded bytes", async () => {
  const uri = await createSource().loadTile(TILE);

  expect([...directory.files.get(uri)]).toEqual([...PNG_BYTES]);
});

test("shares one request between concurrent loads of a tile", async () => {
  const source = createSource();

  await Promise.all([source.loadTile(TILE), source.loadTile(TILE)]);

  expect(server.requests).toHaveLength(1);
});

test.each([
  { maxAgeDays: 0, ageDays: 6.9, expectedRequestCount: 1 },
  { maxAgeDays: 0, ageDays: 7.1, expectedRequestCount: 2 },
  { maxAgeDays: 30, ageDays: 29, expectedRequestCount: 1 },
  { maxAgeDays: 30, ageDays: 31, expectedRequestCount: 2 },
])(
  "makes $expectedRequestCount request(s) for max-age $maxAgeDays days and a relaunch after $ageDays days",
  async ({ maxAgeDays, ageDays, expectedRequestCount }) => {
    server.respond = (response) =>
      response.setHeader("Cache-Control", `max-age=${maxAgeDays * 86_400}`).end(PNG_BYTES);
    await createSource().loadTile(TILE);

    nowMs = Math.round(ageDays * DAY_MS);
    await createSource().loadTile(TILE);

    expect(server.requests).toHaveLength(expectedRequestCount);
    expect(directory.files.size).toBe(1);
  },
);

describe.each([
  [
    "refuses the request",
    (response) => response.writeHead(403).end(PNG_BYTES),
    /status 403/,
    TIMEOUT_MS,
  ],
  [
    "sends a login page",
    (response) => response.end("<html>Sign in</html>"),
    /PNG signature/,
    TIMEOUT_MS,
  ],
  ["drops the connection", (response) => response.destroy(), /fetch failed/, TIMEOUT_MS],
  ["never responds", () => undefined, /aborted/, 50],
  ["stalls in the body", (response) => response.write(PNG_BYTES), /aborted/, 50],
])("when the server %s", (_, respond, expectedError, timeoutMs) => {
  test("rejects and stores nothing", async () => {
    server.respond = respond;

    await expect(createSource({ timeoutMs }).loadTile(TILE)).rejects.toMatchObject({
      message: expect.stringMatching(expectedError),
    });
    expect(directory.files.size).toBe(0);
  });

  test("resolves to the expired tile", async () => {
    const cachedUri = await createSource().loadTile(TILE);
    nowMs = 100 * DAY_MS;
    server.respond = respond;

    expect(await createSource({ timeoutMs }).loadTile(TILE)).toBe(cachedUri);
  });
});

test("requests a failed tile again on the next load", async () => {
  const source = createSource();
  const respondWithTile = server.respond;
  server.respond = (response) => response.writeHead(503).end();
  await source.loadTile(TILE).catch(() => undefined);

  server.respond = respondWithTile;

  expect(directory.files.has(await source.loadTile(TILE))).toBe(true);
});

test("downloads a tile again after the system has purged its file", async () => {
  const source = createSource();
  await source.loadTile(TILE);

  directory.files.clear();

  expect(directory.files.has(await source.loadTile(TILE))).toBe(true);
});

test("evicts the least recently used tile at the size cap", async () => {
  const source = createSource({ maxCacheSizeBytes: 2 * PNG_BYTES.length });
  const uris = [];

  for (const x of [0, 1, 0, 2]) uris[x] = await source.loadTile({ ...TILE, x });

  expect([...directory.files.keys()]).toEqual([uris[0], uris[2]]);
});

test("counts the files of an earlier launch toward the size cap", async () => {
  const options = { maxCacheSizeBytes: PNG_BYTES.length };
  await createSource(options).loadTile(TILE);

  const uri = await createSource(options).loadTile({ ...TILE, x: 0 });

  expect([...directory.files.keys()]).toEqual([uri]);
});

test("clearCache deletes every tile", async () => {
  const source = createSource();
  await source.loadTile(TILE);

  await source.clearCache();

  expect(directory.files.size).toBe(0);
});

test("clearCache discards a download in progress", async () => {
  const source = createSource();
  server.respond = () => undefined;
  const loading = source.loadTile(TILE).catch(() => undefined);
  const [, response] = await server.waitForRequest();

  await source.clearCache();
  response.end(PNG_BYTES);
  await loading;

  expect(directory.files.size).toBe(0);
});
