import { screen } from "@testing-library/react-native";
import { advanceTime } from "../renderApp";

export async function runColorPickerFlow({ camera }) {
  camera.setColor({ red: 196, green: 85, blue: 59 });
  await advanceTime(400);
  expect(screen.getByText("#C4553B")).toBeOnTheScreen();
}
