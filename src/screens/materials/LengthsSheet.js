import { createLengthField } from "../../components/createLengthField";
import { FormSheet } from "../../components/FormSheet";
import { formatValue } from "../../core/format/formatValue";
import { useFormatOptions } from "../../hooks/useSettings";

const UNIT_EXAMPLES = { metric: "90 cm", imperial: "32 in" };

/** Edits `lengths`, [{name, label, lengthM, maxLengthM}], and passes meters by name to `onSubmit`. */
export function LengthsSheet({ lengths, ...sheetProps }) {
  const formatOptions = useFormatOptions();
  const { unitSystem } = formatOptions;
  const { hint, ...lengthField } = createLengthField(unitSystem);
  const formatTypedLength = (value) => formatValue({ value, unit: "m", isTyped: true }, formatOptions);

  // Doors and ceilings are often quoted in inches or centimeters, and a plain "32" or "240" is feet or meters.
  function parseBoundedLength(text, maxLengthM) {
    const result = lengthField.parseText(text);
    if (result.error || result.value <= maxLengthM) return result;
    return {
      error: `That reads as ${formatTypedLength(result.value)}. Add a unit, as in ${UNIT_EXAMPLES[unitSystem]}`,
    };
  }

  const fields = lengths.map(({ name, label, lengthM, maxLengthM }) => ({
    ...lengthField,
    name,
    label,
    initialText: formatTypedLength(lengthM),
    selectTextOnFocus: true,
    parseText: (text) => parseBoundedLength(text, maxLengthM),
  }));
  return <FormSheet message={hint} fields={fields} {...sheetProps} />;
}
