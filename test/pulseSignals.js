import { createRandom } from "../dev/createRandom.js";
import { mapChannels } from "../src/core/color/channels.js";

const FINGER_COLOR = { red: 210, green: 30, blue: 15 };
const PULSE_AMPLITUDES = { red: 4, green: 1.2, blue: 0.4 };
const BREATHING_RATE_HZ = 0.25;

/** Returns the color of a fingertip whose beats are a systolic wave and a secondary wave of `secondaryRatio` its size. */
export function computeFingerColor(timestampMs, rateBpm, secondaryRatio = 0.45) {
  const phase = ((timestampMs / 60000) * rateBpm) % 1;
  const computeWave = (center, width) => Math.exp(-(((phase - center) / width) ** 2));
  const bloodVolume = computeWave(0.25, 0.12) + secondaryRatio * computeWave(0.58, 0.15);
  return mapChannels((channel) => FINGER_COLOR[channel] - PULSE_AMPLITUDES[channel] * bloodVolume);
}

/** Returns noiseless fingertip samples. A `rateBpm` of 0 gives a constant color. */
export function createPulseSamples({ rateBpm, secondaryRatio, durationS = 15, frameRateHz = 30 }) {
  return Array.from({ length: Math.round(durationS * frameRateHz) }, (_, index) => {
    const timestampMs = (1000 * index) / frameRateHz;
    return { timestampMs, ...computeFingerColor(timestampMs, rateBpm, secondaryRatio) };
  });
}

/** Adds `computeOffset(timeS)` to every channel. The offset is in units of the pulse's `amplitudes`. */
export function addArtifact(samples, computeOffset, amplitudes = PULSE_AMPLITUDES) {
  return samples.map((sample) => {
    const offset = computeOffset(sample.timestampMs / 1000);
    return { ...sample, ...mapChannels((channel) => sample[channel] + amplitudes[channel] * offset) };
  });
}

export function dropFrames(samples, fraction, seed) {
  const { nextUniform } = createRandom(seed);
  return samples.filter(() => nextUniform() >= fraction);
}

/** Returns an artifact of a steady trend and breathing, both larger than the pulse. */
export function createDrift() {
  return (timeS) => 0.3 * timeS + 1.5 * Math.sin(2 * Math.PI * BREATHING_RATE_HZ * timeS);
}

/** Returns an artifact of Gaussian noise. A `correlation` of 0 between frames is sensor noise; near 1, it is motion. */
export function createNoise({ deviation, correlation = 0, seed }) {
  const { nextNormal } = createRandom(seed);
  let offset = 0;
  return () => {
    offset = correlation * offset + Math.sqrt(1 - correlation ** 2) * deviation * nextNormal();
    return offset;
  };
}

/** Returns an artifact of strong motion for 3 s at a random time. */
export function createMotionBurst(seed) {
  const startS = 12 * createRandom(seed).nextUniform();
  const computeNoise = createNoise({ deviation: 5, correlation: 0.95, seed });
  return (timeS) => {
    const fraction = (timeS - startS) / 3;
    return fraction > 0 && fraction < 1 ? Math.sin(Math.PI * fraction) * computeNoise() : 0;
  };
}

/** Returns an artifact of three exposure steps at random times, each several times the size of the pulse. */
export function createExposureSteps(seed) {
  const { nextUniform, nextNormal } = createRandom(seed);
  const steps = Array.from({ length: 3 }, () => ({ startS: 15 * nextUniform(), size: 8 * nextNormal() }));
  return (timeS) => steps.reduce((offset, { startS, size }) => (timeS >= startS ? offset + size : offset), 0);
}

/** Returns `count` unrelated seeds. The generator's first values are almost equal for consecutive integer seeds. */
export function createSeeds(count) {
  return Array.from({ length: count }, createRandom(0.5).nextUniform);
}
