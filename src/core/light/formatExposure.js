import { formatCount, formatNumber, formatSignedNumber, MISSING_VALUE_TEXT } from "../format/formatNumber.js";
import { solveExposure } from "./solveExposure.js";

export const PARAMETER_LABELS = { shutterS: "Shutter", aperture: "Aperture", iso: "ISO", filterStops: "ND filter" };

const ERROR_TEXTS = { tooBright: "Too bright", tooDark: "Too dark" };
const MAX_FRACTIONAL_SHUTTER_S = 1 / 4;

const FORMATTERS = {
  shutterS: formatShutter,
  aperture: (aperture) => `f/${aperture}`,
  iso: String,
  filterStops: (stopCount) => (stopCount === 0 ? "None" : formatCount(stopCount, "stop")),
};

/** `parameter` is a key of PARAMETER_LABELS. */
export function formatParameter(parameter, value) {
  return FORMATTERS[parameter](value);
}

/** Returns the solved parameter of an ExposureSetup as text, or a dash if `ev100` is null. */
export function formatSolution(ev100, setup) {
  if (ev100 === null) return MISSING_VALUE_TEXT;
  const { value, error } = solveExposure(ev100, setup);
  return error ? ERROR_TEXTS[error] : formatParameter(setup.solvedParameter, value);
}

export function formatStops(stops) {
  return `${formatSignedNumber(stops, 1)} stops`;
}

/** Returns a difference in stops as a lighting ratio, the brighter light first: "4:1" for 2 or −2. */
export function formatLightingRatio(differenceStops) {
  const ratio = 2 ** Math.abs(differenceStops);
  return `${Number(formatNumber(ratio, ratio < 10 ? 1 : 0))}:1`;
}

function formatShutter(durationS) {
  if (durationS <= MAX_FRACTIONAL_SHUTTER_S) return `1/${Math.round(1 / durationS)} s`;
  if (durationS < 60) return `${durationS} s`;
  return `${Math.floor(durationS / 60)} min ${durationS % 60} s`;
}
