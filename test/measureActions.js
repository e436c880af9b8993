import { act } from "@testing-library/react-native";
import { advanceTime, enterText, pressButton } from "./renderApp";

const AIM_DURATION_MS = 100;

/** Aims at each [x, z] floor position, in meters, and presses Add Point. */
export async function addFloorPoints({ arSession }, positions) {
  for (const [x, z] of positions) {
    await act(async () => arSession.aimAt({ x, y: 0, z }));
    await advanceTime(AIM_DURATION_MS);
    await pressButton("Add Point");
  }
}

/** Types `text` over the result's length named `label`, such as "width". */
export async function typeLength(label, text) {
  await pressButton(`Type ${label}`);
  await enterText("Figure from your tape", text);
  await pressButton("Use this length");
}
