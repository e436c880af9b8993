import { openSettings } from "expo-linking";
import { Platform } from "react-native";

/**
 * @typedef {"camera" | "microphone" | "motion" | "barometer"} PermissionKind
 * @typedef {"granted" | "undetermined" | "denied" | "notRequired"} PermissionStatus
 *   "notRequired" means that the operating system has no prompt for the kind.
 */

const STATUS_BY_VISION_CAMERA_STATUS = {
  authorized: "granted",
  "not-determined": "undetermined",
  denied: "denied",
  restricted: "denied",
};

const loadVisionCamera = () => require("react-native-vision-camera").VisionCamera;
const loadDeviceMotion = () => require("expo-sensors").DeviceMotion;

const CAMERA_PERMISSION = {
  getStatus: async () => STATUS_BY_VISION_CAMERA_STATUS[loadVisionCamera().cameraPermissionStatus],
  requestAccess: () => loadVisionCamera().requestCameraPermission(),
};

// react-native-audio-api reports "Undetermined" after a permanent denial on Android; VisionCamera does not.
const MICROPHONE_PERMISSION = {
  getStatus: async () => STATUS_BY_VISION_CAMERA_STATUS[loadVisionCamera().microphonePermissionStatus],
  requestAccess: () => loadVisionCamera().requestMicrophonePermission(),
};

// The iOS barometer needs Motion & Fitness, which only DeviceMotion reports. Barometer's own calls always grant.
const MOTION_AND_FITNESS_PERMISSION = {
  getStatus: async () => (await loadDeviceMotion().getPermissionsAsync()).status,
  requestAccess: async () => (await loadDeviceMotion().requestPermissionsAsync()).granted,
};

const UNPROMPTED_PERMISSION = { getStatus: async () => "notRequired", requestAccess: async () => true };

const PERMISSIONS = {
  camera: CAMERA_PERMISSION,
  microphone: MICROPHONE_PERMISSION,
  motion: UNPROMPTED_PERMISSION,
  barometer: Platform.OS === "ios" ? MOTION_AND_FITNESS_PERMISSION : UNPROMPTED_PERMISSION,
};

export const permissions = {
  /** Resolves to the PermissionStatus of `kind`, without a prompt. */
  getStatus: (kind) => PERMISSIONS[kind].getStatus(),
  /** Shows the system prompt for `kind`, and resolves to whether access was granted. */
  requestAccess: (kind) => PERMISSIONS[kind].requestAccess(),
  openSettings: () => openSettings(),
};
