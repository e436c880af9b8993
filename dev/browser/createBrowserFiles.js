import { del, entries, set } from "idb-keyval";

/** The `files` service on IndexedDB, so that images survive a reload. */
export async function createBrowserFiles({ isDiskFull }) {
  const urisByPath = new Map((await entries()).map(([path, blob]) => [path, URL.createObjectURL(blob)]));

  async function writeBlob(path, blob) {
    await set(path, blob);
    urisByPath.set(path, URL.createObjectURL(blob));
  }

  return {
    getUri: (path) => urisByPath.get(path),
    hasFile: (path) => urisByPath.has(path),
    isDiskFull: () => isDiskFull,
    copyFile: async (sourceUri, path) => writeBlob(path, await (await fetch(sourceUri)).blob()),
    async removeFile(path) {
      await del(path);
      urisByPath.delete(path);
    },
    listFiles: async (directoryPath) => [...urisByPath.keys()].filter((path) => path.startsWith(`${directoryPath}/`)),
  };
}
