import { createContext, use } from "react";

export const SaveRecordContext = createContext(null);

/**
 * Returns `openSaveSheet(draft)`. `draft` has the result fields of a record (`values`, and optionally `details`,
 * `method`, `points`, `swatch`, `session` or `roomPlan`), and these optional properties:
 * - `samples`: the session's {t, v} samples.
 * - `createSnapshot()`: resolves to the URI of a temporary JPEG, or null.
 * - `onSaved(record)`: called after the record is stored.
 */
export function useSaveRecord() {
  return use(SaveRecordContext);
}
