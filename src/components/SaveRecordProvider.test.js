import { screen } from "@testing-library/react-native";
import { createFakeServices } from "../../test/createFakeServices";
import { addFloorPoints, typeLength } from "../../test/measureActions";
import { createProject, readStoredProjects, seedProjects } from "../../test/projects";
import { readStoredRecords } from "../../test/records";
import { enterText, pressButton, relaunchApp, renderApp, selectOption, submitSaveSheet } from "../../test/renderApp";

let services;

async function openSaveSheet() {
  await pressButton("Distance");
  await addFloorPoints(services, [
    [0, -1],
    [1, -1],
  ]);
  await pressButton("Save");
}

async function saveToNewProject(name) {
  await selectOption("New");
  await enterText("Project name", name);
  await submitSaveSheet();
}

beforeEach(async () => {
  services = createFakeServices();
  seedProjects(services, [createProject()]);
  await renderApp(services);
  await openSaveSheet();
});

test("saves without a project in one tap", async () => {
  await submitSaveSheet();

  expect(readStoredRecords(services)).toMatchObject([{ projectId: null }]);
});

test("creates a new project for the record", async () => {
  await saveToNewProject(" Oak Lane ");

  const [record] = readStoredRecords(services);
  expect(readStoredProjects(services)[1]).toMatchObject({ id: record.projectId, name: "Oak Lane" });
});

test("reuses the project that already has the typed name", async () => {
  await saveToNewProject("maple street");

  expect(readStoredRecords(services)).toMatchObject([{ projectId: "project-1" }]);
});

test("refuses a blank project name", async () => {
  await saveToNewProject("  ");

  expect(screen.getByText("Enter a name")).toBeOnTheScreen();
  expect(readStoredRecords(services)).toEqual([]);
});

test("keeps the typed project name when the write fails", async () => {
  jest.spyOn(services.storage, "writeItem").mockRejectedValue(new Error("SQLITE_FULL"));

  await saveToNewProject("Oak Lane");

  expect(screen.getByText(/^Couldn't save/)).toBeOnTheScreen();
  expect(screen.getByDisplayValue("Oak Lane")).toBeOnTheScreen();
});

test("preselects the last project after a relaunch", async () => {
  await selectOption("Maple Street");
  await submitSaveSheet();

  await relaunchApp(services);
  await openSaveSheet();

  expect(screen.getByLabelText("Maple Street")).toBeChecked();
});

test("preselects no project when the last one no longer exists", async () => {
  await selectOption("Maple Street");
  await submitSaveSheet();
  services.storage.items.delete("project:project-1");

  await relaunchApp(services);
  await openSaveSheet();

  expect(screen.getByLabelText("None")).toBeChecked();
});

test("closing with a typed name asks first", async () => {
  await enterText("Name", "Hall width");

  await pressButton("Close");

  expect(screen.getByText("Discard your changes?")).toBeOnTheScreen();
});

test("saving again after a typed length replaces the record", async () => {
  await submitSaveSheet("Hall width");

  await typeLength("distance", "1.02");
  await pressButton("Save");
  await submitSaveSheet();

  const records = readStoredRecords(services).filter(({ deletedAt }) => deletedAt === null);
  expect(records).toMatchObject([{ name: "Hall width", values: [{ value: 1.02 }] }]);
});

test("a saved result opens its record", async () => {
  await submitSaveSheet("Hall width");

  await pressButton("View saved record");

  expect(screen.getByText("Hall width")).toBeOnTheScreen();
});
