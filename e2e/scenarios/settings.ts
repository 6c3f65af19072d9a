const options = { path: "/settings", history: "empty" };

export const SCENARIOS = [
  { name: "settings", options },
  {
    name: "settings-language",
    options,
    prepare: ({ pressControl }) => pressControl("settings.language"),
  },
  {
    name: "settings-time-limit",
    options,
    prepare: ({ pressControl }) => pressControl("settings.autoStop.time"),
  },
];
