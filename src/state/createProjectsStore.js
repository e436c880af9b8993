import { createStore } from "zustand";
import { findProjectByName } from "../core/records/findProjectByName";
import { projectSchema } from "../core/records/recordSchema";
import { PROJECT_KEY_PREFIX, serializeEntry } from "../core/records/storageFormat";
import { createSerialQueue } from "../utils/createSerialQueue";
import { readEntries } from "./readEntries";

/**
 * Returns the store of projects, newest first. `status` is "loading", "ready" or "failed".
 * Actions run one at a time, change the state only after their write succeeded, and reject otherwise.
 */
export function createProjectsStore({ storage, createId }) {
  const enqueueTask = createSerialQueue();

  return createStore((set, get) => {
    const listOtherProjects = (projectId) => get().projects.filter(({ id }) => id !== projectId);

    async function loadProjects() {
      try {
        const keys = (await storage.listKeys()).filter((key) => key.startsWith(PROJECT_KEY_PREFIX));
        const { entries, unreadableCount } = await readEntries({ storage, keys, schema: projectSchema });
        set({ projects: entries.sort(compareNewestFirst), unreadableCount, status: "ready" });
      } catch {
        set({ status: "failed" });
      }
    }

    async function putProject(fields) {
      const project = projectSchema.parse(fields);
      await storage.writeItem(PROJECT_KEY_PREFIX + project.id, serializeEntry(project));
      set({ projects: [project, ...listOtherProjects(project.id)].sort(compareNewestFirst) });
      return project;
    }

    function findOrCreateProject(name) {
      const existingProject = findProjectByName(get().projects, name);
      if (existingProject) return existingProject;
      const createdAt = Date.now();
      return putProject({ id: createId(), name, createdAt, updatedAt: createdAt });
    }

    function renameProject(projectId, name) {
      const project = get().projects.find(({ id }) => id === projectId);
      return putProject({ ...project, name, updatedAt: Date.now() });
    }

    async function deleteProject(projectId) {
      await storage.removeItem(PROJECT_KEY_PREFIX + projectId);
      set({ projects: listOtherProjects(projectId) });
    }

    return {
      projects: [],
      status: "loading",
      unreadableCount: 0,
      loadProjects: () => enqueueTask(loadProjects),
      /** Inserts or replaces a complete project. */
      putProject: (project) => enqueueTask(() => putProject(project)),
      findOrCreateProject: (name) => enqueueTask(() => findOrCreateProject(name)),
      renameProject: (projectId, name) => enqueueTask(() => renameProject(projectId, name)),
      /** Writes no record: a `projectId` whose project is missing reads as no project. */
      deleteProject: (projectId) => enqueueTask(() => deleteProject(projectId)),
    };
  });
}

function compareNewestFirst(a, b) {
  return b.createdAt - a.createdAt;
}
