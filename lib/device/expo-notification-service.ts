import * as Notifications from "expo-notifications";
import { defineTask } from "expo-task-manager";
import { Platform } from "react-native";
import { z } from "zod";

import { convertPermissionResponse } from "@/lib/device/permission-status";
import { createEventChannel } from "@/lib/events/event-channel";
import { logError } from "@/lib/logging/log-error";
import {
  type NotificationAction,
  type NotificationService,
  type NotificationText,
  type OngoingNotification,
  RECORDING_COMMANDS,
} from "@/lib/services/notification-service";

const ACTION_TASK_NAME = "metromio-notification-action";
const ONGOING_ID = "recording";
const ALERT_ID = "autoStop";

/** An action identifier is `command/lineId`; unlike `data`, it reaches the task and the listener in one form. */
const actionIdentifierSchema = z.tuple([z.enum(RECORDING_COMMANDS), z.string()]);

async function postOngoing({
  lineId,
  title,
  body,
  channelName,
  actions,
}: OngoingNotification): Promise<void> {
  await Notifications.setNotificationChannelAsync(ONGOING_ID, {
    name: channelName,
    importance: Notifications.AndroidImportance.LOW,
    showBadge: false,
  });
  await Notifications.setNotificationCategoryAsync(
    ONGOING_ID,
    actions.map(({ command, label }) => ({
      identifier: `${command}/${lineId}`,
      buttonTitle: label,
      options: { opensAppToForeground: false },
    })),
  );
  await Notifications.scheduleNotificationAsync({
    identifier: ONGOING_ID,
    content: {
      title,
      body,
      categoryIdentifier: ONGOING_ID,
      sticky: true,
      autoDismiss: false,
      sound: false,
      interruptionLevel: "passive",
    },
    trigger: { channelId: ONGOING_ID },
  });
}

async function showAlert({ title, body, channelName }: NotificationText): Promise<void> {
  await Notifications.setNotificationChannelAsync(ALERT_ID, {
    name: channelName,
    importance: Notifications.AndroidImportance.DEFAULT,
  });
  await Notifications.scheduleNotificationAsync({
    identifier: ALERT_ID,
    content: { title, body },
    trigger: { channelId: ALERT_ID },
  });
}

/** Defines the action task, so it must run while the entry module loads. */
export function createExpoNotificationService(): NotificationService {
  const actionChannel = createEventChannel<NotificationAction>();
  let isOngoingShown = false;

  async function emitAction({
    actionIdentifier,
  }: Notifications.NotificationResponse): Promise<void> {
    const { data } = actionIdentifierSchema.safeParse(actionIdentifier.split("/"));
    if (data) await actionChannel.emit({ command: data[0], lineId: data[1] });
  }

  Notifications.setNotificationHandler({
    handleNotification: async ({ request }) => ({
      shouldShowBanner: request.identifier !== ONGOING_ID,
      // The system asks after `showOngoing` has resolved, by when the line may have ended.
      shouldShowList: request.identifier !== ONGOING_ID || isOngoingShown,
      shouldPlaySound: false,
      shouldSetBadge: false,
    }),
  });
  Notifications.addNotificationResponseReceivedListener(
    (response) => void emitAction(response).catch(logError),
  );
  if (Platform.OS === "android") {
    // With no activity, Android delivers an action only to a task.
    defineTask<Notifications.NotificationTaskPayload>(ACTION_TASK_NAME, async ({ data }) => {
      if ("actionIdentifier" in data) await emitAction(data);
    });
    Notifications.registerTaskAsync(ACTION_TASK_NAME).catch(logError);
  }

  return {
    getPermission: async () => convertPermissionResponse(await Notifications.getPermissionsAsync()),
    requestPermission: async () =>
      convertPermissionResponse(await Notifications.requestPermissionsAsync()),
    showOngoing(notification) {
      isOngoingShown = true;
      return postOngoing(notification);
    },
    dismissOngoing() {
      isOngoingShown = false;
      return Notifications.dismissNotificationAsync(ONGOING_ID);
    },
    showAlert,
    subscribeToActions: actionChannel.subscribe,
  };
}
