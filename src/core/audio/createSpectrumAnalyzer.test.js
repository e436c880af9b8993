import { createRoomSignal } from "../../../dev/audio/createRoomSignal";
import { splitIntoBuffers, synthesizeTones } from "../../../dev/audio/tones.mjs";
import { createRandom } from "../../../dev/createRandom";
import { createSpectrumAnalyzer } from "./createSpectrumAnalyzer";

const SPAN = { sampleRateHz: 48000, durationS: 0.5 };

function listTones(samples, { sampleRateHz = 48000, bufferLength = 1600 } = {}) {
  const tones = [];
  const analyzer = createSpectrumAnalyzer({ sampleRateHz, onSpectrum: () => {}, onTone: (tone) => tones.push(tone) });
  for (const buffer of splitIntoBuffers(samples, bufferLength)) analyzer.addSamples(buffer);
  return tones;
}

/** `partials` is [[frequencyHz, rms]]. */
function analyzePartials(partials) {
  const sines = partials.map(([frequencyHz, rms]) => ({ frequencyHz, rms }));
  return listTones(synthesizeTones(sines, SPAN)).at(-1);
}

function addBrownNoise(samples) {
  const { nextNormal } = createRandom(3);
  let noise = 0;
  return samples.map((sample) => {
    noise = 0.999 * noise + 0.001 * nextNormal();
    return sample + noise;
  });
}

test.each([27.5, 60, 440, 3000, 4186, 9000, 19000])(
  "finds a sine of %d Hz, with no other fundamental",
  (frequencyHz) => {
    expect(analyzePartials([[frequencyHz, 0.1]])).toEqual({
      peakHz: expect.closeTo(frequencyHz, 1),
      fundamentalHz: null,
    });
  },
);

test("finds 1 kHz at a sample rate of 16 kHz in 64-sample buffers", () => {
  const samples = synthesizeTones([{ frequencyHz: 1000, rms: 0.1 }], { sampleRateHz: 16000, durationS: 0.5 });

  expect(listTones(samples, { sampleRateHz: 16000, bufferLength: 64 }).at(-1).peakHz).toBeCloseTo(1000, 1);
});

test.each([0.08, 0.05, 0.02, 0.01])("finds a fundamental of RMS %d under its louder fourth harmonic", (rms) => {
  const tone = analyzePartials([
    [82.41, rms],
    [329.63, 0.1],
  ]);

  expect(tone).toEqual({ peakHz: expect.closeTo(329.63, 1), fundamentalHz: expect.closeTo(82.41, 1) });
});

test("finds a fundamental that the microphone does not pick up", () => {
  const tone = analyzePartials([
    [110, 0.05],
    [165, 0.1],
    [220, 0.05],
  ]);

  expect(tone.fundamentalHz).toBeCloseTo(55, 1);
});

test("does not take an unrelated hum for the fundamental", () => {
  const tone = analyzePartials([
    [60, 0.02],
    [440, 0.1],
  ]);

  expect(tone.fundamentalHz).toBeNull();
});

test("finds a faint tone above louder low-frequency noise", () => {
  const samples = addBrownNoise(synthesizeTones([{ frequencyHz: 8000, rms: 0.0005 }], SPAN));

  expect(listTones(samples).at(-1).peakHz).toBeCloseTo(8000, 0);
});

test.each([
  ["silence", new Float32Array(48000)],
  ["a DC offset", new Float32Array(48000).fill(0.1)],
  ["room noise", createRoomSignal({ seed: 1, hasMelody: false })({ ...SPAN, durationS: 10 })],
  ["brown noise", addBrownNoise(new Float32Array(480000))],
])("reports no tone in %s", (_, samples) => {
  expect(new Set(listTones(samples))).toEqual(new Set([null]));
});
