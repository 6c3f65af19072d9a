import pLimit from "p-limit";

import { logError } from "@/lib/logging/log-error";
import { buildOngoingNotification } from "@/lib/recording/notification-content";
import type { RuntimeCore } from "@/lib/runtime/app-runtime";
import type { OngoingNotification } from "@/lib/services/notification-service";
import type { RootState } from "@/lib/store/create-store";
import { observeStore } from "@/lib/store/observe-store";

/** Shows the notification exactly while a line is active. At launch that dismisses one left by a kill. */
export function syncOngoingNotification({
  services,
  store,
  i18n,
  selectFormatter,
}: RuntimeCore): void {
  const { appLifecycle, notificationService } = services;
  const enqueue = pLimit(1);

  function selectNotification(state: RootState): OngoingNotification | null {
    return buildOngoingNotification(state.recording, i18n.t, selectFormatter(state));
  }

  function presentNotification(): Promise<void> {
    return enqueue(() => {
      const notification = selectNotification(store.getState());
      return notification
        ? notificationService.showOngoing(notification)
        : notificationService.dismissOngoing();
    }).catch(logError);
  }

  observeStore(store, selectNotification, presentNotification);
  // The user may have dismissed the notification, or allowed notifications in the system settings.
  appLifecycle.subscribeToState((state) => {
    if (state === "active") void presentNotification();
  });
  // The system posts asynchronously, so an update can appear after its dismissal. Its buttons remove it.
  notificationService.subscribeToActions(async () => {
    if (store.getState().recording.activeLine === null) await presentNotification();
  });
}
