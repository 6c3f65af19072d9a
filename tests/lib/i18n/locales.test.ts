import { createI18n } from "@/lib/i18n/create-i18n";
import { LANGUAGE_CODES } from "@/lib/i18n/languages";

const PLURAL_SUFFIX = /_(zero|one|two|few|many|other)$/;

function flattenMessages(node, prefix = "") {
  return Object.entries(node).flatMap(([key, value]) =>
    typeof value === "string"
      ? [[prefix + key, value]]
      : flattenMessages(value, `${prefix}${key}.`),
  );
}

const loadMessages = (language) =>
  new Map(flattenMessages(createI18n(language).getResourceBundle(language, "translation")));
const listPlaceholders = (text) => [...new Set(text.match(/{{.*?}}/g))].sort();
const englishMessages = loadMessages("en");

describe.each(LANGUAGE_CODES)("%s", (language) => {
  const messages = loadMessages(language);

  test("has every key, in exactly the plural forms of the language", () => {
    const { pluralCategories } = new Intl.PluralRules(language).resolvedOptions();
    const expectedKeys = [...englishMessages.keys()].flatMap((key) =>
      pluralCategories.map((category) => key.replace(PLURAL_SUFFIX, `_${category}`)),
    );

    expect(new Set(messages.keys())).toEqual(new Set(expectedKeys));
  });

  test("has the placeholders of the English text", () => {
    for (const [key, text] of messages) {
      // Arabic says zero, one and two with the noun alone.
      const isCountOptional = language === "ar" && /_(zero|one|two)$/.test(key);
      const isRequired = (placeholder) => !(isCountOptional && placeholder.startsWith("{{count"));
      const expected = listPlaceholders(
        englishMessages.get(key.replace(PLURAL_SUFFIX, "_other")),
      ).filter(isRequired);

      expect([key, listPlaceholders(text).filter(isRequired)]).toEqual([key, expected]);
    }
  });

  test("has no empty text", () => {
    expect([...messages].filter(([, text]) => text.trim() === "")).toEqual([]);
  });
});
