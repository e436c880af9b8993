import { screen } from "@testing-library/react-native";
import { streamSensorValue } from "../sensorActions";

/** Reads a pressure of 1013.2 hPa. */
export async function runBarometerFlow(services) {
  await streamSensorValue(services, "barometer", 1013.2);

  expect(screen.getByTestId("readout")).toHaveTextContent("1013.2 hPa");
}
