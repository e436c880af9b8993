export const LOUD_LEVEL_DB = 85;
export const DANGEROUS_LEVEL_DB = 100;

const COMPARISONS = [
  { fromDb: -Infinity, text: "Near silence" },
  { fromDb: 27, text: "Whisper" },
  { fromDb: 35, text: "Quiet room" },
  { fromDb: 45, text: "Light rain" },
  { fromDb: 55, text: "Conversation" },
  { fromDb: 68, text: "Vacuum cleaner" },
  { fromDb: 77, text: "Busy traffic" },
  { fromDb: LOUD_LEVEL_DB, text: "Lawn mower" },
  { fromDb: 93, text: "Power tools" },
  { fromDb: DANGEROUS_LEVEL_DB, text: "Rock concert" },
  { fromDb: 115, text: "Siren up close" },
];

/** Returns an everyday sound that is about as loud as `levelDb`. */
export function getSoundComparison(levelDb) {
  return COMPARISONS.findLast(({ fromDb }) => levelDb >= fromDb).text;
}
