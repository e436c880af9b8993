import { formatRate } from "../../core/materials/describeMaterials";
import { parseNumberInput } from "../../core/units/parseNumberInput";

/** Returns the FormSheet field properties for a number from `min` to `max` that starts at `value`. */
export function createNumberField({ value, min, max, isInteger = false }, decimalSeparator) {
  const formatLocalNumber = (number) => formatRate(number).replace(".", decimalSeparator);
  const rangeText = `from ${formatLocalNumber(min)} to ${formatLocalNumber(max)}`;

  function parseText(text) {
    const result = parseNumberInput(text, decimalSeparator);
    const isInRange = result.value >= min && result.value <= max;
    if (result.error || (isInRange && (!isInteger || Number.isInteger(result.value)))) return result;
    return { error: `Enter a ${isInteger ? "whole number" : "number"} ${rangeText}` };
  }

  return {
    parseText,
    initialText: formatLocalNumber(value),
    inputMode: isInteger ? "numeric" : "decimal",
    selectTextOnFocus: true,
  };
}
