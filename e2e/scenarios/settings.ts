const options = { path: "/settings", history: "empty" };

export const SCENARIOS = [
  { name: "settings", options },
  {
    name: "settings-end",
    options,
    prepare: ({ findControl, t }) => findControl(t("about.licenses")).scrollIntoViewIfNeeded(),
  },
  { name: "about", options: { ...options, path: "/about" } },
  { name: "licenses", options: { ...options, path: "/licenses" } },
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
