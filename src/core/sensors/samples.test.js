import { appendSample, createRateLimiter, createSensorSessionFields } from "./samples";

function createSamples(timestampsMs) {
  return timestampsMs.map((t) => ({ t, v: 1 }));
}

test("appendSample drops samples older than the window", () => {
  expect(appendSample(createSamples([0, 100]), { t: 1100, v: 1 }, 1000)).toEqual(createSamples([100, 1100]));
});

test("appendSample drops later samples after the clock is set back", () => {
  expect(appendSample(createSamples([0, 900]), { t: 500, v: 1 }, 1000)).toEqual(createSamples([0, 500]));
});

test("a rate limiter is due once per interval", () => {
  expect([0, 50, 100, 199, 200].map(createRateLimiter(100))).toEqual([true, false, true, false, true]);
});

test("a rate limiter is due after the clock is set back", () => {
  expect([5000, 0].map(createRateLimiter(100))).toEqual([true, true]);
});

test("session samples are timed from the start of the session", () => {
  expect(
    createSensorSessionFields(
      [
        { t: 700.2, v: 10 },
        { t: 2700.4, v: 30 },
      ],
      50000,
    ),
  ).toEqual({
    samples: [
      { t: 0, v: 10 },
      { t: 2000, v: 30 },
    ],
    session: { startedAt: 48000, endedAt: 50000, min: 10, avg: 20, max: 30 },
  });
});

test("a single sample makes no session", () => {
  expect(createSensorSessionFields(createSamples([0]), 50000)).toEqual({});
});
