import { screen } from "@testing-library/react-native";
import { advanceTime } from "../renderApp";

/** Plays A4. */
export async function runFrequencyAnalyzerFlow({ audio }) {
  audio.setTones([{ frequencyHz: 440, rms: 0.1 }]);
  await advanceTime(1000);
  expect(screen.getByTestId("readout")).toHaveTextContent("440.0 Hz");
}
