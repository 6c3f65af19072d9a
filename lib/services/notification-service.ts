import type { PermissionStatus } from "@/lib/services/location-provider";
import type { Unsubscribe } from "@/lib/services/subscription";

export const RECORDING_COMMANDS = ["pause", "resume", "end"] as const;
export type RecordingCommand = (typeof RECORDING_COMMANDS)[number];

export interface NotificationText {
  title: string;
  body: string;
  /** Name of the Android notification channel, shown in the system settings. */
  channelName: string;
}

export interface OngoingNotification extends NotificationText {
  lineId: string;
  actions: { command: RecordingCommand; label: string }[];
}

export interface NotificationAction {
  command: RecordingCommand;
  lineId: string;
}

export interface NotificationService {
  getPermission(): Promise<PermissionStatus>;
  requestPermission(): Promise<PermissionStatus>;
  /** Shows the silent recording notification, or replaces its content. */
  showOngoing(notification: OngoingNotification): Promise<void>;
  dismissOngoing(): Promise<void>;
  showAlert(notification: NotificationText): Promise<void>;
  /** One tap can be delivered twice, and after its line has ended. */
  subscribeToActions(listener: (action: NotificationAction) => Promise<void>): Unsubscribe;
}
