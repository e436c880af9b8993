import { screen } from "@testing-library/react-native";
import { advanceTime } from "../../../test/clock";
import { createFakeServices } from "../../../test/createFakeServices";
import { createEdgeGravity, createFlatGravity } from "../../../test/gravity";
import { readStoredRecords } from "../../../test/records";
import { openTool, pressButton, submitSaveSheet } from "../../../test/renderApp";
import { streamSensorValue } from "../../../test/sensorActions";
import { runLevelFlow } from "../../../test/toolFlows/level";

function streamGravity(services, gravity) {
  return streamSensorValue(services, "accelerometer", gravity);
}

test("names the low corner of a surface", async () => {
  await runLevelFlow(await openTool("Level"));

  expect(screen.getByText("Raise back left · surface mode")).toBeOnTheScreen();
});

test.each([
  [92, "90deg"],
  [182, "180deg"],
  [-88, "-90deg"],
])("keeps the readout upright at a roll of %d°", async (rollDeg, expectedRotation) => {
  await streamGravity(await openTool("Level"), createEdgeGravity(rollDeg));

  expect(screen.getByTestId("level-instrument")).toHaveStyle({ transform: [{ rotate: expectedRotation }] });
});

test("shows the rise in inches per foot in imperial", async () => {
  const services = await openTool("Level", createFakeServices({ measurementSystem: "us" }));

  await streamGravity(services, createEdgeGravity(1.193));

  expect(screen.getByLabelText("in/ft 0.25")).toBeOnTheScreen();
});

test("vibrates once while the angle wavers around 0.5°", async () => {
  const services = await openTool("Level");
  await runLevelFlow(services);
  services.haptics.playHaptic.mockClear();

  for (const angleDeg of [0.4, 0.6, 0.4]) await streamGravity(services, createFlatGravity(angleDeg, 0));

  expect(services.haptics.playHaptic.mock.calls).toEqual([["success"]]);
});

describe("Hold", () => {
  async function holdAndLiftPhone() {
    const services = await openTool("Level");
    await runLevelFlow(services);
    await pressButton("Hold");
    await streamGravity(services, createEdgeGravity(12));
  }

  test("keeps the reading while the phone moves", async () => {
    await holdAndLiftPhone();

    expect(screen.getByTestId("readout")).toHaveTextContent("1.4°");
  });

  test("ends on Resume", async () => {
    await holdAndLiftPhone();

    await pressButton("Resume");
    await advanceTime(100);

    expect(screen.getByTestId("readout")).toHaveTextContent("12.0°");
  });
});

test("Reset zero returns to true level", async () => {
  await runLevelFlow(await openTool("Level"));
  await pressButton("Set zero");
  await advanceTime(100);

  await pressButton("Reset zero");
  await advanceTime(100);

  expect(screen.getByTestId("readout")).toHaveTextContent("1.4°");
});

describe("calibration", () => {
  async function calibrateLevel(firstGravity, secondGravity) {
    const services = await openTool("Level");
    await streamGravity(services, firstGravity);
    await pressButton("Calibrate");
    await pressButton("Measure first position");
    await advanceTime(2500);
    await streamGravity(services, secondGravity);
    await pressButton("Measure second position");
    await advanceTime(2500);
  }

  test("reads a 1° surface as 1.0° after +1.5° and −0.5°", async () => {
    await calibrateLevel(createEdgeGravity(1.5), createEdgeGravity(-0.5));

    await pressButton("Done");
    await advanceTime(100);

    expect(screen.getByTestId("readout")).toHaveTextContent("1.0°");
  });

  test("can be removed", async () => {
    await calibrateLevel(createEdgeGravity(1.5), createEdgeGravity(-0.5));
    await pressButton("Done");

    await pressButton("Calibrate");
    await pressButton("Remove calibration");
    await advanceTime(100);

    expect(screen.getByTestId("readout", { includeHiddenElements: true })).toHaveTextContent("0.5°");
  });

  test("starts again when the second position is on another side", async () => {
    await calibrateLevel(createEdgeGravity(1.5), createEdgeGravity(181.5));

    expect(screen.getByText(/rested on a different side/)).toBeOnTheScreen();
    expect(screen.getByText("Step 1 of 2")).toBeOnTheScreen();
  });
});

test("saves the angle with both axes and the slope", async () => {
  const services = await openTool("Level");
  await runLevelFlow(services);

  await pressButton("Save");
  await submitSaveSheet();

  expect(readStoredRecords(services)[0].values).toEqual([
    { label: "Angle", value: expect.closeTo(1.44), unit: "°" },
    { label: "Left–right", value: expect.closeTo(1.2), unit: "°" },
    { label: "Front–back", value: expect.closeTo(0.8), unit: "°" },
    { label: "Slope", value: expect.closeTo(2.52), unit: "%" },
  ]);
});
