/** Accepted in every language, beside the translated word. */
const UNIVERSAL_WORD = "DELETE";
/** White space, and the invisible joiners and direction marks that some keyboards insert. */
const IGNORED_CHARACTER_PATTERN = /[\s\u061C\u200B-\u200F\u2066-\u2069]/g;

function normalizeWord(text: string): string {
  return text.normalize("NFKC").replace(IGNORED_CHARACTER_PATTERN, "").toUpperCase();
}

export function isConfirmationWord(typedText: string, translatedWord: string): boolean {
  return [UNIVERSAL_WORD, translatedWord].map(normalizeWord).includes(normalizeWord(typedText));
}
