/**
 * Returns `addSamples(samples)`, which takes a stream in buffers of any length. It calls `onFrame(frame)` with the
 * latest `frameLength` samples, first when that many have arrived and then after every `hopLength` more.
 * `frame` is one Float32Array that every call reuses.
 */
export function createFrameBuffer({ frameLength, hopLength = frameLength, onFrame }) {
  const frame = new Float32Array(frameLength);
  let filledLength = 0;

  return function addSamples(samples) {
    let startIndex = 0;
    while (startIndex < samples.length) {
      const chunk = samples.subarray(startIndex, startIndex + frameLength - filledLength);
      frame.set(chunk, filledLength);
      filledLength += chunk.length;
      startIndex += chunk.length;
      if (filledLength < frameLength) return;

      onFrame(frame);
      frame.copyWithin(0, hopLength);
      filledLength -= hopLength;
    }
  };
}
