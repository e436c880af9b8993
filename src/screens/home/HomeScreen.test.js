import { screen } from "@testing-library/react-native";
import { createFakeServices } from "../../../test/createFakeServices";
import { dispatchEvent, enterText, performAccessibilityAction, relaunchApp, renderApp } from "../../../test/renderApp";

const listLabels = (elements) => elements.map(({ props }) => props.accessibilityLabel ?? props["aria-label"]);
const listFavorites = () => listLabels(screen.queryAllByLabelText(/, favorite$/));

async function pinTools(titles) {
  for (const title of titles) await dispatchEvent(screen.getByLabelText(title), "longPress");
}

test("a keyword finds its tool", async () => {
  await renderApp();

  await enterText("Search 18 tools", " Noise");

  expect(listLabels(screen.getAllByTestId("tool-tile"))).toEqual(["Decibel meter"]);
});

test("a search without a match says so", async () => {
  await renderApp();

  await enterText("Search 18 tools", "xyz");

  expect(screen.getByText("No tools found")).toBeOnTheScreen();
});

test("a long-pressed tool is a favorite after a relaunch", async () => {
  const services = await renderApp();

  await pinTools(["Level"]);
  await relaunchApp(services);

  expect(listFavorites()).toEqual(["Level, favorite"]);
});

test("a second long press unpins the tool", async () => {
  await renderApp();

  await pinTools(["Level", "Level"]);

  expect(screen.queryByText("Favorites")).not.toBeOnTheScreen();
});

test("an accessibility action reorders the favorites", async () => {
  const services = await renderApp();
  await pinTools(["Level", "Area"]);

  await performAccessibilityAction(screen.getByLabelText("Area, favorite"), "moveEarlier");
  await relaunchApp(services);

  expect(listFavorites()).toEqual(["Area, favorite", "Level, favorite"]);
});

test("Home does not wait for the records to load", async () => {
  const services = createFakeServices();
  services.storage.listKeys = () => new Promise(() => {});

  await renderApp(services);

  expect(screen.getByLabelText("Distance")).toBeOnTheScreen();
});
