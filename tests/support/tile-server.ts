import { once } from "node:events";
import { createServer } from "node:http";

/** The PNG signature and two bytes of payload. */
export const PNG_BYTES = Uint8Array.of(0x89, 0x50, 0x4e, 0x47, 0x0d, 0x0a, 0x1a, 0x0a, 1, 2);

/** Starts a tile server on a free loopback port. Replace `respond` to change its behavior. */
export async function startTileServer() {
  const server = createServer((request, response) => {
    tileServer.requests.push(request);
    tileServer.respond(response);
  });
  await once(server.listen(0, "127.0.0.1"), "listening");
  const tileServer = {
    baseUrl: `http://127.0.0.1:${server.address().port}`,
    requests: [],
    respond: (response) => response.end(PNG_BYTES),
    waitForRequest: () => once(server, "request"),
    stopServer() {
      server.closeAllConnections();
      return new Promise((resolve) => server.close(resolve));
    },
  };
  return tileServer;
}

export function createMemoryTileDirectory() {
  const files = new Map();
  return {
    files,
    listFiles: () => [...files].map(([name, bytes]) => ({ name, sizeBytes: bytes.length })),
    findFileUri: (name) => (files.has(name) ? name : null),
    writeFile(name, bytes) {
      files.set(name, bytes);
      return name;
    },
    deleteFile: (name) => files.delete(name),
    deleteAllFiles: () => files.clear(),
  };
}
