import { ActionSheet } from "./ActionSheet";

/**
 * The menu of formats, for the `menuProps` of useRecordExport.
 * `leadingFormats`, [{label, caption, icon, shareExport}], come before the standard ones.
 */
export function ExportMenu({ title, leadingFormats = [], formats, onExport, onClose }) {
  const actions = [...leadingFormats, ...formats].map(({ shareExport, ...action }) => ({
    ...action,
    onPress: () => onExport(shareExport),
  }));
  return <ActionSheet title={title} actions={actions} onClose={onClose} />;
}
