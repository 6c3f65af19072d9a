import { yieldAfterTimeSlice } from "@/lib/files/event-loop";

beforeAll(() => jest.useFakeTimers());

async function startTimeSlice() {
  jest.advanceTimersByTime(1000);
  await Promise.all([yieldAfterTimeSlice(), jest.runAllTimersAsync()]);
}

test.each([
  [5, 0],
  [25, 1],
])("after %d ms of work, waits for %d timers", async (elapsedMs, expectedTimerCount) => {
  await startTimeSlice();
  jest.advanceTimersByTime(elapsedMs);

  void yieldAfterTimeSlice();

  expect(jest.getTimerCount()).toBe(expectedTimerCount);
});
