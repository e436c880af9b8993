import { parseCorrectedLength, parseLength } from "../core/format/parseLength";

const MIN_LENGTH_M = 0.001;
const MAX_LENGTH_M = 1000;

const TEXT_BY_UNIT_SYSTEM = {
  metric: { examples: "2.44 m or 79.7 cm", defaultUnit: "meters" },
  imperial: { examples: `2' 7 3/8" or 31 in`, defaultUnit: "feet" },
};

/** Returns the FormSheet field properties for a positive length in meters, which may correct a `measuredM`. */
export function createLengthField(unitSystem, measuredM) {
  const { examples, defaultUnit } = TEXT_BY_UNIT_SYSTEM[unitSystem];

  function parseText(text) {
    const lengthM = measuredM ? parseCorrectedLength(text, unitSystem, measuredM) : parseLength(text, unitSystem);
    if (lengthM === null) return { error: `Enter a length such as ${examples}` };
    if (lengthM < MIN_LENGTH_M) return { error: "Enter a length greater than zero" };
    if (lengthM > MAX_LENGTH_M) return { error: `That's too long. Add a unit, as in ${examples}` };
    return { value: lengthM };
  }

  return {
    parseText,
    hint: measuredM ? `For example ${examples}.` : `For example ${examples}. A plain number is ${defaultUnit}.`,
    // Android has no such keyboard, and falls back to its default one, which has every character needed.
    keyboardType: "numbers-and-punctuation",
    autoCapitalize: "none",
    autoCorrect: false,
  };
}
