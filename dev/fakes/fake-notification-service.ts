import type { PermissionStatus } from "@/lib/services/location-provider";
import type {
  NotificationAction,
  NotificationService,
  NotificationText,
  OngoingNotification,
  RecordingCommand,
} from "@/lib/services/notification-service";

import type { FakeProcess } from "@/dev/fakes/fake-process";

export interface FakeNotificationService extends NotificationService {
  state: {
    permission: PermissionStatus;
    /** What the user chooses in the permission prompt. */
    promptResponse: PermissionStatus;
    ongoing: OngoingNotification | null;
    alerts: NotificationText[];
  };
  /** Delivers the action twice, as Android does in the background. */
  emitAction(action: NotificationAction): Promise<void>;
  /** Presses a button of the ongoing notification. */
  pressAction(command: RecordingCommand): Promise<void>;
}

export function createFakeNotificationService(appProcess: FakeProcess): FakeNotificationService {
  const actionChannel = appProcess.createChannel<NotificationAction>();
  const state: FakeNotificationService["state"] = {
    permission: "granted",
    promptResponse: "granted",
    ongoing: null,
    alerts: [],
  };

  async function emitAction(action: NotificationAction): Promise<void> {
    await Promise.all([actionChannel.emit(action), actionChannel.emit(action)]);
  }

  return {
    state,
    emitAction,
    getPermission: async () => state.permission,
    subscribeToActions: actionChannel.subscribe,
    async requestPermission() {
      if (state.permission === "undetermined" || state.permission === "denied")
        state.permission = state.promptResponse;
      return state.permission;
    },
    async showOngoing(notification) {
      if (state.permission === "granted") state.ongoing = notification;
    },
    async dismissOngoing() {
      state.ongoing = null;
    },
    async showAlert(notification) {
      if (state.permission === "granted") state.alerts.push(notification);
    },
    async pressAction(command) {
      const { ongoing } = state;
      if (!ongoing?.actions.some((action) => action.command === command)) {
        throw new Error(`No ongoing notification offers command ${command}`);
      }
      await emitAction({ command, lineId: ongoing.lineId });
    },
  };
}
