import FFT from "fft.js";
import { createFrameBuffer } from "./createFrameBuffer.js";
import { createFundamentalDetector } from "./createFundamentalDetector.js";
import { findPeaksHz } from "./findPeaks.js";

export const SPECTRUM_RATE_HZ = 15;

// Rounded to a power of two, this is 8,192 samples at 44.1 and 48 kHz.
const FRAME_DURATION_S = 0.19;
const SPECTRA_PER_TONE = 3;

/**
 * Returns an analyzer whose `addSamples(samples)` takes one stream of float PCM in buffers of any length.
 * - `onSpectrum({powers, binWidthHz})` is called 15 times per second of sound. A full-scale sine has a power of 1.
 *   Every call reuses the `powers` array.
 * - `onTone(tone)` is called 5 times per second of sound, with {peakHz, fundamentalHz} or null in silence or noise.
 *   `fundamentalHz` is null unless the peak is an overtone.
 */
export function createSpectrumAnalyzer({ sampleRateHz, onSpectrum, onTone }) {
  const frameLength = 2 ** Math.round(Math.log2(FRAME_DURATION_S * sampleRateHz));
  const binWidthHz = sampleRateHz / frameLength;
  const computePowers = createPowerSpectrum(frameLength);
  const findFundamentalHz = createFundamentalDetector({ sampleRateHz, frameLength });
  let frameCount = 0;

  function analyzeFrame(frame) {
    const powers = computePowers(frame);
    onSpectrum({ powers, binWidthHz });
    if (frameCount % SPECTRA_PER_TONE === 0) {
      const peaksHz = findPeaksHz(powers, binWidthHz);
      onTone(peaksHz.length > 0 ? { peakHz: peaksHz[0], fundamentalHz: findFundamentalHz(frame, peaksHz) } : null);
    }
    frameCount += 1;
  }

  const hopLength = Math.round(sampleRateHz / SPECTRUM_RATE_HZ);
  return { addSamples: createFrameBuffer({ frameLength, hopLength, onFrame: analyzeFrame }) };
}

/** Returns `computePowers(frame)`, the Hann-windowed power spectrum. */
function createPowerSpectrum(frameLength) {
  const fft = new FFT(frameLength);
  const binCount = frameLength / 2;
  const hannWindow = Float64Array.from(
    { length: frameLength },
    (_, index) => (4 / frameLength) * Math.sin((Math.PI * index) / frameLength) ** 2,
  );
  const input = new Float64Array(frameLength);
  const output = new Float64Array(2 * frameLength);
  const powers = new Float64Array(binCount);

  return function computePowers(frame) {
    for (let index = 0; index < frameLength; index++) input[index] = frame[index] * hannWindow[index];
    fft.realTransform(output, input);
    for (let bin = 0; bin < binCount; bin++) {
      const real = output[2 * bin];
      const imaginary = output[2 * bin + 1];
      powers[bin] = real * real + imaginary * imaginary;
    }
    return powers;
  };
}
