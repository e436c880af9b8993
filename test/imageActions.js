import { act, screen } from "@testing-library/react-native";
import { State } from "react-native-gesture-handler";
import { fireGestureHandler, getByGestureTestId } from "react-native-gesture-handler/jest-utils";
import { advanceTime, dispatchLayout } from "./renderApp";

/** Sends `events` to the gesture that has `testId`, and runs the callbacks that it schedules. */
export async function performGesture(testId, events) {
  // A gesture takes its latest callbacks in a microtask after a render.
  await advanceTime(0);
  await act(async () => fireGestureHandler(getByGestureTestId(testId), events));
  await advanceTime(0);
}

export function performTap(testId, position) {
  return performGesture(testId, [{ ...position, state: State.ACTIVE }]);
}

/** Taps the unzoomed ZoomableImage at `point`, which is from 0 to 1 across a photo of `imageSize`. */
export async function tapImage(point, imageSize) {
  await dispatchLayout(screen.getByTestId("zoomable-image"), imageSize);
  await performTap("image-tap", { x: point.x * imageSize.width, y: point.y * imageSize.height });
}
