import * as ExpoHaptics from "expo-haptics";

import { createExpoHaptics } from "@/lib/device/expo-haptics";

jest.mock("expo-haptics", () => ({
  ...jest.requireActual("expo-haptics"),
  impactAsync: jest.fn(async () => undefined),
  notificationAsync: jest.fn(async () => undefined),
  selectionAsync: jest.fn(async () => undefined),
}));

test.each([
  { feedback: "selection", functionName: "selectionAsync", expectedArguments: [] },
  { feedback: "impact", functionName: "impactAsync", expectedArguments: ["medium"] },
  { feedback: "success", functionName: "notificationAsync", expectedArguments: ["success"] },
])("plays $feedback with $functionName", ({ feedback, functionName, expectedArguments }) => {
  createExpoHaptics().playFeedback(feedback);

  expect(ExpoHaptics[functionName]).toHaveBeenCalledWith(...expectedArguments);
});
