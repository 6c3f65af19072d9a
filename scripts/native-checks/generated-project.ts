import { execFileSync } from "node:child_process";
import fs from "node:fs";
import path from "node:path";

/** Each statement about a native project, and whether it holds. */
export type CheckResults = Record<string, boolean>;

const OUTPUT_DIRECTORY = "build/native";
const PREBUILD_INPUTS = [
  "app.config.ts",
  "assets",
  "constants",
  "lib/i18n",
  "modules",
  "package.json",
  "plugins",
];

function runCli(scriptPath: string, cliArguments: string[], cwd = "."): string {
  return execFileSync(process.execPath, [require.resolve(scriptPath), ...cliArguments], {
    cwd,
    encoding: "utf8",
    env: {
      ...process.env,
      CI: "1",
      EXPO_OFFLINE: "1",
      EXPO_NO_TELEMETRY: "1",
      EXPO_NO_GIT_STATUS: "1",
    },
  });
}

/** Runs on a copy, because prebuild rewrites package.json and would replace a developer's own projects. */
export function generateNativeProjects(): void {
  fs.rmSync(OUTPUT_DIRECTORY, { recursive: true, force: true });
  for (const input of PREBUILD_INPUTS)
    fs.cpSync(input, path.join(OUTPUT_DIRECTORY, input), { recursive: true });
  runCli("expo/bin/cli", ["prebuild", "--no-install"], OUTPUT_DIRECTORY);
}

export function readGeneratedFile(relativePath: string): string {
  return fs.readFileSync(path.join(OUTPUT_DIRECTORY, relativePath), "utf8");
}

interface AutolinkingResult {
  configuration?: { buildFromSource?: string[] };
  modules: { packageName: string }[];
}

/** Returns what Gradle or CocoaPods would link. */
export function resolveAutolinking(platform: "android" | "apple"): AutolinkingResult {
  return JSON.parse(runCli("expo/bin/autolinking", ["resolve", "--platform", platform, "--json"]));
}
