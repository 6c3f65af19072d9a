import type { DeviceLocale, SystemSettings } from "@/lib/services/system-settings";

export interface FakeSystemSettings extends SystemSettings {
  state: { locale: DeviceLocale; openedPage: "app" | "location" | "battery" | null };
}

export function createFakeSystemSettings(): FakeSystemSettings {
  const state: FakeSystemSettings["state"] = {
    locale: {
      languageTags: ["en-GB"],
      regionCode: "GB",
      timeZone: null,
      usesMiles: false,
      uses24HourClock: true,
      firstWeekday: 1,
    },
    openedPage: null,
  };

  async function openPage(page: typeof state.openedPage): Promise<void> {
    state.openedPage = page;
  }

  return {
    state,
    getLocale: () => ({ ...state.locale }),
    applyTheme: () => undefined,
    applyDirection: () => undefined,
    openAppSettings: () => openPage("app"),
    openLocationSettings: () => openPage("location"),
    openBatterySettings: () => openPage("battery"),
  };
}
