import { addArtifact, createDrift, createPulseSamples } from "../../../test/pulseSignals.js";
import { computeWaveform } from "./computeWaveform.js";

// The last frame is at 10 s, and the fingertip is darkest 250 ms after each whole second.
const SAMPLES = createPulseSamples({ rateBpm: 60 }).slice(0, 301);
const EXPECTED_PEAK_TIMES_MS = [-4750, -3750, -2750, -1750, -750].map((timeMs) => expect.closeTo(timeMs, -2));

function listPeakTimesMs(waveform) {
  return waveform
    .filter(({ v }, index) => v > 1 && v > waveform[index - 1]?.v && v >= waveform[index + 1]?.v)
    .map(({ t }) => t);
}

test("peaks at each beat of the last 5 s", () => {
  expect(listPeakTimesMs(computeWaveform(SAMPLES))).toEqual(EXPECTED_PEAK_TIMES_MS);
});

test("uses green when red is clipped", () => {
  const samples = SAMPLES.map((sample) => ({ ...sample, red: 255 }));

  expect(listPeakTimesMs(computeWaveform(samples))).toEqual(EXPECTED_PEAK_TIMES_MS);
});

test("keeps the beats visible under drift", () => {
  const samples = addArtifact(SAMPLES, createDrift());

  expect(listPeakTimesMs(computeWaveform(samples))).toEqual(EXPECTED_PEAK_TIMES_MS);
});

test("is empty for a single sample", () => {
  expect(computeWaveform(SAMPLES.slice(0, 1))).toEqual([]);
});
