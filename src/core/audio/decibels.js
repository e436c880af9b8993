/** Returns a power ratio in dB. Zero gives -Infinity. */
export function convertToDecibels(power) {
  return 10 * Math.log10(power);
}

export function convertToPower(levelDb) {
  return 10 ** (levelDb / 10);
}
