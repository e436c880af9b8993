import { Platform } from "react-native";
import { device } from "./device";
import { permissions } from "./permissions";

const mockVisionCamera = {
  createDeviceFactory: async () => ({ cameraDevices: [{ type: "lidar-depth", position: "back" }] }),
};

jest.mock("react-native-vision-camera", () => ({ VisionCamera: mockVisionCamera }));
jest.mock("expo-sensors", () => ({ DeviceMotion: { getPermissionsAsync: async () => ({ status: "denied" }) } }));

test.each([
  ["not-determined", "undetermined"],
  ["authorized", "granted"],
  ["denied", "denied"],
  ["restricted", "denied"],
])("maps the camera status %s to %s", async (nativeStatus, expected) => {
  mockVisionCamera.cameraPermissionStatus = nativeStatus;

  expect(await permissions.getStatus("camera")).toBe(expected);
});

test("the barometer follows Motion & Fitness on iOS and has no prompt on Android", async () => {
  expect(await permissions.getStatus("barometer")).toBe(Platform.select({ ios: "denied", android: "notRequired" }));
});

test("a depth camera counts as a depth scanner only on iOS", async () => {
  expect(await device.hasDepthScanner()).toBe(Platform.select({ ios: true, android: false }));
});
