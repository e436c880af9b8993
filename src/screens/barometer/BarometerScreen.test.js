import { screen } from "@testing-library/react-native";
import { advanceTime } from "../../../test/clock";
import { createFakeServices } from "../../../test/createFakeServices";
import { readStoredRecords } from "../../../test/records";
import { enterText, openTool, pressButton, relaunchApp, selectOption, submitSaveSheet } from "../../../test/renderApp";
import { streamSensorValue } from "../../../test/sensorActions";
import { runBarometerFlow } from "../../../test/toolFlows/barometer";

const HOUR_MS = 3600000;

async function openBarometer(pressureHpa, services = createFakeServices()) {
  await openTool("Barometer", services);
  await streamSensorValue(services, "barometer", pressureHpa);
  return services;
}

test("adds inches of mercury in imperial", async () => {
  await runBarometerFlow(await openTool("Barometer", createFakeServices({ measurementSystem: "us" })));

  expect(screen.getByText("29.92 inHg")).toBeOnTheScreen();
});

test("reads an elevator ride as altitude and not as weather", async () => {
  const services = await openBarometer(1013.25);

  await streamSensorValue(services, "barometer", 1008.25);

  expect(screen.getByText("+41.7 m")).toBeOnTheScreen();
  expect(screen.getByText("Changeable · steady")).toBeOnTheScreen();
});

test("Set zero restarts the relative altitude", async () => {
  await streamSensorValue(await openBarometer(1013.25), "barometer", 1008.25);

  await pressButton("Set zero");

  expect(screen.getByText("0.0 m")).toBeOnTheScreen();
});

test("the trend continues from a visit before a relaunch", async () => {
  const services = await openBarometer(1012);
  await relaunchApp(services);
  jest.setSystemTime(Date.now() + 2 * HOUR_MS);

  services.sensors.setValue("barometer", 1010);
  await pressButton("Barometer");
  await advanceTime(1000);

  expect(screen.getByText("Changeable · falling")).toBeOnTheScreen();
  expect(screen.getByText("Change in 2 h")).toBeOnTheScreen();
  expect(screen.getByText("−2.0 hPa")).toBeOnTheScreen();
});

test("asks for the elevation in place of a condition below 950 hPa", async () => {
  await openBarometer(834.3);

  expect(screen.getByText("Set your elevation")).toBeOnTheScreen();
  expect(screen.queryByText(/Stormy/)).not.toBeOnTheScreen();
});

test("an elevation gives the condition at sea level", async () => {
  await openBarometer(834.3);

  await pressButton("Set your elevation");
  await enterText("Meters above sea level", "1,609");
  await pressButton("Set elevation");

  expect(screen.getByText("1013.2 hPa at sea level")).toBeOnTheScreen();
  expect(screen.getByText("Changeable · steady")).toBeOnTheScreen();
});

test("refuses an elevation that is not a number", async () => {
  await openBarometer(1013);

  await pressButton("Your elevation, Sea level");
  await enterText("Meters above sea level", "high");
  await pressButton("Set elevation");

  expect(screen.getByText("That isn't a number")).toBeOnTheScreen();
});

test("switches to the altitude chart", async () => {
  await openBarometer(1013);

  await selectOption("Altitude");

  expect(screen.getByLabelText("Chart of the relative altitude over the last minute")).toBeOnTheScreen();
});

test("says when the history cannot be stored", async () => {
  const services = createFakeServices();
  services.storage.writeItem = () => Promise.reject(new Error("database or disk is full"));

  await openBarometer(1013, services);

  expect(screen.getByText(/pressure history couldn't be saved/)).toBeOnTheScreen();
});

test("saves the pressure with a signed altitude", async () => {
  const services = await openBarometer(1008.25);
  await streamSensorValue(services, "barometer", 1013.25);

  await pressButton("Save");
  await submitSaveSheet();

  expect(readStoredRecords(services)[0].values).toEqual([
    { label: "Pressure", value: expect.closeTo(1013.25), unit: "hPa" },
    { label: "Relative altitude", value: expect.closeTo(-41.7, 1), unit: "m", isSigned: true },
  ]);
});
