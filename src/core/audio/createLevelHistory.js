import { convertToDecibels, convertToPower } from "./decibels.js";

/**
 * Returns a history of {t, v} levels in dB that covers a stream of any length with at most `maxSampleCount` samples,
 * an even number. Whenever it is full, adjacent intervals merge in pairs into their energy mean.
 */
export function createLevelHistory(maxSampleCount) {
  let intervals = [];
  let levelsPerInterval = 1;

  function addLevel({ t, v }) {
    const interval = { t, powerSum: convertToPower(v), levelCount: 1 };
    if (intervals.length > 0 && intervals[intervals.length - 1].levelCount < levelsPerInterval) {
      intervals.push(mergeIntervals(intervals.pop(), interval));
      return;
    }
    if (intervals.length === maxSampleCount) {
      intervals = mergePairs(intervals);
      levelsPerInterval *= 2;
    }
    intervals.push(interval);
  }

  return {
    addLevel,
    /** Each sample's `t` is the end of its interval. */
    getSamples: () =>
      intervals.map(({ t, powerSum, levelCount }) => ({ t, v: convertToDecibels(powerSum / levelCount) })),
  };
}

function mergeIntervals(earlier, later) {
  return { t: later.t, powerSum: earlier.powerSum + later.powerSum, levelCount: earlier.levelCount + later.levelCount };
}

function mergePairs(intervals) {
  return Array.from({ length: intervals.length / 2 }, (_, index) =>
    mergeIntervals(intervals[2 * index], intervals[2 * index + 1]),
  );
}
