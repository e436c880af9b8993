import { FormSheet } from "../../components/FormSheet";
import { createLengthField } from "../../components/createLengthField";
import { formatValue } from "../../core/format/formatValue";
import { useFormatOptions } from "../../hooks/useSettings";

export function TypedLengthSheet({ value, onSubmit, onClose }) {
  const formatOptions = useFormatOptions();
  const field = {
    ...createLengthField(formatOptions.unitSystem, value.measuredM),
    name: "lengthM",
    label: "Figure from your tape",
    placeholder: formatValue(value, formatOptions),
  };

  return (
    <FormSheet
      title={value.label}
      message={value.isScaleReference && "This scales the whole outline, and replaces any edge you typed before."}
      fields={[field]}
      submitLabel="Use this length"
      onSubmit={({ lengthM }) => onSubmit(lengthM)}
      onClose={onClose}
    />
  );
}
