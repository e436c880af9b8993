import { screen } from "@testing-library/react-native";
import { openHistory } from "../../test/historyActions";
import { createProject } from "../../test/projects";
import { createAreaRecord } from "../../test/recordKinds";
import { createRecord } from "../../test/records";
import { advanceTime, pressButton, selectOption } from "../../test/renderApp";
import { waitForDelay } from "../utils/timing";

const IMAGE_READ_DURATION_MS = 1000;
const CONTENT = {
  records: [
    createRecord({ snapshotPath: "snapshots/record-1.jpg" }),
    createAreaRecord({ projectId: "project-1", snapshotPath: "snapshots/area-1.jpg" }),
  ],
  projects: [createProject({ name: "Flat 2/B" })],
};

async function exportList(formatLabel) {
  await pressButton("Export list");
  await pressButton(formatLabel);
}

async function startSlowReport() {
  const services = await openHistory(CONTENT);
  services.printer.readImage.mockImplementation(() => waitForDelay(IMAGE_READ_DURATION_MS).then(() => "QUJD"));
  await exportList("PDF report");
  return services;
}

test("exports only the filtered records", async () => {
  const { sharing } = await openHistory(CONTENT);
  await selectOption("Flat 2/B");

  await exportList("CSV spreadsheet");

  const [{ text }] = sharing.shareText.mock.lastCall;
  expect(text).toContain("Flat 2/B,Bedroom");
  expect(text).not.toContain("Counter run");
});

test("names the file after the filtered project", async () => {
  const { sharing } = await openHistory(CONTENT);
  await selectOption("Flat 2/B");

  await exportList("CSV spreadsheet");

  expect(sharing.shareText).toHaveBeenCalledWith(expect.objectContaining({ fileName: "Flat 2 B.csv" }));
});

test("shares the outlines as DXF", async () => {
  const { sharing } = await openHistory(CONTENT);

  await exportList("DXF drawing");

  expect(sharing.shareText).toHaveBeenCalledWith({
    text: expect.stringContaining("LWPOLYLINE"),
    fileName: "Measurements.dxf",
    mimeType: "image/vnd.dxf",
  });
});

test("offers no DXF for records without an outline", async () => {
  await openHistory({ records: [createRecord()] });

  await pressButton("Export list");

  expect(screen.queryByText("DXF drawing")).not.toBeOnTheScreen();
});

test("shares the PDF even if one image cannot be decoded", async () => {
  const { printer, sharing } = await openHistory(CONTENT);
  printer.readImage.mockRejectedValueOnce(new Error("decoding failed"));

  await exportList("PDF report");

  expect(printer.printToFile.mock.lastCall[0].html.match(/<img/g)).toHaveLength(1);
  expect(sharing.shareFile).toHaveBeenCalledWith(expect.objectContaining({ fileName: "Measurements.pdf" }));
});

test("shows the progress through the images", async () => {
  await startSlowReport();

  await advanceTime(IMAGE_READ_DURATION_MS);

  expect(screen.getByLabelText("Making your PDF")).toHaveAccessibilityValue({ now: 50 });
});

test.each(["Cancel", "Back"])("%s stops a PDF in progress", async (buttonName) => {
  const { sharing } = await startSlowReport();

  await pressButton(buttonName);
  await advanceTime(3 * IMAGE_READ_DURATION_MS);

  expect(sharing.shareFile).not.toHaveBeenCalled();
});

test("reports a failed print", async () => {
  const { printer } = await openHistory(CONTENT);
  printer.printToFile.mockRejectedValue(new Error("PdfWriteException"));

  await exportList("PDF report");

  expect(screen.getByText("Couldn't share. Please try again.")).toBeOnTheScreen();
});

test("refuses a PDF of more than 500 records", async () => {
  await openHistory({ records: Array.from({ length: 501 }, (_, index) => createRecord({ id: `record-${index}` })) });

  await exportList("PDF report");

  expect(screen.getByText(/^A PDF holds up to 500 records/)).toBeOnTheScreen();
});
