import { createFakeServices } from "./createFakeServices";
import { seedProjects } from "./projects";
import { seedRecords } from "./records";
import { pressButton, renderApp, selectOption } from "./renderApp";

/** Renders the app with `records` and `projects` in storage, opens History and resolves to `services`. */
export async function openHistory({ records = [], projects = [] }, services = createFakeServices()) {
  seedRecords(services, records);
  seedProjects(services, projects);
  await renderApp(services);
  await pressButton("History");
  return services;
}

/** Renders the app with `record` in storage, opens its detail screen and resolves to the services. */
export async function openRecord(record, { projects, services } = {}) {
  const appServices = await openHistory({ records: [record], projects }, services);
  await pressRow(record.name);
  return appServices;
}

/** Presses the row whose label starts with `title` and continues with its values. */
export function pressRow(title) {
  return pressButton(new RegExp(`^${title}, `));
}

/** Opens the project named `name` from History. */
export async function openProject(name) {
  await selectOption(name);
  await pressButton(`Open ${name}`);
}
