import { AppState } from "react-native";

import { createSystemClock } from "@/lib/device/system-clock";

beforeEach(() => void jest.useFakeTimers());

test.each([
  { status: "active", expectedTickCount: 3 },
  { status: "background", expectedTickCount: 0 },
])(
  "ticks $expectedTickCount times in three seconds with status $status",
  ({ status, expectedTickCount }) => {
    AppState.currentState = status;
    const listener = jest.fn();
    createSystemClock().subscribeToTicks(listener);

    jest.advanceTimersByTime(3000);

    expect(listener).toHaveBeenCalledTimes(expectedTickCount);
  },
);
