import { screen } from "@testing-library/react-native";
import { createFakeServices } from "../../../test/createFakeServices";
import { openRecord, pressRow } from "../../../test/historyActions";
import { createAreaRecord, createScanRecord } from "../../../test/recordKinds";
import { enterText, pressButton, relaunchApp, selectOption } from "../../../test/renderApp";

async function openMaterials(record, services = createFakeServices()) {
  await openRecord(record, { services });
  await pressButton("Materials");
  return services;
}

async function editRow(rowTitle, fieldLabel, text) {
  await pressRow(rowTitle);
  await enterText(fieldLabel, text);
  await pressButton("Save");
}

test("a scanned room needs no input", async () => {
  await openMaterials(createScanRecord());

  expect(screen.getByLabelText(/^Flooring, 7 cartons/)).toBeOnTheScreen();
  expect(screen.getByLabelText(/^Paint, 7 liters/)).toBeOnTheScreen();
  expect(screen.getByLabelText("Baseboard, 13.00 m, Less 1 door")).toBeOnTheScreen();
});

test("a typed ceiling height gives an area its walls", async () => {
  await openMaterials(createAreaRecord());

  await editRow("Add ceiling height", "Floor to ceiling", "240 cm");

  expect(screen.getByLabelText("Net walls 33.60 m²")).toBeOnTheScreen();
});

test("asks for a unit when a plain number is too large for a ceiling", async () => {
  await openMaterials(createAreaRecord());

  await editRow("Add ceiling height", "Floor to ceiling", "240");

  expect(screen.getByText(/^That reads as 240.00 m\. Add a unit/)).toBeOnTheScreen();
});

test("deducts doors of a typed width from the baseboard", async () => {
  await openMaterials(createAreaRecord());

  await pressButton("Add a door");
  await editRow("Door size", "Width", "90 cm");

  expect(screen.getByLabelText("Baseboard, 13.10 m, Less 1 door")).toBeOnTheScreen();
});

test("an area marked as a wall needs only paint", async () => {
  await openMaterials(createAreaRecord());

  await selectOption("Wall");

  expect(screen.getByLabelText(/^Paint, 3 liters/)).toBeOnTheScreen();
  expect(screen.queryByText("Flooring")).not.toBeOnTheScreen();
});

test("remembers an edited rate after a relaunch", async () => {
  const services = await openMaterials(createScanRecord());
  await editRow("Paint", "Coats", "3");

  await relaunchApp(services);
  await pressButton("History");
  await pressRow("Kitchen");
  await pressButton("Materials");

  expect(screen.getByLabelText("Paint, 10 liters, 3 coats · 10 m² a liter")).toBeOnTheScreen();
});

test("reads a rate with the locale's decimal comma", async () => {
  await openMaterials(createScanRecord(), createFakeServices({ decimalSeparator: "," }));

  await editRow("Flooring", "One carton covers (m²)", "1,125");

  expect(screen.getByText("12 cartons")).toBeOnTheScreen();
});

test.each([
  ["Flooring", "One carton covers (m²)", "0", "Enter a number from 0.01 to 2000"],
  ["Flooring", "Waste (%)", "", "Enter a number from 0 to 100"],
  ["Paint", "Coats", "1.5", "Enter a whole number from 1 to 10"],
  ["Paint", "One liter covers (m²)", "abc", "That isn't a number"],
])("%s refuses %s of %p", async (rowTitle, fieldLabel, text, expectedError) => {
  await openMaterials(createScanRecord());

  await editRow(rowTitle, fieldLabel, text);

  expect(screen.getByText(expectedError)).toBeOnTheScreen();
});

test("keeps a typed height when it cannot be stored", async () => {
  const { storage } = await openMaterials(createAreaRecord());
  jest.spyOn(storage, "writeItem").mockRejectedValue(new Error("SQLITE_FULL"));

  await editRow("Add ceiling height", "Floor to ceiling", "2.7");

  expect(screen.getByText(/^Couldn't save that change/)).toBeOnTheScreen();
  expect(screen.getByDisplayValue("2.7")).toBeOnTheScreen();
});
