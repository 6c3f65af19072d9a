import { execSync } from "node:child_process";
import fs from "node:fs";
import path from "node:path";

export const MAX_BUNDLE_MB = 7;
const OUTPUT_DIRECTORY = "build/bundles";

type PhonePlatform = "android" | "ios";

interface PhoneBundle {
  platform: PhonePlatform;
  sizeMb: number;
  sourcePaths: string[];
}

/** Exports the release bundles as Hermes bytecode. */
export function exportBundles(platforms: PhonePlatform[]): PhoneBundle[] {
  const platformOptions = platforms.map((platform) => `--platform ${platform}`).join(" ");
  execSync(`npx expo export ${platformOptions} --source-maps --output-dir ${OUTPUT_DIRECTORY}`, {
    env: { ...process.env, EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1" },
    stdio: ["ignore", "ignore", "inherit"],
  });
  const { fileMetadata } = JSON.parse(
    fs.readFileSync(path.join(OUTPUT_DIRECTORY, "metadata.json"), "utf8"),
  );
  return platforms.map((platform) => {
    const bundlePath = path.join(OUTPUT_DIRECTORY, fileMetadata[platform].bundle);
    const { sources } = JSON.parse(fs.readFileSync(`${bundlePath}.map`, "utf8"));
    return { platform, sizeMb: fs.statSync(bundlePath).size / 1e6, sourcePaths: sources };
  });
}
