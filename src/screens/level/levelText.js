import { formatRiseParts } from "../../core/sensors/levelReading";

export const ORIENTATION_LABELS = {
  surface: "Lying flat",
  bottomEdge: "Bottom edge",
  leftEdge: "Left edge",
  topEdge: "Top edge",
  rightEdge: "Right edge",
};

/** Returns "Level", or the adjustment that brings the steeper axis toward level. */
export function getLevelAdvice({ isLevel, tiltDeg }) {
  if (isLevel) return "Level";
  if (Math.abs(tiltDeg.x) >= Math.abs(tiltDeg.y)) return tiltDeg.x > 0 ? "Raise the left" : "Raise the right";
  return tiltDeg.y > 0 ? "Raise the front" : "Raise the back";
}

/** Returns the ValueItems that accompany a reading's angle. */
export function listLevelValues({ orientation, tiltDeg, leanDeg, slope }) {
  const slopeValue = { label: "Slope", value: slope * 100, unit: "%" };
  if (orientation !== "surface") return [{ label: "Lean", value: Math.abs(leanDeg), unit: "°" }, slopeValue];
  return [
    { label: "Left–right", value: Math.abs(tiltDeg.x), unit: "°" },
    { label: "Front–back", value: Math.abs(tiltDeg.y), unit: "°" },
    slopeValue,
  ];
}

export function createLevelDraft(reading, unitSystem) {
  const rise = formatRiseParts(reading.slope, unitSystem);
  return {
    values: [{ label: "Angle", value: reading.angleDeg, unit: "°" }, ...listLevelValues(reading)],
    details: [
      { label: "Rise", text: `${rise.number} ${rise.unit}` },
      { label: "Phone position", text: ORIENTATION_LABELS[reading.orientation] },
      { label: "Measured from", text: reading.isZeroSet ? "Your zero" : "True level" },
    ],
  };
}
