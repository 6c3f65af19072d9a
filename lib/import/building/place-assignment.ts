import {
  clearPlaceAssignments,
  readHistoryPlaces,
  readStayGroups,
  readStaylessEndpoints,
  type StayGroup,
} from "@/lib/database/import-merge";
import { createUnnamedPlace, selectContainingPlace } from "@/lib/domain/places";
import type { Place } from "@/lib/domain/types";
import { computeDistanceM } from "@/lib/geo/distance";
import { createPlaceGrid, type PlaceGrid } from "@/lib/import/building/place-grid";
import type { ImportSession } from "@/lib/import/import-session";
import type { PlaceLabel } from "@/lib/import/types";

const SAME_CENTER_DISTANCE_M = 0.2;

interface KnownPlaces {
  grid: PlaceGrid;
  /** Places of the history with a name or a category. The user may have set those, so they never change. */
  protectedIds: Set<string>;
  /** The other places of the history. */
  unlabeledIds: Set<string>;
}

function hasLabel({ name, category }: PlaceLabel): boolean {
  return name !== null || category !== "other";
}

function haveSameLabel(first: PlaceLabel, second: PlaceLabel): boolean {
  return (
    (first.name !== null && first.name === second.name) ||
    (first.category !== "other" && first.category === second.category)
  );
}

/** Neighbors that the file labels differently stay apart, so the café below the office is not work. */
function selectGroupPlace({ grid, protectedIds }: KnownPlaces, group: StayGroup): Place | null {
  const candidates = grid.listCandidates(group);
  if (!hasLabel(group)) return selectContainingPlace(candidates, group);
  const sameLabelPlaces = candidates.filter((place) => haveSameLabel(place, group));
  const fallbackPlaces = candidates.filter(
    (place) => protectedIds.has(place.id) || !hasLabel(place),
  );
  return (
    selectContainingPlace(sameLabelPlaces, group) ?? selectContainingPlace(fallbackPlaces, group)
  );
}

/** A place on a visit's exact center stems from an earlier import. If it has no category, the user may have removed it. */
function wasImportedBefore({ unlabeledIds }: KnownPlaces, place: Place, group: StayGroup): boolean {
  return unlabeledIds.has(place.id) && computeDistanceM(place, group) < SAME_CENTER_DISTANCE_M;
}

async function loadKnownPlaces(session: ImportSession): Promise<KnownPlaces> {
  const knownPlaces: KnownPlaces = {
    grid: createPlaceGrid(),
    protectedIds: new Set(),
    unlabeledIds: new Set(),
  };
  for await (const places of readHistoryPlaces(session.database)) {
    for (const place of places) {
      knownPlaces.grid.addPlace(place);
      if (hasLabel(place)) knownPlaces.protectedIds.add(place.id);
      else knownPlaces.unlabeledIds.add(place.id);
    }
    await session.completeStep();
  }
  return knownPlaces;
}

function linkStayGroup(
  { writer }: ImportSession,
  knownPlaces: KnownPlaces,
  group: StayGroup,
): void {
  let place = selectGroupPlace(knownPlaces, group);
  if (place === null) {
    place = createUnnamedPlace(group, group.firstArrivalMs);
    knownPlaces.grid.addPlace(place);
  }
  if (!knownPlaces.protectedIds.has(place.id)) {
    place.name ??= group.name;
    if (place.category === "other" && !wasImportedBefore(knownPlaces, place, group))
      place.category = group.category;
    // The merge upserts these rows in order, so the last one of a place counts.
    writer.addRow("places", place);
  }
  writer.addRow("stayLinks", { placeId: place.id, stayRowIdsJson: group.stayRowIdsJson });
}

/**
 * Stages the place of every staged stay, and then of every trip endpoint without a stay.
 * That includes the history's endpoints, which a new place can contain.
 */
export async function assignPlaces(session: ImportSession): Promise<void> {
  const { database, writer } = session;
  await clearPlaceAssignments(database);
  const knownPlaces = await loadKnownPlaces(session);

  for await (const groups of readStayGroups(database)) {
    for (const group of groups) linkStayGroup(session, knownPlaces, group);
    await session.completeStep();
  }

  for await (const endpoints of readStaylessEndpoints(database)) {
    for (const endpoint of endpoints) {
      const place = selectContainingPlace(knownPlaces.grid.listCandidates(endpoint), endpoint);
      if (place === null || place.id === endpoint.placeId) continue;
      const { tripId, side, timeMs } = endpoint;
      writer.addRow("endpointLinks", { placeId: place.id, tripId, side, timeMs });
    }
    await session.completeStep();
  }
  await writer.flushRows();
}
