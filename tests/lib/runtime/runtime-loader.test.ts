import { launchRuntime } from "@/lib/runtime/runtime-loader";
import { suppressErrorLog } from "@/tests/support/recording-fixture";
import { createTestDevice } from "@/tests/support/runtime-fixture";

suppressErrorLog();

test("every caller gets the same runtime", async () => {
  const { loadRuntime } = launchRuntime(await createTestDevice());

  expect(await loadRuntime()).toBe(await loadRuntime());
});

test("a failed launch can be retried", async () => {
  const device = await createTestDevice();
  jest
    .spyOn(device.sqlDatabase, "executeScript")
    .mockRejectedValueOnce(new Error("unable to open database file"));
  const { loadRuntime } = launchRuntime(device);

  await expect(loadRuntime()).rejects.toThrow("unable to open");
  await expect(loadRuntime()).resolves.toHaveProperty("recorder");
});
