export function findButton(page, name, role = "button") {
  return page.getByRole(role, { name, exact: true });
}

export function pressButton(page, name, role = "button") {
  return findButton(page, name, role).click();
}

/** Presses a segment or a chip. */
export function selectOption(page, name) {
  return pressButton(page, name, "radio");
}

export async function enterText(page, label, text) {
  const input = page.getByLabel(label, { exact: true }).filter({ visible: true });
  // Unlike fill, click waits for a sheet to stop moving.
  await input.click();
  await input.fill(text);
}

export function waitForText(page, text) {
  return page.getByText(text).filter({ visible: true }).first().waitFor();
}

/** Opens a tool whose permission has not been granted yet, and allows it. */
export async function openToolWithPermission(page, title) {
  await pressButton(page, title);
  await pressButton(page, "Allow");
}

/** Submits the open Save sheet under `name`. */
export async function submitSaveSheet(page, name) {
  await enterText(page, "Name", name);
  await pressButton(page, "Save to History");
  await findButton(page, "Save to History").waitFor({ state: "detached" });
}

/** Presses the button named `buttonName`, and resolves to the Download that it starts. */
export async function downloadFile(page, buttonName) {
  const [download] = await Promise.all([page.waitForEvent("download"), pressButton(page, buttonName)]);
  return download;
}

/** Presses the button named `buttonName`, and gives its file chooser `file`, a path or {name, mimeType, buffer}. */
export async function pickFile(page, buttonName, file) {
  const [fileChooser] = await Promise.all([page.waitForEvent("filechooser"), pressButton(page, buttonName)]);
  await fileChooser.setFiles(file);
}
