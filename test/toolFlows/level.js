import { screen } from "@testing-library/react-native";
import { createFlatGravity } from "../gravity";
import { streamSensorValue } from "../sensorActions";

/** Lays the phone flat at +1.2° and −0.8°. */
export async function runLevelFlow(services) {
  await streamSensorValue(services, "accelerometer", createFlatGravity(1.2, -0.8));

  expect(screen.getByTestId("readout")).toHaveTextContent("1.4°");
}
