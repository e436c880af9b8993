import { addRecentConversion, RECENT_CONVERSIONS_DOCUMENT } from "../../core/units/recentConversions";
import { useServices } from "../../hooks/useServices";
import { useDocument } from "../../hooks/useStores";
import { useToast, useWriteErrorToast } from "../../hooks/useToast";
import { UNDO_DURATION_MS } from "../../state/createRecordsStore";

export function useRecentConversions() {
  const { createId } = useServices();
  const { value: conversions, status, updateValue } = useDocument(RECENT_CONVERSIONS_DOCUMENT);
  const showToast = useToast();
  const showWriteError = useWriteErrorToast();
  const handleWriteError = () => showWriteError("Couldn't update recent conversions");

  /** `fields` is a Conversion without its id and time. */
  function addConversion(fields) {
    const conversion = { ...fields, id: createId(), createdAt: Date.now() };
    updateValue((storedConversions) => addRecentConversion(storedConversions, conversion)).catch(handleWriteError);
  }

  function clearConversions() {
    const handleUndo = () =>
      updateValue((newerConversions) => newerConversions.reduceRight(addRecentConversion, conversions)).catch(
        handleWriteError,
      );
    const toast = {
      message: "Recent conversions cleared",
      action: { label: "Undo", onPress: handleUndo },
      durationMs: UNDO_DURATION_MS,
    };
    updateValue(() => []).then(() => showToast(toast), handleWriteError);
  }

  return { conversions, isLoading: status === "loading", addConversion, clearConversions };
}
