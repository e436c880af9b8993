import { screen } from "@testing-library/react-native";
import { pressButton, renderApp } from "../renderApp";

test("a fresh install has 18 tiles", async () => {
  await renderApp();

  expect(screen.getAllByTestId("tool-tile")).toHaveLength(18);
});

test("a fresh install has four groups and no Favorites row", async () => {
  await renderApp();

  const headings = screen.getAllByRole("heading").map(({ props }) => props.children);

  expect(headings).toEqual(["Handspan", "Measurement", "Camera", "Sensor", "Utility"]);
});

test("History starts empty", async () => {
  await renderApp();

  await pressButton("History");

  expect(screen.getByText("No saved measurements yet")).toBeOnTheScreen();
});
