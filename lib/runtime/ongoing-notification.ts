import { createSelector, lruMemoize } from "@reduxjs/toolkit";
import pLimit from "p-limit";

import { logError } from "@/lib/logging/log-error";
import { buildOngoingLabels } from "@/lib/recording/notification-content";
import type { RuntimeCore } from "@/lib/runtime/app-runtime";
import type { OngoingNotification } from "@/lib/services/notification-service";
import type { RootState } from "@/lib/store/create-store";
import { observeStore } from "@/lib/store/observe-store";

type NotificationSelector = (state: RootState) => OngoingNotification | null;

/** Memoized, because it runs after every action and translating is slow. */
function createNotificationSelector({ i18n, selectFormatter }: RuntimeCore): NotificationSelector {
  const getLabels = lruMemoize(buildOngoingLabels);
  const selectTranslator = createSelector(
    [(state: RootState) => state.settings.language],
    (language) => i18n.getFixedT(language),
  );
  return createSelector(
    [(state: RootState) => state.recording, selectTranslator, selectFormatter],
    ({ activeLine, hasStorageError }, t, formatter) => {
      if (activeLine === null) return null;
      const distance = formatter.formatQuantity(formatter.getLongLength(activeLine.distanceM));
      return {
        ...getLabels(activeLine.state, t),
        lineId: activeLine.id,
        body: hasStorageError
          ? t("recording.storageError")
          : t("notifications.distance", { distance }),
      };
    },
  );
}

/** Shows the notification exactly while a line is active. At launch that dismisses one left by a kill. */
export function syncOngoingNotification(core: RuntimeCore): void {
  const { store } = core;
  const { appLifecycle, notificationService } = core.services;
  const selectNotification = createNotificationSelector(core);
  const enqueue = pLimit(1);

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
