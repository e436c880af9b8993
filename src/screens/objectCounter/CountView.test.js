import { act, screen } from "@testing-library/react-native";
import { FAKE_OBJECTS, FAKE_PHOTO_SIZE, FIRST_OBJECT_CENTER } from "../../../test/fakes/createFakeContourDetector";
import { tapImage } from "../../../test/imageActions";
import { readStoredRecords } from "../../../test/records";
import {
  advanceTime,
  dispatchEvent,
  openTool,
  performAccessibilityAction,
  pressButton,
  submitSaveSheet,
} from "../../../test/renderApp";
import { runObjectCounterFlow } from "../../../test/toolFlows/objectCounter";

const EMPTY_POINT = { x: 0.5, y: 0.92 };
const SLIDER_SETTLE_DURATION_MS = 200;

async function openCountedPhoto() {
  const services = await openTool("Object counter");
  await runObjectCounterFlow();
  return services;
}

async function moveSlider(label, value) {
  await dispatchEvent(screen.getByLabelText(label), "valueChange", value);
  await advanceTime(SLIDER_SETTLE_DURATION_MS);
}

function expectCount(text) {
  expect(screen.getByTestId("readout")).toHaveTextContent(text);
}

test.each([
  ["removal", FIRST_OBJECT_CENTER, "11 objects"],
  ["addition", EMPTY_POINT, "13 objects"],
])("a manual %s survives moving a slider back and forth", async (_, point, expected) => {
  const { contourDetector } = await openCountedPhoto();
  await tapImage(point, FAKE_PHOTO_SIZE);

  contourDetector.detect.mockResolvedValueOnce([]);
  await moveSlider("Sensitivity", 0);
  await moveSlider("Sensitivity", 0.5);

  expectCount(expected);
});

test("passes both slider values to the detector", async () => {
  const { contourDetector } = await openCountedPhoto();

  await moveSlider("Sensitivity", 0.8);
  await moveSlider("Minimum size", 0.5);

  expect(contourDetector.detect).toHaveBeenLastCalledWith("file:///cache/prepared-1.jpg", 0.8, 0.05, expect.anything());
});

test("Undo restores a removed mark", async () => {
  await openCountedPhoto();
  await tapImage(FIRST_OBJECT_CENTER, FAKE_PHOTO_SIZE);

  await pressButton("Undo");

  expectCount("12 objects");
});

test("a screen reader can correct the count", async () => {
  await openCountedPhoto();

  await performAccessibilityAction(screen.getByLabelText("Count"), "increment");

  expectCount("13 objects");
});

describe("a run in progress", () => {
  async function startPendingRun() {
    const { contourDetector } = await openCountedPhoto();
    contourDetector.detect.mockImplementationOnce(
      (uri, sensitivity, minSize, { onProgress }) => new Promise(() => onProgress(0.6)),
    );
    await moveSlider("Sensitivity", 0.8);
  }

  test("shows its progress", async () => {
    await startPendingRun();

    expect(screen.getByLabelText("Counting objects")).toHaveAccessibilityValue({ now: 60 });
  });

  test("disables Save for the stale count", async () => {
    await startPendingRun();

    expect(screen.getByLabelText("Save")).toBeDisabled();
  });
});

test.each([
  ["result", (run) => run.resolve(FAKE_OBJECTS.slice(0, 3))],
  ["abort error", (run) => run.reject(Object.assign(new Error("aborted"), { name: "AbortError" }))],
])("discards the %s of a superseded run", async (_, settleRun) => {
  const { contourDetector } = await openCountedPhoto();
  const slowRun = {};
  contourDetector.detect.mockReturnValueOnce(
    new Promise((resolve, reject) => Object.assign(slowRun, { resolve, reject })),
  );
  await moveSlider("Sensitivity", 0.2);
  await moveSlider("Sensitivity", 0.8);

  await act(async () => settleRun(slowRun));

  expectCount("12 objects");
  expect(screen.queryByLabelText("Retry")).not.toBeOnTheScreen();
});

describe("a failed detection", () => {
  async function failDetection() {
    const { contourDetector } = await openTool("Object counter");
    contourDetector.detect.mockRejectedValueOnce(new Error("decoding failed"));
    await pressButton("Photos");
  }

  test("shows a toast", async () => {
    await failDetection();

    expect(screen.getByText("Couldn't count the objects in this photo.")).toBeOnTheScreen();
  });

  test("keeps the photo for a retry", async () => {
    await failDetection();

    await pressButton("Retry");

    expectCount("12 objects");
  });
});

test("gives advice when nothing is found", async () => {
  const { contourDetector } = await openTool("Object counter");
  contourDetector.detect.mockResolvedValueOnce([]);

  await pressButton("Photos");

  expect(screen.getByText(/^No objects found\. Raise the sensitivity/)).toBeOnTheScreen();
});

test("an unreadable photo leaves the current count on screen", async () => {
  const { contourDetector } = await openCountedPhoto();
  contourDetector.preparePhoto.mockRejectedValueOnce(new Error("decoding failed"));

  await pressButton("Photos");

  expect(screen.getByText("Couldn't open that photo. Try another one.")).toBeOnTheScreen();
  expectCount("12 objects");
});

test("a new photo starts without the corrections of the previous one", async () => {
  await openCountedPhoto();
  await tapImage(EMPTY_POINT, FAKE_PHOTO_SIZE);

  await pressButton("Photos");
  await pressButton("Discard");
  await advanceTime(400);
  await advanceTime(50);

  expectCount("12 objects");
});

test("saves the corrected count with the marked photo", async () => {
  const services = await openCountedPhoto();
  await tapImage(EMPTY_POINT, FAKE_PHOTO_SIZE);

  await pressButton("Save");
  await submitSaveSheet("Coins");

  expect(readStoredRecords(services)).toMatchObject([
    { toolId: "objectCounter", values: [{ value: 13 }, { value: 1 }], snapshotPath: "snapshots/id-1.jpg" },
  ]);
});

test.each([
  ["Back", "Leave without saving?"],
  ["Retake", "Take a new photo?"],
])("%s asks before discarding an unsaved correction", async (buttonName, expected) => {
  await openCountedPhoto();
  await tapImage(EMPTY_POINT, FAKE_PHOTO_SIZE);

  await pressButton(buttonName);

  expect(screen.getByText(expected)).toBeOnTheScreen();
});
