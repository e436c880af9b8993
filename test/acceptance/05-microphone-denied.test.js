import { screen } from "@testing-library/react-native";
import { createFakeServices } from "../createFakeServices";
import { advanceTime, openTool, pressButton, setAppState } from "../renderApp";
import { runDecibelMeterFlow } from "../toolFlows/decibelMeter";

function openDeniedMeter() {
  return openTool("Decibel meter", createFakeServices({ permissions: { microphone: "denied" } }));
}

test("a denied microphone gives the gate and no reading", async () => {
  const { audio } = await openDeniedMeter();

  await advanceTime(1000);

  expect(screen.getByText("Microphone access is off")).toBeOnTheScreen();
  expect(screen.queryByTestId("readout")).not.toBeOnTheScreen();
  expect(audio.start).not.toHaveBeenCalled();
});

test("the gate links to the system settings", async () => {
  const { permissions } = await openDeniedMeter();

  await pressButton("Open Settings");

  expect(permissions.openSettings).toHaveBeenCalledTimes(1);
});

test("the meter starts on return from granting access in the system settings", async () => {
  const services = await openDeniedMeter();

  await setAppState("background");
  services.permissions.statuses.microphone = "granted";
  await setAppState("active");
  await runDecibelMeterFlow(services);

  expect(services.audio.isRunning()).toBe(true);
});
