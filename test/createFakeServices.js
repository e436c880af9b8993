import { createFakeArSession } from "./fakes/createFakeArSession";
import { createFakeAudioSource } from "./fakes/createFakeAudioSource";
import { createFakeBackupFiles } from "./fakes/createFakeBackupFiles";
import { createFakeCamera } from "./fakes/createFakeCamera";
import { createFakeContourDetector } from "./fakes/createFakeContourDetector";
import { createFakeFiles } from "./fakes/createFakeFiles";
import { createFakeImagePicker } from "./fakes/createFakeImagePicker";
import { createFakePermissions } from "./fakes/createFakePermissions";
import { createFakePrinter } from "./fakes/createFakePrinter";
import { createFakeRoomScanner } from "./fakes/createFakeRoomScanner";
import { createFakeSensorSource } from "./fakes/createFakeSensorSource";
import { createFakeStorage } from "./fakes/createFakeStorage";

/** Returns the services of a fresh install. `permissions` maps a kind to its initial status. */
export function createFakeServices({
  hasDepthScanner = true,
  permissions = {},
  measurementSystem = "metric",
  decimalSeparator = ".",
} = {}) {
  let idCount = 0;
  return {
    arSession: createFakeArSession({ hasDepthScanner }),
    audio: createFakeAudioSource(),
    backupFiles: createFakeBackupFiles(),
    camera: createFakeCamera(),
    clipboard: { copyText: jest.fn(async () => true) },
    contourDetector: createFakeContourDetector(),
    createId: () => `id-${++idCount}`,
    device: { hasCamera: async () => true, hasDepthScanner: async () => hasDepthScanner },
    files: createFakeFiles(),
    haptics: { playHaptic: jest.fn() },
    imagePicker: createFakeImagePicker(),
    keepAwake: { setKeepAwake: jest.fn() },
    locale: { getMeasurementSystem: () => measurementSystem, getDecimalSeparator: () => decimalSeparator },
    permissions: createFakePermissions(permissions),
    printer: createFakePrinter(),
    roomScanner: createFakeRoomScanner(),
    sensors: createFakeSensorSource(),
    sharing: { shareText: jest.fn(async () => {}), shareFile: jest.fn(async () => {}) },
    storage: createFakeStorage(),
    viewCapture: { captureView: jest.fn(async () => "file:///cache/rendered.jpg") },
  };
}
