import { screen } from "@testing-library/react-native";
import { advanceTime } from "../renderApp";

/** Plays 1 kHz at 80 dB. */
export async function runDecibelMeterFlow({ audio }) {
  audio.setTones([{ frequencyHz: 1000, rms: 0.1 }]);
  await advanceTime(1000);
  expect(screen.getByTestId("readout")).toHaveTextContent("80.0");
}
