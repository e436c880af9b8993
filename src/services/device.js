import { Platform } from "react-native";

let cameraDevicesPromise = null;

/** Device discovery opens no camera and needs no permission. */
function listCameraDevices() {
  const { VisionCamera } = require("react-native-vision-camera");
  cameraDevicesPromise ??= VisionCamera.createDeviceFactory().then(
    (factory) => factory.cameraDevices,
    (error) => {
      cameraDevicesPromise = null;
      throw error;
    },
  );
  return cameraDevicesPromise;
}

/** Hardware checks that several tools share. */
export const device = {
  async hasCamera() {
    return (await listCameraDevices()).some(({ position }) => position === "back");
  },

  /** Only iOS LiDAR counts: ARCore normally derives depth from motion, and Android has no room scanner. */
  async hasDepthScanner() {
    return Platform.OS === "ios" && (await listCameraDevices()).some(({ type }) => type === "lidar-depth");
  },
};
