import { readTextChunks } from "@/lib/files/text-chunks";
import type { PickedFile } from "@/lib/services/file-service";

/** Several times the longest line that the app writes. */
const MAX_LINE_LENGTH = 4_000_000;

interface TextLine {
  /** Empty for a line that is longer than `MAX_LINE_LENGTH`. */
  text: string;
  /** True when the file ends inside the line. */
  isUnterminated: boolean;
  bytesRead: number;
}

/** Yields the lines of `file` that are not blank. It stops after a line that is too long. */
export async function* readTextLines(file: PickedFile): AsyncGenerator<TextLine, void> {
  let partialLine = "";
  for await (const { text, bytesRead } of readTextChunks(file)) {
    const lines = text.split("\n");
    lines[0] = partialLine + lines[0];
    partialLine = lines.pop() ?? "";
    for (const line of lines)
      if (line.trim() !== "") yield { text: line, isUnterminated: false, bytesRead };
    if (partialLine.length > MAX_LINE_LENGTH) {
      yield { text: "", isUnterminated: false, bytesRead };
      return;
    }
  }
  if (partialLine.trim() !== "")
    yield { text: partialLine, isUnterminated: true, bytesRead: file.sizeBytes };
}
