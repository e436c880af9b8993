import { screen } from "@testing-library/react-native";
import { pressButton } from "../renderApp";

export async function runRoomScannerFlow() {
  await pressButton("Finish");

  expect(screen.getByLabelText("Floor area 19.04 m²")).toBeOnTheScreen();
}
