import { clampValue } from "../math/numbers.js";
import { computeSlope } from "./computeSlope.js";
import { findCandidatePeriods } from "./findCandidatePeriods.js";
import { measureRhythm } from "./measureRhythm.js";
import { resampleChannel, SIGNAL_RATE_HZ } from "./resampleChannel.js";

export const MIN_HEART_RATE_BPM = 40;
export const MAX_HEART_RATE_BPM = 200;

// Holds six beats at MIN_HEART_RATE_BPM.
const MIN_DURATION_MS = 9000;
const MAX_SPECTRUM_MISMATCH = 0.1;
const WEAK_PEAK_PENALTY = 0.3;
const MIN_QUALITY = 0.3;
const CLEAR_QUALITY = 0.45;

/**
 * Returns the unrounded heart rate in BPM of about 15 s of `samples`, [{timestampMs, red, green, blue}] in time order.
 * Returns null if the signal is unreliable or the rate is outside 40 to 200 BPM.
 */
export function estimateHeartRate(samples) {
  const validSamples = samples.filter(({ timestampMs, red, green, blue }) =>
    [timestampMs, red, green, blue].every(Number.isFinite),
  );
  if (validSamples.length === 0) return null;
  if (validSamples.at(-1).timestampMs - validSamples[0].timestampMs < MIN_DURATION_MS) return null;

  const rhythm = findBestRhythm(validSamples);
  if (!rhythm || rhythm.quality < MIN_QUALITY) return null;

  const rateBpm = (60 * SIGNAL_RATE_HZ) / rhythm.period;
  const displayedBpm = Math.round(rateBpm);
  if (displayedBpm < MIN_HEART_RATE_BPM || displayedBpm > MAX_HEART_RATE_BPM) return null;
  return clampValue(rateBpm, MIN_HEART_RATE_BPM, MAX_HEART_RATE_BPM);
}

/** Uses the red channel, and also the others where red is clipped, flat or noisy. */
function findBestRhythm(samples) {
  const rhythms = listRhythms(samples, "red");
  if (!rhythms.some(({ quality }) => quality >= CLEAR_QUALITY)) {
    rhythms.push(...listRhythms(samples, "green"), ...listRhythms(samples, "blue"));
  }
  return rhythms.sort((a, b) => b.quality - a.quality)[0];
}

/** Returns {period, quality} for each spectral peak of `channel` that the beat intervals confirm. */
function listRhythms(samples, channel) {
  const slope = computeSlope(resampleChannel(samples, channel));
  if (!slope) return [];

  return findCandidatePeriods(slope).flatMap((candidate) => {
    const rhythm = measureRhythm(slope, candidate.period);
    if (!rhythm || Math.abs(rhythm.period / candidate.period - 1) > MAX_SPECTRUM_MISMATCH) return [];
    return [{ period: rhythm.period, quality: rhythm.quality - WEAK_PEAK_PENALTY * (1 - candidate.relativePower) }];
  });
}
