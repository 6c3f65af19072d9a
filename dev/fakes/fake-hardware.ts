/** Conditions of the device that several fakes observe. */
export interface FakeHardware {
  batteryPercent: number | null;
  isDiskFull: boolean;
  isOnline: boolean;
}

export function assertDiskSpace(hardware: FakeHardware): void {
  if (hardware.isDiskFull) throw new Error("database or disk is full");
}
