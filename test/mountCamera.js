import { render, screen } from "@testing-library/react-native";
import { createCamera } from "../src/services/camera/createCamera";
import { createCameraLock } from "../src/services/cameraLock";
import { advanceTime } from "./clock";
import { emitCameraEvent } from "./mocks/mockVisionCamera";

/** Mounts the View, which has yet to receive VisionCamera's start event. */
export async function mountCamera(initialProps, cameraLock = createCameraLock()) {
  const camera = createCamera({ cameraLock });
  const onStateChange = jest.fn();
  const samples = [];
  const readings = [];
  camera.onColorSample((sample) => samples.push(sample));
  camera.onExposureReading((reading) => readings.push(reading));
  const createView = (props) => (
    <camera.View
      zoom={1}
      isTorchOn={false}
      isStabilized={false}
      onStateChange={onStateChange}
      {...initialProps}
      {...props}
    />
  );
  render(createView());
  await advanceTime(0);
  return {
    camera,
    samples,
    readings,
    getState: () => onStateChange.mock.lastCall[0],
    setProps: (props) => screen.rerender(createView(props)),
  };
}

export async function startCamera(props, cameraLock) {
  const mounted = await mountCamera(props, cameraLock);
  await emitCameraEvent("onStarted");
  return mounted;
}
