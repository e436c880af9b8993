import { readFileSync } from "node:fs";
import path from "node:path";
import { PRESSURE_HISTORY_DOCUMENT } from "../src/core/sensors/pressureHistory";
import { RECENT_CONVERSIONS_DOCUMENT } from "../src/core/units/recentConversions";
import { createFakeServices } from "./createFakeServices";
import STORAGE_V1 from "./fixtures/storage-v1.json";
import { launchStores, restoreBackupBytes } from "./launchStores";

// The fixtures are released formats and must never be edited. Both hold the same records and projects.
const BACKUP_V1 = readFileSync(path.join(__dirname, "fixtures/backup-v1.zip"));

function listFixtureData(keyPrefix) {
  return Object.entries(STORAGE_V1)
    .filter(([key]) => key.startsWith(keyPrefix))
    .map(([, { data }]) => data);
}

function openStorage() {
  const services = createFakeServices();
  Object.entries(STORAGE_V1).forEach(([key, entry]) => services.storage.items.set(key, JSON.stringify(entry)));
  return launchStores(services);
}

async function openBackup(services = createFakeServices()) {
  const stores = await launchStores(services);
  await restoreBackupBytes(stores, BACKUP_V1);
  return stores;
}

describe.each([
  ["storage", openStorage],
  ["backup", openBackup],
])("version 1 %s", (_, openFixture) => {
  test("has every record, whole", async () => {
    const { records } = await openFixture();

    expect(new Set(records.getState().records)).toEqual(new Set(listFixtureData("record:")));
  });

  test("has every project", async () => {
    const { projects } = await openFixture();

    expect(new Set(projects.getState().projects)).toEqual(new Set(listFixtureData("project:")));
  });

  test("has the session's samples", async () => {
    const { records, readSamples } = (await openFixture()).records.getState();

    const samples = await readSamples(records.find(({ session }) => session).id);

    expect([samples]).toEqual(listFixtureData("samples:"));
  });
});

test("version 1 storage has every setting", async () => {
  const { settings } = await openStorage();

  expect(settings.getState().value).toMatchObject(STORAGE_V1.settings.data);
});

test.each([PRESSURE_HISTORY_DOCUMENT, RECENT_CONVERSIONS_DOCUMENT])(
  "version 1 storage has its $key",
  async (definition) => {
    const store = (await openStorage()).getDocumentStore(definition);

    await store.getState().loadValue();

    expect(store.getState().value).toEqual(STORAGE_V1[definition.key].data);
  },
);

test("a version 1 backup has its images", async () => {
  const services = createFakeServices();

  await openBackup(services);

  expect(services.files.contents.size).toBe(2);
});
