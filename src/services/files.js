import { Directory, File, Paths } from "expo-file-system";

const LOW_DISK_SPACE_BYTES = 50 * 1024 * 1024;

function getDocumentFile(path) {
  return new File(Paths.document, path);
}

function prepareDestination(path) {
  const file = getDocumentFile(path);
  file.parentDirectory.create({ intermediates: true, idempotent: true });
  return file;
}

/** Every `path` is relative to the document directory, whose absolute path changes when iOS updates the app. */
export const files = {
  getUri: (path) => getDocumentFile(path).uri,

  hasFile: (path) => getDocumentFile(path).exists,

  /** Neither platform has a disk-full error code, so a failed write is explained from the free space. */
  isDiskFull: () => Paths.availableDiskSpace < LOW_DISK_SPACE_BYTES,

  readBytes: async (path) => getDocumentFile(path).bytes(),

  copyFile: async (sourceUri, path) => new File(sourceUri).copy(prepareDestination(path), { overwrite: true }),

  /** A direct write is not atomic, so an existing file is replaced only by a complete one. */
  async writeBytes(path, bytes) {
    const temporaryFile = prepareDestination(`${path}.tmp`);
    temporaryFile.create({ overwrite: true });
    temporaryFile.write(bytes);
    await temporaryFile.move(getDocumentFile(path), { overwrite: true });
  },

  async removeFile(path) {
    const file = getDocumentFile(path);
    // delete() throws for a missing file.
    if (file.exists) file.delete();
  },

  async listFiles(directoryPath) {
    const directory = new Directory(Paths.document, directoryPath);
    return directory.exists ? directory.list().map(({ name }) => `${directoryPath}/${name}`) : [];
  },
};
