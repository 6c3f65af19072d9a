/** The system's list of recent apps, which shows a snapshot of each. */
export interface AppSwitcher {
  /** On Android it also blocks screenshots, and lasts only as long as the current activity. */
  hideSnapshot(): Promise<void>;
  showSnapshot(): Promise<void>;
}
