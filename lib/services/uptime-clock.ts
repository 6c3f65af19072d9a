export interface UptimeClock {
  /** Returns the time since the device booted, sleep included. Setting the date does not change it. */
  getUptimeMs(): number;
}
