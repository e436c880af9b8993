import FFT from "fft.js";
import { isolatePulseBand, smoothSignal } from "./filters.js";
import { SIGNAL_RATE_HZ } from "./resampleChannel.js";

// Wider than the reported range, so that a rate outside it is found and refused, not reported as its harmonic.
const MIN_FREQUENCY_HZ = 28 / 60;
const MAX_FREQUENCY_HZ = 260 / 60;
const SEARCH_BAND = { smoothingSigma: 0.075 * SIGNAL_RATE_HZ, baselineRadius: 0.75 * SIGNAL_RATE_HZ };
// Merges the sidebands of a rate that varies with breathing.
const SPECTRUM_SIGMA_HZ = 0.08;
const MAX_CANDIDATE_COUNT = 4;
const MIN_RELATIVE_POWER = 0.1;

/**
 * Returns the strongest spectral peaks of `slope` as [{period, relativePower}], with `period` in samples. The
 * strongest can be motion or a harmonic of the pulse, so each is only a candidate.
 */
export function findCandidatePeriods(slope) {
  const spectrum = computePowerSpectrum(isolatePulseBand(slope, SEARCH_BAND));
  const binWidthHz = SIGNAL_RATE_HZ / (2 * spectrum.length);
  const powers = smoothSignal(spectrum, SPECTRUM_SIGMA_HZ / binWidthHz);

  const peakBins = [];
  for (let bin = Math.floor(MIN_FREQUENCY_HZ / binWidthHz); bin * binWidthHz <= MAX_FREQUENCY_HZ; bin++) {
    if (powers[bin] > powers[bin - 1] && powers[bin] >= powers[bin + 1]) peakBins.push(bin);
  }
  peakBins.sort((a, b) => powers[b] - powers[a]);

  return peakBins
    .slice(0, MAX_CANDIDATE_COUNT)
    .map((bin) => ({ period: SIGNAL_RATE_HZ / (bin * binWidthHz), relativePower: powers[bin] / powers[peakBins[0]] }))
    .filter(({ relativePower }) => relativePower >= MIN_RELATIVE_POWER);
}

function computePowerSpectrum(signal) {
  const size = 2 ** Math.ceil(Math.log2(2 * signal.length));
  const fft = new FFT(size);
  const bins = fft.createComplexArray();
  fft.realTransform(bins, signal.concat(new Array(size - signal.length).fill(0)));
  return Array.from({ length: size / 2 }, (_, bin) => bins[2 * bin] ** 2 + bins[2 * bin + 1] ** 2);
}
