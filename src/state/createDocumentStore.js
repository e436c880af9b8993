import { createStore } from "zustand";
import { parseEntry, serializeEntry } from "../core/records/storageFormat";
import { createSerialQueue } from "../utils/createSerialQueue";

/**
 * Returns a store for one value that is persisted under `key` and validated by `schema`.
 * `status` is "loading", "ready", "unreadable" (invalid stored text) or "failed" (the read rejected).
 * In the last two, `value` is `defaultValue`.
 */
export function createDocumentStore({ storage, key, schema, defaultValue }) {
  const enqueueTask = createSerialQueue();

  return createStore((set, get) => {
    async function readValue() {
      const text = await storage.readItem(key);
      const value = text === null ? defaultValue : parseEntry(text, schema);
      set({ value: value ?? defaultValue, status: value === null ? "unreadable" : "ready" });
    }

    async function writeValue(computeNextValue) {
      // A write never replaces data that was not read: retry the read, and copy unreadable text to another key.
      if (get().status !== "ready") await readValue();
      if (get().status === "unreadable") {
        await storage.writeItem(`unreadable:${key}:${Date.now()}`, await storage.readItem(key));
      }

      const previousValue = get().value;
      const value = schema.parse(computeNextValue(previousValue));
      set({ value, status: "ready" });
      try {
        await storage.writeItem(key, serializeEntry(value));
      } catch (error) {
        set({ value: previousValue });
        throw error;
      }
    }

    return {
      value: defaultValue,
      status: "loading",
      loadValue: () => enqueueTask(() => readValue().catch(() => set({ status: "failed" }))),
      /** Applies `computeNextValue(value)` and persists it. A failed write reverts the value and rejects. */
      updateValue: (computeNextValue) => enqueueTask(() => writeValue(computeNextValue)),
    };
  });
}
