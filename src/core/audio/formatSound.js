import { formatNumber, formatSignedNumber, MISSING_VALUE_TEXT } from "../format/formatNumber.js";

/** Returns a dash while `levelDb` is undefined. */
export function formatLevel(levelDb) {
  return levelDb === undefined ? MISSING_VALUE_TEXT : formatNumber(levelDb, 1);
}

export function getLevelUnit(weighting) {
  return `dB(${weighting})`;
}

export function formatAdjustment(adjustmentDb) {
  return `${formatSignedNumber(adjustmentDb, 1)} dB`;
}

/** Returns "m:ss", or "h:mm:ss" from one hour. */
export function formatDuration(durationMs) {
  const totalSeconds = Math.floor(durationMs / 1000);
  const hours = Math.floor(totalSeconds / 3600);
  const minutes = String(Math.floor(totalSeconds / 60) % 60);
  const seconds = String(totalSeconds % 60).padStart(2, "0");
  return hours > 0 ? `${hours}:${minutes.padStart(2, "0")}:${seconds}` : `${minutes}:${seconds}`;
}
