import { screen } from "@testing-library/react-native";
import { advanceTime } from "../clock";
import { computeFingerColor } from "../pulseSignals";

/** Streams a fingertip at 72 BPM for `durationS`, and renders after each second as a phone would. */
export async function streamFingertip({ camera }, durationS) {
  camera.setColorSignal((timestampMs) => computeFingerColor(timestampMs, 72));
  for (let elapsedS = 0; elapsedS < durationS; elapsedS++) await advanceTime(1000);
}

export async function runHeartRateFlow(services) {
  await streamFingertip(services, 16);

  expect(screen.getByLabelText("72 BPM")).toBeOnTheScreen();
}
