import fs from "node:fs";
import path from "node:path";

import { AndroidConfig, type ConfigPlugin, withDangerousMod } from "expo/config-plugins";

/** Writes `content` as the resource `@xml/<name>` of the Android app. */
export const withAndroidXmlResource: ConfigPlugin<{ name: string; content: string }> = (
  config,
  { name, content },
) =>
  withDangerousMod(config, [
    "android",
    async (mod) => {
      const resourceDirectory = await AndroidConfig.Paths.getResourceFolderAsync(
        mod.modRequest.projectRoot,
      );
      const filePath = path.join(resourceDirectory, "xml", `${name}.xml`);
      fs.mkdirSync(path.dirname(filePath), { recursive: true });
      fs.writeFileSync(filePath, `<?xml version="1.0" encoding="utf-8"?>\n${content}\n`);
      return mod;
    },
  ]);
