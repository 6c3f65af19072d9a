import { act, fireEvent, screen } from "@testing-library/react-native";
import { renderRouter } from "expo-router/testing-library";

import { RuntimeProvider } from "@/components/root/runtime-provider";

/** Runs pending promises and timers, and the renders that they cause. */
export async function flushUpdates(durationMs = 50) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
  // A screen that the first pass mounted starts its queries only now.
  await act(() => jest.advanceTimersByTimeAsync(0));
}

/** Renders the real routes of app/ on the fixture's runtime. It switches Jest to fake timers. */
export async function renderApp(fixture, initialUrl = "/") {
  const { runtime } = fixture;
  const wrapper = ({ children }) => <RuntimeProvider runtime={runtime}>{children}</RuntimeProvider>;
  const result = renderRouter("./app", { initialUrl, wrapper });
  await flushUpdates();
  return result;
}

export async function pressControl(name, role = "button") {
  fireEvent.press(screen.getAllByRole(role, { name })[0]);
  await flushUpdates();
}

export async function enterText(label, text) {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await flushUpdates();
}

/** Runs an event of the fake phone while screens are mounted. */
export async function runDeviceEvent(emitEvent) {
  await act(async () => emitEvent());
  await flushUpdates();
}
