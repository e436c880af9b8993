import { screen } from "@testing-library/react-native";
import { createFakeServices } from "../createFakeServices";
import { openProject, pressRow } from "../historyActions";
import { addFloorPoints, typeLength } from "../measureActions";
import { enterText, openTool, pressButton, selectOption, submitSaveSheet } from "../renderApp";

const TRACED_CORNERS = [
  [0, -1],
  [2, -1.05],
  [2.02, -2.5],
  [0.03, -2.46],
];

const LIVING_ROOM = { name: "Living", length: `15'6"`, width: `12'4"`, openingCount: 2 };
const BEDROOM = { name: "Bedroom", length: `11'9"`, width: `10'6"`, openingCount: 1 };
const OFFICE = { name: "Office", length: "10", width: `9'3"`, openingCount: 1 };

async function saveRoom(services, { name, length, width }, newProjectName) {
  await addFloorPoints(services, TRACED_CORNERS);
  await pressButton("Done");
  await typeLength("length", length);
  await typeLength("width", width);
  await pressButton("Save");
  if (newProjectName) {
    await selectOption("New");
    await enterText("Project name", newProjectName);
  }
  await submitSaveSheet(name);
  await pressButton("Clear");
}

/** Accepts the offered sizes: an 8′ ceiling, 3′ × 6′8″ doors and 3′ × 4′ windows. */
async function setUpRoom({ name, openingCount }) {
  await pressButton(new RegExp(`^${name}, .*No ceiling height`));
  await pressRow("Add ceiling height");
  await pressButton("Save");
  for (let index = 0; index < openingCount; index++) {
    await pressButton("Add a door");
    await pressButton("Add a window");
  }
  await pressButton("Back");
}

test("three taped rooms add up to a quote on a phone without a depth scanner", async () => {
  const services = await openTool("Area", createFakeServices({ hasDepthScanner: false, measurementSystem: "us" }));

  await saveRoom(services, LIVING_ROOM, "Maple Street");
  await saveRoom(services, BEDROOM);
  await saveRoom(services, OFFICE);
  await pressButton("Back");
  await pressButton("History");
  await openProject("Maple Street");
  for (const room of [LIVING_ROOM, BEDROOM, OFFICE]) await setUpRoom(room);
  await pressRow("Flooring");
  await enterText("One carton covers (ft²)", "23.5");
  await pressButton("Save");

  expect(screen.getByLabelText("Living, 191.17 ft², Walls 381.33 ft² · Baseboard 49′ 8″")).toBeOnTheScreen();
  expect(screen.getByLabelText("Bedroom, 123.38 ft², Walls 324.00 ft² · Baseboard 41′ 6″")).toBeOnTheScreen();
  expect(screen.getByLabelText("Office, 92.50 ft², Walls 276.00 ft² · Baseboard 35′ 6″")).toBeOnTheScreen();
  expect(screen.getByLabelText("Floor 407.04 ft²")).toBeOnTheScreen();
  expect(screen.getByLabelText("Net walls 981.33 ft²")).toBeOnTheScreen();
  expect(screen.getByLabelText("Flooring, 20 cartons, 10% waste · 23.5 ft² a carton")).toBeOnTheScreen();
  expect(screen.getByLabelText("Paint, 6 gallons, 2 coats · 350 ft² a gallon")).toBeOnTheScreen();
  expect(screen.getByLabelText("Baseboard, 126′ 8″, Less 4 doors")).toBeOnTheScreen();
});
