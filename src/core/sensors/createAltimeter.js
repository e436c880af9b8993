import { clampValue } from "../math/numbers.js";
import { computeRelativeAltitude } from "./atmosphere.js";
import { HISTORY_INTERVAL_MS, isWeatherStep } from "./pressureHistory.js";
import { computeLowPassWeight } from "./samples.js";

export const PRESSURE_SAMPLE_RATE_HZ = 20;
export const PRESSURE_READING_INTERVAL_MS = 500;

// Smooths Android's noisy samples, and barely delays those of iOS, which arrive filtered and a second apart.
const TIME_CONSTANT_MS = 250;
// A larger difference between a sample and the filtered pressure is movement and not noise, so it is not smoothed.
const MAX_FILTER_LAG_HPA = 0.05;

function filterPressure(filteredSample, { t, v }) {
  const weight = computeLowPassWeight(Math.abs(t - filteredSample.t), TIME_CONSTANT_MS);
  const lagHpa = (1 - weight) * (v - filteredSample.v);
  return { t, v: v - clampValue(lagHpa, -MAX_FILTER_LAG_HPA, MAX_FILTER_LAG_HPA) };
}

/** Returns an altimeter for pressure samples in hPa. Its other methods require at least one sample. */
export function createAltimeter() {
  let currentSample = null;
  let zeroPressureHpa = null;
  // The start of the step that is being classified, and the sum of the altitude steps before it.
  let stepStartSample = null;
  let altitudeShiftHpa = 0;

  function computeAltitudeShift() {
    if (isWeatherStep(stepStartSample, currentSample)) return altitudeShiftHpa;
    return altitudeShiftHpa + currentSample.v - stepStartSample.v;
  }

  return {
    addSample(sample) {
      currentSample = filterPressure(currentSample ?? sample, sample);
      zeroPressureHpa ??= currentSample.v;
      stepStartSample ??= currentSample;
      if (Math.abs(currentSample.t - stepStartSample.t) < HISTORY_INTERVAL_MS) return;
      altitudeShiftHpa = computeAltitudeShift();
      stepStartSample = currentSample;
    },

    /** `stationPressureHpa` is the pressure at the altitude where the altimeter started, so only weather changes it. */
    getReading: () => ({
      timestampMs: currentSample.t,
      pressureHpa: currentSample.v,
      stationPressureHpa: currentSample.v - computeAltitudeShift(),
      zeroPressureHpa,
      relativeAltitudeM: computeRelativeAltitude(currentSample.v, zeroPressureHpa),
    }),

    setZero() {
      zeroPressureHpa = currentSample.v;
    },

    /** Makes the current altitude the one that `stationPressureHpa` refers to. */
    resetStation() {
      stepStartSample = currentSample;
      altitudeShiftHpa = 0;
    },
  };
}
