const lockedOptions = { history: "empty", settings: { lockOn: true } };

export const SCENARIOS = [
  { name: "lock-retry", options: { ...lockedOptions, authentication: "failure" } },
  { name: "lock-screen-lock-removed", options: { ...lockedOptions, screenLock: false } },
  {
    name: "lock-screen-lock-required",
    options: { path: "/settings", history: "empty", screenLock: false },
    prepare: ({ pressControl }) => pressControl("appLock.title", "switch"),
  },
];
