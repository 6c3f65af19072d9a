import { setImmediate as flushPromises } from "node:timers/promises";

import * as QuickActions from "expo-quick-actions";
import { Linking } from "react-native";

import { createNativeSystemSurfaces } from "@/lib/device/native-system-surfaces.ios";
import { recordingWidget } from "@/modules/metromio-system/recording-widget";

let mockInitialAction;
jest.mock("@react-native-async-storage/async-storage", () =>
  jest.requireActual("@react-native-async-storage/async-storage/jest/async-storage-mock"),
);
jest.mock("expo-quick-actions", () => ({
  __esModule: true,
  addListener: jest.fn(),
  get initial() {
    return mockInitialAction;
  },
}));
jest.mock("@/modules/metromio-system", () => ({
  requireSystemModule: () => ({
    getUptimeMs: () => 5000,
    generateToken: jest.requireActual("node:crypto").randomUUID,
  }),
}));
jest.mock("@/modules/metromio-system/recording-widget", () => ({
  recordingWidget: { updateSnapshot: jest.fn() },
}));

const START_TAP = { command: "start", uptimeMs: 5000 };

async function launchApp({ state = "idle", initialUrl = null, initialAction } = {}) {
  mockInitialAction = initialAction;
  jest.spyOn(Linking, "getInitialURL").mockResolvedValue(initialUrl);
  jest.spyOn(Linking, "addEventListener");
  const surfaces = createNativeSystemSurfaces();
  const taps = [];
  void surfaces.showContent({ state, direction: "ltr", labels: {} });
  surfaces.setTapListener((tap) => taps.push(tap));
  await flushPromises();
  return taps;
}

const getWidgetUrl = () => recordingWidget.updateSnapshot.mock.lastCall[0].commandUrl;

async function openUrl(url) {
  const [, emitUrlEvent] = Linking.addEventListener.mock.lastCall;
  emitUrlEvent({ url });
  await flushPromises();
}

test("a plain launch delivers no tap", async () => {
  expect(await launchApp()).toEqual([]);
});

test.each([
  ["idle", "start"],
  ["recording", "end"],
  ["paused", "end"],
])("the widget in state %s delivers command %s", async (state, command) => {
  const taps = await launchApp({ state });

  await openUrl(getWidgetUrl());

  expect(taps).toEqual([{ command, uptimeMs: 5000 }]);
});

test("the widget delivers its tap from a cold start", async () => {
  await launchApp();

  expect(await launchApp({ initialUrl: getWidgetUrl() })).toEqual([START_TAP]);
});

test("the widget works again after a tap that changed no state", async () => {
  const taps = await launchApp();

  await openUrl(getWidgetUrl());
  await openUrl(getWidgetUrl());

  expect(taps).toEqual([START_TAP, START_TAP]);
});

test("a link without the token delivers no tap", async () => {
  const taps = await launchApp();

  await openUrl("metromio:///?command=start&token=guess");

  expect(taps).toEqual([]);
});

test("the shortcut delivers its tap from a cold start", async () => {
  expect(await launchApp({ initialAction: { id: "start-line" } })).toEqual([START_TAP]);
});

test("the shortcut delivers its tap to a running app", async () => {
  const taps = await launchApp();

  const [emitAction] = QuickActions.addListener.mock.lastCall;
  emitAction({ id: "start-line" });

  expect(taps).toEqual([START_TAP]);
});
