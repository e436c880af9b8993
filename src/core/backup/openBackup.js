import { strFromU8 } from "fflate";
import { parseJsonOrNull } from "../text/parseJsonOrNull.js";
import { BackupError } from "./BackupError.js";
import {
  BACKUP_FORMAT,
  BACKUP_VERSION,
  getRecordEntryPath,
  MANIFEST_PATH,
  manifestSchema,
  MAX_BACKUP_SIZE_BYTES,
  recordEntrySchema,
} from "./backupFormat.js";
import { openZip } from "./openZip.js";

/**
 * Opens the backup in `source`, which is {sizeBytes, readBytes(offset, length)}. Resolves to {manifest, readRecord},
 * where `readRecord(recordId)` resolves to {record, samples, snapshot}. Invalid content rejects with a BackupError.
 */
export async function openBackup(source) {
  if (source.sizeBytes > MAX_BACKUP_SIZE_BYTES) {
    throw new BackupError(
      "tooLarge",
      `sizeBytes must be at most ${MAX_BACKUP_SIZE_BYTES}, received ${source.sizeBytes}`,
    );
  }
  const zip = await openZip(source);
  const manifest = await readManifest(zip);

  async function readRecord(recordId) {
    const path = getRecordEntryPath(recordId);
    const { record, samples, hasSnapshot } = validateEntry(
      parseJson(await zip.readEntry(path)),
      recordEntrySchema,
      path,
    );
    const snapshot = hasSnapshot ? await zip.readEntry(record.snapshotPath) : null;
    return { record: { ...record, deletedAt: null }, samples, snapshot };
  }

  return { manifest, readRecord };
}

async function readManifest(zip) {
  const manifest = zip.hasEntry(MANIFEST_PATH) ? parseJson(await zip.readEntry(MANIFEST_PATH)) : null;
  if (manifest?.format !== BACKUP_FORMAT) {
    throw new BackupError("foreign", `Archive has no ${MANIFEST_PATH} with format "${BACKUP_FORMAT}"`);
  }
  if (typeof manifest.version === "number" && manifest.version > BACKUP_VERSION) {
    throw new BackupError("newerVersion", `version must be at most ${BACKUP_VERSION}, received ${manifest.version}`);
  }
  return validateEntry(manifest, manifestSchema, MANIFEST_PATH);
}

function parseJson(bytes) {
  return parseJsonOrNull(strFromU8(bytes));
}

function validateEntry(value, schema, path) {
  const result = schema.safeParse(value);
  if (!result.success) throw new BackupError("corrupt", `${path} violates its schema`, { cause: result.error });
  return result.data;
}
