import { waitForDelay } from "../utils/timing";

// Viro, RoomPlan and VisionCamera release the device asynchronously after their view unmounts.
const RELEASE_DELAY_MS = 500;

/** Returns the mutex that lets one library own the camera at a time. */
export function createCameraLock() {
  let lastRelease = Promise.resolve();

  return {
    /** Resolves, once the camera is free, to the function that releases it. Release after the view unmounts. */
    async acquireCamera() {
      const previousRelease = lastRelease;
      let releaseCamera;
      lastRelease = new Promise((resolve) => {
        releaseCamera = resolve;
      }).then(() => waitForDelay(RELEASE_DELAY_MS));
      await previousRelease;
      return releaseCamera;
    },
  };
}
