import { useState } from "react";
import { useWindowDimensions, View } from "react-native";
import { formatHeadlineParts } from "../core/records/describeRecord";
import { MAX_NAME_LENGTH, MAX_NOTE_LENGTH, parseName } from "../core/records/fieldSchemas";
import { getToolTitle } from "../core/records/toolIds";
import { useAsyncAction } from "../hooks/useAsyncAction";
import { useFormatOptions } from "../hooks/useSettings";
import { useWriteErrorToast } from "../hooks/useToast";
import { Button } from "./Button";
import { EditingSheet } from "./EditingSheet";
import { ProjectPicker } from "./ProjectPicker";
import { fitReadoutSize, Readout } from "./Readout";
import { RecordIcon } from "./RecordIcon";
import { Text } from "./Text";
import { TextField } from "./TextField";

// The margins, the icon, the Close button and their gaps.
const HEADER_CONTROLS_WIDTH_PT = 152;

export function SaveSheet({ draft, onClose, ...formProps }) {
  const [isEdited, setIsEdited] = useState(false);
  const headlineParts = formatHeadlineParts(draft, useFormatOptions());
  const headlineWidthPt = useWindowDimensions().width - HEADER_CONTROLS_WIDTH_PT;
  const header = (
    <>
      <RecordIcon record={draft} size={52} />
      <View className="flex-1">
        <Readout {...headlineParts} size={fitReadoutSize(headlineParts, headlineWidthPt, 28)} />
        <Text variant="caption" weight="medium" tone="secondary">
          {getToolTitle(draft.toolId)}
        </Text>
      </View>
    </>
  );

  return (
    <EditingSheet header={header} isEdited={isEdited} onClose={onClose}>
      <SaveForm {...formProps} onEdit={() => setIsEdited(true)} />
    </EditingSheet>
  );
}

function SaveForm({ initialFields, onEdit, onSave }) {
  const [fields, setFields] = useState(initialFields);
  const [errors, setErrors] = useState({});
  const showWriteError = useWriteErrorToast();

  function handleEdit(changes) {
    setFields((currentFields) => ({ ...currentFields, ...changes }));
    setErrors({});
    if (changes.name || changes.note || changes.newProjectName) onEdit();
  }

  async function submitForm() {
    const nameError = parseName(fields.name).error;
    const projectError = fields.newProjectName === null ? undefined : parseName(fields.newProjectName).error;
    setErrors({ nameError, projectError });
    if (!nameError && !projectError) await onSave(fields);
  }

  const [handleSubmit, isSaving] = useAsyncAction(submitForm, () => showWriteError("Couldn't save"));

  return (
    <>
      <TextField
        label="Name"
        value={fields.name}
        error={errors.nameError}
        maxLength={MAX_NAME_LENGTH}
        selectTextOnFocus
        enterKeyHint="done"
        onChangeText={(name) => handleEdit({ name })}
      />
      <ProjectPicker
        projectId={fields.projectId}
        newProjectName={fields.newProjectName}
        error={errors.projectError}
        onChange={handleEdit}
      />
      <TextField
        label="Note"
        placeholder="Optional"
        multiline
        value={fields.note}
        maxLength={MAX_NOTE_LENGTH}
        onChangeText={(note) => handleEdit({ note })}
      />
      <Button label="Save" aria-label="Save to History" isBusy={isSaving} onPress={handleSubmit} />
    </>
  );
}
