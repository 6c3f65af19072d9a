import { getBatteryLevelAsync } from "expo-battery";

import type { BatteryMonitor } from "@/lib/services/battery-monitor";

export function createExpoBatteryMonitor(): BatteryMonitor {
  return {
    async getLevelPercent() {
      const level = await getBatteryLevelAsync();
      return level < 0 ? null : Math.round(level * 100);
    },
  };
}
