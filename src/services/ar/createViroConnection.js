import { File, Paths } from "expo-file-system";
import { PixelRatio } from "react-native";
import { resolveWithTimeout } from "../../utils/timing";
import { convertToFileUri } from "../fileUri";
import { createIntrinsicsEstimator } from "./createIntrinsicsEstimator";
import { convertToPoint, selectHit } from "./selectHit";

const REQUEST_TIMEOUT_MS = 250;
const SCREENSHOT_TIMEOUT_MS = 3000;

/** Viro's promises can reject or stay pending forever. Both resolve to null here. */
function settleRequest(promise, timeoutMs = REQUEST_TIMEOUT_MS) {
  return resolveWithTimeout(
    promise.catch(() => null),
    timeoutMs,
    null,
  );
}

/** Holds the state of one mounted Viro view: it receives the view's events and sends requests to it. */
export function createViroConnection({ isDepthEnabled, isTracking, onTrackingUpdate, onPose }) {
  let scene = null;
  let sceneNavigator = null;
  let viewCenter = null;
  let pose = null;
  let cameraHitTest = { results: [], timestampMs: 0 };
  let intrinsicsEstimator = createIntrinsicsEstimator();

  const isReady = () => scene !== null && pose !== null && isTracking();

  /** Viro takes integer physical pixels. */
  function requestHitResults({ x, y }) {
    const [xPx, yPx] = [x, y].map((valuePt) => Math.round(valuePt * PixelRatio.get()));
    return settleRequest(scene.performARHitTestWithPoint(xPx, yPx));
  }

  async function hitTest(x, y) {
    if (!isReady()) return null;
    return selectHit((await requestHitResults({ x, y })) ?? [], pose.position);
  }

  async function pollCenterHit() {
    if (!isReady() || !viewCenter) return null;
    const [results] = await Promise.all([
      requestHitResults(viewCenter),
      settleRequest(intrinsicsEstimator.refineEstimate(sceneNavigator, () => pose)),
    ]);
    // onCameraARHitTest fires only while the camera moves quickly, so it is just a fallback for a lost request.
    const isFallbackFresh = Date.now() - cameraHitTest.timestampMs <= REQUEST_TIMEOUT_MS;
    return selectHit(results ?? (isFallbackFresh ? cameraHitTest.results : []), pose.position);
  }

  async function captureSnapshot() {
    if (!scene) return null;
    const request = sceneNavigator.takeScreenshot(`snapshot-${Date.now()}`, false);
    const result = await settleRequest(request, SCREENSHOT_TIMEOUT_MS);
    if (!result?.success) return null;

    // Android writes the screenshot to a directory that the system never purges. `move` updates `file.uri`.
    const file = new File(convertToFileUri(result.url));
    await settleRequest(file.move(Paths.cache), SCREENSHOT_TIMEOUT_MS);
    return file.uri;
  }

  return {
    isDepthEnabled,
    hitTest,
    pollCenterHit,
    captureSnapshot,
    handleTrackingUpdate: onTrackingUpdate,

    attachScene(mountedScene, arSceneNavigator) {
      scene = mountedScene;
      sceneNavigator = arSceneNavigator;
    },

    handleLayout({ nativeEvent: { layout } }) {
      viewCenter = { x: layout.width / 2, y: layout.height / 2 };
      intrinsicsEstimator = createIntrinsicsEstimator();
    },

    handleCameraTransform({ position, forward, up }) {
      if (!isTracking()) return;
      pose = { position: convertToPoint(position), forward: convertToPoint(forward), up: convertToPoint(up) };
      const intrinsics = intrinsicsEstimator.getIntrinsics();
      if (intrinsics) onPose({ ...pose, ...intrinsics });
    },

    handleCameraHitTest({ hitTestResults }) {
      cameraHitTest = { results: hitTestResults ?? [], timestampMs: Date.now() };
    },
  };
}
