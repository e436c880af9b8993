import { act, screen } from "@testing-library/react-native";
import { createFakeServices } from "../../../test/createFakeServices";
import { readStoredRecords } from "../../../test/records";
import { advanceTime, openTool, pressButton, setAppState, submitSaveSheet } from "../../../test/renderApp";
import { runHeartRateFlow, streamFingertip } from "../../../test/toolFlows/heartRate";

async function startReading() {
  const services = await openTool("Heart rate");
  await streamFingertip(services, 3);
  expect(services.camera.isTorchOn()).toBe(true);
  return services;
}

async function completeReading() {
  const services = await openTool("Heart rate");
  await runHeartRateFlow(services);
  return services;
}

test("shows the medical notice with the result", async () => {
  await completeReading();

  expect(screen.getByText("This is not a medical device.")).toBeOnTheScreen();
});

test("saves the result", async () => {
  const services = await completeReading();

  await pressButton("Save");
  await submitSaveSheet();

  expect(readStoredRecords(services)[0].values).toEqual([
    { label: "Heart rate", value: expect.closeTo(72, 0), unit: "BPM" },
  ]);
});

test("New reading restarts the countdown", async () => {
  const services = await completeReading();

  await pressButton("New reading");
  await streamFingertip(services, 1);

  expect(screen.getByLabelText("15 seconds left")).toBeOnTheScreen();
});

test("refuses a red surface without a pulse", async () => {
  const { camera } = await openTool("Heart rate");

  camera.setColor({ red: 210, green: 30, blue: 15 });
  await advanceTime(16000);

  expect(screen.getByText("Couldn't read pulse; keep finger still")).toBeOnTheScreen();
});

test.each([
  ["Back", () => pressButton("Back")],
  ["Cancel", () => pressButton("Cancel")],
  ["entering the background", () => setAppState("background")],
  ["a result", () => advanceTime(13000)],
])("turns the torch off on %s", async (_, exitReading) => {
  const { camera } = await startReading();

  await exitReading();

  expect(camera.isTorchOn()).toBe(false);
});

test("turns the torch off after a minute without a finger", async () => {
  const { camera } = await openTool("Heart rate");

  await advanceTime(60000);

  expect(camera.isTorchOn()).toBe(false);
});

test("restarts the countdown after the background", async () => {
  const services = await startReading();

  await setAppState("background");
  await setAppState("active");
  await streamFingertip(services, 1);

  expect(screen.getByLabelText("15 seconds left")).toBeOnTheScreen();
});

test("Retry restarts the countdown after an interruption", async () => {
  const services = await startReading();
  await act(async () => services.camera.setBusy(true));
  services.camera.setBusy(false);

  await pressButton("Retry");
  await streamFingertip(services, 1);

  expect(screen.getByLabelText("15 seconds left")).toBeOnTheScreen();
});

test("locks the exposure once for a reading", async () => {
  const { camera } = await startReading();

  expect(camera.lockMetering).toHaveBeenCalledTimes(1);
});

test("asks for a lamp on a device without a flash", async () => {
  const services = createFakeServices();
  services.camera.setFeatures({ hasTorch: false });

  await openTool("Heart rate", services);

  expect(screen.getByText("There's no flash, so face the lens toward a lamp.")).toBeOnTheScreen();
});
