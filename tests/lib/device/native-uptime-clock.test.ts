import { createNativeUptimeClock } from "@/lib/device/native-uptime-clock";

const mockSystemModule = { getUptimeMs: jest.fn() };
jest.mock("@/modules/metromio-system", () => ({ requireSystemModule: () => mockSystemModule }));

test("reads the native clock on every call", () => {
  mockSystemModule.getUptimeMs.mockReturnValueOnce(1000).mockReturnValueOnce(31_000);
  const { getUptimeMs } = createNativeUptimeClock();

  expect([getUptimeMs(), getUptimeMs()]).toEqual([1000, 31_000]);
});
