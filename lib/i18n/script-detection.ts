import type { Script } from "@/lib/i18n/languages";

const ARABIC_PATTERN = /[\u0600-\u06FF]/;

/** Bengali precedes Devanagari, whose block holds the sentence mark of both. */
const SCRIPT_PATTERNS = new Map<Script, RegExp>([
  ["arabic", ARABIC_PATTERN],
  ["nastaliq", ARABIC_PATTERN],
  ["bengali", /[\u0980-\u09FF]/],
  ["devanagari", /[\u0900-\u097F]/],
  ["han", /[\u3000-\u9FFF]/],
]);

/** Returns the script whose font suits `text`. In mixed text, `preferredScript` wins. */
export function detectScript(text: string, preferredScript: Script): Script {
  if (SCRIPT_PATTERNS.get(preferredScript)?.test(text)) return preferredScript;
  for (const [script, pattern] of SCRIPT_PATTERNS) if (pattern.test(text)) return script;
  return "latinCyrillic";
}
