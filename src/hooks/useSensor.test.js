import { screen } from "@testing-library/react-native";
import { advanceTime, setAppState } from "../../test/clock";
import { createFakeServices } from "../../test/createFakeServices";
import { openTool, pressButton } from "../../test/renderApp";
import { streamSensorValue } from "../../test/sensorActions";
import { runBarometerFlow } from "../../test/toolFlows/barometer";
import { runLevelFlow } from "../../test/toolFlows/level";
import { runMetalDetectorFlow } from "../../test/toolFlows/metalDetector";

describe.each([
  ["Level", "accelerometer", runLevelFlow],
  ["Metal detector", "magnetometer", runMetalDetectorFlow],
  ["Barometer", "barometer", runBarometerFlow],
])("%s", (title, kind, runFlow) => {
  test("releases the sensor on Back", async () => {
    const services = await openTool(title);
    await runFlow(services);

    await pressButton("Back");

    expect(services.sensors.isSubscribed(kind)).toBe(false);
  });

  test("releases the sensor in the background", async () => {
    const { sensors } = await openTool(title);

    await setAppState("background");

    expect(sensors.isSubscribed(kind)).toBe(false);
  });

  test("reads again after a return to the foreground", async () => {
    const services = await openTool(title);
    await setAppState("background");

    await setAppState("active");
    await runFlow(services);

    expect(services.sensors.isSubscribed(kind)).toBe(true);
  });

  test("replaces the reading when the stream goes silent", async () => {
    const services = await openTool(title);
    await runFlow(services);

    services.sensors.setValue(kind, null);
    await advanceTime(6000);

    expect(screen.getByText("No signal from the sensor")).toBeOnTheScreen();
    expect(screen.queryByTestId("readout")).not.toBeOnTheScreen();
  });

  test("says when the device has no sensor", async () => {
    const services = createFakeServices();
    services.sensors.availability[kind] = false;

    await openTool(title, services);

    expect(screen.getByText("Not available on this device")).toBeOnTheScreen();
  });
});

describe("a silent stream", () => {
  async function silenceLevel() {
    const services = await openTool("Level");
    await runLevelFlow(services);
    services.sensors.setValue("accelerometer", null);
    await advanceTime(2000);
    return services;
  }

  test("recovers with the next sample", async () => {
    const services = await silenceLevel();

    await runLevelFlow(services);

    expect(screen.queryByText("No signal from the sensor")).not.toBeOnTheScreen();
  });

  test("is subscribed again on Retry", async () => {
    const { sensors } = await silenceLevel();
    jest.spyOn(sensors, "subscribe");

    await pressButton("Retry");

    expect(sensors.subscribe).toHaveBeenCalledTimes(1);
  });

  test("shows no stale reading during a retry", async () => {
    await silenceLevel();

    await pressButton("Retry");

    expect(screen.queryByTestId("readout")).not.toBeOnTheScreen();
  });
});

test("a light sensor that reports no change is not silent", async () => {
  const services = createFakeServices();
  services.sensors.availability.light = true;
  await openTool("Light meter", services);
  await streamSensorValue(services, "light", 810);

  services.sensors.setValue("light", null);
  await advanceTime(6000);

  expect(screen.getByTestId("readout")).toHaveTextContent(/810/);
});
