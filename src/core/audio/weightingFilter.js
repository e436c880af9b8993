export const WEIGHTINGS = ["A", "C", "Z"];

// The pole frequencies of IEC 61672-1, Annex E.
const LOW_POLE_HZ = 20.6;
const A_WEIGHTING_POLES_HZ = [107.7, 737.9];
const HIGH_POLE_HZ = 12194;
// Z weighting is flat from 10 Hz. This pole keeps a microphone's DC offset out of the level.
const DC_BLOCKER_POLE_HZ = 3;
const REFERENCE_FREQUENCY_HZ = 1000;
const LOW_PASS_MATCH_FRACTION = 1 / 3;

/**
 * Returns `filterSamples(samples)`, which applies the frequency `weighting` in place to consecutive buffers of one
 * stream. The gain at 1 kHz is 1.
 */
export function createWeightingFilter(weighting, sampleRateHz) {
  const biquads = designSectionPairs(weighting, sampleRateHz).map((pair) => createBiquad(pair, sampleRateHz));
  return function filterSamples(samples) {
    for (const biquad of biquads) applyBiquad(biquad, samples);
  };
}

/** Returns pairs of first-order sections, each {zero, pole} on the real axis of the z-plane. */
function designSectionPairs(weighting, sampleRateHz) {
  const designHighPasses = (polesHz) => polesHz.map((poleHz) => designHighPass(poleHz, sampleRateHz));
  if (weighting === "Z") return [designHighPasses([DC_BLOCKER_POLE_HZ, DC_BLOCKER_POLE_HZ])];

  const lowPass = designLowPass(HIGH_POLE_HZ, sampleRateHz);
  const cWeightingPairs = [designHighPasses([LOW_POLE_HZ, LOW_POLE_HZ]), [lowPass, lowPass]];
  if (weighting === "C") return cWeightingPairs;
  if (weighting === "A") return [...cWeightingPairs, designHighPasses(A_WEIGHTING_POLES_HZ)];
  throw new RangeError(`weighting must be one of ${WEIGHTINGS.join(", ")}, received ${weighting}`);
}

/** Uses the bilinear transform. */
function designHighPass(poleHz, sampleRateHz) {
  const halfAngleRad = (Math.PI * poleHz) / sampleRateHz;
  return { zero: 1, pole: (1 - halfAngleRad) / (1 + halfAngleRad) };
}

/**
 * The bilinear transform would read 6 dB low at 16 kHz. This maps the pole directly, and places the zero so that the
 * gain equals the analog filter's at LOW_PASS_MATCH_FRACTION of the sample rate.
 */
function designLowPass(poleHz, sampleRateHz) {
  const pole = Math.exp((-2 * Math.PI * poleHz) / sampleRateHz);
  const angleRad = 2 * Math.PI * LOW_PASS_MATCH_FRACTION;
  const analogPowerGain = 1 / (1 + ((LOW_PASS_MATCH_FRACTION * sampleRateHz) / poleHz) ** 2);
  const zeroPowerGain = analogPowerGain * (computeRootDistance(pole, angleRad) / (1 - pole)) ** 2;

  // The zero solves zero² − 2·midpoint·zero + 1 = 0. Its root inside the unit circle has minimum phase.
  const midpoint = (Math.cos(angleRad) - zeroPowerGain) / (1 - zeroPowerGain);
  return { zero: midpoint - Math.sign(midpoint) * Math.sqrt(midpoint ** 2 - 1), pole };
}

/** Returns the distance from a real `root` to the point of the unit circle at `angleRad`. */
function computeRootDistance(root, angleRad) {
  return Math.hypot(Math.cos(angleRad) - root, Math.sin(angleRad));
}

function createBiquad([first, second], sampleRateHz) {
  const angleRad = (2 * Math.PI * REFERENCE_FREQUENCY_HZ) / sampleRateHz;
  const computeGain = ({ zero, pole }) => computeRootDistance(zero, angleRad) / computeRootDistance(pole, angleRad);
  const b0 = 1 / (computeGain(first) * computeGain(second));
  return {
    b0,
    b1: -b0 * (first.zero + second.zero),
    b2: b0 * first.zero * second.zero,
    a1: -(first.pole + second.pole),
    a2: first.pole * second.pole,
    state1: 0,
    state2: 0,
  };
}

/** Uses transposed direct form II. */
function applyBiquad(biquad, samples) {
  const { b0, b1, b2, a1, a2 } = biquad;
  const sampleCount = samples.length;
  let { state1, state2 } = biquad;
  for (let index = 0; index < sampleCount; index++) {
    const input = samples[index];
    const output = b0 * input + state1;
    state1 = b1 * input - a1 * output + state2;
    state2 = b2 * input - a2 * output;
    samples[index] = output;
  }
  biquad.state1 = state1;
  biquad.state2 = state2;
}
