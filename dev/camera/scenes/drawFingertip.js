import { addColorStops, fillBackdrop } from "./drawing";

/** The torch shining through a fingertip on the lens. */
export function drawFingertip(context) {
  fillBackdrop(
    context,
    addColorStops(context.createRadialGradient(70, -90, 0, 0, 0, 480), ["#FF5A2A", "#DC1E12", "#7E0608"]),
  );
}
