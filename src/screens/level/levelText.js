import { formatRiseParts } from "../../core/sensors/levelReading";

export const ORIENTATION_LABELS = {
  surface: "Lying flat",
  bottomEdge: "Bottom edge",
  leftEdge: "Left edge",
  topEdge: "Top edge",
  rightEdge: "Right edge",
};

// sin 22.5°, which divides a surface into eight equal directions.
const MIN_AXIS_FRACTION = 0.38;

/** Returns "Level", or the side or corner to raise. */
export function getLevelAdvice({ isLevel, tiltDeg, angleDeg }) {
  if (isLevel) return "Level";
  const words = ["Raise"];
  if (Math.abs(tiltDeg.y) >= angleDeg * MIN_AXIS_FRACTION) words.push(tiltDeg.y > 0 ? "front" : "back");
  if (Math.abs(tiltDeg.x) >= angleDeg * MIN_AXIS_FRACTION) words.push(tiltDeg.x > 0 ? "left" : "right");
  return words.join(" ");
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
