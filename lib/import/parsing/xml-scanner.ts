import { ImportError } from "@/lib/import/import-error";
import { assertNestingDepth, assertRecordLength } from "@/lib/import/limits";
import type { Scanner } from "@/lib/import/parsing/json-scanner";

const NAME = /[A-Za-z_\u00C0-\uFFFD][\w:.\u00B7-\uFFFD-]*/.source;
const ATTRIBUTES = /(?:\s+[^\s<>="'/]+\s*=\s*(?:"[^"<]*"|'[^'<]*'))*\s*/.source;
/** A comment, CDATA section, processing instruction or document type. */
const NON_ELEMENT = /!--[^]*?--|!\[CDATA\[[^]*?\]\]|\?[^]*?\?|!DOCTYPE[^>[]*(?:\[[^\]]*\]\s*)?/
  .source;
/** Captures the name of a start tag, its self-closing slash, and the name of an end tag. */
const MARKUP_PATTERN = new RegExp(
  `<(?:(${NAME})${ATTRIBUTES}(/?)|/(${NAME})\\s*|${NON_ELEMENT})>`,
  "y",
);
/** Matches the beginning of markup that a later chunk can still complete. */
const INCOMPLETE_MARKUP_PATTERN = /^<(?:!--|!\[CDATA\[|\?|!DOCTYPE|[^<]*$)/;

interface XmlHandlers {
  /** Returns true to receive the element in `onElement`. Its descendants are then not reported. */
  onStartTag(localName: string, depth: number, tagXml: string): boolean;
  onElement(xml: string): void;
  /** Called at the end of each element that `onStartTag` declined. */
  onEndTag(depth: number): void;
}

/**
 * Cuts selected elements out of an XML document, for a parser that cannot stream.
 * It checks that every tag of the document is well formed and matched, and expands no entity.
 */
export function createXmlScanner({ onStartTag, onElement, onEndTag }: XmlHandlers): Scanner {
  const openNames: string[] = [];
  let pendingText = "";
  let scanIndex = 0;
  let isRootClosed = false;
  let selection: { startIndex: number; depth: number } | null = null;

  function openElement(name: string, tagXml: string): void {
    if (isRootClosed) throw new ImportError("malformed", `<${name}> follows the root element`);
    const depth = openNames.length;
    assertNestingDepth(openNames.push(name));
    if (selection === null && onStartTag(name.slice(name.indexOf(":") + 1), depth, tagXml))
      selection = { startIndex: scanIndex - tagXml.length, depth };
  }

  function closeElement(name: string): void {
    const openName = openNames.pop();
    if (name !== openName)
      throw new ImportError("malformed", `</${name}> does not match <${openName ?? ""}>`);
    isRootClosed = openNames.length === 0;
    if (selection === null) return onEndTag(openNames.length);
    if (selection.depth !== openNames.length) return;
    onElement(pendingText.slice(selection.startIndex, scanIndex));
    selection = null;
  }

  function skipCharacterData(): void {
    const markupIndex = pendingText.indexOf("<", scanIndex);
    const endIndex = markupIndex < 0 ? pendingText.length : markupIndex;
    if (openNames.length === 0 && pendingText.slice(scanIndex, endIndex).trim() !== "")
      throw new ImportError("malformed", "Text lies outside the root element");
    scanIndex = endIndex;
  }

  /** Returns false when `pendingText` holds no further complete markup. */
  function scanMarkup(): boolean {
    skipCharacterData();
    MARKUP_PATTERN.lastIndex = scanIndex;
    const match = MARKUP_PATTERN.exec(pendingText);
    if (match === null) return false;
    scanIndex = MARKUP_PATTERN.lastIndex;
    const { 0: tagXml, 1: startName, 2: selfClosingSlash, 3: endName } = match;
    if (startName) openElement(startName, tagXml);
    if (selfClosingSlash || endName) closeElement(endName ?? startName);
    return true;
  }

  return {
    scanChunk(text) {
      pendingText += text;
      while (scanMarkup());
      const remainder = pendingText.slice(scanIndex);
      if (remainder !== "" && !INCOMPLETE_MARKUP_PATTERN.test(remainder))
        throw new ImportError("malformed", `Invalid tag in <${openNames.at(-1) ?? ""}>`);

      const consumedLength = selection?.startIndex ?? scanIndex;
      pendingText = pendingText.slice(consumedLength);
      scanIndex -= consumedLength;
      if (selection) selection.startIndex = 0;
      assertRecordLength(pendingText.length);
    },

    finishScan() {
      if (!isRootClosed || pendingText !== "")
        throw new ImportError("truncated", `XML ends at nesting depth ${openNames.length}`);
    },
  };
}
