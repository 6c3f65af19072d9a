import { parseDecimalInput } from "@/lib/i18n/decimal-input";

test.each([
  ["0.30", "0.30"],
  ["0,30", "0.30"],
  ["٠٫٣٠", "0.30"],
  ["۰٫۷۲۵", "0.725"],
  ["০.৪৫", "0.45"],
  ["१२.५", "12.5"],
  ["０．３", "0.3"],
  ["0。3", "0.3"],
  [" \u200F0,30\u00A0", "0.30"],
  [",5", ".5"],
  ["5,", "5."],
  ["-1", "-1"],
])("reads %j as %s", (text, expected) => {
  expect(parseDecimalInput(text)).toBe(expected);
});

test.each(["arab", "arabext", "beng", "deva", "thai", "mymr", "tamldec", "mathsans"])(
  "reads all ten digits of the numbering system %s",
  (numberingSystem) => {
    const text = (1234567890).toLocaleString("en", { numberingSystem, useGrouping: false });

    expect(parseDecimalInput(text)).toBe("1234567890");
  },
);

test.each(["", ".", "abc", "1e2", "0x10", "1,000.5", "1 000", "€0.30", "2²", "Infinity"])(
  "rejects %j",
  (text) => {
    expect(parseDecimalInput(text)).toBeNull();
  },
);
