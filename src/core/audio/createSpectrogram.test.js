import { synthesizeTones } from "../../../dev/audio/tones.mjs";
import { COLUMN_COUNT, createSpectrogram } from "./createSpectrogram";
import { createSpectrumAnalyzer } from "./createSpectrumAnalyzer";

const DARKEST_COLOR = [6, 3, 18, 255];
const BRIGHTEST_COLOR = [255, 250, 205, 255];

/** Plays each of `frequenciesHz` for one second. Returns the pixel reader and the newest row's intensities. */
function drawTones(frequenciesHz, sampleRateHz = 48000) {
  const { addSpectrum, pixels } = createSpectrogram();
  const onSpectrum = jest.fn(addSpectrum);
  const analyzer = createSpectrumAnalyzer({ sampleRateHz, onSpectrum, onTone: () => {} });
  for (const frequencyHz of frequenciesHz) {
    analyzer.addSamples(synthesizeTones([{ frequencyHz, rms: 0.1 }], { sampleRateHz, durationS: 1 }));
  }

  function getColor(row, column) {
    const byteIndex = 4 * (row * COLUMN_COUNT + column);
    return [...pixels.subarray(byteIndex, byteIndex + 4)];
  }
  return { getColor, intensities: onSpectrum.mock.results.at(-1).value };
}

// Each decade from 20 Hz takes a third of the 512 columns.
test.each([
  [200, 170],
  [2000, 341],
  [19900, 511],
])("draws %i Hz in column %i", (frequencyHz, expectedColumn) => {
  const { intensities } = drawTones([frequencyHz]);

  expect(intensities.indexOf(Math.max(...intensities))).toBe(expectedColumn);
});

test("scrolls older sound down", () => {
  const { getColor } = drawTones([200, 2000]);

  expect([getColor(0, 170), getColor(0, 341)]).toEqual([DARKEST_COLOR, BRIGHTEST_COLOR]);
  expect([getColor(20, 170), getColor(20, 341)]).toEqual([BRIGHTEST_COLOR, DARKEST_COLOR]);
});

test("leaves frequencies above half the sample rate dark", () => {
  expect(drawTones([1000], 16000).getColor(0, 511)).toEqual(DARKEST_COLOR);
});
