import "react-native-gesture-handler/jestSetup";

jest.mock("react-native-keyboard-controller", () =>
  jest.requireActual("react-native-keyboard-controller/jest"),
);

// `renderRouter` installs fake timers. A store created under the previous test's would never notify.
beforeEach(() => void jest.useRealTimers());
