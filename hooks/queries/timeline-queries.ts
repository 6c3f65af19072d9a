import { listPlacesByCategory, savePlace } from "@/lib/database/place-repository";
import { editStay, type StayEdits } from "@/lib/database/stay-repository";
import { editTrip, type TripEdits } from "@/lib/database/trip-repository";
import type { Line, Place, PlaceCategory } from "@/lib/domain/types";
import { dismissInterruptedLine, findInterruptedLine } from "@/lib/recording/interrupted-line";
import { defineHistoryMutation, defineHistoryQuery, historyApi } from "@/lib/store/history-api";
import type { DayKey } from "@/lib/time/days";
import { loadDaySummaries } from "@/lib/timeline/day-summaries";
import { loadDayTimeline } from "@/lib/timeline/day-timeline";
import { loadPlaceDetail, type PlaceDetailRequest } from "@/lib/timeline/place-detail";
import { loadTripDetail } from "@/lib/timeline/trip-detail";

interface RowEdit<Edits> {
  id: string;
  edits: Partial<Edits>;
}

export const {
  useDayTimelineQuery,
  useDaySummariesQuery,
  useTripDetailQuery,
  usePlaceDetailQuery,
  usePlacesByCategoryQuery,
  useInterruptedLineQuery,
  useEditTripMutation,
  useEditStayMutation,
  useSavePlaceMutation,
  useDismissInterruptedLineMutation,
} = historyApi.injectEndpoints({
  endpoints: (build) => ({
    dayTimeline: build.query(
      defineHistoryQuery(({ database, services }, dayKey: DayKey) =>
        loadDayTimeline(database, dayKey, services.clock.getNowMs()),
      ),
    ),
    daySummaries: build.query(
      defineHistoryQuery(({ database, services }, dayKeys: DayKey[]) =>
        loadDaySummaries(database, dayKeys, services.clock.getNowMs()),
      ),
    ),
    tripDetail: build.query(
      defineHistoryQuery(({ database }, tripId: string) => loadTripDetail(database, tripId)),
    ),
    placeDetail: build.query(
      defineHistoryQuery(({ database, services }, request: PlaceDetailRequest) =>
        loadPlaceDetail(database, request, services.clock.getNowMs()),
      ),
    ),
    placesByCategory: build.query(
      defineHistoryQuery(
        ({ database }, category: PlaceCategory) => listPlacesByCategory(database, category),
        ["structure"],
      ),
    ),
    interruptedLine: build.query(
      defineHistoryQuery<Line | null>(
        ({ database, services }) => findInterruptedLine(database, services.keyValueStore),
        ["structure"],
      ),
    ),
    editTrip: build.mutation(
      defineHistoryMutation(({ database }, { id, edits }: RowEdit<TripEdits>) =>
        editTrip(database, id, edits),
      ),
    ),
    editStay: build.mutation(
      defineHistoryMutation(({ database }, { id, edits }: RowEdit<StayEdits>) =>
        editStay(database, id, edits),
      ),
    ),
    savePlace: build.mutation(
      defineHistoryMutation(({ database }, place: Place) =>
        database.runTransaction((transaction) => savePlace(transaction, place)),
      ),
    ),
    dismissInterruptedLine: build.mutation(
      defineHistoryMutation(({ services }, lineId: string) =>
        dismissInterruptedLine(services.keyValueStore, lineId),
      ),
    ),
  }),
});
