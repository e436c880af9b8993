import { screen } from "@testing-library/react-native";
import { createFakeServices } from "../../../test/createFakeServices";
import { openHistory } from "../../../test/historyActions";
import { createProject } from "../../../test/projects";
import { createAreaRecord } from "../../../test/recordKinds";
import { createRecord } from "../../../test/records";
import { enterText, pressButton, selectOption } from "../../../test/renderApp";

const CONTENT = {
  records: [
    createRecord({ id: "a", name: "Küche", projectId: "project-1" }),
    createAreaRecord({ id: "b", note: "Oak planks", createdAt: new Date(2027, 0, 7, 23, 59).getTime() }),
    createRecord({ id: "c", name: "Hall", projectId: "deleted", createdAt: new Date(2026, 11, 30, 8, 5).getTime() }),
  ],
  projects: [createProject()],
};

function listRowNames() {
  return screen.queryAllByLabelText(/, [\d.]+ m²?$/).map((row) => row.props.accessibilityLabel.split(",")[0]);
}

test("groups records by day, newest first", async () => {
  await openHistory(CONTENT);

  const headings = screen.getAllByRole("heading").map((heading) => heading.props.children);
  expect(headings).toEqual(["History", "Today", "Yesterday", "Dec 30, 2026"]);
});

test("captions a row with its project, or with its tool when the project is missing", async () => {
  await openHistory(CONTENT);

  expect(screen.getByText("Maple Street · 09:15")).toBeOnTheScreen();
  expect(screen.getByText("Distance · 08:05")).toBeOnTheScreen();
});

test.each([
  ["kuche", ["Küche"]],
  ["maple", ["Küche"]],
  ["PLANKS oak", ["Bedroom"]],
])("a search for %p finds %p", async (query, expectedNames) => {
  await openHistory(CONTENT);

  await enterText("Search names and notes", query);

  expect(listRowNames()).toEqual(expectedNames);
});

test.each([
  ["Area", ["Bedroom"]],
  ["Maple Street", ["Küche"]],
])("the %s filter shows %p", async (chipLabel, expectedNames) => {
  await openHistory(CONTENT);

  await selectOption(chipLabel);

  expect(listRowNames()).toEqual(expectedNames);
});

test("filters that match nothing can be cleared", async () => {
  await openHistory(CONTENT);
  await selectOption("Area");
  await selectOption("Maple Street");

  await pressButton("Clear filters");

  expect(listRowNames()).toHaveLength(3);
});

test("reports a corrupt record and lists the others", async () => {
  const services = createFakeServices();
  services.storage.items.set("record:corrupt", '{"schemaVersion":1,"da');

  await openHistory(CONTENT, services);

  expect(screen.getByText("1 record couldn't be read. Nothing was deleted.")).toBeOnTheScreen();
  expect(listRowNames()).toHaveLength(3);
});

test("Retry loads records and projects after a failed read", async () => {
  const services = createFakeServices();
  const listKeys = jest.spyOn(services.storage, "listKeys").mockRejectedValue(new Error("SQLITE_BUSY"));
  await openHistory(CONTENT, services);
  listKeys.mockRestore();

  await pressButton("Retry");

  expect(screen.getByText("Maple Street · 09:15")).toBeOnTheScreen();
});

test("renders only the visible rows of 10,000 records", async () => {
  const records = Array.from({ length: 10000 }, (_, index) => createRecord({ id: `record-${index}` }));

  await openHistory({ records });

  expect(listRowNames().length).toBeGreaterThan(10);
  expect(listRowNames().length).toBeLessThan(30);
});
