import { activateKeepAwakeAsync, deactivateKeepAwake } from "expo-keep-awake";
import { createSerialQueue } from "../utils/createSerialQueue";

const KEEP_AWAKE_TAG = "handspan";
const enqueueTask = createSerialQueue();

async function applyKeepAwake(isEnabled) {
  // Viro disables the iOS idle timer and never restores it. Deactivating an active tag is what resets that timer.
  await activateKeepAwakeAsync(KEEP_AWAKE_TAG);
  if (!isEnabled) await deactivateKeepAwake(KEEP_AWAKE_TAG);
}

export const keepAwake = {
  /** Never rejects: Android rejects while the app has no activity, when there is no screen to keep awake. */
  setKeepAwake: (isEnabled) => Promise.allSettled([enqueueTask(() => applyKeepAwake(isEnabled))]),
};
