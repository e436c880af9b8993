import { randomUUID } from "expo-crypto";
import { clipboard } from "../src/services/clipboard";
import { storage } from "../src/services/storage";
import { createSimulatedArSession } from "./ar/createSimulatedArSession";
import { createBrowserFiles } from "./browser/createBrowserFiles";
import { browserSharing } from "./browser/browserSharing";
import { browserViewCapture } from "./browser/browserViewCapture";
import { createBrowserPermissions } from "./browser/createBrowserPermissions";

const fullStorage = {
  ...storage,
  writeItem: () => Promise.reject(new Error("database or disk is full (code 13 SQLITE_FULL)")),
};

/** Returns stand-ins for the hardware and system services, configured by the URL query in `scenario`. */
export async function createDevServices(scenario) {
  const isDiskFull = scenario.storage === "full";

  return {
    arSession: createSimulatedArSession(scenario),
    clipboard,
    createId: randomUUID,
    device: {
      hasCamera: async () => scenario.camera !== "missing",
      hasDepthScanner: async () => scenario.depthScanner !== "false",
    },
    files: await createBrowserFiles({ isDiskFull }),
    haptics: { playHaptic: (eventName) => console.debug(`haptic: ${eventName}`) },
    keepAwake: { setKeepAwake: (isEnabled) => console.debug(`keepAwake: ${isEnabled}`) },
    locale: {
      getMeasurementSystem: () => (scenario.locale === "us" ? "us" : "metric"),
      getDecimalSeparator: () => (scenario.locale === "de" ? "," : "."),
    },
    permissions: createBrowserPermissions(scenario),
    sharing: browserSharing,
    storage: isDiskFull ? fullStorage : storage,
    viewCapture: browserViewCapture,
  };
}
