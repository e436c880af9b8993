import { randomUUID } from "expo-crypto";
import { createArSession } from "./ar/createArSession";
import { createAudioSource } from "./audio/createAudioSource";
import { backupFiles } from "./backupFiles";
import { createCamera } from "./camera/createCamera";
import { createCameraLock } from "./cameraLock";
import { clipboard } from "./clipboard";
import { createContourDetector } from "./createContourDetector";
import { device } from "./device";
import { files } from "./files";
import { haptics } from "./haptics";
import { imagePicker } from "./imagePicker";
import { keepAwake } from "./keepAwake";
import { locale } from "./locale";
import { permissions } from "./permissions";
import { printer } from "./printer";
import { createRoomScanner } from "./roomScanner/createRoomScanner";
import { createSensorSource } from "./sensors/createSensorSource";
import { sharing } from "./sharing";
import { storage } from "./storage";
import { viewCapture } from "./viewCapture";

/** Returns the iOS and Android adapters. */
export function createNativeServices() {
  const cameraLock = createCameraLock();
  return {
    arSession: createArSession({ cameraLock, device }),
    audio: createAudioSource(),
    backupFiles,
    camera: createCamera({ cameraLock }),
    clipboard,
    contourDetector: createContourDetector(),
    createId: randomUUID,
    device,
    files,
    haptics,
    imagePicker,
    keepAwake,
    locale,
    permissions,
    printer,
    roomScanner: createRoomScanner({ cameraLock, device }),
    sensors: createSensorSource(),
    sharing,
    storage,
    viewCapture,
  };
}
