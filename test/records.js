import { RECORD_KEY_PREFIX, serializeEntry } from "../src/core/records/storageFormat";

/** Returns a valid distance record with `overrides` applied. */
export function createRecord(overrides = {}) {
  const createdAt = overrides.createdAt ?? new Date(2027, 0, 8, 9, 15).getTime();
  return {
    id: "record-1",
    toolId: "distance",
    name: "Counter run",
    note: "",
    createdAt,
    updatedAt: createdAt,
    deletedAt: null,
    projectId: null,
    unitSystem: "metric",
    values: [{ label: "Distance", value: 2.44, unit: "m" }],
    snapshotPath: null,
    ...overrides,
  };
}

/** Writes `records` and a file for each snapshot into the fake services, before the app starts. */
export function seedRecords({ storage, files }, records) {
  for (const record of records) {
    storage.items.set(RECORD_KEY_PREFIX + record.id, serializeEntry(record));
    if (record.snapshotPath) files.contents.set(record.snapshotPath, new TextEncoder().encode(`image ${record.id}`));
  }
}

/** Returns the data of each entry in the fake storage whose key starts with `keyPrefix`. */
export function readStoredEntries({ storage }, keyPrefix) {
  return [...storage.items].filter(([key]) => key.startsWith(keyPrefix)).map(([, text]) => JSON.parse(text).data);
}

export function readStoredRecords(services) {
  return readStoredEntries(services, RECORD_KEY_PREFIX);
}
