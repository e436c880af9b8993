import { exportBackup, restoreBackup, verifyBackup } from "../src/state/backup";
import { createStores } from "../src/state/createStores";
import { createByteSource } from "./fakes/createFakeBackupFiles";

/** Resolves to the loaded stores of a launch on `services`, without rendering the app. */
export async function launchStores(services) {
  const stores = createStores(services);
  await stores.settings.getState().loadValue();
  await stores.projects.getState().loadProjects();
  await stores.records.getState().loadRecords();
  return stores;
}

export async function createBackupBytes(services) {
  const { writeChunk } = services.backupFiles.createFile();
  await exportBackup({ stores: await launchStores(services), files: services.files, writeChunk, onProgress: () => {} });
  return services.backupFiles.getWrittenBytes();
}

export async function restoreBackupBytes(stores, bytes) {
  const backup = await verifyBackup({ source: createByteSource(bytes), onProgress: () => {} });
  return restoreBackup({ stores, backup, onProgress: () => {} });
}
