import { screen } from "@testing-library/react-native";
import { advanceTime } from "../clock";
import { createEdgeGravity } from "../gravity";
import { openTool, pressButton, relaunchApp } from "../renderApp";
import { streamSensorValue } from "../sensorActions";
import { runLevelFlow } from "../toolFlows/level";

async function setZeroOnTable() {
  const services = await openTool("Level");
  await runLevelFlow(services);
  await pressButton("Set zero");
  await advanceTime(100);
  return services;
}

test("Set zero makes a flat table read 0.0°", async () => {
  await setZeroOnTable();

  expect(screen.getByTestId("readout")).toHaveTextContent("0.0°");
});

test("the zero persists on both axes after a relaunch", async () => {
  const services = await setZeroOnTable();

  await relaunchApp(services);
  await pressButton("Level");
  await advanceTime(500);

  expect(screen.getByTestId("readout")).toHaveTextContent("0.0°");
  expect(screen.getByLabelText("Left–right 0.0 °")).toBeOnTheScreen();
  expect(screen.getByLabelText("Front–back 0.0 °")).toBeOnTheScreen();
});

test("a surface zero leaves edge mode unchanged", async () => {
  const services = await setZeroOnTable();

  await streamSensorValue(services, "accelerometer", createEdgeGravity(3));

  expect(screen.getByTestId("readout")).toHaveTextContent("3.0°");
});
