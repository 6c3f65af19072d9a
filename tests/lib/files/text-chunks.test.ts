import { readTextChunks } from "@/lib/files/text-chunks";

const TEXT = "45.75°, 4.85° 🚲 ".repeat(10_000);

function createFile(bytes, close = () => undefined) {
  let offset = 0;
  const readBytes = (byteCount) => bytes.subarray(offset, (offset += byteCount));
  return { openReader: () => ({ readBytes, close }) };
}

async function collectChunks(bytes) {
  const chunks = [];
  for await (const chunk of readTextChunks(createFile(bytes))) chunks.push(chunk);
  return chunks;
}

test.each([
  ["UTF-8", Buffer.from(TEXT)],
  ["UTF-8 with a byte order mark", Buffer.from(`\uFEFF${TEXT}`)],
  ["UTF-16LE", Buffer.from(`\uFEFF${TEXT}`, "utf16le")],
  ["UTF-16BE", Buffer.from(`\uFEFF${TEXT}`, "utf16le").swap16()],
])("decodes %s across chunk boundaries", async (_, bytes) => {
  const chunks = await collectChunks(bytes);

  expect(chunks.length).toBeGreaterThan(3);
  expect(chunks.map((chunk) => chunk.text).join("")).toBe(TEXT);
});

test("reports the total of bytes read", async () => {
  const chunks = await collectChunks(Buffer.from(TEXT));

  expect(chunks.at(-1).bytesRead).toBe(Buffer.byteLength(TEXT));
});

test("closes the reader when the consumer stops early", async () => {
  const close = jest.fn();
  const chunks = readTextChunks(createFile(Buffer.from(TEXT), close));

  await chunks.next();
  await chunks.return();

  expect(close).toHaveBeenCalledTimes(1);
});
