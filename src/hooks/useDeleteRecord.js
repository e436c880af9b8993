import { useCallback } from "react";
import { UNDO_DURATION_MS } from "../state/createRecordsStore";
import { useHaptics } from "./useHaptics";
import { useRecords } from "./useStores";
import { useToast, useWriteErrorToast } from "./useToast";

/** Returns `deleteWithUndo(record)`, which resolves to whether the record was deleted. */
export function useDeleteRecord() {
  const deleteRecord = useRecords((state) => state.deleteRecord);
  const undoDelete = useRecords((state) => state.undoDelete);
  const playHaptic = useHaptics();
  const showToast = useToast();
  const showWriteError = useWriteErrorToast();

  return useCallback(
    async (record) => {
      try {
        await deleteRecord(record.id);
      } catch {
        showWriteError("Couldn't delete");
        return false;
      }
      const handleUndo = () => undoDelete(record.id).catch(() => showWriteError("Couldn't undo"));
      playHaptic("impact");
      showToast({
        message: `“${record.name}” deleted`,
        action: { label: "Undo", onPress: handleUndo },
        durationMs: UNDO_DURATION_MS,
      });
      return true;
    },
    [deleteRecord, undoDelete, playHaptic, showToast, showWriteError],
  );
}
