import { act, fireEvent, screen } from "@testing-library/react-native";
import { State } from "react-native-gesture-handler";
import { fireGestureHandler, getByGestureTestId } from "react-native-gesture-handler/jest-utils";

import { flushUpdates } from "@/tests/support/render-app";
import {
  createRuntimeFixture,
  offsetFromOrigin,
  ORIGIN,
  stayFor,
  travelTo,
} from "@/tests/support/runtime-fixture";
import { VIEWPORT_SIZE } from "@/tests/support/schematic-fixture";

const SETTLE_MS = 600;

export const STREET_MAP_ON = { streetMapOn: true, streetMapConsented: true };

/** A history with one line today: a walk from Home to a stay at Bakery, and a bike ride back. */
export async function createBakeryFixture(options) {
  const fixture = await createRuntimeFixture(options);
  await fixture.storePlace(ORIGIN, { name: "Home", category: "home" });
  await fixture.storePlace(offsetFromOrigin(1200), { id: "bakery", name: "Bakery" });
  await fixture.storeLine(
    "2027-01-08T07:00",
    travelTo("walk", 1200),
    stayFor(20),
    travelTo("bike", 0),
  );
  return fixture;
}

/** Gives the map its size, because the test renderer computes no layout. */
export async function measureMap() {
  fireEvent(screen.getByTestId("measured-area"), "layout", {
    nativeEvent: { layout: VIEWPORT_SIZE },
  });
  await flushUpdates();
}

export function listMapLabels() {
  return screen.queryAllByTestId("map-label").map((label) => label.props.children);
}

export function getLabelCenter(name) {
  let element = screen.getAllByTestId("map-label").find((label) => label.props.children === name);
  while (!element.props.center) element = element.parent;
  return element.props.center;
}

async function performGesture(testId, events) {
  act(() => fireGestureHandler(getByGestureTestId(testId), events));
  await flushUpdates(SETTLE_MS);
  await flushUpdates(SETTLE_MS);
}

export const tapLabel = (name) =>
  performGesture("map-tap", [{ state: State.ACTIVE, ...getLabelCenter(name) }]);

export const doubleTapMap = (point) =>
  performGesture("map-double-tap", [{ state: State.ACTIVE, ...point }]);

export const panMap = (translationX) =>
  performGesture("map-pan", [
    { state: State.BEGAN, translationX: 0 },
    { state: State.ACTIVE, translationX: 0 },
    { state: State.ACTIVE, translationX },
    { state: State.END, translationX, velocityX: 0, velocityY: 0 },
  ]);

export const pinchMap = (scale, { x: focalX, y: focalY }) =>
  performGesture("map-pinch", [
    { state: State.BEGAN, scale: 1 },
    { state: State.ACTIVE, scale: 1 },
    { state: State.ACTIVE, scale, focalX, focalY },
  ]);
