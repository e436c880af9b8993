import { findTemplate } from "./findTemplate.js";

const MIN_REPETITION_GAIN = 1.15;

function measureRepetition({ regions }, image) {
  return findTemplate(regions, image)?.evidence ?? 0;
}

/** Returns `tightSegmentation` if it reveals clearly more copies of one object, and `solidSegmentation` otherwise. */
export function selectSegmentation(solidSegmentation, tightSegmentation, image) {
  const requiredRepetition = MIN_REPETITION_GAIN * measureRepetition(solidSegmentation, image);
  return measureRepetition(tightSegmentation, image) > requiredRepetition ? tightSegmentation : solidSegmentation;
}
