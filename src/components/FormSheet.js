import { useState } from "react";
import { useAsyncAction } from "../hooks/useAsyncAction";
import { useWriteErrorToast } from "../hooks/useToast";
import { Button } from "./Button";
import { EditingSheet } from "./EditingSheet";
import { Text } from "./Text";
import { TextField } from "./TextField";

/**
 * A sheet of text fields. Each of `fields` is {name, label, initialText, parseText, ...TextField props}, where
 * `parseText(text)` returns {value} or {error}. When every field is valid, `onSubmit` receives the values by name,
 * and the sheet closes. If `onSubmit` rejects or resolves to false, the sheet stays open with its text.
 */
export function FormSheet({ title, onClose, ...formProps }) {
  const [isEdited, setIsEdited] = useState(false);
  return (
    <EditingSheet title={title} isEdited={isEdited} onClose={onClose}>
      <Form {...formProps} onEdit={() => setIsEdited(true)} onFinish={onClose} />
    </EditingSheet>
  );
}

function Form({ message, fields, submitLabel = "Save", onSubmit, onEdit, onFinish }) {
  const [texts, setTexts] = useState(() => fields.map(({ initialText = "" }) => initialText));
  const [errors, setErrors] = useState([]);
  const showWriteError = useWriteErrorToast();

  async function submitForm() {
    const results = fields.map((field, index) => field.parseText(texts[index]));
    setErrors(results.map(({ error }) => error));
    if (results.some(({ error }) => error)) return;

    const values = Object.fromEntries(fields.map(({ name }, index) => [name, results[index].value]));
    if ((await onSubmit(values)) !== false) onFinish();
  }

  const [handleSubmit, isSubmitting] = useAsyncAction(submitForm, () => showWriteError("Couldn't save"));

  function handleChangeText(changedIndex, changedText) {
    setTexts((currentTexts) => currentTexts.map((text, index) => (index === changedIndex ? changedText : text)));
    setErrors(errors.map((error, index) => (index === changedIndex ? undefined : error)));
    onEdit();
  }

  return (
    <>
      {message && <Text tone="secondary">{message}</Text>}
      {fields.map(({ name, initialText, parseText, ...fieldProps }, index) => (
        <TextField
          key={name}
          value={texts[index]}
          error={errors[index]}
          autoFocus={fields.length === 1}
          onChangeText={(text) => handleChangeText(index, text)}
          onSubmitEditing={fields.length === 1 ? handleSubmit : undefined}
          {...fieldProps}
        />
      ))}
      <Button label={submitLabel} isBusy={isSubmitting} onPress={handleSubmit} />
    </>
  );
}
