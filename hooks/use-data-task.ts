import { useEffect, useRef, useState } from "react";

import { BackupError } from "@/lib/backup/backup-error";
import type { TaskMonitor } from "@/lib/files/task-monitor";
import { logError } from "@/lib/logging/log-error";

type TaskState<Result> =
  | { status: "idle" }
  | { status: "running" }
  | { status: "succeeded"; result: Result }
  | { status: "failed"; error: unknown };

export interface DataTask<Result> {
  state: TaskState<Result>;
  percent: number;
  /** Does nothing while a run is in progress. */
  startTask(
    runOperation: (monitor: TaskMonitor) => Promise<Result>,
    onSuccess?: (result: Result) => void,
  ): void;
  /** The task becomes idle once the operation has stopped. */
  cancelTask(): void;
}

/** Tracks one long operation at a time, and cancels it when the caller unmounts. */
export function useDataTask<Result>(): DataTask<Result> {
  const [state, setState] = useState<TaskState<Result>>({ status: "idle" });
  const [percent, setPercent] = useState(0);
  const controllerRef = useRef<AbortController | null>(null);

  useEffect(() => () => controllerRef.current?.abort(), []);

  return {
    state,
    percent,
    cancelTask: () => controllerRef.current?.abort(),
    async startTask(runOperation, onSuccess) {
      if (controllerRef.current) return;
      controllerRef.current = new AbortController();
      const { signal } = controllerRef.current;
      setPercent(0);
      setState({ status: "running" });
      try {
        const result = await runOperation({
          signal,
          onProgress: (fraction) => setPercent(Math.floor(fraction * 100)),
        });
        setState({ status: "succeeded", result });
        onSuccess?.(result);
      } catch (error) {
        if (!signal.aborted && !(error instanceof BackupError)) logError(error);
        setState(signal.aborted ? { status: "idle" } : { status: "failed", error });
      } finally {
        controllerRef.current = null;
      }
    },
  };
}
