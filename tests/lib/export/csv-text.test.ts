import { formatCsvRows } from "@/lib/export/csv-text";

test("ends every row in CRLF", () => {
  expect(
    formatCsvRows([
      ["a", 1],
      ["b", null],
    ]),
  ).toBe("a,1\r\nb,\r\n");
});

test("returns no text for no rows", () => {
  expect(formatCsvRows([])).toBe("");
});

test("quotes commas, quotation marks and line breaks", () => {
  expect(formatCsvRows([["a,b", 'say "hi"', "one\ntwo"]])).toBe(
    '"a,b","say ""hi""","one\ntwo"\r\n',
  );
});

test.each(["=1+1", "+1", "-1", "@SUM(A1)", "\t=1", "=1+1\nsecond line"])(
  "keeps the formula %j as text",
  (text) => {
    expect(formatCsvRows([[text]])).toBe(`"'${text}"\r\n`);
  },
);

test("keeps a negative number as a number", () => {
  expect(formatCsvRows([[-0.1276]])).toBe("-0.1276\r\n");
});
