import * as z from "zod";
import { idSchema, timestampSchema } from "../records/fieldSchemas.js";
import { projectSchema, recordSchema, samplesSchema } from "../records/recordSchema.js";
import { settingsSchema } from "../settings/settingsSchema.js";

export const BACKUP_FORMAT = "handspan-backup";
export const BACKUP_VERSION = 1;
export const MANIFEST_PATH = "manifest.json";

// ZIP without its 64-bit extension holds 2³² bytes and 65,535 entries, and a record takes up to two entries.
export const MAX_BACKUP_SIZE_BYTES = 4e9;
export const MAX_BACKUP_RECORD_COUNT = 30000;

export const manifestSchema = z.object({
  format: z.literal(BACKUP_FORMAT),
  version: z.literal(BACKUP_VERSION),
  createdAt: timestampSchema,
  settings: settingsSchema,
  projects: z.array(projectSchema),
  recordIds: z.array(idSchema).max(MAX_BACKUP_RECORD_COUNT),
});

export const recordEntrySchema = z.object({
  record: recordSchema,
  samples: samplesSchema.nullable(),
  hasSnapshot: z.boolean(),
});

export function getRecordEntryPath(recordId) {
  return `records/${recordId}.json`;
}
