export interface TimeOfDay {
  /** From 0 to 23. */
  hour: number;
  minute: number;
}

const MINUTES_PER_DAY = 24 * 60;

/** `time` is `HH:mm`, as in a stored reminder. */
export function parseTimeOfDay(time: string): TimeOfDay {
  const [hour, minute] = time.split(":").map(Number);
  return { hour, minute };
}

export function serializeTimeOfDay({ hour, minute }: TimeOfDay): string {
  return [hour, minute].map((value) => String(value).padStart(2, "0")).join(":");
}

/** Wraps around midnight. */
export function shiftTimeOfDay({ hour, minute }: TimeOfDay, minuteCount: number): TimeOfDay {
  const minuteOfDay = (hour * 60 + minute + minuteCount + MINUTES_PER_DAY) % MINUTES_PER_DAY;
  return { hour: Math.floor(minuteOfDay / 60), minute: minuteOfDay % 60 };
}
