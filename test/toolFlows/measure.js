import { screen } from "@testing-library/react-native";
import { addFloorPoints } from "../measureActions";

/** Returns the flow that adds points at the floor `positions` and expects the readout `expected`. */
export function createMeasureFlow(positions, expected) {
  return async function runMeasureFlow(services) {
    await addFloorPoints(services, positions);

    expect(screen.getByTestId("readout")).toHaveTextContent(expected);
  };
}
