import { screen } from "@testing-library/react-native";
import { addFloorPoints } from "../measureActions";
import { openTool, pressButton, submitSaveSheet } from "../renderApp";

const TAPE_ENDS = [
  [0, -1],
  [0.6, -1.8],
];

test("two points 1.00 m apart read 1.00 m", async () => {
  const services = await openTool("Distance");

  await addFloorPoints(services, TAPE_ENDS);

  expect(screen.getByTestId("readout")).toHaveTextContent("1.00 m");
});

test("a saved distance appears in History under its name", async () => {
  const services = await openTool("Distance");
  await addFloorPoints(services, TAPE_ENDS);

  await pressButton("Save");
  await submitSaveSheet("Tape");
  await pressButton("Back");
  await pressButton("History");

  expect(screen.getByRole("button", { name: "Tape, 1.00 m" })).toBeOnTheScreen();
});
