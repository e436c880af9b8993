import { createPulseRecorder } from "./createPulseRecorder.js";

const FINGER = { red: 210, green: 30, blue: 15 };
const GRAY = { red: 128, green: 128, blue: 128 };
const FRAME_INTERVAL_MS = 25;

function addFrames(recorder, color, startMs, endMs) {
  for (let timestampMs = startMs; timestampMs <= endMs; timestampMs += FRAME_INTERVAL_MS) {
    recorder.addSample({ timestampMs, ...color });
  }
}

/** Returns a recorder whose last frame is at 6,500 ms, with 9 s remaining. */
function createStartedRecorder() {
  const recorder = createPulseRecorder();
  addFrames(recorder, FINGER, 0, 6500);
  return recorder;
}

test.each([
  [475, { isRecording: false, remainingS: 15 }],
  [500, { isRecording: true, remainingS: 15 }],
  [1500, { isRecording: true, remainingS: 14 }],
  [15475, { isRecording: true, remainingS: 1 }],
  [15500, { isRecording: true, remainingS: 0 }],
])("after %i ms of contact, the countdown is %j", (durationMs, expectedCountdown) => {
  const recorder = createPulseRecorder();

  addFrames(recorder, FINGER, 0, durationMs);

  expect(recorder.getCountdown()).toEqual(expectedCountdown);
});

test("gray frames flickering at 1.2 Hz leave the countdown at 15", () => {
  const recorder = createPulseRecorder();

  for (let timestampMs = 0; timestampMs < 20000; timestampMs += FRAME_INTERVAL_MS) {
    const level = 128 + 10 * Math.sin((2 * Math.PI * 1.2 * timestampMs) / 1000);
    recorder.addSample({ timestampMs, red: level, green: level, blue: level });
  }

  expect(recorder.getCountdown()).toEqual({ isRecording: false, remainingS: 15 });
});

test("a lifted finger resets the countdown", () => {
  const recorder = createStartedRecorder();

  addFrames(recorder, GRAY, 6525, 6700);

  expect(recorder.getCountdown()).toEqual({ isRecording: false, remainingS: 15 });
});

test("two frames of another color do not reset the countdown", () => {
  const recorder = createStartedRecorder();

  addFrames(recorder, GRAY, 6525, 6550);
  addFrames(recorder, FINGER, 6575, 7500);

  expect(recorder.getCountdown()).toEqual({ isRecording: true, remainingS: 8 });
});

test.each([
  ["a gap of more than 1 s", 7501],
  ["an earlier timestamp", 0],
])("%s resets the countdown", (_, timestampMs) => {
  const recorder = createStartedRecorder();

  recorder.addSample({ timestampMs, ...FINGER });

  expect(recorder.getCountdown()).toEqual({ isRecording: false, remainingS: 15 });
});
