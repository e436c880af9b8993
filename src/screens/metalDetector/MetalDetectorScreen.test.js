import { screen } from "@testing-library/react-native";
import { advanceTime } from "../../../test/clock";
import { readStoredRecords } from "../../../test/records";
import { openTool, pressButton, relaunchApp, submitSaveSheet } from "../../../test/renderApp";
import { streamMagneticField } from "../../../test/sensorActions";
import { runMetalDetectorFlow } from "../../../test/toolFlows/metalDetector";

async function openMetalDetector() {
  const services = await openTool("Metal detector");
  await runMetalDetectorFlow(services);
  services.haptics.playHaptic.mockClear();
  return services;
}

test("shows an alert for a field more than 20 µT above the baseline", async () => {
  await streamMagneticField(await openMetalDetector(), 75);

  expect(screen.getByText("Metal detected")).toBeOnTheScreen();
});

test("vibrates once for one alert", async () => {
  const services = await openMetalDetector();

  await streamMagneticField(services, 75);

  expect(services.haptics.playHaptic.mock.calls).toEqual([["warning"]]);
});

test("does not vibrate again within a second", async () => {
  const services = await openMetalDetector();

  for (const fieldUT of [75, 50, 75]) {
    services.sensors.setValue("magnetometer", { x: fieldUT, y: 0, z: 0 });
    await advanceTime(250);
  }

  expect(services.haptics.playHaptic).toHaveBeenCalledTimes(1);
});

test("does not vibrate with the switch off", async () => {
  const services = await openMetalDetector();
  await pressButton("Vibrate on metal", "switch");

  await streamMagneticField(services, 75);

  expect(services.haptics.playHaptic).not.toHaveBeenCalled();
});

test("Calibrate clears an alert", async () => {
  await streamMagneticField(await openMetalDetector(), 180);

  await pressButton("Calibrate");
  await advanceTime(100);

  expect(screen.getByText("No metal nearby")).toBeOnTheScreen();
});

test("the calibrated baseline persists after a relaunch", async () => {
  const services = await openMetalDetector();
  await pressButton("Calibrate");

  services.sensors.setValue("magnetometer", null);
  await relaunchApp(services);
  await pressButton("Metal detector");
  await streamMagneticField(services, 55);

  expect(screen.getByLabelText("Baseline 50.0 µT")).toBeOnTheScreen();
});

test("saves the field with its trace", async () => {
  const services = await openMetalDetector();
  await streamMagneticField(services, 75);

  await pressButton("Save");
  await submitSaveSheet();

  const [{ values, session }] = readStoredRecords(services);
  expect(values[0]).toEqual({ label: "Field strength", value: 75, unit: "µT" });
  expect(session).toMatchObject({ min: 50, max: 75 });
});
