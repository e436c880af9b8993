import { samplesSchema } from "../records/recordSchema.js";
import { appendSample } from "./samples.js";

const MINUTE_MS = 60 * 1000;
const HOUR_MS = 60 * MINUTE_MS;

export const HISTORY_DURATION_MS = 3 * HOUR_MS;
export const HISTORY_INTERVAL_MS = MINUTE_MS;

/** The stored document: measured pressures in hPa, with `t` in milliseconds since the epoch. */
export const PRESSURE_HISTORY_DOCUMENT = { key: "pressureHistory", schema: samplesSchema, defaultValue: [] };

// Twice the rate that shipping forecasts call "very rapid".
const MAX_WEATHER_RATE_HPA_PER_HOUR = 4;
const SENSOR_NOISE_HPA = 0.1;
const TREND_THRESHOLD_HPA = 1;

/** Returns whether the change between two pressure samples is slow enough to be weather, and not altitude. */
export function isWeatherStep(earlierSample, laterSample) {
  const elapsedHours = (laterSample.t - earlierSample.t) / HOUR_MS;
  return Math.abs(laterSample.v - earlierSample.v) <= SENSOR_NOISE_HPA + MAX_WEATHER_RATE_HPA_PER_HOUR * elapsedHours;
}

/**
 * Returns {direction, changeHpa, spanMs, samples} for the three hours of `history` up to `currentSample`.
 * `direction` is "rising", "falling" or "steady". Altitude steps count toward neither `changeHpa` nor `spanMs`, and
 * `samples` are the pressures as they would have been measured at the current altitude.
 */
export function computePressureTrend(history, currentSample) {
  const measuredSamples = appendSample(history, currentSample, HISTORY_DURATION_MS);
  const samples = [currentSample];
  let changeHpa = 0;
  let spanMs = 0;

  for (let index = measuredSamples.length - 1; index > 0; index--) {
    const earlierSample = measuredSamples[index - 1];
    const laterSample = measuredSamples[index];
    if (isWeatherStep(earlierSample, laterSample)) {
      changeHpa += laterSample.v - earlierSample.v;
      spanMs += laterSample.t - earlierSample.t;
    }
    samples.push({ t: earlierSample.t, v: currentSample.v - changeHpa });
  }

  return { direction: classifyTrend(changeHpa), changeHpa, spanMs, samples: samples.reverse() };
}

function classifyTrend(changeHpa) {
  // Rounding removes the floating-point error that would put a change of exactly 1 hPa over the threshold.
  if (Number(Math.abs(changeHpa).toFixed(6)) <= TREND_THRESHOLD_HPA) return "steady";
  return changeHpa > 0 ? "rising" : "falling";
}

/** Returns `spanMs` as text, such as "12 min" or "2 h 35 min". From one hour, it rounds to five minutes. */
export function formatSpan(spanMs) {
  const stepMinutes = spanMs < HOUR_MS ? 1 : 5;
  const totalMinutes = stepMinutes * Math.round(spanMs / MINUTE_MS / stepMinutes);
  const hours = Math.floor(totalMinutes / 60);
  const minutes = totalMinutes % 60;
  if (hours === 0) return `${minutes} min`;
  return minutes === 0 ? `${hours} h` : `${hours} h ${minutes} min`;
}
