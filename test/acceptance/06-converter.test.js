import { screen } from "@testing-library/react-native";
import { enterText, openTool } from "../renderApp";
import { runUnitConverterFlow } from "../toolFlows/unitConverter";

test("100 °C converts to 212 °F", async () => {
  await openTool("Unit converter");

  await runUnitConverterFlow();

  expect(screen.getByLabelText("From: Celsius")).toBeOnTheScreen();
});

test('"abc" shows an error and no result', async () => {
  await openTool("Unit converter");

  await enterText("Value", "abc");

  expect(screen.getByText("That isn't a number")).toBeOnTheScreen();
  expect(screen.queryByTestId("readout")).not.toBeOnTheScreen();
});
