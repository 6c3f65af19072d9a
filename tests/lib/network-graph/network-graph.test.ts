import { listConnections } from "@/lib/network-graph/connections";
import { loadNetworkGraph } from "@/lib/network-graph/network-graph";
import {
  createRuntimeFixture,
  offsetFromOrigin,
  ORIGIN,
  stayFor,
  travelTo,
} from "@/tests/support/runtime-fixture";

let fixture;

const loadGraph = () => loadNetworkGraph(fixture.runtime.database);
const listNames = ({ nodes }) => nodes.map(({ place }) => place.name);
const storeGymVisit = (day, outboundMode, returnMode) =>
  fixture.storeLine(
    `2027-01-0${day}T08:00`,
    travelTo(outboundMode, 1500),
    stayFor(30),
    travelTo(returnMode, 0),
  );

beforeEach(async () => {
  fixture = await createRuntimeFixture();
  await fixture.storePlace(ORIGIN, { id: "home", name: "Home", category: "home", createdAt: 1 });
  await fixture.storePlace(offsetFromOrigin(0, 1500), { name: "Pool", createdAt: 2 });
  await fixture.storePlace(offsetFromOrigin(1500), { id: "gym", name: "Gym", createdAt: 3 });
});

test("has no node for a place that was never visited", async () => {
  expect(await loadGraph()).toEqual({ nodes: [], topology: { offsets: [], edges: [] } });
});

test("counts a named line end as an endpoint", async () => {
  await fixture.storeLine("2027-01-04T08:00", travelTo("walk", 1500));

  expect(listConnections(await loadGraph(), 0)).toMatchObject([
    { place: { name: "Gym" }, tripCount: 1 },
  ]);
});

test("merges both directions into one edge with the most used mode", async () => {
  await storeGymVisit(4, "walk", "bike");
  await storeGymVisit(5, "bike", "run");

  expect((await loadGraph()).topology.edges).toMatchObject([{ tripCount: 4, mode: "bike" }]);
});

test("uses the corrected mode", async () => {
  await storeGymVisit(4, "bike", "bike");

  await fixture.queryRows("UPDATE trips SET modeUser = 'train'");

  expect((await loadGraph()).topology.edges).toMatchObject([{ mode: "train" }]);
});

test("has no edge for a trip that returns to its origin", async () => {
  await fixture.storeLine("2027-01-04T08:00", travelTo("run", -1500), travelTo("run", 0));

  expect(await loadGraph()).toMatchObject({ nodes: [{ tripCount: 1 }], topology: { edges: [] } });
});

test("orders nodes by visits, and ranks Home by its line ends", async () => {
  await storeGymVisit(4, "walk", "walk");
  await storeGymVisit(5, "walk", "walk");
  await fixture.storeLine(
    "2027-01-06T08:00",
    travelTo("walk", 0, 1500),
    stayFor(30),
    travelTo("walk", 0),
  );

  expect(listNames(await loadGraph())).toEqual(["Home", "Gym", "Pool"]);
});

test("does not count a hidden trip", async () => {
  await storeGymVisit(4, "walk", "bike");

  await fixture.queryRows("UPDATE trips SET hidden = 1 WHERE modeGuess = 'walk'");

  expect((await loadGraph()).topology.edges).toMatchObject([{ tripCount: 1, mode: "bike" }]);
});

test("does not count a hidden stay or the trips that touch it", async () => {
  await storeGymVisit(4, "walk", "walk");
  await fixture.queryRows("UPDATE stays SET hidden = 1");
  await storeGymVisit(5, "bike", "bike");

  const { nodes, topology } = await loadGraph();

  expect(nodes[1]).toMatchObject({ place: { name: "Gym" }, visitCount: 1, tripCount: 2 });
  expect(topology.edges).toMatchObject([{ tripCount: 2, mode: "bike" }]);
});

test("omits a place with only hidden stays, even when a line ends there", async () => {
  await storeGymVisit(4, "walk", "walk");
  await fixture.storeLine("2027-01-05T08:00", travelTo("walk", 1500));

  await fixture.queryRows("UPDATE stays SET hidden = 1");

  expect(listNames(await loadGraph())).toEqual(["Home"]);
});

test("keeps Home for its line ends when its only stay is hidden", async () => {
  await storeGymVisit(4, "walk", "walk");
  await fixture.storeLine("2027-01-05T08:00", stayFor(30));

  await fixture.queryRows("UPDATE stays SET hidden = 1 WHERE placeId = 'home'");

  expect(listNames(await loadGraph())).toEqual(["Home", "Gym"]);
});

test("keeps the topology when a place is renamed", async () => {
  await storeGymVisit(4, "walk", "walk");
  const { topology } = await loadGraph();

  await fixture.queryRows("UPDATE places SET name = 'Climbing hall' WHERE id = 'gym'");

  expect((await loadGraph()).topology).toEqual(topology);
});
