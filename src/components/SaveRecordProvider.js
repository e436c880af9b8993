import { useMemo, useState } from "react";
import { createDefaultName } from "../core/records/describeRecord";
import { useHaptics } from "../hooks/useHaptics";
import { SaveRecordContext } from "../hooks/useSaveRecord";
import { useSettings, useUpdateSettings } from "../hooks/useSettings";
import { useProject, useProjects, useRecord, useRecords } from "../hooks/useStores";
import { useToast } from "../hooks/useToast";
import { SaveSheet } from "./SaveSheet";

/** Provides useSaveRecord for the tool `toolId`. */
export function SaveRecordProvider({ toolId, children }) {
  const [request, setRequest] = useState(null);
  const [lastRecordId, setLastRecordId] = useState(null);

  const context = useMemo(
    () => ({
      lastRecordId,
      openSaveSheet: (draft) =>
        setRequest({ draft: { ...draft, toolId }, defaultName: createDefaultName(toolId, Date.now()) }),
    }),
    [toolId, lastRecordId],
  );

  function handleSaved(record) {
    setRequest(null);
    setLastRecordId(record.id);
  }

  return (
    <SaveRecordContext value={context}>
      {children}
      {request && (
        <SaveRequest {...request} lastRecordId={lastRecordId} onFinish={handleSaved} onClose={() => setRequest(null)} />
      )}
    </SaveRecordContext>
  );
}

function SaveRequest({ draft, defaultName, lastRecordId, onFinish, onClose }) {
  const { isCorrection, createSnapshot, onSaved, ...result } = draft;
  const { saveRecord, deleteRecord } = useRecords((state) => state);
  const findOrCreateProject = useProjects((state) => state.findOrCreateProject);
  const { unitSystem, lastProjectId } = useSettings((settings) => settings);
  const replacedRecord = useRecord(isCorrection ? lastRecordId : null);
  const initialProject = useProject(replacedRecord ? replacedRecord.projectId : lastProjectId);
  const updateSettings = useUpdateSettings();
  const playHaptic = useHaptics();
  const showToast = useToast();

  async function handleSave({ newProjectName, ...fields }) {
    const snapshotUri = await createSnapshot?.();
    const projectId = newProjectName === null ? fields.projectId : (await findOrCreateProject(newProjectName)).id;
    // A correction gets a new id, because the image cache would keep showing a snapshot that was overwritten.
    const record = await saveRecord({ ...replacedRecord, ...result, ...fields, projectId, unitSystem, snapshotUri });
    onFinish(record);
    onSaved?.(record);
    playHaptic("success");
    showToast({ message: replacedRecord ? "Record updated" : "Saved to History", tone: "success" });

    if (replacedRecord) {
      await deleteRecord(replacedRecord.id).catch(() =>
        showToast({ message: "Saved, but the earlier version is still in History.", tone: "error" }),
      );
    }
    if (projectId !== lastProjectId) await updateSettings({ lastProjectId: projectId });
  }

  const initialFields = {
    name: replacedRecord?.name ?? defaultName,
    note: replacedRecord?.note ?? "",
    projectId: initialProject?.id ?? null,
    newProjectName: null,
  };
  return <SaveSheet draft={result} initialFields={initialFields} onSave={handleSave} onClose={onClose} />;
}
