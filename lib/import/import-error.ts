type RefusalReason =
  | "empty"
  | "unsupported"
  | "archive"
  | "backup"
  | "takeoutWithoutHistory"
  | "malformed"
  | "truncated"
  | "untimed"
  | "fileTooLarge"
  | "recordTooLarge";

/** A fault of a picked file, as opposed to a failure of the device. */
export class ImportError extends Error {
  readonly reason: RefusalReason;
  /** Set by `importFiles`, because the parsers see only text. */
  fileName = "";

  constructor(reason: RefusalReason, message: string) {
    super(message);
    this.name = "ImportError";
    this.reason = reason;
  }
}
