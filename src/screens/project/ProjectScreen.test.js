import { screen } from "@testing-library/react-native";
import { openHistory, openProject } from "../../../test/historyActions";
import { createProject, readStoredProjects } from "../../../test/projects";
import { createAreaRecord, createScanRecord, createSwatchRecord } from "../../../test/recordKinds";
import { enterText, finishImageRendering, pressButton } from "../../../test/renderApp";

const MEMBERSHIP = { projectId: "project-1" };
const CONTENT = {
  records: [
    createScanRecord(MEMBERSHIP),
    createAreaRecord(MEMBERSHIP),
    createSwatchRecord(MEMBERSHIP),
    createSwatchRecord({ ...MEMBERSHIP, id: "swatch-2", name: "Shutters" }),
    createAreaRecord({ id: "area-2", name: "Garage" }),
  ],
  projects: [createProject(), createProject({ id: "project-2", name: "Oak Lane" })],
};

async function renderProject(name = "Maple Street") {
  const services = await openHistory(CONTENT);
  await openProject(name);
  return services;
}

async function renameProject(name) {
  await pressButton("Project options");
  await pressButton("Rename project");
  await enterText("Project name", name);
  await pressButton("Save");
}

test("totals only its own rooms", async () => {
  await renderProject();

  expect(screen.getByLabelText("Floor 24.00 m²")).toBeOnTheScreen();
  expect(screen.getByLabelText("Rooms 2")).toBeOnTheScreen();
});

test("warns while a room has no ceiling height", async () => {
  await renderProject();

  expect(screen.getByText(/^Walls and paint leave out 1 room\./)).toBeOnTheScreen();
});

test("leaves a room out of the totals when it is switched off", async () => {
  await renderProject();

  await pressButton(/^Bedroom, .*Baseboard/);
  await pressButton("Count in totals", "switch");
  await pressButton("Back");

  expect(screen.getByLabelText("Floor 12.00 m²")).toBeOnTheScreen();
});

test("shares every swatch in one image", async () => {
  const { sharing } = await renderProject();

  await pressButton("Share palette");
  const renderedCodes = screen.getAllByText(/RGB 255, 0, 0$/, { includeHiddenElements: true });
  await finishImageRendering();

  expect(renderedCodes).toHaveLength(2);
  expect(sharing.shareFile.mock.calls).toMatchObject([[{ fileName: "Maple Street palette.jpg" }]]);
});

test("shares its PDF in one tap", async () => {
  const { sharing } = await renderProject();

  await pressButton("Share PDF");

  expect(sharing.shareFile.mock.calls).toMatchObject([[{ fileName: "Maple Street.pdf" }]]);
});

test("stores a new name", async () => {
  const services = await renderProject();

  await renameProject("12 Maple Street");

  expect(readStoredProjects(services)[0].name).toBe("12 Maple Street");
});

test("refuses the name of another project", async () => {
  await renderProject();

  await renameProject("oak lane");

  expect(screen.getByText("Another project has that name")).toBeOnTheScreen();
});

test("deleting the project keeps its records in History", async () => {
  const services = await renderProject();
  await pressButton("Project options");
  await pressButton("Delete project");

  await pressButton("Delete project");

  expect(readStoredProjects(services)).toMatchObject([{ name: "Oak Lane" }]);
  expect(screen.getByText("Room scanner · 09:15")).toBeOnTheScreen();
});

test("an empty project says how to fill it", async () => {
  await renderProject("Oak Lane");

  expect(screen.getByText("Nothing in this project yet")).toBeOnTheScreen();
});
