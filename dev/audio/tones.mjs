/** Returns `durationS` of PCM from the time `startS`, for the sum of the sines in `tones`, [{frequencyHz, rms}]. */
export function synthesizeTones(tones, { sampleRateHz, durationS, startS = 0 }) {
  const samples = new Float32Array(Math.round(durationS * sampleRateHz));
  for (const { frequencyHz, rms } of tones) {
    for (let index = 0; index < samples.length; index++) {
      samples[index] += Math.SQRT2 * rms * Math.sin(2 * Math.PI * frequencyHz * (startS + index / sampleRateHz));
    }
  }
  return samples;
}

export function splitIntoBuffers(samples, bufferLength) {
  return Array.from({ length: Math.ceil(samples.length / bufferLength) }, (_, index) =>
    samples.subarray(index * bufferLength, (index + 1) * bufferLength),
  );
}
