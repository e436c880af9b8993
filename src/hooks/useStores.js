import { createContext, use } from "react";
import { useStore } from "zustand";

export const StoresContext = createContext(null);

export function useStores() {
  return use(StoresContext);
}

export function useRecords(selector) {
  return useStore(useStores().records, selector);
}

/** Returns the record with `recordId`, or null if there is none. */
export function useRecord(recordId) {
  return useRecords(({ records }) => records.find(({ id }) => id === recordId) ?? null);
}

export function useProjects(selector) {
  return useStore(useStores().projects, selector);
}

/** Returns the project with `projectId`, or null if `projectId` is null or its project was deleted. */
export function useProject(projectId) {
  return useProjects(({ projects }) => projects.find(({ id }) => id === projectId) ?? null);
}

/** Returns {value, status, updateValue} for a tool's own stored value; see createDocumentStore. */
export function useDocument(definition) {
  return useStore(useStores().getDocumentStore(definition));
}
