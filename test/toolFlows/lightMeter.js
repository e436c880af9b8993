import { screen } from "@testing-library/react-native";
import { advanceTime } from "../clock";

export async function runLightMeterFlow({ camera }) {
  camera.setExposure({ aperture: 1.8, exposureDurationS: 1 / 100, iso: 100, source: "live" });
  await advanceTime(300);

  expect(screen.getByTestId("readout")).toHaveTextContent("≈ 810");
}
