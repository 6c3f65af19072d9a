import type { i18n as I18n } from "i18next";

import { LANGUAGE_PROFILES, type LanguageCode } from "@/lib/i18n/languages";
import { logError } from "@/lib/logging/log-error";
import type { AppRuntime } from "@/lib/runtime/app-runtime";
import type { SurfaceContent, SurfaceState } from "@/lib/services/system-surfaces";
import type { RootState } from "@/lib/store/create-store";
import { todayRequested } from "@/lib/store/navigation-slice";
import { observeStore } from "@/lib/store/observe-store";
import { createDeferredStart } from "@/lib/system-surfaces/deferred-start";

function selectSurfaceState(state: RootState): SurfaceState {
  return state.recording.activeLine?.state ?? "idle";
}

/** The surfaces are visible outside the app lock, so they show no place, time or distance. */
function buildContent(state: SurfaceState, language: LanguageCode, i18n: I18n): SurfaceContent {
  const t = i18n.getFixedT(language);
  return {
    state,
    direction: LANGUAGE_PROFILES[language].direction,
    labels: {
      idle: t("surfaces.idle"),
      recording: t("recording.state.recording"),
      paused: t("recording.state.paused"),
      start: t("recording.command.start"),
      end: t("recording.command.end"),
    },
  };
}

/** Shows the recorder's state on the widget and the tile, and runs the commands of all surfaces. */
export function connectSystemSurfaces(runtime: AppRuntime): void {
  const { services, store, i18n, recorder, startFlow } = runtime;
  const deferStart = createDeferredStart(runtime, () => {
    store.dispatch(todayRequested("fromAnyScreen"));
    if (selectSurfaceState(store.getState()) === "idle") startFlow.requestStart().catch(logError);
  });

  observeStore(
    store,
    (state) => ({ surfaceState: selectSurfaceState(state), language: state.settings.language }),
    ({ surfaceState, language }) => {
      services.systemSurfaces
        .showContent(buildContent(surfaceState, language, i18n))
        .catch(logError);
    },
  );

  services.systemSurfaces.setTapListener(({ command, uptimeMs }) => {
    // As in the notification, End needs no unlock: it reveals nothing, and must not be left undone.
    if (command === "end") recorder.endLine().catch(logError);
    else deferStart(uptimeMs);
  });
}
