import fs from "node:fs";
import path from "node:path";

import { expect, test } from "@playwright/test";

import { openPreview } from "@/e2e/support/preview";

const IDLE_MS = 500;

/** The URL pattern of every screen in app/, such as "/trip/[id]". */
const ROUTES = fs
  .readdirSync(path.join(__dirname, "../app"), { recursive: true })
  .map((fileName) => `/${fileName.replaceAll(path.sep, "/")}`)
  .filter((fileName) => fileName.endsWith(".tsx") && !/\/(_layout|\+native-intent)/.test(fileName))
  .map((fileName) => fileName.replace(/\/\([^)]+\)/g, "").replace(/(index)?\.tsx$/, ""));

/** Opens the routes that take parameters. */
const ROUTE_OPENERS = {
  "/place/[id]": (page) => openPreview(page, { path: "/place/gym" }),
  async "/trip/[id]"(page) {
    const preview = await openPreview(page);
    await preview.pressControl("mode.train");
    await expect(preview.findControl(preview.t("trip.route"), "img")).toBeVisible();
  },
};

async function openRoute(page, route) {
  if (route in ROUTE_OPENERS) return ROUTE_OPENERS[route](page);
  expect(route, "A route with parameters needs an entry in ROUTE_OPENERS").not.toContain("[");
  await openPreview(page, { path: route });
}

for (const route of ROUTES) {
  test(`${route} sends no request with the street map off`, async ({ page, baseURL }) => {
    const externalUrls = [];
    await page.route(
      (url) => url.origin !== baseURL,
      (interception) => {
        externalUrls.push(interception.request().url());
        return interception.abort();
      },
    );
    await page.routeWebSocket(/./, (socket) => externalUrls.push(socket.url()));

    await openRoute(page, route);
    await expect(page.getByRole("progressbar", { name: "Loading" })).toBeHidden();
    await page.waitForTimeout(IDLE_MS);

    expect(externalUrls).toEqual([]);
    expect(await page.evaluate(() => window.devSession.device.tileSource.state.requestCount)).toBe(
      0,
    );
  });
}
