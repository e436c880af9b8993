import { PitchDetector } from "pitchy";

const MIN_CLARITY = 0.8;
// Just under A0, the lowest note of a piano.
const MIN_PITCH_HZ = 27;
// With fewer samples per period, the autocorrelation misses its first maximum and gives the octave below.
const MIN_SAMPLES_PER_PERIOD = 10;
// Half a semitone, because the overtones of a stiff string are sharp.
const PITCH_TOLERANCE = 0.03;
const SUBHARMONIC_TOLERANCE = 0.005;
const MAX_SUBHARMONIC_RATIO = 8.5;

/**
 * Returns `findFundamentalHz(frame, peaksHz)`, where `peaksHz` are the tones in the spectrum of `frame`, strongest
 * first. It gives the fundamental when the strongest tone is an overtone, and null otherwise.
 */
export function createFundamentalDetector({ sampleRateHz, frameLength }) {
  const input = new Float64Array(frameLength / 4);
  const detector = PitchDetector.forFloat64Array(input.length);

  /** Uses McLeod's method, which also finds a fundamental that is missing from the spectrum. */
  function findPitchHz(frame, peakHz) {
    const samplesPerPeriod = sampleRateHz / peakHz;
    if (samplesPerPeriod < MIN_SAMPLES_PER_PERIOD) return null;

    // Halving the sample rate fits twice the duration in `input`, which low notes need.
    const stride = samplesPerPeriod >= 2 * MIN_SAMPLES_PER_PERIOD ? 2 : 1;
    const startIndex = (frameLength - stride * input.length) / 2;
    for (let index = 0; index < input.length; index++) {
      const frameIndex = startIndex + stride * index;
      input[index] = frame[frameIndex] + frame[frameIndex + 1];
    }

    const [pitchHz, clarity] = detector.findPitch(input, sampleRateHz / stride);
    const isReliable = clarity >= MIN_CLARITY && pitchHz >= MIN_PITCH_HZ;
    return isReliable && isOvertone(peakHz, pitchHz, PITCH_TOLERANCE) ? pitchHz : null;
  }

  return function findFundamentalHz(frame, [peakHz, ...weakerPeaksHz]) {
    const pitchHz = findPitchHz(frame, peakHz);
    // McLeod's method ignores a fundamental about 10 dB below one overtone, but the spectrum still has its peak.
    const upperHz = pitchHz ?? peakHz;
    const subharmonicsHz = weakerPeaksHz.filter(
      (lowerHz) => upperHz / lowerHz < MAX_SUBHARMONIC_RATIO && isOvertone(upperHz, lowerHz, SUBHARMONIC_TOLERANCE),
    );
    return subharmonicsHz.length > 0 ? Math.min(...subharmonicsHz) : pitchHz;
  };
}

function isOvertone(frequencyHz, fundamentalHz, relativeTolerance) {
  const ratio = frequencyHz / fundamentalHz;
  const harmonicNumber = Math.round(ratio);
  return harmonicNumber > 1 && Math.abs(ratio / harmonicNumber - 1) < relativeTolerance;
}
