import fc from "fast-check";

import { MAX_NESTING_DEPTH, MAX_RECORD_LENGTH } from "@/lib/import/limits";
import { createJsonScanner } from "@/lib/import/parsing/json-scanner";

function scanText(text, chunkLength = text.length) {
  const elementsByKey = {};
  const scanner = createJsonScanner({
    onElements: (elements, key) => (elementsByKey[key] ??= []).push(...elements),
    onRoot: () => undefined,
  });
  for (let index = 0; index < text.length; index += chunkLength)
    scanner.scanChunk(text.slice(index, index + chunkLength));
  scanner.finishScan();
  return elementsByKey;
}

function isAccepted(parse) {
  try {
    parse();
    return true;
  } catch {
    return false;
  }
}

const elementLists = fc.array(fc.jsonValue({ maxDepth: 3 }), { minLength: 1 });
const chunkLengths = fc.integer({ min: 1, max: 40 });

test("yields the elements that JSON.parse finds, wherever the chunks end", () => {
  fc.assert(
    fc.property(elementLists, elementLists, chunkLengths, (first, second, chunkLength) => {
      const text = JSON.stringify({ first, second }, null, chunkLength % 3);

      expect(scanText(text, chunkLength)).toEqual(JSON.parse(text));
    }),
  );
});

test("accepts a document with one character removed only if JSON.parse does", () => {
  const text = String.raw`{"a":[{"b":"]\"}"},{"c":[1,2]},3],"d":{"e":[4]},"f":[]}`;
  fc.assert(
    fc.property(
      fc.integer({ min: 1, max: text.length - 1 }),
      chunkLengths,
      (index, chunkLength) => {
        const editedText = text.slice(0, index) + text.slice(index + 1);

        expect(isAccepted(() => scanText(editedText, chunkLength))).toBe(
          isAccepted(() => JSON.parse(editedText)),
        );
      },
    ),
    { numRuns: 500 },
  );
});

test.each([
  ["a missing end", '{"a":[{"b":1},', "truncated"],
  ["a missing comma", "[{} {}]", "malformed"],
  ["a trailing comma", "[{},]", "malformed"],
  ["a second root", "[] []", "malformed"],
  ["deep nesting", "[".repeat(MAX_NESTING_DEPTH + 1), "recordTooLarge"],
  ["an endless string", `["${"a".repeat(MAX_RECORD_LENGTH)}`, "recordTooLarge"],
])("refuses %s", (_, text, reason) => {
  expect(() => scanText(text)).toThrow(expect.objectContaining({ reason }));
});
