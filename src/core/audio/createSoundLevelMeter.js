import { clampValue } from "../math/numbers.js";
import { createFrameBuffer } from "./createFrameBuffer.js";
import { convertToDecibels } from "./decibels.js";
import { createWeightingFilter } from "./weightingFilter.js";

export const MIN_LEVEL_DB = 20;
export const MAX_LEVEL_DB = 130;

const MIN_SAMPLE_RATE_HZ = 8000;
const BLOCK_DURATION_S = 0.01;
// The "Fast" time weighting of IEC 61672-1.
const TIME_CONSTANT_S = 0.125;
// The level of fewer blocks fluctuates too much to count as a minimum or a maximum.
const SETTLING_BLOCK_COUNT = 10;

/**
 * Returns a meter for one stream of float PCM. A level is 20·log10(RMS) + `calibrationOffsetDb`, after the frequency
 * `weighting` ("A", "C" or "Z"), clamped to 20–130 dB.
 * - `addSamples(samples)` takes a Float32Array of any length.
 * - `getReading()` returns {currentDb, minDb, averageDb, maxDb}. The average is the energy mean (Leq); the others
 *   have the Fast time weighting.
 */
export function createSoundLevelMeter({ sampleRateHz, weighting = "A", calibrationOffsetDb }) {
  if (!Number.isFinite(sampleRateHz) || sampleRateHz < MIN_SAMPLE_RATE_HZ) {
    throw new RangeError(`sampleRateHz must be at least ${MIN_SAMPLE_RATE_HZ}, received ${sampleRateHz}`);
  }
  if (!Number.isFinite(calibrationOffsetDb)) {
    throw new RangeError(`calibrationOffsetDb must be a finite number, received ${calibrationOffsetDb}`);
  }

  const filterSamples = createWeightingFilter(weighting, sampleRateHz);
  const blockLength = Math.floor(BLOCK_DURATION_S * sampleRateHz);
  const blockDecay = Math.exp(-blockLength / sampleRateHz / TIME_CONSTANT_S);
  const powers = { current: 0, min: 0, average: 0, max: 0 };
  let blockCount = 0;
  let weightSum = 0;

  function addBlock(block) {
    filterSamples(block);
    const blockPower = computeMeanSquare(block);
    blockCount += 1;
    powers.average += (blockPower - powers.average) / blockCount;

    // Dividing by the weights so far starts the exponential average at the signal's level, not at zero.
    weightSum = weightSum * blockDecay + 1;
    powers.current += (blockPower - powers.current) / weightSum;

    const isSettled = blockCount > SETTLING_BLOCK_COUNT;
    powers.min = isSettled ? Math.min(powers.min, powers.current) : powers.average;
    powers.max = isSettled ? Math.max(powers.max, powers.current) : powers.average;
  }

  const computeLevelDb = (power) =>
    clampValue(convertToDecibels(power) + calibrationOffsetDb, MIN_LEVEL_DB, MAX_LEVEL_DB);

  return {
    addSamples: createFrameBuffer({ frameLength: blockLength, onFrame: addBlock }),
    getReading: () => ({
      currentDb: computeLevelDb(powers.current),
      minDb: computeLevelDb(powers.min),
      averageDb: computeLevelDb(powers.average),
      maxDb: computeLevelDb(powers.max),
    }),
  };
}

function computeMeanSquare(samples) {
  const sampleCount = samples.length;
  let squareSum = 0;
  for (let index = 0; index < sampleCount; index++) {
    const sample = samples[index];
    squareSum += sample * sample;
  }
  return squareSum / sampleCount;
}
