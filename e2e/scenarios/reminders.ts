import { MAX_REMINDER_COUNT } from "@/lib/settings/settings-schema";

const options = { path: "/settings", history: "empty" };
const reminders = [
  { time: "07:45", days: [1, 2, 3, 4, 5] },
  { time: "10:00", days: [0, 1, 3, 4, 5, 6] },
  { time: "17:30", days: [0, 1, 2, 3, 4, 5, 6] },
];
const fullList = Array.from({ length: MAX_REMINDER_COUNT }, (_, index) => ({
  time: `1${index}:15`,
  days: [index % 7],
}));

function scrollToEnd({ app, t }) {
  return app.getByText(t("common.appName"), { exact: true }).last().scrollIntoViewIfNeeded();
}

export const SCENARIOS = [
  { name: "reminders-empty", options, prepare: scrollToEnd },
  {
    name: "reminders-notifications-off",
    options: { ...options, notifications: "blocked", settings: { reminders } },
    prepare: scrollToEnd,
  },
  {
    name: "reminders-full",
    options: { ...options, settings: { reminders: fullList } },
    prepare: scrollToEnd,
  },
  { name: "reminders-add", options, prepare: ({ pressControl }) => pressControl("reminders.add") },
  {
    name: "reminders-edit-12-hour",
    options: { ...options, settings: { reminders, clock: "h12" } },
    async prepare({ app, pressControl }) {
      await app.getByRole("button", { name: /7:45|৭:৪৫/ }).click();
      await pressControl("reminders.time.minute", "tab");
    },
  },
];
