import { expect, test } from "@playwright/test";

import {
  EMPTY_NETWORK,
  findLabel,
  showRandomNetwork,
  tapLabel,
  URDU_NAMES,
} from "@/e2e/scenarios/network";
import { openPreview } from "@/e2e/support/preview";
import { applySettings } from "@/e2e/support/scenarios";
import { LANGUAGE_CODES } from "@/lib/i18n/languages";

const MIXED_NAMES =
  "Дом,Школа,Рынок,Мамина дача,公司,图书馆,घर,बाज़ार,पुस्तकालय,अस्पताल,বাড়ি,বাজার,হাসপাতাল,المنزل,السوق,مستشفى,WWF HQ,Swimming,Café".split(
    ",",
  );

async function openNetwork(page, options = { seed: 4, placeCount: 12 }) {
  const preview = await openPreview(page, EMPTY_NETWORK);
  await showRandomNetwork(preview, options);
  return preview;
}

const getLabelX = async (preview, name) => (await findLabel(preview, name).boundingBox()).x;

/** Runs in the page. */
function listLabelFaults(labels) {
  return labels.flatMap((label, index) => {
    const box = label.getBoundingClientRect();
    const isTruncated =
      label.scrollWidth > label.clientWidth || label.scrollHeight > 1.4 * label.clientHeight;
    const isOverlapping = labels
      .slice(index + 1)
      .map((other) => other.getBoundingClientRect())
      .some(
        ({ left, right, top, bottom }) =>
          left < box.right && box.left < right && top < box.bottom - 1 && box.top < bottom - 1,
      );
    return isTruncated || isOverlapping
      ? [{ text: label.textContent, isTruncated, isOverlapping }]
      : [];
  });
}

test("tapping a station renames it", async ({ page }) => {
  const preview = await openNetwork(page);

  await tapLabel(preview, "Market");
  await preview.app.getByRole("textbox", { name: "Name" }).fill("Deli");
  await preview.pressControl("common.save");

  await expect(findLabel(preview, "Deli")).toBeVisible();
});

test("a drag moves the map, and the fit button moves it back", async ({ page }) => {
  const preview = await openNetwork(page);
  const { x, y } = await findLabel(preview, "Home").boundingBox();

  await page.mouse.move(x, y);
  await page.mouse.down();
  await page.mouse.move(x + 80, y, { steps: 8 });
  await page.mouse.up();
  await expect.poll(() => getLabelX(preview, "Home")).toBeGreaterThan(x + 50);
  await preview.pressControl("network.fitMap");

  await expect.poll(() => getLabelX(preview, "Home")).toBeCloseTo(x, 0);
});

test("a double tap zooms in and draws the labels at their natural size", async ({ page }) => {
  const preview = await openNetwork(page);
  const label = findLabel(preview, "Home");
  const { x, y } = await label.boundingBox();

  await page.mouse.dblclick(x, y + 60);

  await expect.poll(async () => (await label.boundingBox()).y).toBeLessThan(y - 40);
  await expect
    .poll(() =>
      label.evaluate((element) => element.getBoundingClientRect().height / element.offsetHeight),
    )
    .toBeCloseTo(1, 2);
});

test("the map does not mirror in Arabic", async ({ page }) => {
  const preview = await openNetwork(page);
  const getOffset = async () =>
    (await getLabelX(preview, "Cinema")) - (await getLabelX(preview, "Market"));
  const englishOffset = await getOffset();

  await applySettings(page, { language: "ar" });

  expect((await getOffset()) / englishOffset).toBeCloseTo(1, 0);
});

for (const [description, names] of [
  ["mixed scripts", MIXED_NAMES],
  ["Urdu", URDU_NAMES],
]) {
  test(`rendered names in ${description} fit their estimated bounds in every language`, async ({
    page,
  }) => {
    const { app } = await openNetwork(page, { seed: 6, placeCount: names.length + 1, names });

    for (const language of LANGUAGE_CODES) {
      await applySettings(page, { language });
      expect
        .soft(await app.getByTestId("map-label").evaluateAll(listLabelFaults), language)
        .toEqual([]);
    }
  });
}
