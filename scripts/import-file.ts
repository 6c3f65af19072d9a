/** Runs the app's importer on an empty database and prints what it stored. See docs/import.md. */
import fs from "node:fs";
import path from "node:path";
import { parseArgs } from "node:util";

import initSqlJs from "sql.js";

import { createFakeDevice } from "@/dev/fakes/fake-device";
import { type Database, openDatabase } from "@/lib/database/database";
import { listFixes } from "@/lib/database/fix-repository";
import { listLinesInRange } from "@/lib/database/line-repository";
import { listStaysInRange } from "@/lib/database/stay-repository";
import { listTripDistances } from "@/lib/database/trip-repository";
import type { TimeRange } from "@/lib/domain/types";
import { EXPORT_FORMATS, type ExportFormat, writeExport } from "@/lib/export/write-export";
import { ImportError } from "@/lib/import/import-error";
import { importFiles } from "@/lib/import/import-files";
import { countSkippedRecords } from "@/lib/import/import-session";
import { openDiskFile } from "@/scripts/disk-file";

const USAGE = `Usage: npm run -s import-file -- <file> [--export <${EXPORT_FORMATS.join("|")}> <output_file>]`;

interface CommandArguments {
  inputPath: string;
  output: { format: ExportFormat; filePath: string } | null;
}

/** npm runs scripts in the project root, and passes the caller's directory as INIT_CWD. */
function resolvePath(filePath: string): string {
  return path.resolve(process.env.INIT_CWD ?? "", filePath);
}

function parseCommandArguments(): CommandArguments {
  const { values, positionals } = parseArgs({
    options: { export: { type: "string" } },
    allowPositionals: true,
  });
  const [inputPath, filePath] = positionals.map(resolvePath);
  const format = EXPORT_FORMATS.find((name) => name === values.export);
  if (values.export === undefined && positionals.length === 1) return { inputPath, output: null };
  if (format && positionals.length === 2) return { inputPath, output: { format, filePath } };
  throw new Error(USAGE);
}

async function describeHistory(database: Database, range: TimeRange): Promise<object> {
  const lines = await listLinesInRange(database, range);
  const trips = await listTripDistances(database, range);
  let fixCount = 0;
  for (const line of lines)
    fixCount += (await listFixes(database, line.id, range.startMs, range.endMs)).length;
  return {
    lineCount: lines.length,
    fixCount,
    stayCount: (await listStaysInRange(database, range)).length,
    tripCount: trips.length,
    distanceM: Number(lines.reduce((sum, line) => sum + line.distanceM, 0).toFixed(1)),
    modes: trips.map((trip) => trip.mode),
    startedAt: lines.length > 0 ? new Date(lines[0].startedAt).toISOString() : null,
  };
}

async function runCommand(): Promise<void> {
  const { inputPath, output } = parseCommandArguments();
  const nowMs = Date.now();
  const range = { startMs: 0, endMs: nowMs };
  const database = await openDatabase(createFakeDevice(await initSqlJs(), { nowMs }).sqlDatabase);

  const outcome: { added: number; skipped: number; error?: string } = { added: 0, skipped: 0 };
  try {
    const summary = await importFiles(database, [openDiskFile(inputPath)], { nowMs });
    outcome.added = summary.addedCount;
    outcome.skipped = countSkippedRecords(summary);
  } catch (error) {
    outcome.error =
      error instanceof ImportError ? `${error.reason}: ${error.message}` : String(error);
    process.exitCode = 1;
  }

  if (output && outcome.error === undefined) {
    fs.writeFileSync(output.filePath, "");
    await writeExport(database, output.format, range, {
      appendText: (text) => fs.appendFileSync(output.filePath, text),
    });
  }
  console.log(JSON.stringify({ ...outcome, ...(await describeHistory(database, range)) }, null, 2));
}

runCommand().catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 2;
});
