import { ImportError } from "@/lib/import/import-error";

export const MAX_FILE_SIZE_GB = 1;
export const MAX_FILE_SIZE_BYTES = MAX_FILE_SIZE_GB * 1024 ** 3;
/** In UTF-16 code units. It bounds the text that a scanner holds in memory. */
export const MAX_RECORD_LENGTH = 2_000_000;
export const MAX_NESTING_DEPTH = 32;

export function assertRecordLength(length: number): void {
  if (length > MAX_RECORD_LENGTH)
    throw new ImportError("recordTooLarge", `A record exceeds ${MAX_RECORD_LENGTH} characters`);
}

export function assertNestingDepth(depth: number): void {
  if (depth > MAX_NESTING_DEPTH)
    throw new ImportError("recordTooLarge", `Nesting exceeds ${MAX_NESTING_DEPTH} levels`);
}
