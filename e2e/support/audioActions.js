/** Moves the page's clock forward, so that the simulated microphone delivers `durationMs` of sound at once. */
export function advanceAudio(page, durationMs) {
  return page.evaluate((offsetMs) => {
    const getTimeMs = Date.now;
    Date.now = () => getTimeMs() + offsetMs;
  }, durationMs);
}
