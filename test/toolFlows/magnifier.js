import { screen } from "@testing-library/react-native";
import { pressButton } from "../renderApp";

export async function runMagnifierFlow() {
  await pressButton("Freeze");
  expect(screen.getByRole("img", { name: "Frozen image" })).toBeOnTheScreen();
}
