const MIN_RED_LEVEL = 30;
const MIN_RED_FRACTION = 0.54;

/** Returns whether a frame's mean color is light that has passed through a fingertip, which absorbs green and blue. */
export function isFingerOnLens({ red, green, blue }) {
  return red >= MIN_RED_LEVEL && red >= MIN_RED_FRACTION * (red + green + blue);
}
