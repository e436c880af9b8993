import { pressButton, selectOption } from "./actions.js";

/** Returns the rows whose label starts with `title` and continues with their values. */
export function findRows(page, title) {
  return page.getByRole("button", { name: new RegExp(`^${title}, `) });
}

export function pressRow(page, title) {
  return findRows(page, title).first().click();
}

/** Opens the project named `name`, starting from Home. */
export async function openProject(page, name) {
  await pressButton(page, "History");
  await selectOption(page, name);
  await pressButton(page, `Open ${name}`);
}

/** Drags a History row past its delete threshold, and leaves the mouse button down. */
export async function startRowSwipe(page, title) {
  const { x, y, width, height } = await findRows(page, title).boundingBox();
  await page.mouse.move(x + width - 10, y + height / 2);
  await page.mouse.down();
  await page.mouse.move(x + width - 160, y + height / 2, { steps: 8 });
}

/** Leaves the current tool, and opens the record named `name` from History. */
export async function openSavedRecord(page, name) {
  await pressButton(page, "Back");
  await pressButton(page, "History");
  await page.getByText(name).click();
}
