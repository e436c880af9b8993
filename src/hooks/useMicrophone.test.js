import { act, screen } from "@testing-library/react-native";
import { createFakeServices } from "../../test/createFakeServices";
import { advanceTime, openTool, pressButton, setAppState } from "../../test/renderApp";
import { runDecibelMeterFlow } from "../../test/toolFlows/decibelMeter";
import { runFrequencyAnalyzerFlow } from "../../test/toolFlows/frequencyAnalyzer";

describe.each([
  ["Decibel meter", runDecibelMeterFlow],
  ["Frequency analyzer", runFrequencyAnalyzerFlow],
])("%s", (title, runFlow) => {
  test("releases the microphone on Back", async () => {
    const { audio } = await openTool(title);

    await pressButton("Back");

    expect(audio.isRunning()).toBe(false);
  });

  test("releases the microphone until the app returns from the background", async () => {
    const services = await openTool(title);

    await setAppState("background");
    expect(services.audio.isRunning()).toBe(false);

    await setAppState("active");
    await runFlow(services);
  });

  test("replaces the reading until a phone call ends", async () => {
    const services = await openTool(title);

    await act(async () => services.audio.setInterrupted(true));
    await advanceTime(5000);
    expect(screen.getByText("Microphone in use")).toBeOnTheScreen();
    expect(screen.queryByTestId("readout")).not.toBeOnTheScreen();

    await act(async () => services.audio.setInterrupted(false));
    await runFlow(services);
  });
});

test("reports a muted stream until sound returns", async () => {
  const services = await openTool("Decibel meter");
  await runDecibelMeterFlow(services);

  services.audio.setTones([]);
  await advanceTime(1500);
  expect(screen.getByText("No sound is coming in")).toBeOnTheScreen();

  await runDecibelMeterFlow(services);
});

test("reports a stream that stops without an event", async () => {
  const services = await openTool("Decibel meter");
  await runDecibelMeterFlow(services);

  await services.audio.stop();
  await advanceTime(1500);

  expect(screen.getByText("No sound is coming in")).toBeOnTheScreen();
});

test("reports an error of the running stream", async () => {
  const { audio } = await openTool("Decibel meter");

  await act(async () => audio.failStream());

  expect(screen.getByText("Couldn't use the microphone")).toBeOnTheScreen();
});

test("Retry recovers from a failed start", async () => {
  const services = createFakeServices();
  services.audio.start.mockRejectedValueOnce(new Error("AudioRecorder.start failed"));
  await openTool("Decibel meter", services);

  await pressButton("Retry");

  await runDecibelMeterFlow(services);
});
