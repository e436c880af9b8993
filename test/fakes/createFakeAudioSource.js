import { createScriptedAudioSource } from "../../dev/audio/createScriptedAudioSource";
import { synthesizeTones } from "../../dev/audio/tones.mjs";

/** An AudioSource that plays 1 kHz at 80 dB on the fake clock, until the test calls `setTones`. */
export function createFakeAudioSource() {
  let tones = [{ frequencyHz: 1000, rms: 0.1 }];
  const source = createScriptedAudioSource({
    sampleRateHz: 16000,
    nominalOffsetDb: 100,
    signal: (span) => synthesizeTones(tones, span),
  });

  return {
    ...source,
    start: jest.fn(source.start),
    /** `nextTones` is [{frequencyHz, rms}]. Without any, the stream is all zeros. */
    setTones(nextTones) {
      tones = nextTones;
    },
  };
}
