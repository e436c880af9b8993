import { createStore } from "zustand";
import { createDefaultSettings, settingsSchema } from "../core/settings/settingsSchema";
import { createDocumentStore } from "./createDocumentStore";
import { createProjectsStore } from "./createProjectsStore";
import { createRecordsStore } from "./createRecordsStore";
import { createToastsStore } from "./createToastsStore";

/** Returns the stores of one app launch. */
export function createStores(services) {
  const { storage, locale } = services;
  const documentStores = new Map();

  return {
    settings: createDocumentStore({
      storage,
      key: "settings",
      schema: settingsSchema,
      defaultValue: createDefaultSettings(locale.getMeasurementSystem()),
    }),
    records: createRecordsStore(services),
    projects: createProjectsStore(services),
    toasts: createToastsStore(),
    openSheetCount: createStore(() => 0),

    /** Returns the store for a tool's own {key, schema, defaultValue} definition, loading it on first use. */
    getDocumentStore(definition) {
      if (!documentStores.has(definition.key)) {
        const store = createDocumentStore({ storage, ...definition });
        store.getState().loadValue();
        documentStores.set(definition.key, store);
      }
      return documentStores.get(definition.key);
    },
  };
}

export function loadStores(stores) {
  stores.settings.getState().loadValue();
  stores.projects.getState().loadProjects();
  stores.records.getState().loadRecords();
}
