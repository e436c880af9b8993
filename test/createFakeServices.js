import { createFakeArSession } from "./fakes/createFakeArSession";
import { createFakeFiles } from "./fakes/createFakeFiles";
import { createFakePermissions } from "./fakes/createFakePermissions";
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
    clipboard: { copyText: jest.fn(async () => true) },
    createId: () => `id-${++idCount}`,
    device: { hasCamera: async () => true, hasDepthScanner: async () => hasDepthScanner },
    files: createFakeFiles(),
    haptics: { playHaptic: jest.fn() },
    keepAwake: { setKeepAwake: jest.fn() },
    locale: { getMeasurementSystem: () => measurementSystem, getDecimalSeparator: () => decimalSeparator },
    permissions: createFakePermissions(permissions),
    sharing: { shareText: jest.fn(async () => {}), shareFile: jest.fn(async () => {}) },
    storage: createFakeStorage(),
    viewCapture: { captureView: jest.fn(async () => "file:///cache/rendered.jpg") },
  };
}
