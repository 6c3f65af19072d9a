import { getBatteryLevelAsync } from "expo-battery";

import { createExpoBatteryMonitor } from "@/lib/device/expo-battery-monitor";

jest.mock("expo-battery", () => ({ getBatteryLevelAsync: jest.fn() }));

test.each([
  { level: 0.14999999, expectedPercent: 15 },
  { level: -1, expectedPercent: null },
])("reads the level $level as $expectedPercent", async ({ level, expectedPercent }) => {
  getBatteryLevelAsync.mockResolvedValue(level);

  expect(await createExpoBatteryMonitor().getLevelPercent()).toBe(expectedPercent);
});
