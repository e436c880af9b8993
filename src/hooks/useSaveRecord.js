import { createContext, use } from "react";
import { useRecord } from "./useStores";

export const SaveRecordContext = createContext(null);

/**
 * Returns `openSaveSheet(draft)`. `draft` has the result fields of a record (`values`, and optionally `details`,
 * `method`, `points`, `swatch`, `session` or `roomPlan`), and these optional properties:
 * - `samples`: the session's {t, v} samples.
 * - `createSnapshot()`: resolves to the URI of a temporary JPEG, or null.
 * - `isCorrection`: the record replaces the one that this tool saved last, and inherits its name, note and project.
 * - `onSaved(record)`: called after the record is stored.
 */
export function useSaveRecord() {
  return use(SaveRecordContext).openSaveSheet;
}

/** Returns the record that this tool saved last, unless it has been deleted. */
export function useLastSavedRecord() {
  return useRecord(use(SaveRecordContext).lastRecordId);
}
