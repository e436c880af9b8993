import { Platform } from "react-native";
import { AudioManager, AudioRecorder } from "react-native-audio-api";
import { createEmitter } from "../../utils/createEmitter";
import { createAudioSource } from "./createAudioSource";

jest.mock("react-native-audio-api", () => ({ AudioManager: {}, AudioRecorder: jest.fn() }));

/** Makes the mock behave like the library: one recording at a time, and failures that resolve. */
function mockAudioApi() {
  const native = { isRecording: false, isBusy: false, interruptions: createEmitter() };
  Object.assign(AudioManager, {
    setAudioSessionOptions: jest.fn(),
    setAudioSessionActivity: jest.fn(async () => {}),
    observeAudioInterruptions: jest.fn(),
    addSystemEventListener: (eventName, listener) => ({ remove: native.interruptions.subscribe(listener) }),
  });

  AudioRecorder.mockImplementation(() => ({
    onAudioReady({ sampleRate }, listener) {
      native.emitBuffer = (samples, when) => listener({ when, buffer: { sampleRate, getChannelData: () => samples } });
    },
    onError(listener) {
      native.emitError = listener;
    },
    clearOnAudioReady: () => delete native.emitBuffer,
    clearOnError: () => delete native.emitError,
    async start() {
      if (native.isBusy || native.isRecording) return { status: "error", message: "Failed to open audio stream" };
      await Promise.resolve();
      native.isRecording = true;
      return { status: "success" };
    },
    async stop() {
      if (!native.isRecording) return { status: "error", message: "Recorder is not in recording state." };
      await Promise.resolve();
      native.isRecording = false;
      return { status: "success" };
    },
  }));
  return native;
}

let native;
let audio;
let listener;

beforeEach(() => {
  native = mockAudioApi();
  audio = createAudioSource();
  listener = jest.fn();
});

test("delivers PCM with its sample rate", async () => {
  audio.onBuffer(listener);
  await audio.start();

  native.emitBuffer(Float32Array.of(0.5, -0.5), 1);

  expect(listener).toHaveBeenCalledWith({ samples: Float32Array.of(0.5, -0.5), sampleRateHz: 48000 });
});

test("drops the buffers of the microphone's power-up", async () => {
  audio.onBuffer(listener);
  await audio.start();

  native.emitBuffer(Float32Array.of(1), 0.1);

  expect(listener).not.toHaveBeenCalled();
});

test("has the platform's nominal calibration", () => {
  expect(audio.nominalOffsetDb).toBe(Platform.select({ ios: 117.3, android: 112.35 }));
});

test("selects the iOS measurement mode", async () => {
  await audio.start();

  expect(AudioManager.setAudioSessionOptions).toHaveBeenCalledWith(expect.objectContaining({ iosMode: "measurement" }));
});

test("observes interruptions only on iOS, where that takes no audio focus", async () => {
  await audio.start();

  expect(AudioManager.observeAudioInterruptions.mock.calls).toEqual(Platform.select({ ios: [[true]], android: [] }));
});

test("reports the start and the end of an interruption", async () => {
  audio.onInterruption(listener);
  await audio.start();

  native.interruptions.emit({ type: "began", shouldResume: false });
  native.interruptions.emit({ type: "ended", shouldResume: false });

  expect(listener.mock.calls).toEqual([[true], [false]]);
});

test("reports an error of the running stream", async () => {
  audio.onError(listener);
  await audio.start();

  native.emitError({ message: "Android recorder error: ErrorInternal" });

  expect(listener).toHaveBeenCalledTimes(1);
});

test("rejects when the library resolves to an error", async () => {
  native.isBusy = true;

  await expect(audio.start()).rejects.toThrow("AudioRecorder.start failed: Failed to open audio stream");
});

test("starts after a failed start", async () => {
  native.isBusy = true;
  await Promise.allSettled([audio.start()]);
  native.isBusy = false;

  await audio.start();

  expect(native.isRecording).toBe(true);
});

test.each([
  [["start", "stop"], false],
  [["start", "start"], true],
  [["start", "stop", "start"], true],
  [["stop"], false],
])("after the overlapping calls %j, isRecording is %s", async (methodNames, expectedIsRecording) => {
  await Promise.all(methodNames.map((methodName) => audio[methodName]()));

  expect(native.isRecording).toBe(expectedIsRecording);
});

test("removes its native listeners when it stops", async () => {
  audio.onInterruption(listener);
  await audio.start();

  await audio.stop();
  native.interruptions.emit({ type: "began" });

  expect([native.emitBuffer, native.emitError]).toEqual([undefined, undefined]);
  expect(listener).not.toHaveBeenCalled();
});

test("stops even if the audio session cannot be deactivated", async () => {
  AudioManager.setAudioSessionActivity.mockRejectedValue(new Error("Failed to set audio session active state"));
  await audio.start();

  await audio.stop();

  expect(native.isRecording).toBe(false);
});
