import { useRecords } from "../../hooks/useStores";
import { useWriteErrorToast } from "../../hooks/useToast";

/** Returns `updateRoomSetup(changes)` for `record`, which resolves to whether they were stored. A failure shows a toast. */
export function useUpdateRoomSetup(record) {
  const updateRecord = useRecords((state) => state.updateRecord);
  const showWriteError = useWriteErrorToast();

  return async function updateRoomSetup(changes) {
    try {
      await updateRecord(record.id, ({ roomSetup }) => ({ roomSetup: { ...roomSetup, ...changes } }));
      return true;
    } catch {
      showWriteError("Couldn't save that change");
      return false;
    }
  };
}
