import { screen } from "@testing-library/react-native";
import { L_SHAPED_ROOM, limitWallCount } from "../../../dev/roomScanner/simulatedRooms";
import { advanceTime, setAppState } from "../../../test/clock";
import { readStoredRecords } from "../../../test/records";
import { finishImageRendering, openTool, pressButton, submitSaveSheet } from "../../../test/renderApp";
import { runRoomScannerFlow } from "../../../test/toolFlows/roomScanner";

async function openPlan() {
  const services = await openTool("Room scanner");
  await runRoomScannerFlow();
  return services;
}

describe("scanning", () => {
  test("Back releases the camera and returns to Home", async () => {
    const { roomScanner } = await openTool("Room scanner");

    await pressButton("Back");

    expect(roomScanner.isRunning()).toBe(false);
    expect(screen.queryByText("Finish")).not.toBeOnTheScreen();
  });

  test("Back asks before it discards a scan in progress", async () => {
    const { roomScanner } = await openTool("Room scanner");
    await advanceTime(5000);

    await pressButton("Back");

    expect(screen.getByText("Discard this scan?")).toBeOnTheScreen();
    expect(roomScanner.isRunning()).toBe(true);
  });

  test("the background releases the camera", async () => {
    const { roomScanner } = await openTool("Room scanner");

    await setAppState("background");

    expect(roomScanner.isRunning()).toBe(false);
    expect(screen.getByText("The scan was interrupted")).toBeOnTheScreen();
  });

  test("Scan again restarts an interrupted scan", async () => {
    const { roomScanner } = await openTool("Room scanner");
    await setAppState("background");
    await setAppState("active");

    await pressButton("Scan again");

    expect(roomScanner.isRunning()).toBe(true);
  });

  test("a scanner error shows the failed state", async () => {
    const { roomScanner } = await openTool("Room scanner");

    roomScanner.emitError(new Error("RoomPlan failed: World tracking failure"));
    await advanceTime(0);

    expect(screen.getByText("The scan stopped")).toBeOnTheScreen();
  });

  test("a failed export shows the failed state", async () => {
    const { roomScanner } = await openTool("Room scanner");
    roomScanner.finishScan.mockRejectedValueOnce(new Error("RoomPlan did not export within 30000 ms"));

    await pressButton("Finish");

    expect(screen.getByText("Couldn't draw the plan")).toBeOnTheScreen();
  });

  test.each([
    [5, "Floor area (estimate)"],
    [3, /Scan more of the room/],
    [2, "Too few walls for a plan"],
  ])("finishing with %d of 6 walls shows %s", async (wallCount, expectedText) => {
    const { roomScanner } = await openTool("Room scanner");
    roomScanner.setRoom(limitWallCount(L_SHAPED_ROOM, wallCount));

    await pressButton("Finish");

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });
});

describe("the floor plan", () => {
  test("shows with the camera released", async () => {
    const { roomScanner } = await openPlan();

    expect(roomScanner.isRunning()).toBe(false);
  });

  test("is saved with its figures and its image", async () => {
    const services = await openPlan();

    await pressButton("Save");
    await submitSaveSheet("Living room");

    expect(readStoredRecords(services)).toMatchObject([
      {
        method: "depth",
        snapshotPath: expect.any(String),
        roomPlan: { isClosed: true, baseboardLengthM: expect.closeTo(18.35) },
        values: [
          { label: "Floor area", value: expect.closeTo(19.04) },
          { label: "Perimeter", value: expect.closeTo(19.2) },
          { label: "Walls", value: 6 },
          { label: "Ceiling height", value: 2.5 },
          { label: "Wall area, less openings", value: expect.closeTo(44.38) },
        ],
      },
    ]);
  });

  test("is shared as an image", async () => {
    const { sharing } = await openPlan();

    await pressButton("Share as image");
    await finishImageRendering();

    expect(sharing.shareFile).toHaveBeenCalledWith({
      uri: "file:///cache/rendered.jpg",
      fileName: "Room scanner Jan 8, 2027 10 31.jpg",
      mimeType: "image/jpeg",
    });
  });

  test("survives a visit to Materials", async () => {
    await openPlan();

    await pressButton("Materials, Flooring, paint, trim");
    await pressButton("Back");

    expect(screen.getByLabelText("Floor area 19.04 m²")).toBeOnTheScreen();
  });

  test.each([
    ["Back", "Leave without saving?"],
    ["Scan again", "Scan again without saving?"],
  ])("asks before %s discards it", async (buttonLabel, expectedTitle) => {
    await openPlan();

    await pressButton(buttonLabel);

    expect(screen.getByText(expectedTitle)).toBeOnTheScreen();
  });
});
