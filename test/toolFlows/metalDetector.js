import { screen } from "@testing-library/react-native";
import { streamMagneticField } from "../sensorActions";

/** Reads a background field of 50 µT. */
export async function runMetalDetectorFlow(services) {
  await streamMagneticField(services, 50);

  expect(screen.getByTestId("readout")).toHaveTextContent("50.0");
}
