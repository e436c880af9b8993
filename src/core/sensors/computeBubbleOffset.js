// The tilt that moves the bubble halfway to the end of its vial.
const HALF_TRAVEL_ANGLE_DEG = 6;

/** Returns how far the bubble moves at `angleDeg`, from 0 to 1. Small angles are magnified, and none reaches the end. */
export function computeBubbleTravel(angleDeg) {
  return angleDeg / (angleDeg + HALF_TRAVEL_ANGLE_DEG);
}

/** Returns the bubble's {x, y} within the unit circle, with y down as on a screen. It floats to the high side. */
export function computeBubbleOffset(tiltDeg) {
  const angleDeg = Math.hypot(tiltDeg.x, tiltDeg.y);
  if (angleDeg === 0) return { x: 0, y: 0 };
  const travelPerDeg = computeBubbleTravel(angleDeg) / angleDeg;
  return { x: tiltDeg.x * travelPerDeg, y: -tiltDeg.y * travelPerDeg };
}
