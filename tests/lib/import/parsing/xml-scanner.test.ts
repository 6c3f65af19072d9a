import { MAX_NESTING_DEPTH, MAX_RECORD_LENGTH } from "@/lib/import/limits";
import { createXmlScanner } from "@/lib/import/parsing/xml-scanner";

function scanPoints(text, chunkLength = text.length) {
  const elements = [];
  const scanner = createXmlScanner({
    onStartTag: (localName) => localName === "point",
    onElement: (xml) => elements.push(xml),
    onEndTag: () => undefined,
  });
  for (let index = 0; index < text.length; index += chunkLength)
    scanner.scanChunk(text.slice(index, index + chunkLength));
  scanner.finishScan();
  return elements;
}

const POINTS = [
  `<point a="1>2" b = '"'><time>1</time></point>`,
  "<point/>",
  "<x:point\n></x:point >",
];
const DOCUMENT = `
  <?xml version="1.0"?>
  <!DOCTYPE root [<!ENTITY name "value">]>
  <root>
    <!-- <point> in a comment -->
    <name><![CDATA[</root> <point/>]]> Fish & chips</name>
    ${POINTS.join("\n")}
  </root>
  <!-- end -->
`;

test.each([1, 2, 3, 7, 50, 1000])(
  "cuts out the selected elements from chunks of %d",
  (chunkLength) => {
    expect(scanPoints(DOCUMENT, chunkLength)).toEqual(POINTS);
  },
);

test.each([
  ["a missing end tag", "<root><point/>", "truncated"],
  ["half a tag", "<root><point a=", "truncated"],
  ["a mismatched tag", "<root><time></point></root>", "malformed"],
  ["an unquoted attribute", "<root><point a=1/></root>", "malformed"],
  ["a second root", "<root/><root/>", "malformed"],
  ["text after the root", "<root/>text", "malformed"],
  ["deep nesting", "<a>".repeat(MAX_NESTING_DEPTH + 1), "recordTooLarge"],
  ["an endless element", `<root><point>${"a".repeat(MAX_RECORD_LENGTH)}`, "recordTooLarge"],
])("refuses %s", (_, text, reason) => {
  expect(() => scanPoints(text)).toThrow(expect.objectContaining({ reason }));
});
