const FIRST_STRONG_ISOLATE = "\u2068";
const POP_DIRECTIONAL_ISOLATE = "\u2069";
/** Quarter-em spaces, because the space of the Nastaliq font is too narrow to set a dot apart from a digit. */
const DETAIL_SEPARATOR = "\u2005·\u2005";

/** Keeps the order of user text inside a sentence of the other direction. */
export function isolateText(text: string): string {
  return `${FIRST_STRONG_ISOLATE}${text}${POP_DIRECTIONAL_ISOLATE}`;
}

type OptionalText = string | null | undefined | false;

/** Lists independent facts on one line. Absent entries are omitted. */
export function joinDetails(...details: OptionalText[]): string {
  return details.filter(Boolean).join(DETAIL_SEPARATOR);
}

/** Lists independent facts for a screen reader, which pauses at each comma. */
export function joinSpokenDetails(...details: OptionalText[]): string {
  return details.filter(Boolean).join(", ");
}

/** For a date that begins a line: several languages write weekdays and months in lower case. */
export function capitalizeFirstLetter(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}
