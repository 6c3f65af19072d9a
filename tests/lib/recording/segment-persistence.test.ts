import { savePlace } from "@/lib/database/place-repository";
import { editStay } from "@/lib/database/stay-repository";
import { editTrip } from "@/lib/database/trip-repository";
import { computeDistanceM } from "@/lib/geo/distance";
import {
  createRuntimeFixture,
  offsetFromOrigin,
  stayFor,
  travelTo,
} from "@/tests/support/runtime-fixture";

let fixture;

beforeEach(async () => {
  fixture = await createRuntimeFixture();
  await fixture.runtime.recorder.startLine();
});

const listStays = () => fixture.queryRows("SELECT * FROM stays ORDER BY arrivedAt");
const listTrips = () => fixture.queryRows("SELECT * FROM trips ORDER BY startAt");
const listPlaces = () => fixture.queryRows("SELECT * FROM places ORDER BY createdAt");

async function nameFirstPlace(name) {
  const [place] = await listPlaces();
  await savePlace(fixture.runtime.database, { ...place, name });
  return place;
}

/** Follows `legs` without delivering a fix, and lets the recorder see the time that passed. */
async function playWithoutSignal(...legs) {
  const fixes = fixture.planFixes(...legs);
  fixture.device.clock.setNowMs(fixes.at(-1).t);
  await fixture.runtime.recorder.processFixes([]);
  return fixes;
}

describe("places", () => {
  test("a stay outside every place creates an unnamed place", async () => {
    await fixture.playLegs(travelTo("walk", 400), stayFor(6));

    const [stay] = await listStays();
    expect(await listPlaces()).toMatchObject([{ id: stay.placeId, name: null, radiusM: 100 }]);
  });

  test("a second visit reuses the place", async () => {
    await fixture.playLegs(stayFor(6), travelTo("walk", 400), travelTo("walk", 20), stayFor(6));

    const [{ id }] = await listPlaces();
    expect(await listStays()).toMatchObject([{ placeId: id }, { placeId: id }]);
  });

  test("a stay inside two places snaps to the nearer", async () => {
    await fixture.storePlace(offsetFromOrigin(320), { radiusM: 300 });
    const nearerPlace = await fixture.storePlace(offsetFromOrigin(440));

    await fixture.playLegs(travelTo("walk", 400), stayFor(6));

    expect(await listStays()).toMatchObject([{ placeId: nearerPlace.id }]);
  });

  test("a created place follows the center of its stay and keeps its name", async () => {
    await fixture.playLegs(travelTo("walk", 400), stayFor(6));
    await nameFirstPlace("Gym");

    await fixture.playLegs(travelTo("walk", 470), stayFor(120), travelTo("walk", 900));

    const [{ lat, lon }] = await listStays();
    expect(computeDistanceM({ lat, lon }, offsetFromOrigin(470))).toBeLessThan(10);
    expect(await listPlaces()).toMatchObject([{ name: "Gym", lat, lon }]);
  });

  test("an existing place does not move", async () => {
    const place = await fixture.storePlace(offsetFromOrigin(440));

    await fixture.playLegs(travelTo("walk", 400), stayFor(6), travelTo("walk", 900));

    expect(await listPlaces()).toEqual([place]);
  });

  test("a stay whose center settles in an existing place gives up the place it created", async () => {
    const office = await fixture.storePlace(offsetFromOrigin(530), { name: "Office" });

    await fixture.playLegs(travelTo("walk", 400), stayFor(6), travelTo("walk", 480), stayFor(60));

    expect(await listPlaces()).toEqual([office]);
    expect(await listTrips()).toMatchObject([{ endPlaceId: office.id }]);
  });

  test("a trip keeps the place that its start was given during recording", async () => {
    await fixture.playLegs(travelTo("walk", 300));
    const home = await fixture.storePlace(offsetFromOrigin(0), { name: "Home" });

    await fixture.playLegs(travelTo("walk", 600));

    expect(await listTrips()).toMatchObject([{ startPlaceId: home.id }]);
  });

  test("a trip has a destination only once the line ends there", async () => {
    const place = await fixture.storePlace(offsetFromOrigin(400));
    await fixture.playLegs(travelTo("walk", 400));
    expect(await listTrips()).toMatchObject([{ endPlaceId: null }]);

    await fixture.runtime.recorder.endLine();

    expect(await listTrips()).toMatchObject([{ endPlaceId: place.id, toStayId: null }]);
  });
});

