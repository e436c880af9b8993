import { formatSignedNumber } from "../format/formatNumber.js";

const NOTE_NAMES = ["C", "C#", "D", "D#", "E", "F", "F#", "G", "G#", "A", "A#", "B"];
const A4_FREQUENCY_HZ = 440;
const A4_MIDI_NOTE = 69;

/** Returns the fractional MIDI note number of `frequencyHz` in equal temperament. */
export function convertToMidiNote(frequencyHz) {
  return A4_MIDI_NOTE + 12 * Math.log2(frequencyHz / A4_FREQUENCY_HZ);
}

/** Returns {name, cents}: a name such as "A4", and how far `frequencyHz` is above that note, from −50 to 50. */
export function findNearestNote(frequencyHz) {
  const midiNote = convertToMidiNote(frequencyHz);
  const nearestMidiNote = Math.round(midiNote);
  const octave = Math.floor(nearestMidiNote / 12) - 1;
  return { name: `${NOTE_NAMES[nearestMidiNote % 12]}${octave}`, cents: 100 * (midiNote - nearestMidiNote) };
}

export function formatCents(cents) {
  return `${formatSignedNumber(cents, 0)} ${Math.round(Math.abs(cents)) === 1 ? "cent" : "cents"}`;
}

/** Returns the nearest note with its deviation, such as "A4, +1 cent". */
export function formatNote(frequencyHz) {
  const { name, cents } = findNearestNote(frequencyHz);
  return `${name}, ${formatCents(cents)}`;
}
