import { logError } from "@/lib/logging/log-error";
import { buildAutoStopNotification } from "@/lib/recording/notification-content";
import { createRecorder, type Recorder } from "@/lib/recording/recorder";
import { selectAccessObstacle } from "@/lib/recording/start-flow";
import type { RuntimeCore } from "@/lib/runtime/app-runtime";
import { createHistoryInvalidator } from "@/lib/runtime/history-invalidation";
import { syncOngoingNotification } from "@/lib/runtime/ongoing-notification";
import { observeStore } from "@/lib/store/observe-store";
import { recorderStatusChanged } from "@/lib/store/recording-slice";

/** Creates the recorder, lets it recover from an earlier process, and subscribes it to the device. */
export async function connectRecorder(core: RuntimeCore): Promise<Recorder> {
  const { services, database, store, i18n, selectFormatter } = core;
  const { appLifecycle, clock, locationProvider, notificationService } = services;

  const recorder = createRecorder({
    database,
    services,
    getAutoStopRules: () => store.getState().settings,
    hasLocationAccess: () => selectAccessObstacle(store.getState()) === null,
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

  await recorder.processFixes([]);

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
