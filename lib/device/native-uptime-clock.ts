import type { UptimeClock } from "@/lib/services/uptime-clock";
import { requireSystemModule } from "@/modules/metromio-system";

/** Native, because `performance.now()` stops while an Android phone sleeps. */
export function createNativeUptimeClock(): UptimeClock {
  const systemModule = requireSystemModule();
  return { getUptimeMs: () => systemModule.getUptimeMs() };
}
