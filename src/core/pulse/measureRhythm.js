import { clampValue } from "../math/numbers.js";
import { computeMean, computeMedian } from "../math/statistics.js";
import { isolatePulseBand } from "./filters.js";
import { trackBeats } from "./trackBeats.js";

const SMOOTHING_SIGMA_PERIODS = 0.07;
const BASELINE_RADIUS_PERIODS = 0.5;
// The filters displace a peak that is this close to either end of the signal.
const EDGE_MARGIN_PERIODS = 0.2;
// Automatic exposure or white balance can invert a channel. Its sharp peaks then point down.
const INVERTED_SKEWNESS = -0.2;

// Above 120 BPM, a real beat can rise within one frame.
const MIN_STEP_PERIOD = 15;
const STEP_RADIUS = 2;
const MIN_STEP_RATIO = 2;

const MIN_CLEAN_SIMILARITY = 0.55;
const MAX_CLEAN_LOG_DEVIATION = 0.35;
const MIN_CLEAN_INTERVAL_COUNT = 4;

// The worst intervals are not scored, so that a brief movement does not spoil a reading.
const SCORED_INTERVAL_FRACTION = 0.75;
const IRREGULARITY_WEIGHT = 2;
const SKEWNESS_WEIGHT = 0.2;

/**
 * Finds the beats in `slope` that are about `candidatePeriod` samples apart. Returns {period, quality}, or null if too
 * few are clean. `period` is their mean interval in samples. `quality` is about 0 for noise and 1 for a clear pulse.
 */
export function measureRhythm(slope, candidatePeriod) {
  const filtered = isolatePulseBand(slope, {
    smoothingSigma: SMOOTHING_SIGMA_PERIODS * candidatePeriod,
    baselineRadius: BASELINE_RADIUS_PERIODS * candidatePeriod,
  });
  const skewness = computeMean(filtered.map((value) => value * value * value));
  const signal = skewness < INVERTED_SKEWNESS ? filtered.map((value) => -value) : filtered;

  const beatIndices = findBeats(signal, candidatePeriod);
  if (candidatePeriod >= MIN_STEP_PERIOD && areSingleFrameSteps(slope, beatIndices)) return null;

  const intervals = listBeatIntervals(signal, beatIndices, candidatePeriod);
  const medianDuration = computeMedian(intervals.map(({ duration }) => duration));
  const cleanDurations = intervals
    .filter(({ similarity }) => similarity >= MIN_CLEAN_SIMILARITY)
    .map(({ duration }) => duration)
    .filter((duration) => computeLogDeviation(duration, medianDuration) <= MAX_CLEAN_LOG_DEVIATION);
  if (cleanDurations.length < MIN_CLEAN_INTERVAL_COUNT) return null;

  // A pulse rises faster than it falls, which skews its slope. Noise is symmetric.
  const quality = scoreIntervals(intervals) + SKEWNESS_WEIGHT * Math.min(Math.abs(skewness), 1);
  return { period: computeMean(cleanDurations), quality };
}

function findBeats(signal, period) {
  const margin = EDGE_MARGIN_PERIODS * period;
  return trackBeats(signal, period).filter((index) => index > margin && index < signal.length - 1 - margin);
}

/** A beat rises over several frames. A camera adjustment takes one, and can repeat as regularly as a pulse. */
function areSingleFrameSteps(slope, beatIndices) {
  const stepIndices = beatIndices.filter((index) => {
    const magnitudes = slope.slice(index - STEP_RADIUS, index + STEP_RADIUS + 1).map(Math.abs);
    const [largest, secondLargest] = magnitudes.sort((a, b) => b - a);
    return largest > MIN_STEP_RATIO * secondLargest;
  });
  return stepIndices.length > beatIndices.length / 2;
}

/** Returns {duration, similarity} for each pair of successive beats. `duration` is in samples. */
function listBeatIntervals(signal, beatIndices, period) {
  return beatIndices.slice(1).map((endIndex, intervalIndex) => {
    const startIndex = beatIndices[intervalIndex];
    return {
      duration: interpolatePeakIndex(signal, endIndex) - interpolatePeakIndex(signal, startIndex),
      similarity: compareBeats(signal, startIndex, endIndex, Math.round(period / 2)),
    };
  });
}

/** Returns the vertex of the parabola through `index` and its two neighbors. */
function interpolatePeakIndex(signal, index) {
  const curvature = signal[index - 1] - 2 * signal[index] + signal[index + 1];
  if (curvature >= 0) return index;
  return index + clampValue((signal[index - 1] - signal[index + 1]) / (2 * curvature), -0.5, 0.5);
}

/** Returns 1 if the samples within `radius` of both indices match in shape and size, and about 0 if unrelated. */
function compareBeats(signal, firstIndex, secondIndex, radius) {
  const lastOffset = Math.min(radius, signal.length - 1 - secondIndex);
  let product = 0;
  let energy = 0;
  for (let offset = -Math.min(radius, firstIndex); offset <= lastOffset; offset++) {
    const first = signal[firstIndex + offset];
    const second = signal[secondIndex + offset];
    product += first * second;
    energy += first * first + second * second;
  }
  return energy > 0 ? (2 * product) / energy : 0;
}

/** Scores how well each beat repeats the shape and the timing of the previous one. */
function scoreIntervals(intervals) {
  const scores = intervals.map(({ duration, similarity }, index) => {
    const neighbor = intervals[index - 1] ?? intervals[index + 1];
    return similarity - IRREGULARITY_WEIGHT * computeLogDeviation(duration, neighbor.duration);
  });
  const bestScores = scores.sort((a, b) => b - a).slice(0, Math.ceil(SCORED_INTERVAL_FRACTION * scores.length));
  // The fewer the beats, the more easily they match by chance.
  const chanceScore = 1 / Math.sqrt(intervals.length);
  return computeMean(bestScores) - chanceScore;
}

function computeLogDeviation(value, reference) {
  return Math.abs(Math.log(value / reference));
}
