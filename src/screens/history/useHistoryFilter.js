import { useMemo, useState } from "react";
import { searchRecords } from "../../core/records/searchRecords";
import { useProject, useProjects, useRecords } from "../../hooks/useStores";

const EMPTY_SELECTION = { query: "", toolId: null, projectId: null };

/** Returns History's filter, {query, toolId, project, matches, updateFilter, clearFilter}. */
export function useHistoryFilter() {
  const records = useRecords((state) => state.records);
  const projects = useProjects((state) => state.projects);
  const [selection, setSelection] = useState(EMPTY_SELECTION);
  const { query, toolId } = selection;
  // A project that was deleted while selected no longer filters.
  const project = useProject(selection.projectId);
  const matches = useMemo(
    () => searchRecords(records, { query, toolId, projectId: project?.id, projects }),
    [records, query, toolId, project, projects],
  );

  return {
    query,
    toolId,
    project,
    matches,
    /** `changes` has any of `query`, `toolId` and `projectId`. */
    updateFilter: (changes) => setSelection({ ...selection, ...changes }),
    clearFilter: () => setSelection(EMPTY_SELECTION),
  };
}
