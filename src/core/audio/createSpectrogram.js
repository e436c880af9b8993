import { scaleLinear } from "d3-scale";
import { SPECTRUM_RATE_HZ } from "./createSpectrumAnalyzer.js";
import { convertToDecibels } from "./decibels.js";
import { findStrongestBin } from "./findPeaks.js";
import { getAxisFrequencyHz } from "./frequencyAxis.js";

export const SPECTROGRAM_DURATION_S = 10;
export const COLUMN_COUNT = 512;
export const ROW_COUNT = SPECTROGRAM_DURATION_S * SPECTRUM_RATE_HZ;

const MIN_LEVEL_DBFS = -108;
const COLOR_RANGE_DB = 68;
const COLOR_COUNT = 256;
// Evenly spaced RGBA stops from black through purple and orange to white. Lightness rises steadily.
const COLOR_STOPS = [
  [6, 3, 18, 255],
  [58, 16, 108, 255],
  [136, 38, 128, 255],
  [220, 72, 102, 255],
  [252, 158, 84, 255],
  [255, 250, 205, 255],
];

/**
 * Returns a scrolling image of the last 10 s of spectra, on the logarithmic frequency axis.
 * - `addSpectrum({powers, binWidthHz})` adds the top row, and returns its intensities. They rise with the level in
 *   dB from 0, and the brightest color is at 1.
 * - `pixels` is RGBA, COLUMN_COUNT by ROW_COUNT, and changes in place.
 */
export function createSpectrogram() {
  const palette = createPalette();
  const colors = new Uint32Array(COLUMN_COUNT * ROW_COUNT).fill(palette[0]);
  const edgesHz = Array.from({ length: COLUMN_COUNT + 1 }, (_, index) => getAxisFrequencyHz(index / COLUMN_COUNT));

  function addSpectrum({ powers, binWidthHz }) {
    colors.set(colors.subarray(0, -COLUMN_COUNT), COLUMN_COUNT);
    const intensities = [];
    for (let column = 0; column < COLUMN_COUNT; column++) {
      const power = getBandPower(powers, edgesHz[column] / binWidthHz, edgesHz[column + 1] / binWidthHz);
      const intensity = Math.max(0, (convertToDecibels(power) - MIN_LEVEL_DBFS) / COLOR_RANGE_DB);
      colors[column] = palette[Math.round(Math.min(1, intensity) * (COLOR_COUNT - 1))];
      intensities.push(intensity);
    }
    return intensities;
  }

  return { addSpectrum, pixels: new Uint8Array(colors.buffer) };
}

/** A band of several bins takes the strongest, so that no tone is lost. A narrower one is interpolated. */
function getBandPower(powers, startBin, endBin) {
  if (endBin >= powers.length - 1) return 0;
  if (endBin - startBin >= 1) return powers[findStrongestBin(powers, Math.round(startBin), Math.round(endBin))];

  const centerBin = (startBin + endBin) / 2;
  const lowerBin = Math.floor(centerBin);
  const upperWeight = centerBin - lowerBin;
  return powers[lowerBin] ** (1 - upperWeight) * powers[lowerBin + 1] ** upperWeight;
}

function createPalette() {
  const stopIndices = COLOR_STOPS.map((_, index) => (index * (COLOR_COUNT - 1)) / (COLOR_STOPS.length - 1));
  const getColor = scaleLinear(stopIndices, COLOR_STOPS);
  const bytes = new Uint8Array(4 * COLOR_COUNT);
  for (let index = 0; index < COLOR_COUNT; index++) bytes.set(getColor(index), 4 * index);
  return new Uint32Array(bytes.buffer);
}
