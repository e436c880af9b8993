import { Directory, File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";

/** The share sheet shows the file's own name, so content is staged in the cache under `fileName`. */
function getStagingFile(fileName) {
  const directory = new Directory(Paths.cache, "shared");
  directory.create({ idempotent: true });
  return new File(directory, fileName);
}

/** Opens the system share sheet. Both methods also resolve when the user cancels it. */
export const sharing = {
  async shareText({ text, fileName, mimeType }) {
    const file = getStagingFile(fileName);
    file.create({ overwrite: true });
    file.write(text);
    await shareAsync(file.uri, { mimeType });
  },

  async shareFile({ uri, fileName, mimeType }) {
    const file = getStagingFile(fileName);
    await new File(uri).copy(file, { overwrite: true });
    await shareAsync(file.uri, { mimeType });
  },
};
