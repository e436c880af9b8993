import { synthesizeTones } from "../../../dev/audio/tones.mjs";
import { createSoundSession } from "./createSoundSession";

const SAMPLE_RATE_HZ = 8000;

/** Plays each of `spans`, {startS, durationS, levelDb}, as a 1 kHz tone. 97 dB is full scale. */
function runSession(spans) {
  const onUpdate = jest.fn();
  const session = createSoundSession({
    sampleRateHz: SAMPLE_RATE_HZ,
    weighting: "A",
    calibrationOffsetDb: 100,
    onUpdate,
  });
  for (const { startS, durationS, levelDb = 60 } of spans) {
    const tone = { frequencyHz: 1000, rms: 10 ** ((levelDb - 100) / 20) };
    const samples = synthesizeTones([tone], { sampleRateHz: SAMPLE_RATE_HZ, durationS });
    session.addBuffer({ samples, timestampMs: 1000 * startS });
  }
  return { state: onUpdate.mock.lastCall[0], samples: session.getSamples() };
}

describe("a session of 420 s", () => {
  const { state, samples } = runSession([
    { startS: 0, durationS: 3, levelDb: 40 },
    { startS: 3, durationS: 1, levelDb: 90 },
    { startS: 4, durationS: 416 },
  ]);

  test("has at most 3,600 samples", () => {
    expect(samples).toHaveLength(2100);
  });

  test("has samples over its full span", () => {
    expect([samples[0].t, samples.at(-1).t]).toEqual([200, 420000]);
  });

  test("has the exact minimum and maximum", () => {
    expect(state.reading).toMatchObject({ minDb: expect.closeTo(40, 1), maxDb: expect.closeTo(90, 1) });
  });

  test("charts its last 60 s at 10 Hz", () => {
    expect(state.recentSamples).toHaveLength(600);
    expect(state.recentSamples[0].t).toBe(360100);
  });
});

test("leaves a gap where the stream was interrupted", () => {
  const { state, samples } = runSession([
    { startS: 100, durationS: 0.2 },
    { startS: 130, durationS: 0.2 },
  ]);

  expect(samples.map(({ t }) => t)).toEqual([100, 200, 30100, 30200]);
  expect(state).toMatchObject({ startedAt: 100000, elapsedMs: 30200, measuredMs: 400 });
});

test("keeps its samples in order when the clock is set back", () => {
  const { samples } = runSession([
    { startS: 100, durationS: 0.2 },
    { startS: 40, durationS: 0.2 },
  ]);

  expect(samples.map(({ t }) => t)).toEqual([100, 200, 300, 400]);
});

test.each([
  [96, false],
  [97, true],
])("at %i dB, isOverloaded is %s", (levelDb, expectedIsOverloaded) => {
  expect(runSession([{ startS: 0, durationS: 1, levelDb }]).state.isOverloaded).toBe(expectedIsOverloaded);
});

test("remembers an overload after it ends", () => {
  const { state } = runSession([
    { startS: 0, durationS: 1, levelDb: 97 },
    { startS: 1, durationS: 1 },
  ]);

  expect(state).toMatchObject({ isOverloaded: false, wasOverloaded: true });
});
