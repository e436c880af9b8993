import { del, entries, get, set } from "idb-keyval";

/** The `files` service on IndexedDB, so that images survive a reload. */
export async function createBrowserFiles({ isDiskFull }) {
  const urisByPath = new Map((await entries()).map(([path, blob]) => [path, URL.createObjectURL(blob)]));

  const readBytes = async (path) => new Uint8Array(await (await get(path)).arrayBuffer());

  async function writeBlob(path, blob) {
    await set(path, blob);
    urisByPath.set(path, URL.createObjectURL(blob));
  }

  return {
    getUri: (path) => urisByPath.get(path),
    hasFile: (path) => urisByPath.has(path),
    isDiskFull: () => isDiskFull,
    readBytes,
    writeBytes: (path, bytes) => writeBlob(path, new Blob([bytes], { type: "image/jpeg" })),
    copyFile: async (sourceUri, path) => writeBlob(path, await (await fetch(sourceUri)).blob()),
    async removeFile(path) {
      await del(path);
      urisByPath.delete(path);
    },
    listFiles: async (directoryPath) => [...urisByPath.keys()].filter((path) => path.startsWith(`${directoryPath}/`)),
  };
}
