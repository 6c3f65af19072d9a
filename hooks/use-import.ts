import { useEffect, useRef, useState } from "react";

import { useHapticFeedback } from "@/hooks/use-haptic-feedback";
import { useAppDispatch, useRuntime } from "@/hooks/use-runtime";
import { ImportError } from "@/lib/import/import-error";
import { importFiles } from "@/lib/import/import-files";
import type { ImportProgress, ImportSummary } from "@/lib/import/types";
import { logError } from "@/lib/logging/log-error";
import { invalidateHistory } from "@/lib/store/history-api";

type ImportState =
  | { status: "idle" }
  | { status: "running"; progress: ImportProgress }
  | { status: "finished"; summary: ImportSummary }
  /** `refusal` is null when the device failed, and not the file. */
  | { status: "failed"; refusal: ImportError | null };

interface ImportFlow {
  state: ImportState;
  /** Opens the picker, and imports the picked files. */
  startImport(): Promise<void>;
  cancelImport(): void;
  dismissResult(): void;
}

const IDLE_STATE: ImportState = { status: "idle" };

/** Unmounting cancels a running import. */
export function useImport(): ImportFlow {
  const { database, services } = useRuntime();
  const dispatch = useAppDispatch();
  const playFeedback = useHapticFeedback();
  const [state, setState] = useState(IDLE_STATE);
  const controllerRef = useRef<AbortController | null>(null);

  useEffect(() => () => controllerRef.current?.abort(), []);

  async function pickAndImportFiles(signal: AbortSignal): Promise<ImportState> {
    try {
      const files = await services.fileService.pickFiles({ allowsMultiple: true });
      if (files.length === 0) return IDLE_STATE;
      const summary = await importFiles(database, files, {
        signal,
        nowMs: services.clock.getNowMs(),
        onProgress: (progress) => setState({ status: "running", progress }),
      });
      dispatch(invalidateHistory());
      playFeedback("success");
      return { status: "finished", summary };
    } catch (error) {
      if (signal.aborted) return IDLE_STATE;
      if (error instanceof ImportError) return { status: "failed", refusal: error };
      logError(error);
      return { status: "failed", refusal: null };
    }
  }

  return {
    state,
    async startImport() {
      if (controllerRef.current) return;
      controllerRef.current = new AbortController();
      setState(IDLE_STATE);
      setState(await pickAndImportFiles(controllerRef.current.signal));
      controllerRef.current = null;
    },
    cancelImport: () => controllerRef.current?.abort(),
    dismissResult: () => setState(IDLE_STATE),
  };
}
