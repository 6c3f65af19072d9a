import { openDatabase } from "@/lib/database/database";
import { saveLine } from "@/lib/database/line-repository";
import { savePlace } from "@/lib/database/place-repository";
import {
  createRuntimeFixture,
  createTestDevice,
  offsetFromOrigin,
  ORIGIN,
  stayFor,
  travelTo,
} from "@/tests/support/runtime-fixture";

const ACTIVE_LINE = {
  id: "first",
  startedAt: 0,
  endedAt: null,
  state: "recording",
  endReason: null,
  distanceM: 0,
};

async function saveLineAndFail(transaction) {
  await saveLine(transaction, ACTIVE_LINE);
  throw new Error("rejected");
}

test("a failed transaction keeps none of its rows", async () => {
  const { runtime, countRows } = await createRuntimeFixture();

  await expect(runtime.database.runTransaction(saveLineAndFail)).rejects.toThrow("rejected");

  expect(await countRows("lines")).toBe(0);
});

test("a concurrent statement does not join a failing transaction", async () => {
  const { runtime, storePlace, countRows } = await createRuntimeFixture();

  await Promise.allSettled([runtime.database.runTransaction(saveLineAndFail), storePlace(ORIGIN)]);

  expect(await countRows("places")).toBe(1);
});

test("the schema refuses a second active line", async () => {
  const { runtime } = await createRuntimeFixture();
  await saveLine(runtime.database, ACTIVE_LINE);

  await expect(
    saveLine(runtime.database, { ...ACTIVE_LINE, id: "second", state: "paused" }),
  ).rejects.toThrow("UNIQUE");
});

test("deleting a line deletes its fixes, stays and trips", async () => {
  const { runtime, storeLine, countRows } = await createRuntimeFixture();
  await storeLine("2027-01-08T07:00", travelTo("bike", 1000), stayFor(10));

  await runtime.database.runStatement("DELETE FROM lines");

  expect(await Promise.all(["fixes", "stays", "trips"].map(countRows))).toEqual([0, 0, 0]);
});

test.each([
  ["committed", async () => undefined],
  ["failed", saveLineAndFail],
])(
  "foreign keys are checked again after an unchecked transaction has %s",
  async (_outcome, work) => {
    const { database } = (await createRuntimeFixture()).runtime;

    await Promise.allSettled([database.runUncheckedTransaction(work)]);

    await expect(
      database.runStatement("INSERT INTO pauses VALUES ('absent', 0, 1)"),
    ).rejects.toThrow("FOREIGN KEY");
  },
);

test("a database from a newer release is refused", async () => {
  const { sqlDatabase } = await createTestDevice();
  await sqlDatabase.executeScript("PRAGMA user_version = 999");

  await expect(openDatabase(sqlDatabase)).rejects.toThrow("user_version 999");
});

test("a name that looks like SQL is stored as text", async () => {
  const { storePlace, queryRows } = await createRuntimeFixture();
  const name = "Joe's'); DROP TABLE places; --";

  await storePlace(ORIGIN, { name });

  expect(await queryRows("SELECT name FROM places")).toEqual([{ name }]);
});

test("a smaller radius releases the line endpoints outside it", async () => {
  const { runtime, storeLine, storePlace, queryRows } = await createRuntimeFixture();
  const place = await storePlace(offsetFromOrigin(-200), { radiusM: 300 });
  await storeLine("2027-01-08T07:00", travelTo("bike", 1000));
  expect(await queryRows("SELECT startPlaceId FROM trips")).toEqual([{ startPlaceId: place.id }]);

  await savePlace(runtime.database, { ...place, radiusM: 100 });

  expect(await queryRows("SELECT startPlaceId FROM trips")).toEqual([{ startPlaceId: null }]);
});
