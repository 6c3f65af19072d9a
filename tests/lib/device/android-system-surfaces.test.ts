import { createNativeSystemSurfaces } from "@/lib/device/native-system-surfaces.android";

const mockSystemModule = {
  addListener: jest.fn(),
  showContent: jest.fn(),
  takePendingTap: jest.fn(() => null),
};
jest.mock("@/modules/metromio-system", () => ({ requireSystemModule: () => mockSystemModule }));

const TAP = { command: "start", uptimeMs: 5000 };

test("passes the state, the direction and the labels", async () => {
  const labels = { paused: "متوقف مؤقتًا" };

  await createNativeSystemSurfaces().showContent({ state: "paused", direction: "rtl", labels });

  expect(mockSystemModule.showContent).toHaveBeenCalledWith("paused", true, labels);
});

test("delivers the tap that launched the process", () => {
  const listener = jest.fn();
  mockSystemModule.takePendingTap.mockReturnValueOnce(TAP);

  createNativeSystemSurfaces().setTapListener(listener);

  expect(listener.mock.calls).toEqual([[TAP]]);
});

test("delivers a later tap once, even if its event repeats", () => {
  const listener = jest.fn();
  createNativeSystemSurfaces().setTapListener(listener);
  const [, emitTapEvent] = mockSystemModule.addListener.mock.lastCall;

  mockSystemModule.takePendingTap.mockReturnValueOnce(TAP);
  emitTapEvent();
  emitTapEvent();

  expect(listener.mock.calls).toEqual([[TAP]]);
});
