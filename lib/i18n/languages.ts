export const LANGUAGE_CODES = ["en", "ar", "bn", "zh", "fr", "hi", "pt", "ru", "es", "ur"] as const;
export type LanguageCode = (typeof LANGUAGE_CODES)[number];

export type TextDirection = "ltr" | "rtl";
export type Script = "latinCyrillic" | "arabic" | "nastaliq" | "bengali" | "devanagari" | "han";

export interface LanguageProfile {
  nativeName: string;
  direction: TextDirection;
  script: Script;
  /** Fixed per language, because the platforms' defaults differ by region and version. */
  numberingSystem: "latn" | "beng";
}

export const LANGUAGE_PROFILES: Record<LanguageCode, LanguageProfile> = {
  en: { nativeName: "English", direction: "ltr", script: "latinCyrillic", numberingSystem: "latn" },
  ar: { nativeName: "العربية", direction: "rtl", script: "arabic", numberingSystem: "latn" },
  bn: { nativeName: "বাংলা", direction: "ltr", script: "bengali", numberingSystem: "beng" },
  zh: { nativeName: "中文", direction: "ltr", script: "han", numberingSystem: "latn" },
  fr: {
    nativeName: "Français",
    direction: "ltr",
    script: "latinCyrillic",
    numberingSystem: "latn",
  },
  hi: { nativeName: "हिन्दी", direction: "ltr", script: "devanagari", numberingSystem: "latn" },
  pt: {
    nativeName: "Português",
    direction: "ltr",
    script: "latinCyrillic",
    numberingSystem: "latn",
  },
  ru: { nativeName: "Русский", direction: "ltr", script: "latinCyrillic", numberingSystem: "latn" },
  es: { nativeName: "Español", direction: "ltr", script: "latinCyrillic", numberingSystem: "latn" },
  ur: { nativeName: "اردو", direction: "rtl", script: "nastaliq", numberingSystem: "latn" },
};

/** Returns the first supported language of `languageTags`, or English. */
export function matchLanguage(languageTags: readonly string[]): LanguageCode {
  for (const tag of languageTags) {
    const language = LANGUAGE_CODES.find((code) => code === tag.split("-")[0]);
    if (language) return language;
  }
  return "en";
}

export function buildIntlLocale(language: LanguageCode, regionCode: string | null = null): string {
  const baseTag = regionCode ? `${language}-${regionCode}` : language;
  return `${baseTag}-u-nu-${LANGUAGE_PROFILES[language].numberingSystem}`;
}
