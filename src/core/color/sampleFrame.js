/**
 * @typedef {object} PixelFrame Four bytes per pixel.
 * @property {Uint8Array} data
 * @property {number} width
 * @property {number} height
 * @property {number} bytesPerRow Includes any padding after a row's pixels.
 * @property {"rgba" | "bgra"} channelOrder
 *
 * @typedef {{red: number, green: number, blue: number}} Color Unrounded sRGB, from 0 to 255.
 */

/** The radius of the sample ring, as a fraction of the frame's long side. */
export const RING_RADIUS_FRACTION = 0.025;
export const FRAME_CENTER = { x: 0.5, y: 0.5 };

const BYTES_PER_PIXEL = 4;
const LEVEL_COUNT = 256;
// The middle half of the values excludes glints, pores and specks of dirt.
const RING_REGION = { radiusFraction: RING_RADIUS_FRACTION, stepsPerRadius: 10, trimFraction: 0.25 };
// A pulse can be smaller than one 8-bit level, so its mean needs thousands of pixels.
const WIDE_REGION = { radiusFraction: 0.3, stepsPerRadius: 36, trimFraction: 0 };

function isFrameComplete({ data, width, height, bytesPerRow }) {
  "worklet";
  const rowByteCount = width * BYTES_PER_PIXEL;
  // Android omits the padding of the last row.
  return bytesPerRow >= rowByteCount && data.length >= bytesPerRow * (height - 1) + rowByteCount;
}

/** Counts the levels of a pixel's first three bytes on a grid within a disk. The cost is independent of frame size. */
function buildHistograms({ data, width, height, bytesPerRow }, center, { radiusFraction, stepsPerRadius }) {
  "worklet";
  const radiusPx = radiusFraction * Math.max(width, height);
  const stepPx = Math.ceil(radiusPx / stepsPerRadius);
  const centerX = Math.round(center.x * (width - 1));
  const centerY = Math.round(center.y * (height - 1));
  const lastY = Math.min(height - 1, centerY + radiusPx);
  const first = new Uint16Array(LEVEL_COUNT);
  const second = new Uint16Array(LEVEL_COUNT);
  const third = new Uint16Array(LEVEL_COUNT);
  let pixelCount = 0;

  for (let y = Math.max(0, Math.ceil(centerY - radiusPx)); y <= lastY; y += stepPx) {
    const halfChordPx = Math.floor(Math.sqrt(radiusPx ** 2 - (y - centerY) ** 2));
    const firstOffset = y * bytesPerRow + Math.max(0, centerX - halfChordPx) * BYTES_PER_PIXEL;
    const lastOffset = y * bytesPerRow + Math.min(width - 1, centerX + halfChordPx) * BYTES_PER_PIXEL;
    for (let offset = firstOffset; offset <= lastOffset; offset += stepPx * BYTES_PER_PIXEL) {
      first[data[offset]]++;
      second[data[offset + 1]]++;
      third[data[offset + 2]]++;
      pixelCount++;
    }
  }
  return { histograms: [first, second, third], pixelCount };
}

/** Returns the mean level, without the lowest and the highest `trimFraction` of the pixels. */
function computeTrimmedMean(histogram, pixelCount, trimFraction) {
  "worklet";
  const startRank = pixelCount * trimFraction;
  const endRank = pixelCount - startRank;
  let sum = 0;
  let rank = 0;
  for (let level = 0; rank < endRank; level++) {
    const nextRank = rank + histogram[level];
    if (nextRank > rank && nextRank > startRank) {
      sum += level * (Math.min(nextRank, endRank) - Math.max(rank, startRank));
    }
    rank = nextRank;
  }
  return sum / (endRank - startRank);
}

function sampleRegion(frame, center, region) {
  "worklet";
  if (!isFrameComplete(frame)) return null;
  const { histograms, pixelCount } = buildHistograms(frame, center, region);
  if (pixelCount === 0) return null;

  const [first, green, third] = histograms.map((histogram) =>
    computeTrimmedMean(histogram, pixelCount, region.trimFraction),
  );
  return frame.channelOrder === "bgra" ? { red: third, green, blue: first } : { red: first, green, blue: third };
}

/**
 * Returns the robust average Color within the ring, or null for an incomplete PixelFrame.
 * `center` is {x, y}, from 0 to 1 across the frame.
 */
export function sampleRingColor(frame, center) {
  "worklet";
  return sampleRegion(frame, center, RING_REGION);
}

/** Returns the mean Color of a wide central area, or null for an incomplete PixelFrame. */
export function sampleWideColor(frame) {
  "worklet";
  return sampleRegion(frame, FRAME_CENTER, WIDE_REGION);
}
