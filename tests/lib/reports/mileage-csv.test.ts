import Decimal from "decimal.js";
import Papa from "papaparse";

import { buildMileageCsv } from "@/lib/reports/mileage-csv";
import { HOUR_MS } from "@/lib/time/durations";
import { createReportFixture, getPeriod, parseTime } from "@/tests/support/report-fixture";
import { offsetFromOrigin } from "@/tests/support/runtime-fixture";

let fixture;
beforeEach(async () => {
  fixture = await createReportFixture();
});

function buildCsv({ language = "en", ...settings } = {}) {
  const { database, i18n } = fixture.runtime;
  const request = { period: getPeriod("week"), mileageRate: "0.30", rateUnit: "km", ...settings };
  return buildMileageCsv(database, request, i18n.getFixedT(language));
}

async function readRecords(options) {
  return Papa.parse(await buildCsv(options), { header: true, skipEmptyLines: true }).data;
}

async function insertTripToPlace(placeFields, tripFields) {
  const place = await fixture.storePlace(offsetFromOrigin(9000), placeFields);
  await fixture.insertTrip("2027-01-05T08:40", { endPlaceId: place.id, ...tripFields });
}

test("has a byte order mark, a header and one CRLF row per drive, oldest first", async () => {
  await fixture.insertTrip("2027-01-06T17:05", { startPlaceId: "studio", endPlaceId: "home" });
  await fixture.insertTrip("2027-01-05T08:40", {
    startPlaceId: "home",
    endPlaceId: "studio",
    distanceM: 12_500,
    purpose: "business",
    note: "Proofs",
  });

  expect(await buildCsv()).toBe(
    "\uFEFFdate,start,end,from,to,distance,unit,purpose,note,rate,amount\r\n" +
      "2027-01-05,08:40,09:00,Home,Studio,12.50,km,business,Proofs,0.30,3.75\r\n" +
      "2027-01-06,17:05,17:25,Studio,Home,10.00,km,,,0.30,3.00\r\n",
  );
});

test.each(["fr", "bn", "ar"])(
  "dates and numbers do not change with the language %s",
  async (language) => {
    await fixture.insertTrip("2027-01-05T08:40", { distanceM: 1_234_560 });

    expect(await buildCsv({ language })).toBe(await buildCsv());
  },
);

test("an unnamed place and a line end appear as coordinates", async () => {
  await insertTripToPlace({ name: null }, { endLat: -33.448891, endLon: -70.669266 });

  expect(await readRecords()).toMatchObject([
    { from: "10.00000 N 20.00000 E", to: "33.44889 S 70.66927 W" },
  ]);
});

test("a hidden stay appears with neither its name nor its coordinates", async () => {
  await fixture.insertStay("clinic", "2027-01-05T09:00", "2027-01-05T10:00", {
    id: "visit",
    hidden: true,
  });
  await fixture.insertTrip("2027-01-05T08:40", { toStayId: "visit", endPlaceId: "clinic" });
  await fixture.insertTrip("2027-01-05T10:00", { fromStayId: "visit", startPlaceId: "clinic" });

  expect(await readRecords()).toMatchObject([{ to: "Hidden" }, { from: "Hidden" }]);
});

test.each(["مطبعة النور", "打印店", 'Smith, "Sons"\nand Co'])(
  "the text %j survives",
  async (text) => {
    await insertTripToPlace({ name: text }, { note: text });

    expect(await readRecords()).toMatchObject([{ to: text, note: text }]);
  },
);

test.each(["=1+1", "+33 Bar", "@home"])("the text %j is not a formula", async (text) => {
  await insertTripToPlace({ name: text }, { note: text });

  expect(await readRecords()).toMatchObject([{ to: `'${text}`, note: `'${text}` }]);
});

test("rate and amount are empty without a rate", async () => {
  await fixture.insertTrip("2027-01-05T08:40");

  expect(await readRecords({ mileageRate: null })).toMatchObject([{ rate: "", amount: "" }]);
});

describe("with more drives than one page of the screen", () => {
  const RATE_SETTINGS = { mileageRate: "0.725", rateUnit: "mi" };

  beforeEach(async () => {
    for (let index = 1; index <= 80; index += 1) {
      const startMs = parseTime("2027-01-04T00:00") + index * HOUR_MS;
      await fixture.insertTrip(startMs, { distanceM: index * 731.7 });
    }
  });

  test("each row's distance times its rate gives its amount", async () => {
    const records = await readRecords(RATE_SETTINGS);

    expect(records).toHaveLength(80);
    for (const { distance, rate, amount } of records)
      expect(Decimal.mul(distance, rate).toFixed(2)).toBe(amount);
  });

  test("the amounts add up to the screen's total", async () => {
    const records = await readRecords(RATE_SETTINGS);
    const { totals } = await fixture.loadMileageLog(getPeriod("week"), {
      ...RATE_SETTINGS,
      entryLimit: 30,
    });

    const sum = Decimal.sum(...records.map(({ amount }) => amount));

    expect(sum.times(100).toNumber()).toBe(totals.unmarked.amountHundredths);
  });
});
