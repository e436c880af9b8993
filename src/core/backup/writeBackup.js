import { strToU8, Zip, ZipPassThrough } from "fflate";
import { BackupError } from "./BackupError.js";
import {
  BACKUP_FORMAT,
  BACKUP_VERSION,
  getRecordEntryPath,
  MANIFEST_PATH,
  MAX_BACKUP_RECORD_COUNT,
  MAX_BACKUP_SIZE_BYTES,
} from "./backupFormat.js";

/**
 * Streams a backup ZIP to `writeChunk(bytes)`, holding one record's attachments in memory at a time.
 * `readAttachments(record, index)` resolves to {snapshot, samples}; either may be null.
 */
export async function writeBackup({ settings, projects, records, readAttachments, writeChunk }) {
  if (records.length > MAX_BACKUP_RECORD_COUNT) {
    throw new BackupError(
      "tooLarge",
      `records.length must be at most ${MAX_BACKUP_RECORD_COUNT}, received ${records.length}`,
    );
  }

  let sizeBytes = 0;
  const zip = new Zip((error, chunk) => {
    if (error) throw error;
    sizeBytes += chunk.length;
    if (sizeBytes > MAX_BACKUP_SIZE_BYTES) {
      throw new BackupError("tooLarge", `Backup exceeds ${MAX_BACKUP_SIZE_BYTES} bytes`);
    }
    writeChunk(chunk);
  });

  // Entries are stored uncompressed, because JPEG images make up nearly all of a backup.
  function addEntry(path, bytes) {
    const entry = new ZipPassThrough(path);
    zip.add(entry);
    entry.push(bytes, true);
  }
  const addJsonEntry = (path, value) => addEntry(path, strToU8(JSON.stringify(value)));

  const recordIds = records.map(({ id }) => id);
  addJsonEntry(MANIFEST_PATH, {
    format: BACKUP_FORMAT,
    version: BACKUP_VERSION,
    createdAt: Date.now(),
    settings,
    projects,
    recordIds,
  });
  for (const [index, record] of records.entries()) {
    const { snapshot, samples } = await readAttachments(record, index);
    addJsonEntry(getRecordEntryPath(record.id), { record, samples, hasSnapshot: snapshot !== null });
    if (snapshot) addEntry(record.snapshotPath, snapshot);
  }
  zip.end();
}
