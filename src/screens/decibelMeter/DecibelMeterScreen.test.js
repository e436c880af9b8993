import { act, screen } from "@testing-library/react-native";
import { readStoredRecords } from "../../../test/records";
import {
  advanceTime,
  openTool,
  pressButton,
  relaunchApp,
  selectOption,
  submitSaveSheet,
} from "../../../test/renderApp";
import { runDecibelMeterFlow } from "../../../test/toolFlows/decibelMeter";

const TONE_AT_50_DB = { frequencyHz: 1000, rms: 0.003162 };

async function openMeterAt80Db() {
  const services = await openTool("Decibel meter");
  await runDecibelMeterFlow(services);
  return services;
}

/** The fake delivers all the sound that is due in one timer call, which is faster than running each of its timers. */
async function measureMinutes(minuteCount) {
  for (let minute = 0; minute < minuteCount; minute++) {
    jest.setSystemTime(Date.now() + 60000);
    await advanceTime(100);
  }
}

test("compares the level with an everyday sound", async () => {
  await openMeterAt80Db();

  expect(screen.getByText("Busy traffic")).toBeOnTheScreen();
});

test("Reset restarts the minimum, the average and the maximum", async () => {
  const { audio } = await openMeterAt80Db();

  audio.setTones([TONE_AT_50_DB]);
  await pressButton("Reset");
  await advanceTime(500);

  expect(screen.getAllByLabelText(/^(Min|Average|Max) 50\.0$/)).toHaveLength(3);
});

test("a muted second does not set the minimum", async () => {
  const services = await openMeterAt80Db();

  services.audio.setTones([]);
  await advanceTime(1000);
  await runDecibelMeterFlow(services);

  expect(screen.getByLabelText("Min 80.0")).toBeOnTheScreen();
});

test("a change of weighting starts a new session with that weighting", async () => {
  const { audio } = await openMeterAt80Db();
  audio.setTones([{ frequencyHz: 100, rms: 0.01 }]);

  await pressButton(/Weighting and calibration/);
  await selectOption("dB(C)");
  await pressButton("Close");
  await advanceTime(2000);

  expect(screen.getByLabelText("Average 59.7")).toBeOnTheScreen();
  expect(screen.getByText("dB(C)")).toBeOnTheScreen();
});

test("a calibration adjustment applies after a relaunch", async () => {
  const services = await openMeterAt80Db();
  await pressButton(/Weighting and calibration/);
  await pressButton("Raise the reading");

  await relaunchApp(services);
  await pressButton("Decibel meter");
  await advanceTime(500);

  expect(screen.getByTestId("readout")).toHaveTextContent("80.5");
});

test("shows an overload when the input clips", async () => {
  const { audio } = await openTool("Decibel meter");

  audio.setTones([{ frequencyHz: 1000, rms: Math.SQRT1_2 }]);
  await advanceTime(500);

  expect(screen.getByText("Overload")).toBeOnTheScreen();
});

test("a saved session shows its chart in Record detail", async () => {
  await openMeterAt80Db();

  await pressButton("Save session");
  await submitSaveSheet("Workshop");
  await pressButton("Back");
  await pressButton("History");
  await pressButton("Workshop, 80.0 dB(A)");

  expect(screen.getByLabelText("Chart of the saved session")).toBeOnTheScreen();
});

test("a session can be saved during a phone call", async () => {
  const services = await openMeterAt80Db();
  await act(async () => services.audio.setInterrupted(true));

  await pressButton("Save session");
  await submitSaveSheet();

  expect(readStoredRecords(services)[0].session.avg).toBeCloseTo(80, 1);
});

test("asks before leaving an unsaved session of five minutes", async () => {
  await openTool("Decibel meter");
  await measureMinutes(5);

  await pressButton("Back");

  expect(screen.getByText("Leave without saving?")).toBeOnTheScreen();
});

test("leaves a saved session of five minutes without asking", async () => {
  const { audio } = await openTool("Decibel meter");
  await measureMinutes(5);
  await pressButton("Save session");
  await submitSaveSheet();

  await pressButton("Back");

  expect(audio.isRunning()).toBe(false);
});
