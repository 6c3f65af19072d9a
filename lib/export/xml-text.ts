import { XMLBuilder } from "fast-xml-parser";

export const XML_DECLARATION = '<?xml version="1.0" encoding="UTF-8"?>\n';

/** XML 1.0 cannot hold these characters, not even as references. */
const FORBIDDEN_CHARACTER_PATTERN = /[^\t\n\r\u0020-\uFFFD]/g;

const builder = new XMLBuilder({
  ignoreAttributes: false,
  attributeNamePrefix: "@",
  tagValueProcessor: (_tagName, value) => String(value).replace(FORBIDDEN_CHARACTER_PATTERN, ""),
});

/** Returns `elements` as escaped XML. A key that starts with "@" is an attribute; undefined values are omitted. */
export function buildXml(elements: object): string {
  return builder.build(elements);
}
