import { FormSheet } from "../../components/FormSheet";
import { createLengthField } from "../../components/createLengthField";
import { formatValue } from "../../core/format/formatValue";
import { useFormatOptions } from "../../hooks/useSettings";

export function TypedLengthSheet({ value, onSubmit, onClose }) {
  const formatOptions = useFormatOptions();
  const field = {
    ...createLengthField(formatOptions.unitSystem, value.value),
    name: "lengthM",
    label: "Figure from your tape",
    placeholder: formatValue(value, formatOptions),
  };

  return (
    <FormSheet
      title={value.label}
      fields={[field]}
      submitLabel="Use this length"
      onSubmit={({ lengthM }) => onSubmit(lengthM)}
      onClose={onClose}
    />
  );
}
