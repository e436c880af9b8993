import { randomUUID } from "expo-crypto";
import { clipboard } from "../src/services/clipboard";
import { createContourDetector } from "../src/services/createContourDetector";
import { imagePicker } from "../src/services/imagePicker";
import { storage } from "../src/services/storage";
import { createSimulatedArSession } from "./ar/createSimulatedArSession";
import { createSimulatedAudioSource } from "./audio/createSimulatedAudioSource";
import { browserBackupFiles } from "./browser/browserBackupFiles";
import { browserPrinter } from "./browser/browserPrinter";
import { browserSharing } from "./browser/browserSharing";
import { browserViewCapture } from "./browser/browserViewCapture";
import { createBrowserFiles } from "./browser/createBrowserFiles";
import { createBrowserPermissions } from "./browser/createBrowserPermissions";
import { createScenarioStorage } from "./browser/createScenarioStorage";
import { createSimulatedCamera } from "./camera/createSimulatedCamera";
import { createSimulatedRoomScanner } from "./roomScanner/createSimulatedRoomScanner";
import { seedPressureHistory } from "./sampleData/seedPressureHistory";
import { seedSampleRecords } from "./sampleData/seedSampleRecords";
import { createSimulatedSensorSource } from "./sensors/createSimulatedSensorSource";

function createScenarioDetector(scenario) {
  const detector = createContourDetector();
  if (scenario.detector !== "failed") return detector;
  return { ...detector, detect: () => Promise.reject(new Error("Simulated image decoding error")) };
}

/** Returns stand-ins for the hardware and system services, configured by the URL query in `scenario`. */
export async function createDevServices(scenario) {
  const isDiskFull = scenario.storage === "full";
  const files = await createBrowserFiles({ isDiskFull });
  if (scenario.records === "sample") {
    await seedSampleRecords({ storage, files });
    await seedPressureHistory({ storage });
  }

  return {
    arSession: createSimulatedArSession(scenario),
    audio: createSimulatedAudioSource(scenario),
    backupFiles: browserBackupFiles,
    camera: createSimulatedCamera(scenario),
    clipboard,
    contourDetector: createScenarioDetector(scenario),
    createId: randomUUID,
    device: {
      hasCamera: async () => scenario.camera !== "missing",
      hasDepthScanner: async () => scenario.depthScanner !== "false",
    },
    files,
    haptics: { playHaptic: (eventName) => console.debug(`haptic: ${eventName}`) },
    imagePicker,
    keepAwake: { setKeepAwake: (isEnabled) => console.debug(`keepAwake: ${isEnabled}`) },
    locale: {
      getMeasurementSystem: () => (scenario.locale === "us" ? "us" : "metric"),
      getDecimalSeparator: () => (scenario.locale === "de" ? "," : "."),
    },
    permissions: createBrowserPermissions(scenario),
    printer: browserPrinter,
    roomScanner: createSimulatedRoomScanner(scenario),
    sensors: createSimulatedSensorSource(scenario),
    sharing: browserSharing,
    storage: createScenarioStorage(scenario),
    viewCapture: browserViewCapture,
  };
}
