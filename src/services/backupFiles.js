import { File, FileMode, Paths } from "expo-file-system";

/** Chunked access to backup archives, which can be larger than the available memory. */
export const backupFiles = {
  /** Returns {writeChunk(bytes), closeFile()} for a temporary file. `closeFile` returns its URI. */
  createFile() {
    const file = new File(Paths.cache, "backup.zip");
    file.create({ overwrite: true });
    const handle = file.open(FileMode.WriteOnly);
    return {
      writeChunk: (bytes) => handle.writeBytes(bytes),
      closeFile() {
        handle.close();
        return file.uri;
      },
    };
  },

  /** Opens the system file picker. Resolves to {sizeBytes, readBytes(offset, length)}, or null if it is canceled. */
  async pickFile() {
    // No MIME filter, because mail and cloud providers label ZIP files inconsistently.
    const { canceled, result: file } = await File.pickFileAsync({ multipleFiles: false });
    return canceled
      ? null
      : { sizeBytes: file.size, readBytes: async (offset, length) => readRange(file, offset, length) };
  },
};

/** Opens a handle per read: on Android, garbage collection closes the descriptor behind a content:// handle. */
function readRange(file, offset, length) {
  const handle = file.open(FileMode.ReadOnly);
  try {
    handle.offset = offset;
    return handle.readBytes(length);
  } finally {
    handle.close();
  }
}
