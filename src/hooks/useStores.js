import { createContext, use } from "react";
import { useStore } from "zustand";

export const StoresContext = createContext(null);

export function useStores() {
  return use(StoresContext);
}

export function useRecords(selector) {
  return useStore(useStores().records, selector);
}

/** Returns {value, status, updateValue} for a tool's own stored value; see createDocumentStore. */
export function useDocument(definition) {
  return useStore(useStores().getDocumentStore(definition));
}
