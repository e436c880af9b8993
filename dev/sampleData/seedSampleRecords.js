import { recordSchema } from "../../src/core/records/recordSchema";
import { getSnapshotPath, PROJECT_KEY_PREFIX, serializeEntry } from "../../src/core/records/storageFormat";
import { createRecordRepository } from "../../src/state/createRecordRepository";

const SEEDED_KEY = "dev:hasSampleRecords";
const DEFAULT_FIELDS = { note: "", deletedAt: null, projectId: null, unitSystem: "metric" };

/** Writes the sample projects and records once, so that edits to them survive a reload. */
export async function seedSampleRecords({ storage, files }) {
  if (await storage.readItem(SEEDED_KEY)) return;
  // The samples use the tools' modules, which an ordinary launch must not load.
  const { createSampleRecords, SAMPLE_PROJECTS } = require("./createSampleRecords");
  const repository = createRecordRepository({ storage, files });
  const drafts = createSampleRecords(Date.now());

  for (const project of SAMPLE_PROJECTS) {
    const { createdAt } = drafts.find(({ projectId }) => projectId === project.id);
    await storage.writeItem(
      PROJECT_KEY_PREFIX + project.id,
      serializeEntry({ ...project, createdAt, updatedAt: createdAt }),
    );
  }

  for (const [index, { createSnapshot, samples, ...fields }] of drafts.entries()) {
    const id = `sample-${index + 1}`;
    const snapshotPath = createSnapshot ? getSnapshotPath(id) : null;
    const record = recordSchema.parse({ ...DEFAULT_FIELDS, ...fields, id, updatedAt: fields.createdAt, snapshotPath });
    await repository.writeRecord(record, { snapshotUri: await createSnapshot?.(), samples });
  }
  await storage.writeItem(SEEDED_KEY, "true");
}
