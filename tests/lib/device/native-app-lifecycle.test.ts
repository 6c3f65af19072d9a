import { AppState } from "react-native";

import { createNativeAppLifecycle } from "@/lib/device/native-app-lifecycle";

test.each([
  { status: "active", expectedState: "active" },
  { status: "background", expectedState: "background" },
  { status: "unknown", expectedState: "inactive" },
])("reports the status $status as $expectedState", ({ status, expectedState }) => {
  const listener = jest.fn();
  createNativeAppLifecycle().subscribeToState(listener);

  AppState.addEventListener.mock.lastCall[1](status);

  expect(listener).toHaveBeenCalledWith(expectedState);
});
