import { readLastBackupTime } from "@/lib/backup/write-backup";
import {
  countExportItems,
  countRowsInRange,
  type HistoryOverview,
  loadHistoryOverview,
} from "@/lib/database/history-counts";
import type { TimeRange } from "@/lib/domain/types";
import { defineHistoryQuery, historyApi } from "@/lib/store/history-api";

export const {
  useHistoryOverviewQuery,
  useLastBackupTimeQuery,
  useExportCountsQuery,
  useRangeCountsQuery,
} = historyApi.injectEndpoints({
  endpoints: (build) => ({
    historyOverview: build.query(
      defineHistoryQuery<HistoryOverview>(
        ({ database }) => loadHistoryOverview(database),
        ["structure"],
      ),
    ),
    lastBackupTime: build.query(
      defineHistoryQuery<number | null>(
        ({ services }) => readLastBackupTime(services.keyValueStore),
        ["structure"],
      ),
    ),
    exportCounts: build.query(
      defineHistoryQuery(
        ({ database }, range: TimeRange) => countExportItems(database, range),
        ["structure"],
      ),
    ),
    rangeCounts: build.query(
      defineHistoryQuery(
        ({ database }, range: TimeRange) => countRowsInRange(database, range),
        ["structure"],
      ),
    ),
  }),
});
