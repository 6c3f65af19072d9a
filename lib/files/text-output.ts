import { yieldAfterTimeSlice } from "@/lib/files/event-loop";
import type { OutputFile } from "@/lib/services/file-service";

const MIN_WRITE_LENGTH = 64 * 1024;

export type TextOutput = Pick<OutputFile, "appendText">;

/** Appends `pieces` in a few large writes, and lets the event loop run between pieces. */
export async function writeTextPieces(
  pieces: AsyncIterable<string>,
  output: TextOutput,
): Promise<void> {
  let bufferedText = "";
  for await (const piece of pieces) {
    bufferedText += piece;
    if (bufferedText.length >= MIN_WRITE_LENGTH) {
      output.appendText(bufferedText);
      bufferedText = "";
    }
    await yieldAfterTimeSlice();
  }
  if (bufferedText !== "") output.appendText(bufferedText);
}
