/** The `files` service in memory. `contents` maps each path to its bytes; a copied file holds its source URI. */
export function createFakeFiles() {
  const contents = new Map();

  function readFile(path) {
    if (!contents.has(path)) throw new Error(`path does not exist: ${path}`);
    return contents.get(path);
  }

  return {
    contents,
    getUri: (path) => `file:///documents/${path}`,
    hasFile: (path) => contents.has(path),
    isDiskFull: () => false,
    readBytes: async (path) => readFile(path),
    async writeBytes(path, bytes) {
      contents.set(path, bytes);
    },
    async copyFile(sourceUri, path) {
      contents.set(path, new TextEncoder().encode(sourceUri));
    },
    async removeFile(path) {
      contents.delete(path);
    },
    listFiles: async (directoryPath) => [...contents.keys()].filter((path) => path.startsWith(`${directoryPath}/`)),
  };
}
