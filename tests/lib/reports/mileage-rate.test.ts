import fc from "fast-check";

import { createAmountCalculator, parseRateInput } from "@/lib/reports/mileage-rate";

test.each([
  ["0,3", "0.30"],
  ["0.725", "0.725"],
  ["0.72500", "0.725"],
  ["0", "0.00"],
  [",5", "0.50"],
  ["100.", "100.00"],
  [" ", null],
])("the input %j gives the rate %j", (text, rate) => {
  expect(parseRateInput(text)).toEqual({ rate, error: null });
});

test.each([
  ["100.001", "outOfRange"],
  ["-0.1", "outOfRange"],
  ["0.7255", "tooPrecise"],
  ["thirty", "notNumber"],
])("the input %j is refused as %s", (text, error) => {
  expect(parseRateInput(text)).toEqual({ error });
});

test("half a cent rounds up, also where binary floating point falls short of it", () => {
  // 100 * 1.005 is 100.49999999999999.
  expect(createAmountCalculator("1.005")(100)).toBe(101);
});

test("an amount equals the result of exact integer arithmetic", () => {
  fc.assert(
    fc.property(fc.nat(500_000), fc.nat(100_000), (distanceHundredths, rateThousandths) => {
      const computeAmount = createAmountCalculator((rateThousandths / 1000).toFixed(3));
      const expected = (BigInt(distanceHundredths) * BigInt(rateThousandths) + 500n) / 1000n;

      expect(computeAmount(distanceHundredths)).toBe(Number(expected));
    }),
  );
});
