import { Appearance, I18nManager, Platform } from "react-native";

import { createNativeSystemSettings } from "@/lib/device/native-system-settings";

jest.mock("expo-localization", () => ({
  getLocales: () => [
    { languageTag: "es-US", regionCode: "US", measurementSystem: "us" },
    { languageTag: "en-US" },
  ],
  getCalendars: () => [{ timeZone: "America/Denver", uses24hourClock: false, firstWeekday: 1 }],
}));

test("reads the device locale, with Sunday as weekday 0", () => {
  expect(createNativeSystemSettings().getLocale()).toEqual({
    languageTags: ["es-US", "en-US"],
    regionCode: "US",
    timeZone: "America/Denver",
    usesMiles: true,
    uses24HourClock: false,
    firstWeekday: 0,
  });
});

test("the system theme clears the native override", () => {
  const setColorScheme = jest.spyOn(Appearance, "setColorScheme").mockImplementation();

  createNativeSystemSettings().applyTheme("system");

  expect(setColorScheme).toHaveBeenCalledWith("unspecified");
});

test("a left-to-right language overrides a right-to-left device", () => {
  const allowRtl = jest.spyOn(I18nManager, "allowRTL");

  createNativeSystemSettings().applyDirection("ltr");

  expect(allowRtl).toHaveBeenCalledWith(false);
});

test("only Android offers battery settings", () => {
  expect(createNativeSystemSettings().openBatterySettings !== null).toBe(Platform.OS === "android");
});
