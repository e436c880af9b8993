export const SIGNAL_RATE_HZ = 30;
export const SIGNAL_INTERVAL_MS = 1000 / SIGNAL_RATE_HZ;

/**
 * Returns `channel` ("red", "green" or "blue") of two or more `samples` at SIGNAL_RATE_HZ. It interpolates on the frame
 * timestamps, because cameras drop frames and vary their rate.
 */
export function resampleChannel(samples, channel) {
  const startMs = samples[0].timestampMs;
  const length = Math.floor((samples.at(-1).timestampMs - startMs) / SIGNAL_INTERVAL_MS) + 1;
  let nextIndex = 1;

  return Array.from({ length }, (_, index) => {
    const timestampMs = startMs + index * SIGNAL_INTERVAL_MS;
    while (nextIndex < samples.length - 1 && samples[nextIndex].timestampMs < timestampMs) nextIndex += 1;
    const previous = samples[nextIndex - 1];
    const next = samples[nextIndex];
    const intervalMs = next.timestampMs - previous.timestampMs;
    const fraction = intervalMs > 0 ? (timestampMs - previous.timestampMs) / intervalMs : 0;
    return previous[channel] + fraction * (next[channel] - previous[channel]);
  });
}
