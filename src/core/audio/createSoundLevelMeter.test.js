import { splitIntoBuffers, synthesizeTones } from "../../../dev/audio/tones.mjs";
import { createSoundLevelMeter } from "./createSoundLevelMeter";

const OPTIONS = { sampleRateHz: 48000, weighting: "A", calibrationOffsetDb: 100 };

function createTone({ levelDb, frequencyHz = 1000, durationS = 1, sampleRateHz = 48000 }) {
  return synthesizeTones([{ frequencyHz, rms: 10 ** ((levelDb - 100) / 20) }], { sampleRateHz, durationS });
}

function measureBuffers(buffers, options = {}) {
  const meter = createSoundLevelMeter({ ...OPTIONS, ...options });
  for (const buffer of buffers) meter.addSamples(buffer);
  return meter.getReading();
}

test("reads 80.0 dB for 1 kHz at RMS 0.1 with an offset of 100", () => {
  const samples = synthesizeTones([{ frequencyHz: 1000, rms: 0.1 }], { sampleRateHz: 48000, durationS: 1 });

  expect(measureBuffers([samples])).toEqual({
    currentDb: expect.closeTo(80, 1),
    minDb: expect.closeTo(80, 1),
    averageDb: expect.closeTo(80, 1),
    maxDb: expect.closeTo(80, 1),
  });
});

test("averages 30 s at 50 dB and 30 s at 90 dB to 87.0 dB", () => {
  const buffers = [50, 90].map((levelDb) => createTone({ levelDb, durationS: 30 }));

  expect(measureBuffers(buffers).averageDb).toBeCloseTo(87, 1);
});

test("keeps the minimum and the maximum of the whole stream", () => {
  const buffers = [60, 90, 50, 70].map((levelDb) => createTone({ levelDb, durationS: 2 }));

  expect(measureBuffers(buffers)).toMatchObject({ minDb: expect.closeTo(50, 1), maxDb: expect.closeTo(90, 1) });
});

test("reads a 200 ms tone burst 1.0 dB low, as the Fast time weighting requires", () => {
  const buffers = [new Float32Array(48000), createTone({ levelDb: 80, durationS: 0.2 })];

  expect(measureBuffers(buffers).maxDb).toBeCloseTo(79, 1);
});

test.each([
  ["no samples", 0],
  ["silence", 48000],
])("reads 20 dB for %s", (_, sampleCount) => {
  const reading = measureBuffers([new Float32Array(sampleCount)]);

  expect(reading).toEqual({ currentDb: 20, minDb: 20, averageDb: 20, maxDb: 20 });
});

test("clamps a level above 130 dB", () => {
  expect(measureBuffers([createTone({ levelDb: 90 })], { calibrationOffsetDb: 150 }).currentDb).toBe(130);
});

test.each([1, 64, 1021, 4800])("gives the same reading for buffers of %i samples", (bufferLength) => {
  const samples = createTone({ levelDb: 80, frequencyHz: 63 });

  expect(measureBuffers(splitIntoBuffers(samples, bufferLength))).toEqual(measureBuffers([samples]));
});

test("leaves the caller's buffer unchanged", () => {
  const samples = new Float32Array(960).fill(0.5);

  measureBuffers([samples]);

  expect(new Set(samples)).toEqual(new Set([0.5]));
});

test("ignores a DC offset with Z weighting", () => {
  const samples = createTone({ levelDb: 40, durationS: 3 }).map((sample) => sample + 0.02);

  expect(measureBuffers([samples], { weighting: "Z" }).currentDb).toBeCloseTo(40, 1);
});

describe.each([44100, 48000])("at %i Hz", (sampleRateHz) => {
  // IEC 61672-1, Table 3.
  test.each([
    ["A", 31.623, -39.4],
    ["A", 100, -19.1],
    ["A", 2512, 1.3],
    ["A", 10000, -2.5],
    ["A", 15849, -6.6],
    ["C", 31.623, -3],
    ["C", 100, -0.3],
    ["C", 10000, -4.4],
    ["Z", 31.623, 0],
    ["Z", 15849, 0],
  ])("%s weighting at %d Hz is within 0.3 dB of %d dB", (weighting, frequencyHz, expectedGainDb) => {
    const samples = createTone({ levelDb: 90, frequencyHz, sampleRateHz });

    const { currentDb } = measureBuffers([samples], { weighting, sampleRateHz });

    expect(Math.abs(currentDb - 90 - expectedGainDb)).toBeLessThan(0.3);
  });
});

test.each([
  [{ weighting: "B" }, "weighting must be one of A, C, Z, received B"],
  [{ sampleRateHz: 0 }, "sampleRateHz must be at least 8000, received 0"],
  [{ calibrationOffsetDb: NaN }, "calibrationOffsetDb must be a finite number, received NaN"],
])("rejects the option %o", (options, expectedMessage) => {
  expect(() => createSoundLevelMeter({ ...OPTIONS, ...options })).toThrow(expectedMessage);
});
