jest.mock("react-native-safe-area-context", () => require("react-native-safe-area-context/jest/mock").default);
jest.mock("@gorhom/bottom-sheet", () => ({ __esModule: true, ...require("@gorhom/bottom-sheet/mock") }));
jest.mock("../global.css", () => ({}));
require("@shopify/react-native-skia/jestSetup");
require("react-native-reanimated").setUpTests();
// NativeWind skips this registration when NODE_ENV is "test"; phones always run it.
require("react-native-css-interop/dist/runtime/components");

// The test renderer has no layout pass. These sizes give FlashList a phone viewport and 64 pt rows.
jest.mock("@shopify/flash-list/dist/recyclerview/utils/measureLayout", () => ({
  ...jest.requireActual("@shopify/flash-list/dist/recyclerview/utils/measureLayout"),
  measureParentSize: () => ({ x: 0, y: 0, width: 390, height: 844 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 390, height: 0 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 390, height: 64 }),
}));

// React's development build captures a stack for each element, and Jest's limit of 100 frames makes that slow.
Error.stackTraceLimit = 10;
