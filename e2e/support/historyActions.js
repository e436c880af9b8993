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
