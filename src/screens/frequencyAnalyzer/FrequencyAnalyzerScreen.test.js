import { screen } from "@testing-library/react-native";
import { readStoredRecords } from "../../../test/records";
import {
  advanceTime,
  dispatchLayout,
  openTool,
  pressButton,
  setAppState,
  submitSaveSheet,
} from "../../../test/renderApp";
import { runFrequencyAnalyzerFlow } from "../../../test/toolFlows/frequencyAnalyzer";

const LOW_E_STRING = [
  { frequencyHz: 82.41, rms: 0.05 },
  { frequencyHz: 329.63, rms: 0.1 },
];

async function openAnalyzerAtA4() {
  const services = await openTool("Frequency analyzer");
  await runFrequencyAnalyzerFlow(services);
  return services;
}

async function playLowEString({ audio }) {
  audio.setTones(LOW_E_STRING);
  await advanceTime(1000);
}

test("names the note nearest to the peak", async () => {
  await openAnalyzerAtA4();

  expect(screen.getByTestId("note")).toHaveTextContent("A4");
  expect(screen.getByText("0 cents")).toBeOnTheScreen();
});

test("shows the fundamental when the peak is an overtone", async () => {
  await playLowEString(await openTool("Frequency analyzer"));

  expect(screen.getByTestId("note")).toHaveTextContent("E4");
  expect(screen.getByText("82.4 Hz · E2, 0 cents")).toBeOnTheScreen();
});

test("shows no note in near silence", async () => {
  const { audio } = await openAnalyzerAtA4();

  audio.setTones([{ frequencyHz: 440, rms: 1e-6 }]);
  await advanceTime(1000);

  expect(screen.getByText("No note")).toBeOnTheScreen();
});

test("Pause holds the reading", async () => {
  const services = await openAnalyzerAtA4();

  await pressButton("Pause");
  await playLowEString(services);

  expect(screen.getByTestId("readout")).toHaveTextContent("440.0 Hz");
});

test("Pause releases the microphone", async () => {
  const { audio } = await openAnalyzerAtA4();

  await pressButton("Pause");

  expect(audio.isRunning()).toBe(false);
});

test("Resume follows the sound again", async () => {
  const services = await openAnalyzerAtA4();
  await pressButton("Pause");

  await pressButton("Resume");
  await playLowEString(services);

  expect(screen.getByTestId("readout")).toHaveTextContent("329.6 Hz");
});

test("shows no stale note on return from the background", async () => {
  await openAnalyzerAtA4();

  await setAppState("background");
  await setAppState("active");

  expect(screen.getByText("No note")).toBeOnTheScreen();
});

test("disposes of a picture once the next one replaces it", async () => {
  await openAnalyzerAtA4();
  const display = screen.getByLabelText("Spectrum and spectrogram");
  await dispatchLayout(display, { width: 358, height: 480 });
  const { picture } = display.find(({ props }) => props.picture).props;
  const dispose = jest.spyOn(picture, "dispose");

  await advanceTime(100);

  expect(dispose).toHaveBeenCalledTimes(1);
});

test("saves the tone from the moment of Save", async () => {
  const services = await openTool("Frequency analyzer");
  await playLowEString(services);

  await pressButton("Save");
  services.audio.setTones([{ frequencyHz: 440, rms: 0.1 }]);
  await advanceTime(1000);
  await submitSaveSheet();

  const [record] = readStoredRecords(services);
  expect(record.values).toEqual([
    { label: "Peak", value: expect.closeTo(329.63, 1), unit: "Hz" },
    { label: "Fundamental", value: expect.closeTo(82.41, 1), unit: "Hz" },
  ]);
});

test("saves the spectrogram image", async () => {
  const services = await openAnalyzerAtA4();

  await pressButton("Save");
  await submitSaveSheet();

  expect(services.files.hasFile(readStoredRecords(services)[0].snapshotPath)).toBe(true);
});
