import { recordSchema, samplesSchema } from "../core/records/recordSchema";
import { getSearchText } from "../core/records/searchRecords";
import {
  getSnapshotPath,
  parseEntry,
  RECORD_KEY_PREFIX,
  SAMPLES_KEY_PREFIX,
  serializeEntry,
  SNAPSHOT_DIRECTORY,
} from "../core/records/storageFormat";
import { readEntries } from "./readEntries";

/**
 * Persists records with their attachments (a snapshot file and a samples key). The record key is written last
 * and removed first, so an interruption can leave only attachments, which `removeOrphans` deletes.
 */
export function createRecordRepository({ storage, files }) {
  async function listIds(keyPrefix) {
    const keys = await storage.listKeys();
    return keys.filter((key) => key.startsWith(keyPrefix)).map((key) => key.slice(keyPrefix.length));
  }

  async function readRecords() {
    const keys = (await listIds(RECORD_KEY_PREFIX)).map((id) => RECORD_KEY_PREFIX + id);
    // Caching the search text batch by batch keeps that cost out of the first search.
    return readEntries({ storage, keys, schema: recordSchema, onEntry: getSearchText });
  }

  async function readSamples(recordId) {
    return parseEntry(await storage.readItem(SAMPLES_KEY_PREFIX + recordId), samplesSchema);
  }

  async function writeRecord(record, { snapshotUri, snapshotBytes, samples } = {}) {
    if (snapshotUri) await files.copyFile(snapshotUri, record.snapshotPath);
    if (snapshotBytes) await files.writeBytes(record.snapshotPath, snapshotBytes);
    if (samples) await storage.writeItem(SAMPLES_KEY_PREFIX + record.id, serializeEntry(samplesSchema.parse(samples)));
    await storage.writeItem(RECORD_KEY_PREFIX + record.id, serializeEntry(record));
  }

  /** Never rejects: `removeOrphans` retries a failed removal at the next launch. */
  async function removeAttachments(recordId) {
    await Promise.allSettled([
      files.removeFile(getSnapshotPath(recordId)),
      storage.removeItem(SAMPLES_KEY_PREFIX + recordId),
    ]);
  }

  async function removeRecord(recordId) {
    await storage.removeItem(RECORD_KEY_PREFIX + recordId);
    await removeAttachments(recordId);
  }

  /** Compares against keys and not parsed records, so an unreadable record keeps its attachments. */
  async function removeOrphans() {
    const recordIds = new Set(await listIds(RECORD_KEY_PREFIX));
    const ownedPaths = new Set([...recordIds].map(getSnapshotPath));
    for (const path of await files.listFiles(SNAPSHOT_DIRECTORY)) {
      if (!ownedPaths.has(path)) await files.removeFile(path);
    }
    for (const id of await listIds(SAMPLES_KEY_PREFIX)) {
      if (!recordIds.has(id)) await storage.removeItem(SAMPLES_KEY_PREFIX + id);
    }
  }

  return { readRecords, readSamples, writeRecord, removeAttachments, removeRecord, removeOrphans };
}
