import { createStore } from "zustand";
import { recordSchema } from "../core/records/recordSchema";
import { getSnapshotPath } from "../core/records/storageFormat";
import { createSerialQueue } from "../utils/createSerialQueue";
import { createRecordRepository } from "./createRecordRepository";

export const UNDO_DURATION_MS = 5000;
const PURGE_DELAY_MS = 10000;

/**
 * Returns the store of saved records, newest first. `status` is "loading", "ready" or "failed".
 * Actions run one at a time, change the state only after their write succeeded, and reject otherwise.
 */
export function createRecordsStore({ storage, files, createId }) {
  const repository = createRecordRepository({ storage, files });
  const enqueueTask = createSerialQueue();
  const pendingDeletions = new Map();

  /** A failed removal leaves `deletedAt` in storage, so the next launch retries it. */
  function purgeRecords(recordIds) {
    return Promise.allSettled(recordIds.map(repository.removeRecord));
  }

  async function finishDeletion(recordId) {
    if (pendingDeletions.delete(recordId)) await purgeRecords([recordId]);
  }

  function cancelDeletion(recordId) {
    clearTimeout(pendingDeletions.get(recordId)?.timer);
    pendingDeletions.delete(recordId);
  }

  return createStore((set, get) => {
    const findRecord = (recordId) => get().records.find(({ id }) => id === recordId);
    const listOtherRecords = (recordId) => get().records.filter(({ id }) => id !== recordId);

    async function loadRecords() {
      try {
        const { entries, unreadableCount } = await repository.readRecords();
        const records = entries.filter((record) => record.deletedAt === null);
        set({ records: records.sort((a, b) => b.createdAt - a.createdAt), unreadableCount, status: "ready" });

        const deletedIds = entries.filter((record) => record.deletedAt !== null).map(({ id }) => id);
        await purgeRecords(deletedIds.filter((id) => !pendingDeletions.has(id)));
        await Promise.allSettled([repository.removeOrphans()]);
      } catch {
        set({ status: "failed" });
      }
    }

    async function putRecord(fields, attachments) {
      const record = recordSchema.parse(fields);
      const isNew = !findRecord(record.id) && !pendingDeletions.has(record.id);
      try {
        await repository.writeRecord(record, attachments);
      } catch (error) {
        if (isNew) await repository.removeAttachments(record.id);
        throw error;
      }
      cancelDeletion(record.id);
      set({ records: insertByCreationTime(listOtherRecords(record.id), record) });
      return record;
    }

    function saveRecord({ snapshotUri, samples, ...fields }) {
      const id = createId();
      const createdAt = Date.now();
      const snapshotPath = snapshotUri ? getSnapshotPath(id) : null;
      const record = { ...fields, id, createdAt, updatedAt: createdAt, deletedAt: null, snapshotPath };
      return putRecord(record, { snapshotUri, samples });
    }

    function updateRecord(recordId, changes) {
      const record = findRecord(recordId);
      const changedFields = typeof changes === "function" ? changes(record) : changes;
      return putRecord({ ...record, ...changedFields, updatedAt: Date.now() });
    }

    async function deleteRecord(recordId) {
      const record = findRecord(recordId);
      if (!record) return;
      await repository.writeRecord({ ...record, deletedAt: Date.now() });
      const timer = setTimeout(() => enqueueTask(() => finishDeletion(recordId)), PURGE_DELAY_MS);
      pendingDeletions.set(recordId, { record, timer });
      set({ records: listOtherRecords(recordId) });
    }

    async function undoDelete(recordId) {
      const deletion = pendingDeletions.get(recordId);
      if (deletion) await putRecord(deletion.record);
    }

    return {
      records: [],
      status: "loading",
      unreadableCount: 0,
      loadRecords: () => enqueueTask(loadRecords),
      /** Takes the record's fields, plus an optional temporary JPEG `snapshotUri` and session `samples`. */
      saveRecord: (draft) => enqueueTask(() => saveRecord(draft)),
      /** Inserts or replaces a complete record. `attachments` is {snapshotBytes, samples}, both optional. */
      putRecord: (record, attachments) => enqueueTask(() => putRecord(record, attachments)),
      /** `changes` is the fields to replace, or a function that returns them for the latest version of the record. */
      updateRecord: (recordId, changes) => enqueueTask(() => updateRecord(recordId, changes)),
      deleteRecord: (recordId) => enqueueTask(() => deleteRecord(recordId)),
      undoDelete: (recordId) => enqueueTask(() => undoDelete(recordId)),
      /** Resolves to the session's samples, or null if they are missing or unreadable. */
      readSamples: repository.readSamples,
    };
  });
}

function insertByCreationTime(records, record) {
  const olderIndex = records.findIndex(({ createdAt }) => createdAt <= record.createdAt);
  const insertIndex = olderIndex === -1 ? records.length : olderIndex;
  return records.slice(0, insertIndex).concat(record, records.slice(insertIndex));
}
