import { pressButton } from "./actions.js";

/** Presses Back up in Settings, and resolves to the path of the downloaded archive. */
export async function saveBackupFile(page) {
  const [download] = await Promise.all([page.waitForEvent("download"), pressButton(page, "Back up")]);
  return download.path();
}

export async function pickBackupFile(page, filePath) {
  const [chooser] = await Promise.all([page.waitForEvent("filechooser"), pressButton(page, "Restore from a backup")]);
  await chooser.setFiles(filePath);
}
