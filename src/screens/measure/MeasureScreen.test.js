import { act, screen } from "@testing-library/react-native";
import { createFakeServices } from "../../../test/createFakeServices";
import { addFloorPoints, typeLength } from "../../../test/measureActions";
import { readStoredRecords } from "../../../test/records";
import {
  advanceTime,
  dispatchEvent,
  finishImageRendering,
  openTool,
  pressButton,
  selectOption,
  submitSaveSheet,
} from "../../../test/renderApp";
import * as measureState from "../../core/measure/measureState";

// An open sheet hides the screen from accessibility queries.
const getReadout = () => screen.getByTestId("readout", { includeHiddenElements: true });

async function measureOneMeter() {
  const services = await openTool("Distance");
  await addFloorPoints(services, [
    [0, -1],
    [1, -1],
  ]);
  return services;
}

describe("tracking", () => {
  test("a session that is starting says to move slowly", async () => {
    await openTool("Distance");

    expect(screen.getByText("Move slowly")).toBeOnTheScreen();
  });

  test("limited tracking disables Add Point with the reason", async () => {
    const { arSession } = await openTool("Distance");

    await act(async () => arSession.setTracking("limited", "insufficientLight"));

    expect(screen.getByLabelText("Add Point")).toBeDisabled();
    expect(screen.getByText("Too dark")).toBeOnTheScreen();
  });

  test("Retry restarts a session that timed out", async () => {
    const { arSession } = await openTool("Distance");
    await act(async () => arSession.setTracking("unavailable", "timeout"));

    await pressButton("Retry");

    expect(screen.getByText("Move slowly")).toBeOnTheScreen();
  });

  test("leaving stops the session", async () => {
    const { arSession } = await openTool("Distance");

    await pressButton("Back");

    expect(arSession.isRunning()).toBe(false);
  });

  test("a phone without a depth scanner states its accuracy", async () => {
    await openTool("Distance", createFakeServices({ hasDepthScanner: false }));

    expect(screen.getByText("Accuracy ±1 cm without depth scanner")).toBeOnTheScreen();
  });

  test("poses and hits do not re-render the screen", async () => {
    await measureOneMeter();
    const getStatus = jest.spyOn(measureState, "getStatus");

    await advanceTime(1000);

    expect(getStatus).not.toHaveBeenCalled();
  });
});

describe("measuring", () => {
  test("the value follows the aim from the last point", async () => {
    const services = await openTool("Distance");
    await addFloorPoints(services, [[0, -1]]);

    await act(async () => services.arSession.aimAt({ x: 0.75, y: 0, z: -1 }));
    await advanceTime(100);

    expect(getReadout()).toHaveTextContent("0.75 m");
  });

  test("aiming near an earlier point plays the snap haptic", async () => {
    const { arSession, haptics } = await measureOneMeter();

    await act(async () => arSession.aimAt({ x: 0.01, y: 0, z: -1 }));
    await advanceTime(100);

    expect(haptics.playHaptic).toHaveBeenLastCalledWith("snap");
  });

  test("Imperial shows feet, inches and a fraction", async () => {
    await measureOneMeter();

    await selectOption("Imperial");

    expect(getReadout()).toHaveTextContent("3′ 3 3/8″");
  });

  test("a typed length replaces the measured one", async () => {
    await measureOneMeter();

    await typeLength("distance", "79,7 cm");

    expect(getReadout()).toHaveTextContent("0.797 m");
  });

  test.each([
    ["abc", "Enter a length such as 2.44 m or 79.7 cm"],
    ["0", "Enter a length greater than zero"],
  ])("typing %s shows an error and changes nothing", async (text, expectedError) => {
    await measureOneMeter();

    await typeLength("distance", text);

    expect(screen.getByText(expectedError)).toBeOnTheScreen();
    expect(getReadout()).toHaveTextContent("1.00 m");
  });
});

describe("saving", () => {
  test("the camera image is captured when the result appears", async () => {
    const { arSession } = await measureOneMeter();

    expect(arSession.captureSnapshot).toHaveBeenCalledTimes(1);
  });

  test("a double tap saves one record with the default name and its snapshot", async () => {
    const services = await measureOneMeter();
    await pressButton("Save");
    const saveButton = screen.getByLabelText("Save to History");

    await dispatchEvent(saveButton, "press");
    await dispatchEvent(saveButton, "press");
    await finishImageRendering();

    expect(readStoredRecords(services)).toMatchObject([
      { name: "Distance Jan 8, 2027 10:31", snapshotPath: "snapshots/id-1.jpg" },
    ]);
  });

  test("a name of spaces is refused", async () => {
    await measureOneMeter();
    await pressButton("Save");

    await submitSaveSheet("   ");

    expect(screen.getByText("Enter a name")).toBeOnTheScreen();
  });

  test("full storage shows a toast and keeps the result and the typed name", async () => {
    const { storage, files } = await measureOneMeter();
    jest.spyOn(storage, "writeItem").mockRejectedValue(new Error("SQLITE_FULL"));
    jest.spyOn(files, "isDiskFull").mockReturnValue(true);
    await pressButton("Save");

    await submitSaveSheet("Hall width");

    expect(screen.getByText(/Storage is full/)).toBeOnTheScreen();
    expect(screen.getByLabelText("Name")).toHaveDisplayValue("Hall width");
    expect(getReadout()).toHaveTextContent("1.00 m");
  });

  test("leaving with an unsaved result asks first", async () => {
    await measureOneMeter();

    await pressButton("Back");

    expect(screen.getByText("Leave without saving?")).toBeOnTheScreen();
  });
});
