import { screen } from "@testing-library/react-native";
import { addFloorPoints } from "../measureActions";
import { openTool, pressButton } from "../renderApp";

test("with two points, Done is disabled with its hint", async () => {
  const services = await openTool("Area");
  await addFloorPoints(services, [
    [0, -1],
    [1, -1],
  ]);

  await pressButton("Done");

  expect(screen.getByRole("button", { name: "Done" })).toBeDisabled();
  expect(screen.getByText("Add at least 3 points")).toBeOnTheScreen();
});
