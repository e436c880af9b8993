import { act, screen } from "@testing-library/react-native";
import { createFakeServices } from "../../../test/createFakeServices";
import { readStoredRecords } from "../../../test/records";
import {
  advanceTime,
  openTool,
  pressButton,
  relaunchApp,
  selectOption,
  setAppState,
  submitSaveSheet,
} from "../../../test/renderApp";
import { runLightMeterFlow } from "../../../test/toolFlows/lightMeter";

const EXPOSURE_AT_3240_LX = { aperture: 1.8, exposureDurationS: 1 / 400, iso: 100, source: "live" };

async function openWithCamera() {
  const services = await openTool("Light meter");
  await runLightMeterFlow(services);
  return services;
}

async function openWithSensor(services = createFakeServices()) {
  services.sensors.availability.light = true;
  services.sensors.setValue("light", 1280);
  await openTool("Light meter", services);
  await advanceTime(600);
  return services;
}

async function streamExposure({ camera }, exposure) {
  camera.setExposure(exposure);
  await advanceTime(300);
}

async function raiseCalibration() {
  await pressButton("Calibration, 0.0 stops");
  await pressButton("Raise the reading");
  await pressButton("Close");
}

describe("with the camera", () => {
  test("shows the live difference from a held reading", async () => {
    const services = await openWithCamera();

    await pressButton("Hold");
    await streamExposure(services, EXPOSURE_AT_3240_LX);

    expect(screen.getByLabelText("Difference +2.0 stops")).toBeOnTheScreen();
  });

  test("saves the held reading and not the live one", async () => {
    const services = await openWithCamera();
    await pressButton("Hold");
    await streamExposure(services, EXPOSURE_AT_3240_LX);

    await pressButton("Save");
    await submitSaveSheet();

    expect(readStoredRecords(services)[0].values[0]).toMatchObject({ value: expect.closeTo(810), unit: "lx" });
  });

  test("keeps a held reading through an interruption", async () => {
    const services = await openWithCamera();
    await pressButton("Hold");
    await act(async () => services.camera.setBusy(true));
    services.camera.setBusy(false);

    await pressButton("Retry");
    await streamExposure(services, EXPOSURE_AT_3240_LX);

    expect(screen.getByTestId("readout")).toHaveTextContent("≈ 810");
  });

  test("clears the reading when the camera gives no exposure data", async () => {
    await streamExposure(await openWithCamera(), null);

    expect(screen.getByTestId("readout")).toHaveTextContent("—");
  });

  test("the calibration persists after a relaunch", async () => {
    const services = await openWithCamera();
    await raiseCalibration();

    await relaunchApp(services);
    await pressButton("Light meter");
    await advanceTime(300);

    expect(screen.getByTestId("readout")).toHaveTextContent("≈ 868");
  });

  test("resumes after the background", async () => {
    const services = await openWithCamera();

    await setAppState("background");
    await setAppState("active");
    await streamExposure(services, EXPOSURE_AT_3240_LX);

    expect(screen.getByTestId("readout")).toHaveTextContent("≈ 3,240");
  });

  test.each([
    ["on Back", () => pressButton("Back")],
    ["in the background", () => setAppState("background")],
  ])("stops the camera %s", async (_, leaveScreen) => {
    const { camera } = await openWithCamera();

    await leaveScreen();

    expect(camera.isRunning()).toBe(false);
  });

  test("offers Settings when the camera is denied", async () => {
    await openTool("Light meter", createFakeServices({ permissions: { camera: "denied" } }));

    expect(screen.getByLabelText("Open Settings")).toBeOnTheScreen();
  });
});

describe("with an ambient light sensor", () => {
  test("reads without the camera permission", async () => {
    await openWithSensor(createFakeServices({ permissions: { camera: "denied" } }));

    expect(screen.getByTestId("readout")).toHaveTextContent("≈ 1,280");
  });

  test("shows the shutter speed for the chosen aperture", async () => {
    await openWithSensor();

    await pressButton("Aperture, f/4");
    await selectOption("f/2");

    expect(screen.getByLabelText("Shutter 1/500 s")).toBeOnTheScreen();
  });

  test("releases the sensor on switching to the camera", async () => {
    const { sensors } = await openWithSensor();

    await pressButton("Use the camera");

    expect(sensors.isSubscribed("light")).toBe(false);
  });

  test("does not apply the sensor's calibration to the camera", async () => {
    const services = await openWithSensor();
    await raiseCalibration();

    await pressButton("Use the camera");
    await streamExposure(services, EXPOSURE_AT_3240_LX);

    expect(screen.getByTestId("readout")).toHaveTextContent("≈ 3,240");
  });
});
