import { createI18n } from "@/lib/i18n/create-i18n";
import { createDateFormatter } from "@/lib/i18n/date-formatter";
import { createFormatterSelector } from "@/lib/i18n/formatter";
import { detectScript } from "@/lib/i18n/script-detection";
import { MINUTE_MS } from "@/lib/time/durations";

const AFTER_MIDNIGHT_MS = new Date(2027, 0, 8, 0, 5).getTime();

function createFormatter({ language = "en", units = "km", clock = "h24", regionCode = "US" } = {}) {
  return createFormatterSelector(createI18n(language))({
    settings: { language, units, clock },
    device: { locale: { regionCode } },
  });
}

const normalizeSpaces = (text) => text.replace(/\s/g, " ");

test.each([
  { lengthM: 648, units: "km", language: "en", expected: "650 m" },
  { lengthM: 996, units: "km", language: "en", expected: "1.0 km" },
  { lengthM: 12_460, units: "km", language: "fr", expected: "12,5 km" },
  { lengthM: 12_460, units: "km", language: "bn", expected: "১২.৫ কিমি" },
  { lengthM: 100, units: "mi", language: "en", expected: "330 ft" },
  { lengthM: 16_093, units: "mi", language: "en", expected: "10.0 mi" },
])(
  "formats $lengthM m in $units and $language as $expected",
  ({ lengthM, expected, ...settings }) => {
    expect(normalizeSpaces(createFormatter(settings).formatLength(lengthM))).toBe(expected);
  },
);

test.each([
  { minutes: 46, expected: "46 min" },
  { minutes: 59.7, expected: "1 h" },
  { minutes: 219, expected: "3 h 39 min" },
])("formats $minutes minutes as $expected", ({ minutes, expected }) => {
  expect(normalizeSpaces(createFormatter().formatTimeSpan(minutes * MINUTE_MS))).toBe(expected);
});

test.each([
  { clock: "h24", expected: "00:05" },
  { clock: "h12", expected: "12:05 AM" },
])("formats five past midnight on the $clock clock as $expected", ({ clock, expected }) => {
  expect(normalizeSpaces(createFormatter({ clock }).formatClockTime(AFTER_MIDNIGHT_MS))).toBe(
    expected,
  );
});

test("pads the stopwatch with the language's own zero", () => {
  expect(createFormatter({ language: "bn" }).formatStopwatch(3_723_000)).toBe("১:০২:০৩");
});

test("Arabic keeps Latin digits and the Gregorian calendar in Saudi Arabia", () => {
  expect(
    createFormatter({ language: "ar", regionCode: "SA" }).formatDate(
      AFTER_MIDNIGHT_MS,
      "dayMonthYear",
    ),
  ).toBe("8 يناير 2027");
});

test.each([
  { text: "Gym", preferredScript: "nastaliq", expected: "latinCyrillic" },
  { text: "Gym سے", preferredScript: "nastaliq", expected: "nastaliq" },
  { text: "المكتب", preferredScript: "latinCyrillic", expected: "arabic" },
  { text: "বাড়ি।", preferredScript: "latinCyrillic", expected: "bengali" },
])(
  "sets $text in the $expected font when the app's script is $preferredScript",
  ({ text, preferredScript, expected }) => {
    expect(detectScript(text, preferredScript)).toBe(expected);
  },
);

test("a date uses the language's digits when the engine formats it with others", () => {
  const { formatDate } = createDateFormatter("ar-u-nu-arab", { language: "ar", clock: "h24" });

  expect(formatDate(AFTER_MIDNIGHT_MS, "year")).toBe("2027");
});
