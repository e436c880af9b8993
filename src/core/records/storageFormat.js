import { parseJsonOrNull } from "../text/parseJsonOrNull.js";

const SCHEMA_VERSION = 1;

export const RECORD_KEY_PREFIX = "record:";
export const SAMPLES_KEY_PREFIX = "samples:";
export const PROJECT_KEY_PREFIX = "project:";
export const SNAPSHOT_DIRECTORY = "snapshots";

/** Returns the path of a record's image, relative to the document directory. */
export function getSnapshotPath(recordId) {
  return `${SNAPSHOT_DIRECTORY}/${recordId}.jpg`;
}

export function serializeEntry(data) {
  return JSON.stringify({ schemaVersion: SCHEMA_VERSION, data });
}

/** Returns the data in stored `text`, or null if it is not JSON, has another version or violates `schema`. */
export function parseEntry(text, schema) {
  const entry = parseJsonOrNull(text);
  if (entry?.schemaVersion !== SCHEMA_VERSION) return null;
  return schema.safeParse(entry.data).data ?? null;
}
