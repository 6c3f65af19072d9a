import { randomUUID } from "node:crypto";

import { createMemoryKeyValueStore } from "@/dev/fakes/memory-key-value-store";
import { createWidgetLinks } from "@/lib/system-surfaces/widget-links";

function createLinks(store = createMemoryKeyValueStore({ isDiskFull: false })) {
  return createWidgetLinks(store, randomUUID);
}

test.each(["start", "end"])("redeems its own %s link", async (command) => {
  const links = createLinks();

  expect(await links.redeemUrl(await links.buildUrl(command))).toBe(command);
});

test("redeems a link once when the system delivers it twice", async () => {
  const links = createLinks();
  const url = await links.buildUrl("start");

  expect(await Promise.all([links.redeemUrl(url), links.redeemUrl(url)])).toEqual(["start", null]);
});

test("redeems a link of an earlier process", async () => {
  const store = createMemoryKeyValueStore({ isDiskFull: false });
  const url = await createLinks(store).buildUrl("start");

  expect(await createLinks(store).redeemUrl(url)).toBe("start");
});

test("rejects a link that an earlier process redeemed", async () => {
  const store = createMemoryKeyValueStore({ isDiskFull: false });
  const url = await createLinks(store).buildUrl("start");
  await createLinks(store).redeemUrl(url);

  expect(await createLinks(store).redeemUrl(url)).toBeNull();
});

test.each([
  "metromio://start",
  "metromio:///?command=start",
  "metromio:///?command=start&token=",
  "metromio:///?command=start&token=null",
])("rejects %s", async (url) => {
  expect(await createLinks().redeemUrl(url)).toBeNull();
});

test("a rejected link leaves the widget's link valid", async () => {
  const links = createLinks();
  const url = await links.buildUrl("start");

  await links.redeemUrl("metromio:///?command=start&token=guess");

  expect(await links.redeemUrl(url)).toBe("start");
});
