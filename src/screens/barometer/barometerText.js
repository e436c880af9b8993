import { formatNumber } from "../../core/format/formatNumber";
import { convertValue } from "../../core/format/formatValue";
import { convertToInchesOfMercury } from "../../core/sensors/atmosphere";
import { formatSpan, HISTORY_INTERVAL_MS } from "../../core/sensors/pressureHistory";
import { createSensorSessionFields } from "../../core/sensors/samples";

export const CONDITIONS = {
  stormy: { label: "Stormy", icon: "thunderstorm-outline" },
  rainy: { label: "Rainy", icon: "rainy-outline" },
  changeable: { label: "Changeable", icon: "partly-sunny-outline" },
  fair: { label: "Fair", icon: "sunny-outline" },
  veryDry: { label: "Very dry", icon: "sunny" },
};

export const TRENDS = {
  rising: { label: "Rising", icon: "trending-up" },
  falling: { label: "Falling", icon: "trending-down" },
  steady: { label: "Steady", icon: "arrow-forward" },
};

export function formatInchesOfMercury(pressureHpa) {
  return `${formatNumber(convertToInchesOfMercury(pressureHpa), 2)} inHg`;
}

export function formatElevation(elevationM, unitSystem) {
  if (!elevationM) return "Sea level";
  const { value, unit } = convertValue({ value: elevationM, unit: "m" }, unitSystem);
  return `${formatNumber(value, 0)} ${unit}`;
}

export function getAltitudeValue({ relativeAltitudeM }) {
  return { label: "Relative altitude", value: relativeAltitudeM, unit: "m", isSigned: true };
}

/** Returns the ValueItem for the weather's change, or null until the trend covers a minute. */
export function getChangeValue({ trend }) {
  if (trend.spanMs < HISTORY_INTERVAL_MS) return null;
  return { label: `Change in ${formatSpan(trend.spanMs)}`, value: trend.changeHpa, unit: "hPa", isSigned: true };
}

/** Returns the ValueItem for the sea-level pressure, or null at sea level. */
export function getSeaLevelValue({ elevationM, seaLevelPressureHpa }) {
  return elevationM ? { label: "Sea-level pressure", value: seaLevelPressureHpa, unit: "hPa" } : null;
}

export function createBarometerDraft(reading, unitSystem) {
  const { pressureHpa, condition, trend, elevationM, timestampMs } = reading;
  const values = [
    { label: "Pressure", value: pressureHpa, unit: "hPa" },
    getSeaLevelValue(reading),
    getAltitudeValue(reading),
    getChangeValue(reading),
  ];
  const details = [
    unitSystem === "imperial" && { label: "Inches of mercury", text: formatInchesOfMercury(pressureHpa) },
    condition && { label: "Condition", text: CONDITIONS[condition].label },
    { label: "Trend", text: TRENDS[trend.direction].label },
    elevationM !== null && { label: "Elevation", text: formatElevation(elevationM, unitSystem) },
  ];
  const sessionFields = getChangeValue(reading) && createSensorSessionFields(trend.samples, timestampMs);
  return { values: values.filter(Boolean), details: details.filter(Boolean), ...sessionFields };
}
