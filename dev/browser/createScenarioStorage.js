import { storage } from "../../src/services/storage";
import { waitForDelay } from "../../src/utils/timing";

const SLOW_READ_DELAY_MS = 4000;
// These keys have no stored text, so they read as invalid entries.
const CORRUPT_KEYS = ["record:corrupt", "project:corrupt"];

const rejectRead = () => Promise.reject(new Error("disk I/O error (code 10 SQLITE_IOERR)"));

const OVERRIDES_BY_SCENARIO = {
  full: { writeItem: () => Promise.reject(new Error("database or disk is full (code 13 SQLITE_FULL)")) },
  corrupt: { listKeys: async () => [...(await storage.listKeys()), ...CORRUPT_KEYS] },
  unreadable: { listKeys: rejectRead, readItem: rejectRead },
  slow: {
    listKeys: () => waitForDelay(2 * SLOW_READ_DELAY_MS).then(storage.listKeys),
    readItem: (key) => waitForDelay(SLOW_READ_DELAY_MS).then(() => storage.readItem(key)),
  },
};

/** The real `storage` service, with the fault that `scenario.storage` selects. */
export function createScenarioStorage(scenario) {
  return { ...storage, ...OVERRIDES_BY_SCENARIO[scenario.storage] };
}
