import { PROJECT_KEY_PREFIX, serializeEntry } from "../src/core/records/storageFormat";
import { readStoredEntries } from "./records";

/** Returns a valid project with `overrides` applied. */
export function createProject(overrides = {}) {
  const createdAt = new Date(2027, 0, 4).getTime();
  return { id: "project-1", name: "Maple Street", createdAt, updatedAt: createdAt, ...overrides };
}

/** Writes `projects` into the fake services, before the app starts. */
export function seedProjects({ storage }, projects) {
  for (const project of projects) storage.items.set(PROJECT_KEY_PREFIX + project.id, serializeEntry(project));
}

export function readStoredProjects(services) {
  return readStoredEntries(services, PROJECT_KEY_PREFIX);
}
