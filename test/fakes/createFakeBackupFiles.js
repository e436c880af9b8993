export function createByteSource(bytes) {
  return {
    sizeBytes: bytes.length,
    readBytes: async (offset, length) => Uint8Array.from(bytes.subarray(offset, offset + length)),
  };
}

/** The `backupFiles` service in memory. `pickFile` is canceled unless a test gives it a source. */
export function createFakeBackupFiles() {
  let chunks = [];
  return {
    createFile() {
      chunks = [];
      return { writeChunk: (bytes) => chunks.push(bytes), closeFile: () => "file:///cache/backup.zip" };
    },
    pickFile: jest.fn(async () => null),
    getWrittenBytes: () => Uint8Array.from(chunks.flatMap((chunk) => [...chunk])),
  };
}
