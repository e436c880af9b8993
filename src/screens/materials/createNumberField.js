import { formatRate } from "../../core/materials/describeMaterials";
import { parseNumberInput } from "../../core/units/parseNumberInput";

/** Returns the FormSheet field properties for a number from `min` to `max` that starts at `value`. */
export function createNumberField({ value, min, max, isInteger = false }, decimalSeparator) {
  const formatLocalNumber = (number) => formatRate(number).replace(".", decimalSeparator);
  const rangeText = `from ${formatLocalNumber(min)} to ${formatLocalNumber(max)}`;

  function parseText(text) {
    const result = parseNumberInput(text, decimalSeparator);
    if (result.error) return result;
    const isInRange = result.value >= min && result.value <= max;
    const hasAllowedPrecision = !isInteger || Number.isInteger(result.value);
    if (isInRange && hasAllowedPrecision) return result;
    return { error: `Enter a ${isInteger ? "whole number" : "number"} ${rangeText}` };
  }

  return {
    parseText,
    initialText: formatLocalNumber(value),
    inputMode: isInteger ? "numeric" : "decimal",
    selectTextOnFocus: true,
  };
}
