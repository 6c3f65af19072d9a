import { createI18n } from "@/lib/i18n/create-i18n";

beforeAll(() => {
  // Leaves only what Hermes has. Each test file has its own global object.
  for (const name of [
    "PluralRules",
    "Locale",
    "ListFormat",
    "RelativeTimeFormat",
    "Segmenter",
    "DisplayNames",
    "supportedValuesOf",
  ])
    delete Intl[name];
  jest.requireActual("@/lib/i18n/intl-polyfills");
});

test.each([
  { language: "ar", count: 2, expected: "توقفان" },
  { language: "ru", count: 3, expected: "3\u00A0остановки" },
  { language: "ru", count: 11, expected: "11\u00A0остановок" },
  { language: "fr", count: 0, expected: "0\u00A0arrêt" },
])(
  "$language picks the plural form of $count without native plural rules",
  ({ language, count, expected }) => {
    expect(createI18n(language).t("timeline.stopCount", { count })).toBe(expected);
  },
);
