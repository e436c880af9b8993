import { createRandom } from "../createRandom.js";

const NOTE_DURATION_S = 2;
const ATTACK_DURATION_S = 0.04;
const RELEASE_START_S = 1.85;
const RELEASE_TIME_CONSTANT_S = 0.03;
const DECAY_TIME_CONSTANT_S = 4;
const NOTE_AMPLITUDE = 0.006;
const NOTE_LEVEL_DEVIATION_DB = 4;

const HISS_RMS = 0.00035;
const RUMBLE_GAIN = 0.00004;
const RUMBLE_DECAY = 0.97;

// Relative amplitudes, from the fundamental up. In the bass note, the fourth harmonic is the strongest.
const TREBLE_HARMONICS = [1, 0.4, 0.22, 0.12, 0.08, 0.05, 0.03, 0.02];
const BASS_HARMONICS = [0.5, 0.55, 0.4, 1, 0.35, 0.25, 0.15, 0.1];
const MELODY = [
  { frequencyHz: 440.3, harmonics: TREBLE_HARMONICS },
  { frequencyHz: 523.25, harmonics: TREBLE_HARMONICS },
  { frequencyHz: 392, harmonics: TREBLE_HARMONICS },
  { frequencyHz: 82.41, harmonics: BASS_HARMONICS },
  { frequencyHz: 275.5, harmonics: TREBLE_HARMONICS },
];

/** Returns a signal for createScriptedAudioSource: seeded room noise under a repeating melody. */
export function createRoomSignal({ seed, hasMelody = true }) {
  const { nextNormal } = createRandom(seed);
  let rumble = 0;
  let noteIndex = 0;
  let noteAmplitude = NOTE_AMPLITUDE;

  function computeMelodySample(timeS) {
    if (Math.floor(timeS / NOTE_DURATION_S) !== noteIndex) {
      noteIndex = Math.floor(timeS / NOTE_DURATION_S);
      noteAmplitude = NOTE_AMPLITUDE * 10 ** ((NOTE_LEVEL_DEVIATION_DB * nextNormal()) / 20);
    }
    return noteAmplitude * computeNoteSample(MELODY[noteIndex % MELODY.length], timeS % NOTE_DURATION_S);
  }

  return ({ sampleRateHz, durationS, startS = 0 }) =>
    new Float32Array(Math.round(durationS * sampleRateHz)).map((_, index) => {
      rumble = RUMBLE_DECAY * rumble + RUMBLE_GAIN * nextNormal();
      const noise = rumble + HISS_RMS * nextNormal();
      return hasMelody ? noise + computeMelodySample(startS + index / sampleRateHz) : noise;
    });
}

function computeNoteSample({ frequencyHz, harmonics }, timeS) {
  const attack = Math.min(1, timeS / ATTACK_DURATION_S);
  const decay = Math.exp(-timeS / DECAY_TIME_CONSTANT_S);
  const release = Math.exp(-Math.max(0, timeS - RELEASE_START_S) / RELEASE_TIME_CONSTANT_S);
  const phaseRad = 2 * Math.PI * frequencyHz * timeS;
  const waveform = harmonics.reduce((sum, amplitude, index) => sum + amplitude * Math.sin((index + 1) * phaseRad), 0);
  return attack * decay * release * waveform;
}
