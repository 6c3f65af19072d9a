import pLimit from "p-limit";

import { logError } from "@/lib/logging/log-error";
import { closeInterruptedLine } from "@/lib/recording/interrupted-line";
import {
  buildAutoStopNotification,
  buildOngoingNotification,
} from "@/lib/recording/notification-content";
import { createRecorder, type Recorder } from "@/lib/recording/recorder";
import { selectAccessObstacle } from "@/lib/recording/start-flow";
import type { RuntimeCore } from "@/lib/runtime/app-runtime";
import { createHistoryInvalidator } from "@/lib/runtime/history-invalidation";
import { observeStore } from "@/lib/store/observe-store";
import { recorderStatusChanged } from "@/lib/store/recording-slice";

/** The first call also dismisses a notification that outlived an earlier process. */
function syncOngoingNotification({ services, store, i18n, selectFormatter }: RuntimeCore): void {
  const { notificationService } = services;
  const enqueue = pLimit(1);
  observeStore(
    store,
    (state) => buildOngoingNotification(state.recording, i18n.t, selectFormatter(state)),
    (notification) => {
      enqueue(() =>
        notification
          ? notificationService.showOngoing(notification)
          : notificationService.dismissOngoing(),
      ).catch(logError);
    },
  );
}

/** Recovers from an earlier process, then creates the recorder and subscribes it to the device. */
export async function connectRecorder(core: RuntimeCore): Promise<Recorder> {
  const { services, database, store, i18n, selectFormatter } = core;
  const { appLifecycle, clock, locationProvider, notificationService } = services;

  // On a full disk the app must still open, so that the user can delete data. Start repeats the recovery.
  await closeInterruptedLine(database).catch(logError);

  const recorder = createRecorder({
    database,
    services,
    getAutoStopRules: () => store.getState().settings,
    getServiceNotification: () => ({
      title: i18n.t("common.appName"),
      body: i18n.t("notifications.service"),
    }),
    onStatusChange: (status) => store.dispatch(recorderStatusChanged(status)),
    onHistoryChange: createHistoryInvalidator(appLifecycle, store),
    onAutoStop: (autoStop) =>
      notificationService.showAlert(
        buildAutoStopNotification(autoStop, i18n.t, selectFormatter(store.getState())),
      ),
  });

  const advanceLine = (): void => void recorder.processFixes([]).catch(logError);
  locationProvider.subscribeToFixes(recorder.processFixes);
  notificationService.subscribeToActions(recorder.applyNotificationAction);
  clock.subscribeToTicks(advanceLine);
  appLifecycle.subscribeToState(advanceLine);
  observeStore(store, selectAccessObstacle, (obstacle) => {
    if (obstacle === null) void recorder.renewLocationRequest();
  });
  syncOngoingNotification(core);
  return recorder;
}
