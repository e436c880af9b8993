import { parseCompoundValue } from "./compoundNotation.js";
import { convertUnit } from "./convertUnit.js";
import { formatPlainNumber, formatUnitValue, roundPrecisely } from "./formatConversion.js";
import { parseNumberInput } from "./parseNumberInput.js";
import { canConvertUnits, getUnit, getUnitCategory } from "./unitCategories.js";

/**
 * @typedef {object} ConversionDraft The conversion on screen.
 * @property {string} fromUnitId
 * @property {string} toUnitId
 * @property {string} text The content of the input field.
 * @property {number} [exactInput] The unrounded value behind `text`, from a swap or a restore until the next keystroke.
 */

// Leaves room below Number.MAX_VALUE for rounding up.
const MAX_OUTPUT_MAGNITUDE = 1e308;

/** Returns a draft of the value 1 in `category`, between the units last used there according to `recentConversions`. */
export function createDraft(category, recentConversions) {
  const recent = recentConversions.find((conversion) => conversion.category === category.id);
  const [fromUnitId, toUnitId] = recent ? [recent.fromUnit, recent.toUnit] : category.commonUnitIds;
  return { fromUnitId, toUnitId, text: "1" };
}

export function restoreDraft({ fromUnit, toUnit, input }, decimalSeparator) {
  const text = formatPlainNumber(roundPrecisely(input), decimalSeparator);
  return { fromUnitId: fromUnit, toUnitId: toUnit, text, exactInput: input };
}

export function setDraftText({ fromUnitId, toUnitId }, text) {
  return { fromUnitId, toUnitId, text };
}

/**
 * Sets `side` ("fromUnitId" or "toUnitId") of `draft` to `unitId`. The other side changes only if it would be the same
 * unit or in another category.
 */
export function setDraftUnit(draft, side, unitId) {
  const otherSide = side === "fromUnitId" ? "toUnitId" : "fromUnitId";
  if (unitId === draft[otherSide]) return { ...draft, [side]: unitId, [otherSide]: draft[side] };
  if (canConvertUnits(unitId, draft[otherSide])) return { ...draft, [side]: unitId };

  // A subcategory repeats units of its parent under the same name.
  const { units, commonUnitIds } = getUnitCategory(unitId);
  const repeatedUnit = units.find(({ id, name }) => id !== unitId && name === getUnit(draft[otherSide]).name);
  const otherUnitId = repeatedUnit?.id ?? commonUnitIds.find((id) => id !== unitId);
  return { ...draft, [side]: unitId, [otherSide]: otherUnitId };
}

/** Exchanges the units. The result, if there is one, becomes the input. */
export function swapDraft(draft, decimalSeparator) {
  const { fromUnitId, toUnitId } = draft;
  const { output } = evaluateDraft(draft, decimalSeparator);
  if (output === undefined) return { ...draft, fromUnitId: toUnitId, toUnitId: fromUnitId };
  return restoreDraft({ fromUnit: toUnitId, toUnit: fromUnitId, input: output }, decimalSeparator);
}

/** Returns the unrounded {input, output}, or {error} with a message for the user. Blank text gives neither. */
export function evaluateDraft({ fromUnitId, toUnitId, text, exactInput }, decimalSeparator) {
  const fromUnit = getUnit(fromUnitId);
  const { value, error } = parseNumberInput(text, decimalSeparator);
  const input = exactInput ?? parseCompoundValue(text, fromUnit) ?? value;
  if (input === undefined) return { error };

  const rangeError = findRangeError(input, fromUnit, getUnit(toUnitId), decimalSeparator);
  if (rangeError) return { error: rangeError };

  const output = convertUnit(input, fromUnitId, toUnitId);
  return Math.abs(output) < MAX_OUTPUT_MAGNITUDE ? { input, output } : { error: "The result is too large to show" };
}

function findRangeError(input, fromUnit, toUnit, decimalSeparator) {
  if (fromUnit.scale === "affine" && input < fromUnit.absoluteZero) {
    return `That's below absolute zero, ${formatUnitValue(fromUnit.absoluteZero, fromUnit, decimalSeparator)}`;
  }
  if (fromUnit.scale === "tangent" && Math.abs(input) >= 90) return "A slope must be less than 90°";
  const isReciprocal = fromUnit.scale === "reciprocal" || toUnit.scale === "reciprocal";
  return isReciprocal && input <= 0 ? "These units need a value greater than zero" : null;
}
