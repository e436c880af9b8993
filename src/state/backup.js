import { openBackup } from "../core/backup/openBackup";
import { writeBackup } from "../core/backup/writeBackup";
import { DEVICE_SETTING_NAMES } from "../core/settings/settingsSchema";
import { waitForDelay } from "../utils/timing";

const YIELD_INTERVAL_MS = 30;

/** Returns `reportProgress(index)`, which calls `onProgress(fraction)` and lets the screen render, at intervals. */
function createProgressReporter(itemCount, onProgress) {
  let lastYieldMs = -Infinity;
  return async function reportProgress(index) {
    if (Date.now() - lastYieldMs < YIELD_INTERVAL_MS) return;
    onProgress(index / itemCount);
    await waitForDelay(0);
    lastYieldMs = Date.now();
  };
}

/** Resolves to the states of the records and projects stores once both are loaded. */
async function loadCollections({ records, projects }) {
  if (records.getState().status !== "ready") await records.getState().loadRecords();
  if (projects.getState().status !== "ready") await projects.getState().loadProjects();
  if (records.getState().status !== "ready" || projects.getState().status !== "ready") {
    throw new Error("Records or projects could not be read from storage");
  }
  return { ...records.getState(), ...projects.getState() };
}

/** Streams every record, image, project and setting to `writeChunk(bytes)` as a backup ZIP. */
export async function exportBackup({ stores, files, writeChunk, onProgress }) {
  const { records, projects, readSamples } = await loadCollections(stores);
  const reportProgress = createProgressReporter(records.length, onProgress);

  async function readAttachments({ id, snapshotPath, session }, index) {
    await reportProgress(index);
    return {
      snapshot: snapshotPath && files.hasFile(snapshotPath) ? await files.readBytes(snapshotPath) : null,
      samples: session ? await readSamples(id) : null,
    };
  }

  await writeBackup({ settings: stores.settings.getState().value, projects, records, readAttachments, writeChunk });
}

/** Opens the backup in `source` and reads all of it, so that a damaged one is refused before anything changes. */
export async function verifyBackup({ source, onProgress }) {
  const backup = await openBackup(source);
  await visitRecords(backup, onProgress, () => {});
  return backup;
}

/** Merges a verified `backup` by id, keeping the newer of two versions. Resolves to the number of records written. */
export async function restoreBackup({ stores, backup, onProgress }) {
  const { records, projects, putRecord, putProject } = await loadCollections(stores);

  for (const project of backup.manifest.projects.filter(createNewerFilter(projects))) await putProject(project);

  const isNewerRecord = createNewerFilter(records);
  let restoredCount = 0;
  await visitRecords(backup, onProgress, async ({ record, samples, snapshot }) => {
    if (!isNewerRecord(record)) return;
    await putRecord(record, { samples, snapshotBytes: snapshot });
    restoredCount += 1;
  });

  await stores.settings.getState().updateValue((settings) => ({
    ...backup.manifest.settings,
    ...Object.fromEntries(DEVICE_SETTING_NAMES.map((name) => [name, settings[name]])),
  }));
  return restoredCount;
}

async function visitRecords({ manifest: { recordIds }, readRecord }, onProgress, visitRecord) {
  const reportProgress = createProgressReporter(recordIds.length, onProgress);
  for (const [index, recordId] of recordIds.entries()) {
    await reportProgress(index);
    await visitRecord(await readRecord(recordId));
  }
}

/** Returns a predicate for items that are absent from `storedItems`, or were updated later. */
function createNewerFilter(storedItems) {
  const updatedAtById = new Map(storedItems.map(({ id, updatedAt }) => [id, updatedAt]));
  return ({ id, updatedAt }) => !updatedAtById.has(id) || updatedAt > updatedAtById.get(id);
}
