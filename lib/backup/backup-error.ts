import { z } from "zod";

type BackupFault = "notBackup" | "unknownVersion" | "newerVersion" | "incomplete" | "damaged";

/** A file that cannot be restored. `fault` selects the explanation that the user sees. */
export class BackupError extends Error {
  readonly fault: BackupFault;

  constructor(fault: BackupFault, message: string) {
    super(message);
    this.fault = fault;
  }
}

/** As `schema.parse`, but a mismatch throws a `BackupError`. */
export function parseBackupValue<Value>(schema: z.ZodType<Value>, value: unknown): Value {
  const result = schema.safeParse(value);
  if (!result.success) throw new BackupError("damaged", z.prettifyError(result.error));
  return result.data;
}
