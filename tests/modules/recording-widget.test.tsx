import { runInNewContext } from "node:vm";

import { PALETTES } from "@/constants/palettes";
import { recordingWidget } from "@/modules/metromio-system/recording-widget";

jest.mock("@expo/ui/swift-ui", () => ({}));
jest.mock("expo-widgets", () => ({ createWidget: (_name, layoutSource) => ({ layoutSource }) }));

const PROPS = {
  state: "idle",
  command: "start",
  commandUrl: "metromio:///?command=start&token=secret",
  labels: { idle: "Not recording", paused: "Paused", start: "Start line", end: "End line" },
  palettes: PALETTES,
};

/** Evaluates the layout as the widget extension does, without the scope of its module. Returns the tree as JSON. */
function renderWidget(props, colorScheme = "light") {
  const createNode = (type, nodeProps) => ({ type, ...nodeProps });
  const viewNames = ["Capsule", "HStack", "Image", "Spacer", "Text", "VStack"];
  const renderLayout = runInNewContext(`(${recordingWidget.layoutSource})`, {
    ...jest.requireActual("@expo/ui/swift-ui/modifiers"),
    ...Object.fromEntries(viewNames.map((name) => [name, name])),
    _jsx: createNode,
    _jsxs: createNode,
  });
  return JSON.stringify(renderLayout(props, { colorScheme, widgetRenderingMode: "fullColor" }));
}

test.each([
  ["idle", "start", /Not recording.*Start line/],
  ["paused", "end", /Paused.*End line/],
])("shows state %s above command %s", (state, command, expectedText) => {
  expect(renderWidget({ ...PROPS, state, command })).toMatch(expectedText);
});

test("opens the command's URL", () => {
  expect(renderWidget(PROPS)).toContain(`{"$type":"widgetURL","url":"${PROPS.commandUrl}"}`);
});

test.each(["light", "dark"])("uses the %s palette", (colorScheme) => {
  expect(renderWidget(PROPS, colorScheme)).toContain(PALETTES[colorScheme].brand);
});

test("renders the system's placeholder, which has no props", () => {
  expect(renderWidget({})).toContain("containerBackground");
});
