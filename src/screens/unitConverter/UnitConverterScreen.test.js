import { screen } from "@testing-library/react-native";
import { createFakeServices } from "../../../test/createFakeServices";
import {
  dispatchEvent,
  enterText,
  openTool,
  pressButton,
  relaunchApp,
  selectOption,
  setAppState,
} from "../../../test/renderApp";
import { runUnitConverterFlow } from "../../../test/toolFlows/unitConverter";

const TITLE = "Unit converter";

function readStoredConversions({ storage }) {
  return storage.items.has("conversions") ? JSON.parse(storage.items.get("conversions")).data : [];
}

function dispatchInputEvent(eventName) {
  return dispatchEvent(screen.getByLabelText("Value"), eventName);
}

test("a comma locale types and reads a decimal comma", async () => {
  await openTool(TITLE, createFakeServices({ decimalSeparator: "," }));

  await enterText("Value", "12,5");

  expect(screen.getByTestId("readout")).toHaveTextContent("3,81 m");
});

test("an incomplete number is an error only once the field loses focus", async () => {
  await openTool(TITLE);
  await dispatchInputEvent("focus");
  await enterText("Value", "3/");
  expect(screen.queryByText("That isn't a number")).not.toBeOnTheScreen();

  await dispatchInputEvent("blur");

  expect(screen.getByText("That isn't a number")).toBeOnTheScreen();
});

test("a swap converts the result back", async () => {
  await openTool(TITLE);

  await pressButton("Swap units");

  expect(screen.getByLabelText("Value")).toHaveDisplayValue("0.3048");
  expect(screen.getByTestId("readout")).toHaveTextContent("1 ft");
});

test("a picker's search finds a unit in another category and keeps the value", async () => {
  await openTool(TITLE);
  await enterText("Value", "32");

  await pressButton("From: Feet");
  await enterText("Search all units", "psi");
  await selectOption("Pounds per square inch, Pressure, psi");

  expect(screen.getByTestId("readout")).toHaveTextContent("2.21 bar");
});

test("a category from the full list becomes the selected chip", async () => {
  await openTool(TITLE);

  await pressButton("All");
  await selectOption("Torque, 9 units");

  expect(screen.getByLabelText("Torque")).toBeChecked();
});

test("a tap on a related value converts to its unit", async () => {
  await openTool(TITLE);

  await pressButton("Inches, 12 in");

  expect(screen.getByTestId("readout")).toHaveTextContent("12 in");
});

test("the copied result is a plain number that other apps can read", async () => {
  const services = await openTool(TITLE);
  await enterText("Value", "-100000");

  await pressButton(/^Copy −30\s480 m$/);

  expect(services.clipboard.copyText).toHaveBeenCalledWith("-30480");
});

test("a conversion is stored when it is submitted, and not on each keystroke", async () => {
  const services = await openTool(TITLE);
  await selectOption("Temperature");

  await enterText("Value", "10");
  await enterText("Value", "100");
  await dispatchInputEvent("submitEditing");

  expect(readStoredConversions(services)).toEqual([
    {
      id: "id-1",
      category: "temperature",
      fromUnit: "celsius",
      toUnit: "fahrenheit",
      input: 100,
      output: 212,
      createdAt: Date.now(),
    },
  ]);
});

test.each([
  ["goes back", () => pressButton("Back")],
  ["leaves the app", () => setAppState("background")],
])("an edited conversion returns after a relaunch when the user %s", async (_, leaveScreen) => {
  const services = await openTool(TITLE);
  await runUnitConverterFlow();

  await leaveScreen();
  await relaunchApp(services);
  await pressButton(TITLE);

  expect(screen.getByTestId("readout")).toHaveTextContent("212 °F");
});

test("browsing categories stores no conversion", async () => {
  const services = await openTool(TITLE);

  await selectOption("Area");
  await pressButton("Back");

  expect(readStoredConversions(services)).toEqual([]);
});

test("a tap on a recent conversion restores it", async () => {
  await openTool(TITLE);
  await runUnitConverterFlow();
  await selectOption("Area");

  await pressButton("100 °C, 212 °F");

  expect(screen.getByLabelText("Value")).toHaveDisplayValue("100");
  expect(screen.getByTestId("readout")).toHaveTextContent("212 °F");
});

test("Clear removes the stored conversions", async () => {
  const services = await openTool(TITLE);
  await dispatchInputEvent("submitEditing");

  await pressButton("Clear recent conversions");

  expect(readStoredConversions(services)).toEqual([]);
});

test("clearing the recent conversions can be undone", async () => {
  await openTool(TITLE);
  await dispatchInputEvent("submitEditing");
  await pressButton("Clear recent conversions");

  await pressButton("Undo");

  expect(screen.getByLabelText("1 ft, 0.3 m")).toBeOnTheScreen();
});

test("a failed write shows a toast and keeps the result", async () => {
  const services = await openTool(TITLE);
  await runUnitConverterFlow();
  jest.spyOn(services.storage, "writeItem").mockRejectedValue(new Error("SQLITE_FULL"));

  await dispatchInputEvent("submitEditing");

  expect(screen.getByText(/^Couldn't update recent conversions/)).toBeOnTheScreen();
  expect(screen.getByTestId("readout")).toHaveTextContent("212 °F");
});
