export const AR_ACCURACY_LIMIT =
  "Without a depth scanner, ±1 cm is the best case: close range, good light and a textured surface. Error grows with distance.";

export const AR_STEADY_AIM_TIP =
  "Sweep the phone slowly over the surface first, and hold still for a moment before you add a point.";

export const TYPED_LENGTH_TIP = "Tap a length in the result to type the figure from your tape.";
