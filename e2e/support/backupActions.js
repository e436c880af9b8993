import { downloadFile, pickFile } from "./actions.js";

/** Presses Back up in Settings, and resolves to the path of the downloaded archive. */
export async function saveBackupFile(page) {
  const download = await downloadFile(page, "Back up");
  return download.path();
}

export function pickBackupFile(page, filePath) {
  return pickFile(page, "Restore from a backup", filePath);
}
