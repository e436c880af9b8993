import { screen } from "@testing-library/react-native";
import { pressButton } from "../renderApp";

export async function runObjectCounterFlow() {
  await pressButton("Take photo and count");

  expect(screen.getByTestId("readout")).toHaveTextContent("12 objects");
}
