import "react-native-gesture-handler/jestSetup";

jest.mock("react-native-keyboard-controller", () =>
  jest.requireActual("react-native-keyboard-controller/jest"),
);

// `renderRouter` installs fake timers. A store created under the previous test's would never notify.
beforeEach(() => void jest.useRealTimers());

// With Node's Buffer defined, @exodus/bytes trusts Expo's UTF-8-only TextDecoder. A phone has no Buffer.
const nodeBuffer = globalThis.Buffer;
globalThis.Buffer = undefined;
jest.requireActual("@exodus/bytes/encoding-lite.js");
globalThis.Buffer = nodeBuffer;
