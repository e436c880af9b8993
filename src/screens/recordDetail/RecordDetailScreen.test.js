import { screen } from "@testing-library/react-native";
import { Image } from "react-native";
import { createFakeServices } from "../../../test/createFakeServices";
import { openHistory, openRecord, pressRow } from "../../../test/historyActions";
import { createProject } from "../../../test/projects";
import { createRecord, readStoredRecords } from "../../../test/records";
import { enterText, finishImageRendering, pressButton, selectOption } from "../../../test/renderApp";

const PHOTO_RECORD = createRecord({ snapshotPath: "snapshots/record-1.jpg" });
const SHARED_IMAGE = { uri: "file:///cache/rendered.jpg", fileName: "Counter run.jpg", mimeType: "image/jpeg" };

async function editField(label, text) {
  await pressButton("Edit name and note");
  await enterText(label, text);
  await pressButton("Save");
}

async function shareImage() {
  await pressButton("Share");
  await pressButton("Image");
  await finishImageRendering();
}

test("a new name appears in History", async () => {
  await openRecord(createRecord());

  await editField("Name", "Island");
  await pressButton("Back");

  expect(screen.getByLabelText("Island, 2.44 m")).toBeOnTheScreen();
});

test("refuses a name of spaces", async () => {
  await openRecord(createRecord());

  await editField("Name", "   ");

  expect(screen.getByText("Enter a name")).toBeOnTheScreen();
});

test("stores an edited note", async () => {
  const services = await openRecord(createRecord());

  await editField("Note", "Allow 20 mm");

  expect(readStoredRecords(services)).toMatchObject([{ note: "Allow 20 mm" }]);
});

test.each([
  ["Oak Lane", "project-2"],
  ["No project", null],
])("moves the record to %s", async (optionLabel, expectedProjectId) => {
  const projects = [createProject(), createProject({ id: "project-2", name: "Oak Lane" })];
  const services = await openRecord(createRecord({ projectId: "project-1" }), { projects });

  await pressButton("Project, Maple Street");
  await selectOption(optionLabel);

  expect(readStoredRecords(services)).toMatchObject([{ projectId: expectedProjectId }]);
});

test("moves the record to a new project", async () => {
  await openRecord(createRecord());

  await pressButton("Project, None");
  await pressButton("New project");
  await enterText("Project name", "Oak Lane");
  await pressButton("Save");

  expect(screen.getByLabelText("Project, Oak Lane")).toBeOnTheScreen();
});

test("shares the values and note as text", async () => {
  const { sharing } = await openRecord(createRecord({ note: "Allow 20 mm" }));

  await pressButton("Share");
  await pressButton("Text");

  expect(sharing.shareText).toHaveBeenCalledWith({
    text: "Counter run\nDistance · Jan 8, 2027 09:15\n\nDistance: 2.44 m\n\nAllow 20 mm\n",
    fileName: "Counter run.txt",
    mimeType: "text/plain",
  });
});

test("shares an image", async () => {
  const { sharing } = await openRecord(PHOTO_RECORD);

  await shareImage();

  expect(sharing.shareFile).toHaveBeenCalledWith(SHARED_IMAGE);
});

test("shares an image of the values when the snapshot cannot be decoded", async () => {
  Image.getSize.mockImplementation((uri, onSuccess, onFailure) => onFailure(new Error("decoding failed")));
  const { sharing } = await openRecord(PHOTO_RECORD);

  await shareImage();

  expect(sharing.shareFile).toHaveBeenCalledWith(SHARED_IMAGE);
});

test("shows the snapshot", async () => {
  await openRecord(PHOTO_RECORD);

  expect(screen.getByLabelText("Image of Counter run")).toHaveProp("source", {
    uri: "file:///documents/snapshots/record-1.jpg",
  });
});

test("shows the tool's icon in place of a missing snapshot", async () => {
  const { files } = await openHistory({ records: [PHOTO_RECORD] });
  files.contents.clear();

  await pressRow("Counter run");

  expect(screen.getByTestId("tool-placeholder")).toBeOnTheScreen();
});

test("says when a session's samples cannot be read", async () => {
  const services = createFakeServices();
  services.storage.items.set("samples:record-1", "corrupt");
  const session = { startedAt: 0, endedAt: 1000, min: 40, avg: 50, max: 60 };

  await openRecord(createRecord({ toolId: "decibelMeter", session }), { services });

  expect(screen.getByText("This session's chart couldn't be read.")).toBeOnTheScreen();
});

test("Delete returns to History and offers Undo", async () => {
  await openRecord(createRecord());

  await pressButton("Delete");

  expect(screen.getByText("No saved measurements yet")).toBeOnTheScreen();
  expect(screen.getByText("Undo")).toBeOnTheScreen();
});
