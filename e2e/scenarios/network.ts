import { expect } from "@playwright/test";

import { storeRandomNetwork } from "@/dev/simulation/random-network";
import { openTuesday } from "@/e2e/scenarios/today";
import { invalidateHistory } from "@/lib/store/history-api";

const STREET_MAP_ON = { streetMapOn: true, streetMapConsented: true };
export const EMPTY_NETWORK = { path: "/network", history: "empty" };

const LONG_NAMES = [
  "Our flat above the old bicycle repair shop",
  "The International Institute of Cartography and Transit Maps",
  "Donaudampfschifffahrtsgesellschaftskapitän",
  "Saint Bartholomew’s Hospital",
  "Grandma and Grandpa’s allotment 🌻",
  "Центральная городская библиотека",
  "上海虹桥国际机场二号航站楼",
  "A",
];
export const URDU_NAMES =
  "گھر,دفتر,انارکلی بازار,بادشاہی مسجد,اسکول,کتب خانہ,ریلوے اسٹیشن,نانی کا گھر,ہسپتال,باغ".split(
    ",",
  );

/** Replays the statements of `storeRandomNetwork` on the database in the page. */
export async function showRandomNetwork({ page, app }, options) {
  const statements = [];
  await storeRandomNetwork({ runStatement: (...statement) => statements.push(statement) }, options);
  await page.evaluate(
    async ([statementsJson, action]) => {
      const { database, store } = await window.devSession.runtimeLoader.loadRuntime();
      await database.runTransaction(async (transaction) => {
        for (const statement of JSON.parse(statementsJson))
          await transaction.runStatement(...statement);
      });
      store.dispatch(action);
    },
    [JSON.stringify(statements), invalidateHistory()],
  );
  await expect(app.getByTestId("map-label").first()).toBeVisible();
}

export const findLabel = ({ app }, name) =>
  app.getByTestId("map-viewport").getByText(name, { exact: true });

/** Labels take no pointer events; the viewport's gesture finds what is under the pointer. */
export const tapLabel = (preview, name) => findLabel(preview, name).click({ force: true });

const showStreetMap = (preview) => preview.pressControl("streetMap.title", "radio");

function defineRandomScenario(name, networkOptions, prepareFurther) {
  return {
    name,
    options: EMPTY_NETWORK,
    async prepare(preview) {
      await showRandomNetwork(preview, networkOptions);
      await prepareFurther?.(preview);
    },
  };
}

export const SCENARIOS = [
  { name: "network", options: { path: "/network" } },
  { name: "network-empty", options: EMPTY_NETWORK },
  defineRandomScenario("network-one-place", { seed: 1, placeCount: 1 }),
  defineRandomScenario("network-two-places", { seed: 1, placeCount: 2 }),
  defineRandomScenario("network-30-places", { seed: 9, placeCount: 30 }),
  defineRandomScenario("network-2000-places", { seed: 1, placeCount: 2000 }),
  defineRandomScenario("network-zoomed", { seed: 1, placeCount: 200 }, async ({ app, t }) => {
    await app.getByTestId("map-viewport").dblclick();
    await app.getByTestId("map-viewport").dblclick();
    await expect(app.getByText(t("network.zoomHint"))).toBeHidden();
  }),
  defineRandomScenario("network-two-cities", { seed: 5, placeCount: 14, cityCount: 2 }),
  defineRandomScenario("network-long-names", { seed: 3, placeCount: 9, names: LONG_NAMES }),
  defineRandomScenario("network-urdu-names", { seed: 4, placeCount: 11, names: URDU_NAMES }),
  defineRandomScenario("network-rename", { seed: 4, placeCount: 12 }, async (preview) => {
    await tapLabel(preview, "Home");
    await expect(preview.app.getByRole("dialog")).toBeVisible();
  }),
  defineRandomScenario("network-consent", { seed: 4, placeCount: 12 }, showStreetMap),
  { name: "network-places", options: { path: "/places" } },
  {
    name: "network-street-map",
    options: { path: "/network", settings: STREET_MAP_ON },
    prepare: showStreetMap,
  },
  {
    name: "network-street-map-offline",
    options: { path: "/network", settings: STREET_MAP_ON, online: false },
    prepare: showStreetMap,
  },
  {
    name: "trip-street-map",
    options: { settings: STREET_MAP_ON },
    async prepare(preview) {
      await openTuesday(preview);
      await preview.pressControl("mode.vehicle");
    },
  },
];
