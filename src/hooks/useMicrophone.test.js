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

  test("releases the microphone in the background", async () => {
    const { audio } = await openTool(title);

    await setAppState("background");

    expect(audio.isRunning()).toBe(false);
  });

  test("reads again after a return to the foreground", async () => {
    const services = await openTool(title);
    await setAppState("background");

    await setAppState("active");
    await runFlow(services);

    expect(services.audio.isRunning()).toBe(true);
  });

  test("replaces the reading during a phone call", async () => {
    const { audio } = await openTool(title);

    await act(async () => audio.setInterrupted(true));
    await advanceTime(5000);

    expect(screen.getByText("Microphone in use")).toBeOnTheScreen();
    expect(screen.queryByTestId("readout")).not.toBeOnTheScreen();
  });

  test("reads again after a phone call", async () => {
    const services = await openTool(title);
    await act(async () => services.audio.setInterrupted(true));
    await advanceTime(5000);

    await act(async () => services.audio.setInterrupted(false));
    await runFlow(services);

    expect(screen.queryByText("Microphone in use")).not.toBeOnTheScreen();
  });
});

describe("a muted stream", () => {
  async function muteStream() {
    const services = await openTool("Decibel meter");
    await runDecibelMeterFlow(services);
    services.audio.setTones([]);
    await advanceTime(1500);
    return services;
  }

  test("is reported", async () => {
    await muteStream();

    expect(screen.getByText("No sound is coming in")).toBeOnTheScreen();
  });

  test("recovers when sound returns", async () => {
    const services = await muteStream();

    await runDecibelMeterFlow(services);

    expect(screen.queryByText("No sound is coming in")).not.toBeOnTheScreen();
  });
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

  expect(screen.queryByText("Couldn't use the microphone")).not.toBeOnTheScreen();
});
