import { loadMileageLog, type MileageLogRequest } from "@/lib/reports/mileage-log";
import { loadStats, type StatsRequest } from "@/lib/reports/stats";
import { loadWorkHours, type WorkHoursRequest } from "@/lib/reports/work-hours";
import { defineHistoryQuery, historyApi } from "@/lib/store/history-api";

export const { useStatsQuery, useMileageLogQuery, useWorkHoursQuery } = historyApi.injectEndpoints({
  endpoints: (build) => ({
    stats: build.query(
      defineHistoryQuery(({ database, services }, request: StatsRequest) =>
        loadStats(database, request, services.clock.getNowMs()),
      ),
    ),
    mileageLog: build.query(
      defineHistoryQuery(({ database }, request: MileageLogRequest) =>
        loadMileageLog(database, request),
      ),
    ),
    workHours: build.query(
      defineHistoryQuery(({ database, services }, request: WorkHoursRequest) =>
        loadWorkHours(database, request, services.clock.getNowMs()),
      ),
    ),
  }),
});
