import { screen } from "@testing-library/react-native";
import { enterText, selectOption } from "../renderApp";

export async function runUnitConverterFlow() {
  await selectOption("Temperature");
  await enterText("Value", "100");

  expect(screen.getByTestId("readout")).toHaveTextContent("212 °F");
}
