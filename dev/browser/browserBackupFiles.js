function createSource(file) {
  return {
    sizeBytes: file.size,
    readBytes: async (offset, length) => new Uint8Array(await file.slice(offset, offset + length).arrayBuffer()),
  };
}

/** The `backupFiles` service on Blobs and a file input. */
export const browserBackupFiles = {
  createFile() {
    const chunks = [];
    return { writeChunk: (bytes) => chunks.push(bytes), closeFile: () => URL.createObjectURL(new Blob(chunks)) };
  },

  pickFile() {
    return new Promise((resolve) => {
      const input = document.createElement("input");
      input.type = "file";
      input.onchange = () => resolve(createSource(input.files[0]));
      input.oncancel = () => resolve(null);
      input.click();
    });
  },
};
