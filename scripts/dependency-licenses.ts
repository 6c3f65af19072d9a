import fs from "node:fs";
import path from "node:path";

import { dependencies } from "@/package.json";

interface DependencyLicense {
  name: string;
  license: string;
  copyright: string | null;
}

function readCopyrightLine(packageDirectory: string): string | null {
  // A font package lists the font's license, LICENSE_FONT, after that of its code.
  const fileName = fs
    .readdirSync(packageDirectory)
    .sort()
    .findLast((name) => /^licen[cs]e/i.test(name));
  const text = fileName ? fs.readFileSync(path.join(packageDirectory, fileName), "utf8") : "";
  return text.match(/Copyright (\(c\) |© )?\d{4}[^(<\r\n]*/i)?.[0].trim() ?? null;
}

/** Reads the license of each runtime dependency from node_modules. */
export function readDependencyLicenses(): DependencyLicense[] {
  return Object.keys(dependencies).map((name) => {
    const packageDirectory = path.join("node_modules", name);
    const { license } = JSON.parse(
      fs.readFileSync(path.join(packageDirectory, "package.json"), "utf8"),
    );
    return { name, license, copyright: readCopyrightLine(packageDirectory) };
  });
}
