import { ImportError } from "@/lib/import/import-error";
import { assertNestingDepth, assertRecordLength } from "@/lib/import/limits";
import { listNodes, type ParsedNode } from "@/lib/import/parsing/values";

/** Matches up to the next bracket outside a string, or up to a string that is not closed yet. */
const NON_BRACKET_PATTERN = /[^"[\]{}]*(?:"[^"\\]*(?:\\[^][^"\\]*)*"[^"[\]{}]*)*/y;

interface JsonHandlers {
  /** `arrayKey` is the array's key in the root object, or null when the root is the array. */
  onElements(elements: ParsedNode[], arrayKey: string | null): void;
  /** Receives the root value, in which the arrays that `onElements` received are empty. */
  onRoot(root: ParsedNode): void;
}

export interface Scanner {
  scanChunk(text: string): void;
  /** Throws unless the document is complete. */
  finishScan(): void;
}

function parseJson(text: string): ParsedNode {
  try {
    return JSON.parse(text);
  } catch (error) {
    throw new ImportError("malformed", `Invalid JSON (${String(error)})`);
  }
}

function findLastKey(objectText: string): string {
  const endIndex = objectText.lastIndexOf('"');
  return objectText.slice(objectText.lastIndexOf('"', endIndex - 1) + 1, endIndex);
}

/**
 * Streams the elements of a JSON document's top-level arrays. It only counts brackets to find
 * where elements end; all text then passes through `JSON.parse`, which checks the syntax.
 */
export function createJsonScanner({ onElements, onRoot }: JsonHandlers): Scanner {
  let pendingText = "";
  let scanIndex = 0;
  let depth = 0;
  let rootText = "";
  let isRootClosed = false;
  let openArray: { key: string | null; depth: number; hasElements: boolean } | null = null;
  /** The end, in `pendingText`, of the last complete element of `openArray`. */
  let elementEndIndex = 0;

  function takeText(length: number): string {
    const text = pendingText.slice(0, length);
    pendingText = pendingText.slice(length);
    scanIndex -= length;
    elementEndIndex = 0;
    return text;
  }

  function emitElements(length: number): void {
    if (openArray === null || length === 0) return;
    // Text that continues an array begins with a comma, which needs a value before it.
    const elements = openArray.hasElements
      ? listNodes(parseJson(`[null${takeText(length)}]`)).slice(1)
      : listNodes(parseJson(`[${takeText(length)}]`));
    openArray.hasElements = true;
    onElements(elements, openArray.key);
  }

  function openContainer(bracket: string): void {
    depth += 1;
    assertNestingDepth(depth);
    if (openArray !== null || bracket !== "[" || depth > 2) return;
    const precedingText = takeText(scanIndex);
    rootText += precedingText;
    openArray = { key: depth === 1 ? null : findLastKey(precedingText), depth, hasElements: false };
  }

  function closeContainer(): void {
    if (depth === openArray?.depth) {
      emitElements(scanIndex - 1);
      openArray = null;
    }
    depth -= 1;
    if (depth === openArray?.depth) elementEndIndex = scanIndex;
    if (depth > 0) return;
    isRootClosed = true;
    onRoot(parseJson(rootText + takeText(scanIndex)));
  }

  function readNextBracket(): string | null {
    NON_BRACKET_PATTERN.lastIndex = scanIndex;
    NON_BRACKET_PATTERN.test(pendingText);
    scanIndex = NON_BRACKET_PATTERN.lastIndex;
    if (scanIndex === pendingText.length || pendingText[scanIndex] === '"') return null;
    scanIndex += 1;
    return pendingText[scanIndex - 1];
  }

  return {
    scanChunk(text) {
      pendingText += text;
      while (!isRootClosed) {
        const bracket = readNextBracket();
        if (bracket === null) break;
        if (bracket === "{" || bracket === "[") openContainer(bracket);
        else closeContainer();
      }
      emitElements(elementEndIndex);
      if (isRootClosed && pendingText.trim() !== "")
        throw new ImportError("malformed", "Text follows the root JSON value");
      assertRecordLength(rootText.length + pendingText.length);
    },

    finishScan() {
      if (!isRootClosed) throw new ImportError("truncated", `JSON ends at nesting depth ${depth}`);
    },
  };
}
