import fs from "node:fs";
import path from "node:path";

import { XMLValidator } from "fast-xml-parser";

import { PALETTES } from "@/constants/palettes";

// These faults would otherwise surface only in a Gradle build.

const SOURCE_DIRECTORY = "modules/metromio-system/android/src/main";
const FILE_PATHS = fs
  .readdirSync(SOURCE_DIRECTORY, { recursive: true })
  .filter((filePath) => /\.(kt|xml)$/.test(filePath));

const readModuleFile = (filePath) => fs.readFileSync(path.join(SOURCE_DIRECTORY, filePath), "utf8");

/** `pattern` captures a resource's type and name. */
function findResources(text, pattern) {
  return [...text.matchAll(pattern)].map(([, type, name]) => `${type}/${name}`);
}

test.each(FILE_PATHS.filter((filePath) => filePath.endsWith(".xml")))(
  "%s is well-formed",
  (filePath) => {
    expect(XMLValidator.validate(readModuleFile(filePath))).toBe(true);
  },
);

test("every resource that Kotlin or XML refers to exists", () => {
  const sourceText = FILE_PATHS.map(readModuleFile).join("\n");
  const definitions = [
    ...findResources(FILE_PATHS.join("\n"), /(\w+)[\\/](\w+)\.xml/g),
    ...findResources(sourceText, /<(color|string|style) name="([\w.]+)"/g),
    ...findResources(sourceText, /@\+(id)\/(\w+)/g),
  ];
  const references = [
    ...findResources(sourceText, /(?<!android\.)\bR\.(\w+)\.(\w+)/g),
    ...findResources(sourceText, /@(\w+)\/([\w.]+)/g),
  ];

  expect(references).not.toHaveLength(0);
  expect(references.filter((reference) => !definitions.includes(reference))).toEqual([]);
});

test.each([
  ["light", ["values"]],
  ["dark", ["values", "values-night"]],
])("the widget's colors equal the %s palette", (paletteName, directories) => {
  const colorsText = directories
    .map((directory) => readModuleFile(`res/${directory}/colors.xml`))
    .join("\n");
  const colors = [...colorsText.matchAll(/"metromio_(\w+)">(#\w+)/g)].map(([, token, color]) => [
    token,
    color,
  ]);

  expect(colors).not.toHaveLength(0);
  expect(PALETTES[paletteName]).toMatchObject(Object.fromEntries(colors));
});
