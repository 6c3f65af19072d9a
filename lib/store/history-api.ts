import type { UnknownAction } from "@reduxjs/toolkit";
import { type BaseQueryApi, createApi, fakeBaseQuery } from "@reduxjs/toolkit/query/react";

import type { StoreContext } from "@/lib/store/create-store";

/**
 * `structure`: a line, stay, trip or place was added, removed or edited.
 * `progress`: only the times and distance of the active line advanced.
 */
export type HistoryChange = "structure" | "progress";

interface QueryError {
  message: string;
}

type Operation<Result, Argument> = (context: StoreContext, argument: Argument) => Promise<Result>;
type QueryFunction<Result, Argument> = (
  argument: Argument,
  api: BaseQueryApi,
) => Promise<{ data: Result } | { error: QueryError }>;

/** The cache of everything that screens read from SQLite. Each topic in hooks/queries injects its endpoints. */
export const historyApi = createApi({
  reducerPath: "history",
  baseQuery: fakeBaseQuery<QueryError>(),
  tagTypes: ["structure", "progress"] satisfies HistoryChange[],
  endpoints: () => ({}),
});

export function invalidateHistory(change: HistoryChange = "structure"): UnknownAction {
  return historyApi.util.invalidateTags([change]);
}

function createQueryFunction<Result, Argument>(
  operation: Operation<Result, Argument>,
): QueryFunction<Result, Argument> {
  return async (argument, api) => {
    try {
      return { data: await operation(api.extra as StoreContext, argument) };
    } catch (error) {
      return { error: { message: String(error) } };
    }
  };
}

/** Defines an endpoint that reloads after each change in `reloadOn`. */
export function defineHistoryQuery<Result, Argument = void>(
  load: Operation<Result, Argument>,
  reloadOn: HistoryChange[] = ["structure", "progress"],
): { queryFn: QueryFunction<Result, Argument>; providesTags: HistoryChange[] } {
  return { queryFn: createQueryFunction(load), providesTags: reloadOn };
}

/** Defines an endpoint that reloads every query after it has written. */
export function defineHistoryMutation<Argument = void>(
  write: Operation<void, Argument>,
): { queryFn: QueryFunction<null, Argument>; invalidatesTags: HistoryChange[] } {
  return {
    queryFn: createQueryFunction((context, argument: Argument) =>
      write(context, argument).then(() => null),
    ),
    invalidatesTags: ["structure"],
  };
}
