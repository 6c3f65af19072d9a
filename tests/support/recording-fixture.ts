import { createRuntimeFixture } from "@/tests/support/runtime-fixture";

/** A runtime fixture with a line that has just started. */
export async function createRecordingFixture(options) {
  const fixture = await createRuntimeFixture(options);
  await fixture.runtime.recorder.startLine();
  return Object.assign(fixture, {
    recorder: fixture.runtime.recorder,
    readLine: async () =>
      (await fixture.queryRows("SELECT * FROM lines ORDER BY startedAt")).at(-1),
    getRecordingState: () => fixture.runtime.store.getState().recording,
  });
}

/** Waits for the promises that are already pending. */
export function flushPromises() {
  return new Promise((resolve) => setImmediate(resolve));
}

/** Silences `logError` in the enclosing block, for tests that cause a failure on purpose. */
export function suppressErrorLog() {
  let warnSpy;
  beforeEach(() => {
    warnSpy = jest.spyOn(console, "warn").mockImplementation();
  });
  afterEach(() => warnSpy.mockRestore());
}
