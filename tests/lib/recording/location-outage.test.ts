import { HOUR_MS } from "@/lib/time/durations";
import { createRecordingFixture, flushPromises } from "@/tests/support/recording-fixture";
import { stayFor, travelTo } from "@/tests/support/runtime-fixture";

describe("six hours with location switched off", () => {
  async function endAfterOutage(legs, editSql = "") {
    const fixture = await createRecordingFixture();
    const { appLifecycle, clock, locationProvider } = fixture.device;
    await fixture.playLegs(...legs);
    locationProvider.state.isServiceEnabled = false;
    clock.advanceTime(6 * HOUR_MS);
    await flushPromises();
    await fixture.runtime.database.executeScript(editSql);
    appLifecycle.setState("active");
    await flushPromises();
    await fixture.recorder.endLine();
    return fixture;
  }

  test("become a pause, not a stay", async () => {
    const { countRows } = await endAfterOutage([travelTo("bike", 1000)]);

    expect([await countRows("pauses"), await countRows("stays")]).toEqual([1, 0]);
  });

  test.each([
    { description: "a confirmed stay", legs: [stayFor(10)] },
    { description: "a stay that only a note keeps", legs: [travelTo("bike", 1000)] },
  ])("do not lengthen $description", async ({ legs }) => {
    const { queryRows } = await endAfterOutage(legs, "UPDATE stays SET note = 'Lunch'");

    expect(await queryRows("SELECT leftAt <= startAt AS endsByPause FROM stays, pauses")).toEqual([
      { endsByPause: 1 },
    ]);
  });
});