describe("edits during recording", () => {
  test("a trip keeps its edits when it ends in a stay", async () => {
    const edits = { modeUser: "vehicle", note: "Detour", purpose: "business" };
    await fixture.playLegs(travelTo("bike", 1000));
    await editTrip(fixture.runtime.database, (await listTrips())[0].id, { ...edits, hidden: true });

    await fixture.playLegs(travelTo("bike", 2000), stayFor(6));

    expect(await listTrips()).toMatchObject([{ ...edits, hidden: 1 }]);
  });

  test("a stay keeps its edits when it ends", async () => {
    await fixture.playLegs(stayFor(6));
    await editStay(fixture.runtime.database, (await listStays())[0].id, {
      note: "Coffee",
      hidden: true,
    });

    await fixture.playLegs(stayFor(10), travelTo("walk", 400));

    expect(await listStays()).toMatchObject([
      { note: "Coffee", hidden: 1, leftAt: expect.any(Number) },
    ]);
  });

  test("a short first trip becomes part of the stay around it", async () => {
    await fixture.playLegs(stayFor(2), travelTo("walk", 80));
    expect(await listTrips()).toHaveLength(1);

    await fixture.playLegs(stayFor(10));

    expect(await listTrips()).toEqual([]);
  });

  test("a short first trip with a note remains", async () => {
    await fixture.playLegs(stayFor(2), travelTo("walk", 80));
    await editTrip(fixture.runtime.database, (await listTrips())[0].id, { note: "To the kiosk" });

    await fixture.playLegs(stayFor(10));

    const [stay] = await listStays();
    expect(await listTrips()).toMatchObject([{ note: "To the kiosk", toStayId: stay.id }]);
  });
});

describe("a stay assumed from silence that was a ride", () => {
  let assumedStay;
  let rideFixes;

  beforeEach(async () => {
    await fixture.playLegs(travelTo("walk", 400));
    rideFixes = await playWithoutSignal(travelTo("vehicle", 9000));
    [assumedStay] = await listStays();
  });

  test("is stored while the silence lasts", () => {
    expect(assumedStay).toMatchObject({ leftAt: null });
  });

  test("is deleted with its place once fixes arrive from far away", async () => {
    await fixture.playLegs(travelTo("walk", 9400));

    expect(await listStays()).toEqual([]);
    expect(await listPlaces()).toEqual([]);
    expect(await listTrips()).toMatchObject([{ toStayId: null }]);
  });

  test("does not pass its place to a stay that arrives in the same batch", async () => {
    await fixture.device.locationProvider.emitFixes(await playWithoutSignal(stayFor(10)));

    const places = await listPlaces();
    expect(places).toHaveLength(1);
    expect(computeDistanceM(places[0], offsetFromOrigin(9000))).toBeLessThan(5);
  });

  test.each([
    [{ note: "Tickets" }, { note: "Tickets" }],
    [{ hidden: true }, { hidden: 1 }],
  ])("remains between two trips after the edit %j", async (edits, expected) => {
    const { id } = assumedStay;
    await editStay(fixture.runtime.database, id, edits);

    await fixture.playLegs(travelTo("walk", 9400));

    expect(await listStays()).toMatchObject([expected]);
    expect(await listTrips()).toMatchObject([{ toStayId: id }, { fromStayId: id }]);
  });

  test("remains after its place was named", async () => {
    const place = await nameFirstPlace("Metro");

    await fixture.playLegs(travelTo("walk", 9400));

    expect(await listStays()).toMatchObject([{ placeId: place.id }]);
  });

  test("keeps its note and position when the ride and the next stay arrive in one late batch", async () => {
    const { id, lat, lon } = assumedStay;
    await editStay(fixture.runtime.database, id, { note: "Tickets" });

    const stayFixes = await playWithoutSignal(stayFor(10));
    await fixture.device.locationProvider.emitFixes([...rideFixes, ...stayFixes]);

    const [firstStay, secondStay] = await listStays();
    expect(computeDistanceM(firstStay, { lat, lon })).toBeLessThan(5);
    expect([firstStay.note, secondStay.note]).toEqual(["Tickets", null]);
  });
});
