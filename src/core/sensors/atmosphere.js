// The troposphere of the International Standard Atmosphere: p = p₀ · (1 − h / 44,330.77 m)^5.25588.
const STANDARD_PRESSURE_HPA = 1013.25;
const ALTITUDE_SCALE_M = 44330.77;
const PRESSURE_EXPONENT = 5.25588;

const HPA_PER_INCH_OF_MERCURY = 33.86389;
// A lower pressure is far more likely to mean high ground than a storm.
const MIN_PLAUSIBLE_SEA_LEVEL_HPA = 950;

function computePressureAltitude(pressureHpa) {
  return ALTITUDE_SCALE_M * (1 - (pressureHpa / STANDARD_PRESSURE_HPA) ** (1 / PRESSURE_EXPONENT));
}

/** Returns the height in meters above the point where the pressure is `zeroPressureHpa`. */
export function computeRelativeAltitude(pressureHpa, zeroPressureHpa) {
  return computePressureAltitude(pressureHpa) - computePressureAltitude(zeroPressureHpa);
}

export function computeSeaLevelPressure(pressureHpa, elevationM) {
  return pressureHpa / (1 - elevationM / ALTITUDE_SCALE_M) ** PRESSURE_EXPONENT;
}

export function convertToInchesOfMercury(pressureHpa) {
  return pressureHpa / HPA_PER_INCH_OF_MERCURY;
}

/**
 * Returns "stormy", "rainy", "changeable", "fair" or "veryDry" for `pressureHpa` at `elevationM`. A null `elevationM`
 * counts as sea level, unless the pressure is too low for that; then the result is null.
 */
export function classifyCondition(pressureHpa, elevationM) {
  if (elevationM === null && pressureHpa < MIN_PLAUSIBLE_SEA_LEVEL_HPA) return null;
  // Rounded as it is displayed, so that the condition agrees with the number beside it.
  const seaLevelHpa = Number(computeSeaLevelPressure(pressureHpa, elevationM ?? 0).toFixed(1));
  if (seaLevelHpa < 980) return "stormy";
  if (seaLevelHpa < 1000) return "rainy";
  if (seaLevelHpa < 1020) return "changeable";
  return seaLevelHpa <= 1040 ? "fair" : "veryDry";
}
