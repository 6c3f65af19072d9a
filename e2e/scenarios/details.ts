import { openTuesday } from "@/e2e/scenarios/today";

const LONG_NAME = "The International Institute of Cartography and Transit Maps";

async function openDrive(preview) {
  await openTuesday(preview);
  await preview.pressControl("mode.vehicle");
}

async function typeLongName({ app, pressControl, t }) {
  await pressControl("place.unnamed");
  await app.getByRole("textbox", { name: t("place.name") }).fill(LONG_NAME);
}

export const SCENARIOS = [
  { name: "trip", prepare: openDrive },
  { name: "trip-missing", options: { path: "/trip/deleted", history: "empty" } },
  {
    name: "trip-suggestion",
    async prepare({ app, pressControl }) {
      await app.getByRole("button", { name: /^Thursday/ }).click();
      await pressControl("mode.walk");
      await pressControl("mode.run", "radio");
      await pressControl("common.back");
      await pressControl("mode.walk");
    },
  },
  {
    name: "today-hidden-trip",
    async prepare(preview) {
      await openDrive(preview);
      await preview.pressControl("trip.hide");
      await preview.pressControl("common.back");
    },
  },
  { name: "place", options: { path: "/place/gym" } },
  {
    name: "place-visit",
    async prepare(preview) {
      await openTuesday(preview);
      await preview.findControl("Print shop").click();
    },
  },
  {
    name: "place-unsaved",
    async prepare(preview) {
      await typeLongName(preview);
      await preview.pressControl("common.back");
    },
  },
  {
    name: "today-long-name",
    async prepare(preview) {
      await typeLongName(preview);
      await preview.pressControl("common.save");
    },
  },
];
