import { useMemo, useState } from "react";
import { createDefaultName } from "../core/records/describeRecord";
import { useHaptics } from "../hooks/useHaptics";
import { SaveRecordContext } from "../hooks/useSaveRecord";
import { useSettings, useUpdateSettings } from "../hooks/useSettings";
import { useProject, useProjects, useRecords } from "../hooks/useStores";
import { useToast } from "../hooks/useToast";
import { SaveSheet } from "./SaveSheet";

/** Provides useSaveRecord for the tool `toolId`. Typed text is kept when the sheet closes without saving. */
export function SaveRecordProvider({ toolId, children }) {
  const [request, setRequest] = useState(null);
  const [lastRecordId, setLastRecordId] = useState(null);
  const [typedFields, setTypedFields] = useState({});
  const saveRecord = useRecords((state) => state.saveRecord);
  const unitSystem = useSettings((settings) => settings.unitSystem);
  const findOrCreateProject = useProjects((state) => state.findOrCreateProject);
  const lastProjectId = useSettings((settings) => settings.lastProjectId);
  const lastProject = useProject(lastProjectId);
  const updateSettings = useUpdateSettings();
  const playHaptic = useHaptics();
  const showToast = useToast();

  const context = useMemo(
    () => ({
      lastRecordId,
      openSaveSheet: (draft) =>
        setRequest({ draft: { ...draft, toolId }, defaultName: createDefaultName(toolId, Date.now()) }),
    }),
    [toolId, lastRecordId],
  );

  async function handleSave({ newProjectName, ...fields }) {
    const { createSnapshot, onSaved, ...result } = request.draft;
    const snapshotUri = await createSnapshot?.();
    const projectId = newProjectName === null ? fields.projectId : (await findOrCreateProject(newProjectName)).id;
    const record = await saveRecord({ ...result, ...fields, projectId, unitSystem, snapshotUri });
    setRequest(null);
    setTypedFields({});
    setLastRecordId(record.id);
    playHaptic("success");
    showToast({ message: "Saved to History", tone: "success" });
    onSaved?.(record);
    if (projectId !== lastProjectId) await updateSettings({ lastProjectId: projectId });
  }

  const defaultFields = { note: "", projectId: lastProject?.id ?? null, newProjectName: null };

  return (
    <SaveRecordContext value={context}>
      {children}
      {request && (
        <SaveSheet
          draft={request.draft}
          initialFields={{ name: request.defaultName, ...defaultFields, ...typedFields }}
          onEdit={(changes) => setTypedFields((fields) => ({ ...fields, ...changes }))}
          onSave={handleSave}
          onClose={() => setRequest(null)}
        />
      )}
    </SaveRecordContext>
  );
}
