import * as Notifications from "expo-notifications";
import { Platform } from "react-native";

import { createExpoNotificationService } from "@/lib/device/expo-notification-service";

jest.mock("expo-task-manager", () => ({ defineTask: jest.fn() }));
jest.mock("expo-notifications", () => ({
  AndroidImportance: { LOW: "low", DEFAULT: "default" },
  addNotificationResponseReceivedListener: jest.fn(),
  dismissNotificationAsync: jest.fn(),
  registerTaskAsync: jest.fn(async () => null),
  scheduleNotificationAsync: jest.fn(),
  setNotificationCategoryAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

const TEXT = { title: "Title", body: "Body", channelName: "Channel" };

async function showOngoingNotification() {
  const service = createExpoNotificationService();
  const actionListener = jest.fn();
  service.subscribeToActions(actionListener);
  await service.showOngoing({
    ...TEXT,
    lineId: "line1",
    actions: [{ command: "pause", label: "Pause" }],
  });
  return {
    service,
    actionListener,
    request: Notifications.scheduleNotificationAsync.mock.lastCall[0],
    action: Notifications.setNotificationCategoryAsync.mock.lastCall[1][0],
    emitResponse: Notifications.addNotificationResponseReceivedListener.mock.lastCall[0],
  };
}

test("the ongoing notification is sticky and silent", async () => {
  const { request } = await showOngoingNotification();

  expect(request.content).toMatchObject({
    sticky: true,
    autoDismiss: false,
    sound: false,
    interruptionLevel: "passive",
  });
  expect(Notifications.setNotificationChannelAsync).toHaveBeenCalledWith(
    request.trigger.channelId,
    expect.objectContaining({ importance: "low" }),
  );
});

test("an action does not open the app", async () => {
  const { action } = await showOngoingNotification();

  expect(action).toMatchObject({ buttonTitle: "Pause", options: { opensAppToForeground: false } });
});

test("a pressed action arrives with its line id", async () => {
  const { action, actionListener, emitResponse } = await showOngoingNotification();

  emitResponse({ actionIdentifier: action.identifier });

  expect(actionListener).toHaveBeenCalledWith({ command: "pause", lineId: "line1" });
});

test("a tap on the notification itself is not an action", async () => {
  const { actionListener, emitResponse } = await showOngoingNotification();

  emitResponse({ actionIdentifier: "expo.modules.notifications.actions.DEFAULT" });

  expect(actionListener).not.toHaveBeenCalled();
});

test("dismissing removes the ongoing notification by its identifier", async () => {
  const { service, request } = await showOngoingNotification();

  await service.dismissOngoing();

  expect(Notifications.dismissNotificationAsync).toHaveBeenCalledWith(request.identifier);
});

test("in the foreground an alert shows a banner and the ongoing notification does not", async () => {
  const { service, request } = await showOngoingNotification();
  await service.showAlert(TEXT);
  const [alertRequest] = Notifications.scheduleNotificationAsync.mock.lastCall;
  const [{ handleNotification }] = Notifications.setNotificationHandler.mock.lastCall;

  expect(await handleNotification({ request: alertRequest })).toMatchObject({
    shouldShowBanner: true,
  });
  expect(await handleNotification({ request })).toMatchObject({
    shouldShowBanner: false,
    shouldShowList: true,
  });
});

test("only Android registers the background action task", () => {
  createExpoNotificationService();

  expect(Notifications.registerTaskAsync).toHaveBeenCalledTimes(Platform.OS === "android" ? 1 : 0);
});

test("an update that a dismissal overtook is not shown", async () => {
  const { service, request } = await showOngoingNotification();
  const [{ handleNotification }] = Notifications.setNotificationHandler.mock.lastCall;

  await service.dismissOngoing();

  expect(await handleNotification({ request })).toMatchObject({ shouldShowList: false });
});
