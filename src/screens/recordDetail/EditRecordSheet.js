import { FormSheet } from "../../components/FormSheet";
import { MAX_NAME_LENGTH, MAX_NOTE_LENGTH, parseName } from "../../core/records/fieldSchemas";
import { useRecords } from "../../hooks/useStores";

export function EditRecordSheet({ record, onClose }) {
  const updateRecord = useRecords((state) => state.updateRecord);
  const fields = [
    { name: "name", label: "Name", initialText: record.name, maxLength: MAX_NAME_LENGTH, parseText: parseName },
    {
      name: "note",
      label: "Note",
      placeholder: "Optional",
      initialText: record.note,
      maxLength: MAX_NOTE_LENGTH,
      multiline: true,
      parseText: (text) => ({ value: text }),
    },
  ];

  return (
    <FormSheet
      title="Name and note"
      fields={fields}
      onSubmit={(changes) => updateRecord(record.id, changes)}
      onClose={onClose}
    />
  );
}
