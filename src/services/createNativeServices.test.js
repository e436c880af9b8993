import { render, screen } from "@testing-library/react-native";
import App from "../../App";
import { advanceTime } from "../../test/clock";
import { createNativeServices } from "./createNativeServices";

function mockEagerLoadFailure() {
  throw new Error("A tool's library was loaded before its tool opened");
}

jest.mock("@reactvision/react-viro", () => mockEagerLoadFailure());
jest.mock("@shopify/flash-list", () => mockEagerLoadFailure());
jest.mock("@shopify/react-native-skia", () => mockEagerLoadFailure());
jest.mock("@tarikjabiri/dxf", () => mockEagerLoadFailure());
jest.mock("expo-image-manipulator", () => mockEagerLoadFailure());
jest.mock("expo-print", () => mockEagerLoadFailure());
jest.mock("expo-roomplan", () => mockEagerLoadFailure());
jest.mock("fflate", () => mockEagerLoadFailure());
jest.mock("fft.js", () => mockEagerLoadFailure());
jest.mock("ml-matrix", () => mockEagerLoadFailure());
jest.mock("papaparse", () => mockEagerLoadFailure());
jest.mock("react-native-audio-api", () => mockEagerLoadFailure());

jest.mock("@react-native-async-storage/async-storage", () =>
  require("@react-native-async-storage/async-storage/jest/async-storage-mock"),
);
// Home needs VisionCamera's device list for the depth scanner badge.
jest.mock("react-native-vision-camera", () => ({
  VisionCamera: { createDeviceFactory: async () => ({ cameraDevices: [] }) },
}));

test("Home opens on the real adapters without loading a tool's library", async () => {
  render(<App services={createNativeServices()} />);
  await advanceTime(50);

  expect(screen.getByText("Needs depth scanner")).toBeOnTheScreen();
});
