import { Platform } from "react-native";
import { createEmitter } from "../../utils/createEmitter";
import { createSerialQueue } from "../../utils/createSerialQueue";

/**
 * @typedef {object} AudioSource Each `on…` method returns the function that unsubscribes.
 * @property {number} nominalOffsetDb dB SPL is 20·log10(RMS) plus this, for a typical built-in microphone.
 * @property {() => Promise<void>} start Idempotent. Rejects if the microphone cannot be opened.
 * @property {() => Promise<void>} stop Idempotent, and never rejects.
 * @property {(listener: (buffer: {samples: Float32Array, sampleRateHz: number}) => void) => Function} onBuffer
 *   Mono PCM from −1 to 1, about 30 times a second. A muted microphone gives zeros, as Android does during a call.
 * @property {(listener: (isInterrupted: boolean) => void) => Function} onInterruption iOS only. The stream does not
 *   resume by itself: call `stop` and `start`.
 * @property {(listener: () => void) => Function} onError The running stream failed.
 */

// The library resamples to this rate where the hardware has another.
const BUFFER_OPTIONS = { sampleRate: 48000, bufferLength: 1600, channelCount: 1 };
// A microphone's power-up transient would set the minimum or the maximum level.
const WARM_UP_DURATION_S = 0.2;

// Measurement mode turns off gain control and the high-pass filter. The options let other apps keep playing.
const IOS_SESSION_OPTIONS = {
  iosCategory: "playAndRecord",
  iosMode: "measurement",
  iosOptions: ["mixWithOthers", "defaultToSpeaker", "allowBluetoothA2DP"],
  iosAllowHaptics: true,
};

// From section 5.4.2 of the Android Compatibility Definition, and from Apple's ResearchKit.
const NOMINAL_OFFSETS_DB = { android: 112.35, iPhone: 117.3, iPad: 123.3 };

const loadAudioApi = () => require("react-native-audio-api");

/** @returns {AudioSource} */
export function createAudioSource() {
  const bufferEmitter = createEmitter();
  const interruptionEmitter = createEmitter();
  const errorEmitter = createEmitter();
  const enqueueTask = createSerialQueue();
  let recorder = null;
  let interruptionSubscription = null;

  function handleAudioReady({ buffer, when: streamTimeS }) {
    if (streamTimeS < WARM_UP_DURATION_S) return;
    bufferEmitter.emit({ samples: buffer.getChannelData(0), sampleRateHz: buffer.sampleRate });
  }

  async function startRecorder() {
    if (recorder) return;
    const { AudioManager, AudioRecorder } = loadAudioApi();
    AudioManager.setAudioSessionOptions(IOS_SESSION_OPTIONS);
    // On Android this would take the audio focus, which pauses the music that the user may want to measure.
    if (Platform.OS === "ios") AudioManager.observeAudioInterruptions(true);

    recorder = new AudioRecorder();
    recorder.onError(errorEmitter.emit);
    recorder.onAudioReady(BUFFER_OPTIONS, handleAudioReady);
    interruptionSubscription = AudioManager.addSystemEventListener("interruption", ({ type }) =>
      interruptionEmitter.emit(type === "began"),
    );

    // `start` activates the iOS audio session, and resolves to its failure instead of rejecting.
    const { status, message } = await recorder.start();
    if (status === "error") {
      await stopRecorder();
      throw new Error(`AudioRecorder.start failed: ${message}`);
    }
  }

  async function stopRecorder() {
    if (!recorder) return;
    interruptionSubscription.remove();
    recorder.clearOnError();
    await recorder.stop();
    recorder.clearOnAudioReady();
    recorder = null;
    // iOS can refuse to deactivate the session. The microphone is closed either way.
    await Promise.allSettled([loadAudioApi().AudioManager.setAudioSessionActivity(false)]);
  }

  return {
    nominalOffsetDb: getNominalOffsetDb(),
    start: () => enqueueTask(startRecorder),
    stop: () => enqueueTask(stopRecorder),
    onBuffer: bufferEmitter.subscribe,
    onInterruption: interruptionEmitter.subscribe,
    onError: errorEmitter.subscribe,
  };
}

function getNominalOffsetDb() {
  if (Platform.OS === "android") return NOMINAL_OFFSETS_DB.android;
  return Platform.isPad ? NOMINAL_OFFSETS_DB.iPad : NOMINAL_OFFSETS_DB.iPhone;
}
