import { act, fireEvent, render, screen } from "@testing-library/react-native";
import { File, Paths } from "expo-file-system";
import { PixelRatio } from "react-native";
import manifest from "../../../package.json";
import { advanceTime, setAppState } from "../../../test/clock";
import { createCameraLock } from "../cameraLock";
import { createArSession } from "./createArSession";

const mockViro = { sceneProps: null, hitTest: jest.fn(), checkSupport: jest.fn(), takeScreenshot: jest.fn() };

jest.mock("@reactvision/react-viro", () => require("../../../test/mocks/createViroMock").createViroMock(mockViro));

const PLANE_RESULT = { type: "ExistingPlaneUsingExtent", transform: { position: [0, 0, -2], rotation: [0, 0, 0] } };
const CAMERA_TRANSFORM = { position: [0, 0, 0], forward: [0, 0, -1], up: [0, 1, 0] };

async function startSession() {
  const cameraLock = createCameraLock();
  const session = createArSession({ cameraLock, device: { hasDepthScanner: async () => true } });
  const listeners = { onTrackingState: jest.fn(), onCenterHit: jest.fn(), onCameraPose: jest.fn() };
  Object.entries(listeners).forEach(([method, listener]) => session[method](listener));
  render(<session.View />);
  await act(() => session.start());
  fireEvent(screen.getByTestId("viro"), "layout", {
    nativeEvent: { layout: { width: 390, height: 845 } },
  });
  return { session, cameraLock, ...listeners };
}

async function startTracking() {
  const started = await startSession();
  mockViro.sceneProps.onTrackingUpdated(3, 1);
  mockViro.sceneProps.onCameraTransformUpdate(CAMERA_TRANSFORM);
  return started;
}

const getLastEvent = (listener) => listener.mock.lastCall[0];

beforeEach(() => {
  jest.spyOn(PixelRatio, "get").mockReturnValue(3);
  mockViro.hitTest.mockReset().mockResolvedValue([PLANE_RESULT]);
});

test("Viro is pinned to the last version without a usage ping", () => {
  expect(manifest.dependencies["@reactvision/react-viro"]).toBe("3.0.1");
});

test("mounts Viro without its cloud provider", async () => {
  await startSession();

  expect(screen.getByTestId("viro").props.provider).toBe("none");
});

test("polls the center in integer physical pixels", async () => {
  await startTracking();

  await advanceTime(70);

  expect(mockViro.hitTest).toHaveBeenCalledWith(585, 1268);
});

test("keeps polling after a request that never settles", async () => {
  mockViro.hitTest.mockReturnValueOnce(new Promise(() => {}));
  const { onCenterHit } = await startTracking();

  await advanceTime(350);

  expect(onCenterHit.mock.calls.map(([hit]) => hit?.z)).toEqual([undefined, -2]);
});

test("recovers the intrinsics in points", async () => {
  const { onCameraPose } = await startTracking();

  await advanceTime(70);
  mockViro.sceneProps.onCameraTransformUpdate(CAMERA_TRANSFORM);

  expect(getLastEvent(onCameraPose)).toMatchObject({ focalLengthPt: 600, principalPoint: { x: 195, y: 422 } });
});

test("reports Android's unavailable state with a reason as limited", async () => {
  const { onTrackingState } = await startTracking();

  mockViro.sceneProps.onTrackingUpdated(1, 4);
  await advanceTime(200);

  expect(getLastEvent(onTrackingState)).toMatchObject({ state: "limited", reason: "insufficientLight" });
});

test("hides a tracking loss shorter than 200 ms", async () => {
  const { onTrackingState } = await startTracking();
  onTrackingState.mockClear();

  mockViro.sceneProps.onTrackingUpdated(1, 2);
  await advanceTime(100);
  mockViro.sceneProps.onTrackingUpdated(3, 1);
  await advanceTime(500);

  expect(onTrackingState).not.toHaveBeenCalled();
});

test("a session that never starts times out after 15 s", async () => {
  const { onTrackingState } = await startSession();

  await advanceTime(15000);

  expect(getLastEvent(onTrackingState)).toMatchObject({ state: "unavailable", reason: "timeout" });
});

test("does not poll in the background", async () => {
  await startTracking();

  await setAppState("background");
  await advanceTime(500);

  expect(mockViro.hitTest).not.toHaveBeenCalled();
});

test("resumes from the background with a new session id", async () => {
  const { onTrackingState } = await startTracking();

  await setAppState("background");
  await setAppState("active");

  expect(getLastEvent(onTrackingState)).toEqual({ state: "normal", reason: null, sessionId: 1 });
});

test("stop unmounts Viro", async () => {
  const { session } = await startTracking();

  await act(() => session.stop());

  expect(screen.queryByTestId("viro")).not.toBeOnTheScreen();
});

test.each([
  [499, 0],
  [500, 1],
])("%d ms after stop, the next owner has acquired the camera %d times", async (delayMs, expectedCount) => {
  const { session, cameraLock } = await startTracking();
  const handleAcquire = jest.fn();
  cameraLock.acquireCamera().then(handleAcquire);

  await act(() => session.stop());
  await advanceTime(delayMs);

  expect(handleAcquire).toHaveBeenCalledTimes(expectedCount);
});

test("moves the screenshot at Viro's bare path into the cache", async () => {
  new File("file:///tmp/viro_media/snapshot.png").create({ intermediates: true });
  mockViro.takeScreenshot.mockResolvedValue({ success: true, url: "/tmp/viro_media/snapshot.png" });
  const { session } = await startTracking();

  expect(await session.captureSnapshot()).toBe(new File(Paths.cache, "snapshot.png").uri);
});

test("reads Android's UNSUPPORTED rejection as unsupported", async () => {
  mockViro.checkSupport.mockRejectedValueOnce(new Error("UNSUPPORTED"));

  expect(await createArSession({}).isSupported()).toBe(false);
});

test("repeats the support check after a TRANSIENT rejection", async () => {
  mockViro.checkSupport.mockRejectedValueOnce(new Error("TRANSIENT")).mockResolvedValueOnce({ isARSupported: true });

  const supportCheck = createArSession({}).isSupported();
  await advanceTime(300);

  expect(await supportCheck).toBe(true);
});
