import {
  addArtifact,
  createDrift,
  createExposureSteps,
  createMotionBurst,
  createNoise,
  createPulseSamples,
  createSeeds,
  dropFrames,
} from "../../../test/pulseSignals.js";
import { estimateHeartRate } from "./estimateHeartRate.js";

const SAMPLES_AT_70_BPM = createPulseSamples({ rateBpm: 70 });
const CONSTANT_SAMPLES = createPulseSamples({ rateBpm: 0 });

describe("a readable pulse", () => {
  test.each([40, 55, 70, 100, 135, 170, 200])("reads %i BPM", (rateBpm) => {
    expect(estimateHeartRate(createPulseSamples({ rateBpm }))).toBeCloseTo(rateBpm, 0);
  });

  test("reads 70 BPM with a secondary wave, drift and 10% dropped frames", () => {
    const samples = dropFrames(addArtifact(SAMPLES_AT_70_BPM, createDrift()), 0.1, 0.7);

    expect(estimateHeartRate(samples)).toBeCloseTo(70, 0);
  });

  test("does not count a strong secondary wave as a beat", () => {
    expect(estimateHeartRate(createPulseSamples({ rateBpm: 48, secondaryRatio: 0.7 }))).toBeCloseTo(48, 0);
  });

  test.each([15, 24, 60])("follows the timestamps at %i frames a second", (frameRateHz) => {
    expect(estimateHeartRate(createPulseSamples({ rateBpm: 70, frameRateHz }))).toBeCloseTo(70, 0);
  });

  test.each([
    ["sensor noise", createNoise({ deviation: 0.2, seed: 0.1 })],
    ["a motion burst", createMotionBurst(0.2)],
    ["exposure steps", createExposureSteps(0.3)],
  ])("reads through %s", (_, artifact) => {
    expect(estimateHeartRate(addArtifact(SAMPLES_AT_70_BPM, artifact))).toBeCloseTo(70, 0);
  });

  test.each([
    ["red is clipped", (sample) => ({ ...sample, red: 255 })],
    ["green and blue are zero", (sample) => ({ ...sample, green: 0, blue: 0 })],
    ["the only channel is inverted", (sample) => ({ ...sample, red: 400 - sample.red, green: 0, blue: 0 })],
    ["a frame is not a number", (sample, index) => (index === 200 ? { ...sample, red: NaN } : sample)],
    ["a timestamp repeats", (sample, index) => (index === 1 ? { ...sample, timestampMs: 0 } : sample)],
  ])("reads the rate when %s", (_, changeSample) => {
    expect(estimateHeartRate(SAMPLES_AT_70_BPM.map(changeSample))).toBeCloseTo(70, 0);
  });
});

describe("an unreliable signal", () => {
  test.each([30, 39, 201, 240])("refuses %i BPM", (rateBpm) => {
    expect(estimateHeartRate(createPulseSamples({ rateBpm }))).toBeNull();
  });

  test.each([
    ["no samples", []],
    ["5 s of samples", createPulseSamples({ rateBpm: 70, durationS: 5 })],
    ["a constant color", CONSTANT_SAMPLES],
    ["drift and breathing alone", addArtifact(CONSTANT_SAMPLES, createDrift())],
    ["a camera adjustment once a second", addArtifact(CONSTANT_SAMPLES, (timeS) => timeS % 1)],
    ["exposure steps alone", addArtifact(CONSTANT_SAMPLES, createExposureSteps(0.4))],
  ])("refuses %s", (_, samples) => {
    expect(estimateHeartRate(samples)).toBeNull();
  });

  test.each([0, 0.8, 0.99])("refuses noise with a correlation of %d between frames", (correlation) => {
    const ratesBpm = createSeeds(30).map((seed) =>
      estimateHeartRate(addArtifact(CONSTANT_SAMPLES, createNoise({ deviation: 1, correlation, seed }))),
    );

    expect(ratesBpm).toEqual(new Array(30).fill(null));
  });
});
