export function clampValue(value, minimum, maximum) {
  "worklet";
  return Math.min(Math.max(value, minimum), maximum);
}

export function convertToDegrees(angleRad) {
  return (angleRad * 180) / Math.PI;
}

export function convertToRadians(angleDeg) {
  return (angleDeg * Math.PI) / 180;
}
