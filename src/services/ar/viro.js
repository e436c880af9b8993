import { waitForDelay } from "../../utils/timing";

const SUPPORT_CHECK_ATTEMPT_COUNT = 10;
const SUPPORT_CHECK_INTERVAL_MS = 300;

/** Viro's modules are evaluated on first use, which keeps them out of the app's startup. */
export function loadViro() {
  return require("@reactvision/react-viro");
}

/** Resolves to whether the device supports AR, and rejects if that stays unknown. */
export async function isArSupported(remainingAttemptCount = SUPPORT_CHECK_ATTEMPT_COUNT) {
  try {
    const { isARSupported } = await loadViro().isARSupportedOnDevice();
    return Boolean(isARSupported);
  } catch (error) {
    // Android rejects for every answer but SUPPORTED.
    if (error.message === "UNSUPPORTED") return false;
    if (error.message !== "TRANSIENT" || remainingAttemptCount <= 1) throw error;
    await waitForDelay(SUPPORT_CHECK_INTERVAL_MS);
    return isArSupported(remainingAttemptCount - 1);
  }
}
