import { expect } from "@playwright/test";

import { createI18n } from "@/lib/i18n/create-i18n";

/** Friday, so that the sample week has a Tuesday with drives. */
const DEFAULT_OPTIONS = {
  history: "sample",
  now: "2027-01-08T13:12:00",
  speed: 0,
  language: "en",
  theme: "light",
};

/** Opens the dev entry with the URL options of dev/preview/url-options.ts, and returns a driver for it. */
export async function openPreview(page, { path = "/", settings = {}, ...options } = {}) {
  const urlOptions = { ...DEFAULT_OPTIONS, ...options, settings: JSON.stringify(settings) };
  await page.goto(`${path}?${new URLSearchParams(urlOptions)}`);
  return attachToPreview(page, urlOptions.language);
}

export async function attachToPreview(page, language = "en") {
  const app = page.getByTestId("app");
  const { t } = createI18n(language);
  await expect(app.getByRole("button").first()).toBeVisible();

  /** Finds a control by the beginning of its accessible name. */
  const findControl = (name, role = "button") =>
    app
      .getByRole(role, { name: new RegExp(`^${name.replace(/[.*+?^${}()|[\]\\]/g, "\\$&")}(,|$)`) })
      .first();

  return {
    page,
    app,
    t,
    panel: page.getByRole("complementary"),
    findControl,
    /** Presses the control labelled by a translation key. */
    pressControl: (key, role = "button") => findControl(t(key), role).click(),
    advanceMinutes: (minutes) =>
      page.evaluate(
        (durationMs) => window.devSession.simulator.advanceTime(durationMs),
        minutes * 60_000,
      ),
  };
}

export async function startLine({ pressControl, findControl, t }) {
  await pressControl("recording.command.start");
  await expect(findControl(t("recording.command.end"))).toBeVisible();
}
