import type { UptimeClock } from "@/lib/services/uptime-clock";
import { requireSystemModule } from "@/modules/metromio-system";

/** `performance.now()` does not serve, because it stops while an Android phone sleeps. */
export function createNativeUptimeClock(): UptimeClock {
  const systemModule = requireSystemModule();
  return { getUptimeMs: () => systemModule.getUptimeMs() };
}
