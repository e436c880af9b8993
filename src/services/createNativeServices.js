import { randomUUID } from "expo-crypto";
import { createArSession } from "./ar/createArSession";
import { createCameraLock } from "./cameraLock";
import { clipboard } from "./clipboard";
import { device } from "./device";
import { files } from "./files";
import { haptics } from "./haptics";
import { keepAwake } from "./keepAwake";
import { locale } from "./locale";
import { permissions } from "./permissions";
import { sharing } from "./sharing";
import { storage } from "./storage";
import { viewCapture } from "./viewCapture";

/** Returns the iOS and Android adapters. */
export function createNativeServices() {
  const cameraLock = createCameraLock();
  return {
    arSession: createArSession({ cameraLock, device }),
    clipboard,
    createId: randomUUID,
    device,
    files,
    haptics,
    keepAwake,
    locale,
    permissions,
    sharing,
    storage,
    viewCapture,
  };
}
