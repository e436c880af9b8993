import { useState } from "react";
import { createDefaultName } from "../../core/records/describeRecord";
import { useAsyncAction } from "../../hooks/useAsyncAction";
import { useSaveRecord } from "../../hooks/useSaveRecord";
import { useShareJpeg } from "../../hooks/useShareJpeg";
import { useWriteErrorToast } from "../../hooks/useToast";
import { usePlanImage } from "./usePlanImage";

/** Returns {isSaved, savePlan, sharePlan} for a floor `plan` and its record `draft`. */
export function usePlanActions(plan, draft) {
  const shareJpeg = useShareJpeg();
  const openSaveSheet = useSaveRecord();
  const renderPlanImage = usePlanImage(plan);
  const showWriteError = useWriteErrorToast();
  const [savedRecord, setSavedRecord] = useState(null);

  async function shareImage() {
    const uri = await renderPlanImage(draft.values);
    const title = savedRecord?.name ?? createDefaultName("roomScanner", Date.now());
    await shareJpeg(uri, title);
  }

  function savePlan() {
    // A scan takes minutes to repeat, so a snapshot that cannot be rendered does not fail the save.
    const createSnapshot = () => renderPlanImage().catch(() => null);
    openSaveSheet({ ...draft, createSnapshot, onSaved: setSavedRecord });
  }

  const [sharePlan] = useAsyncAction(shareImage, () => showWriteError("Couldn't share"));
  return { isSaved: savedRecord !== null, savePlan, sharePlan };
}
