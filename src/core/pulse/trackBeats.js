const MIN_INTERVAL_PERIODS = 0.6;
const MAX_INTERVAL_PERIODS = 1.6;
const INTERVAL_PENALTY_WEIGHT = 12;

/**
 * Returns the indices of the beats in `signal`, which has an RMS of 1: the sequence with the highest sum of values,
 * less a penalty for each interval that differs from `period` samples. Dynamic programming optimizes the whole
 * sequence, so a secondary wave adds no beat and a weak beat is not skipped.
 */
export function trackBeats(signal, period) {
  const minInterval = Math.round(MIN_INTERVAL_PERIODS * period);
  const maxInterval = Math.round(MAX_INTERVAL_PERIODS * period);
  const penalties = Array.from(
    { length: maxInterval + 1 },
    (_, interval) => INTERVAL_PENALTY_WEIGHT * Math.log(interval / period) ** 2,
  );

  // scores[index] is the score of the best sequence that ends with a beat at index.
  const scores = [];
  const previousIndices = [];
  for (let index = 0; index < signal.length; index++) {
    const canBeFirstBeat = index < maxInterval;
    let bestScore = canBeFirstBeat ? 0 : -Infinity;
    let previousIndex = -1;
    for (let interval = minInterval; interval <= maxInterval && interval <= index; interval++) {
      const score = scores[index - interval] - penalties[interval];
      if (score > bestScore) {
        bestScore = score;
        previousIndex = index - interval;
      }
    }
    scores.push(bestScore + signal[index]);
    previousIndices.push(previousIndex);
  }

  const beatIndices = [];
  const lastBeatIndex = scores.lastIndexOf(Math.max(...scores.slice(-maxInterval)));
  for (let index = lastBeatIndex; index >= 0; index = previousIndices[index]) beatIndices.unshift(index);
  return beatIndices;
}
