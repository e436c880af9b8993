import * as fc from "fast-check";
import { strFromU8, strToU8, unzipSync, zipSync } from "fflate";
import { createFakeServices } from "../../test/createFakeServices";
import { createBackupBytes, launchStores, restoreBackupBytes } from "../../test/launchStores";
import { createRecord, seedRecords } from "../../test/records";
import { verifyBackup } from "./backup";

const RECORDS = [3, 2, 1].map((createdAt) =>
  createRecord({ id: `r${createdAt}`, name: "台所 <b>", createdAt, snapshotPath: `snapshots/r${createdAt}.jpg` }),
);

let sourceServices;
let targetServices;

async function restoreIntoTarget(bytes) {
  const stores = await launchStores(targetServices);
  await restoreBackupBytes(stores, bytes);
  return stores;
}

function editJsonEntry(bytes, path, editValue) {
  const entries = unzipSync(bytes);
  return zipSync({
    ...entries,
    [path]: Uint8Array.from(strToU8(JSON.stringify(editValue(JSON.parse(strFromU8(entries[path])))))),
  });
}

function corruptLastImage(bytes) {
  const offset = strFromU8(bytes, true).indexOf("image r1");
  return bytes.map((byte, index) => (index === offset ? byte + 1 : byte));
}

beforeEach(() => {
  sourceServices = createFakeServices();
  targetServices = createFakeServices();
  seedRecords(sourceServices, RECORDS);
});

test("restoring twice gives exactly the records and images that were backed up", async () => {
  const bytes = await createBackupBytes(sourceServices);

  await restoreIntoTarget(bytes);
  const stores = await restoreIntoTarget(bytes);

  expect(stores.records.getState().records).toEqual(RECORDS);
  expect([...targetServices.files.contents.values()].map((image) => strFromU8(image))).toEqual([
    "image r3",
    "image r2",
    "image r1",
  ]);
});

test("an image that contains ZIP signatures is restored whole", async () => {
  const image = [1, 0x50, 0x4b, 7, 8, 0x50, 0x4b, 3, 4, 0x50, 0x4b, 1, 2, 9];
  sourceServices.files.contents.set("snapshots/r2.jpg", Uint8Array.from(image));

  await restoreIntoTarget(await createBackupBytes(sourceServices));

  expect([...targetServices.files.contents.get("snapshots/r2.jpg")]).toEqual(image);
});

test.each([
  [1, "台所 <b>"],
  [5, "Local"],
])("against a backup updated at 2, a local record updated at %d ends up named %s", async (updatedAt, expectedName) => {
  seedRecords(targetServices, [{ ...RECORDS[1], name: "Local", updatedAt }]);

  const stores = await restoreIntoTarget(await createBackupBytes(sourceServices));

  expect(stores.records.getState().records[1].name).toBe(expectedName);
});

test("a restore applies settings but not another phone's calibration", async () => {
  const sourceStores = await launchStores(sourceServices);
  await sourceStores.settings
    .getState()
    .updateValue((settings) => ({ ...settings, decimals: 3, metalBaselineUT: 180 }));

  const stores = await restoreIntoTarget(await createBackupBytes(sourceServices));

  expect(stores.settings.getState().value).toMatchObject({ decimals: 3, metalBaselineUT: null });
});

test("an archive path outside the app's directory is never written", async () => {
  const entries = unzipSync(await createBackupBytes(sourceServices));

  await restoreIntoTarget(zipSync({ ...entries, "../outside.jpg": Uint8Array.of(1) }));

  expect([...targetServices.files.contents.keys()]).toEqual([
    "snapshots/r3.jpg",
    "snapshots/r2.jpg",
    "snapshots/r1.jpg",
  ]);
});

test.each([
  ["a truncated backup", "truncated", (bytes) => bytes.subarray(0, bytes.length - 100)],
  ["a text file", "foreign", () => strToU8("This text is not a ZIP archive.")],
  ["another app's ZIP", "foreign", () => zipSync({ "photo.jpg": Uint8Array.of(1) })],
  [
    "a newer version",
    "newerVersion",
    (bytes) => editJsonEntry(bytes, "manifest.json", (manifest) => ({ ...manifest, version: 2 })),
  ],
  ["a damaged image", "corrupt", corruptLastImage],
  [
    "a snapshot path with ..",
    "corrupt",
    (bytes) =>
      editJsonEntry(bytes, "records/r1.json", (entry) => ({
        ...entry,
        record: { ...entry.record, snapshotPath: "../r1.jpg" },
      })),
  ],
])("%s is refused as %s and changes nothing", async (_, code, createInput) => {
  const bytes = createInput(await createBackupBytes(sourceServices));

  await expect(restoreIntoTarget(bytes)).rejects.toMatchObject({ name: "BackupError", code });

  expect([targetServices.storage.items.size, targetServices.files.contents.size]).toEqual([0, 0]);
});

test("a file over 4 GB is refused without being read", async () => {
  const source = { sizeBytes: 4e9 + 1, readBytes: jest.fn() };

  await expect(verifyBackup({ source })).rejects.toMatchObject({ code: "tooLarge" });

  expect(source.readBytes).not.toHaveBeenCalled();
});

test("any mutation of a backup is restored or refused with a BackupError", async () => {
  const storedBytes = await createBackupBytes(sourceServices);
  const mutationsArbitrary = fc.array(fc.tuple(fc.noBias(fc.nat()), fc.nat(255)), { minLength: 1, maxLength: 4 });
  const archiveArbitrary = fc.constantFrom(storedBytes, zipSync(unzipSync(storedBytes)));

  const property = fc.asyncProperty(archiveArbitrary, mutationsArbitrary, async (archive, mutations) => {
    const bytes = archive.slice();
    mutations.forEach(([offset, byte]) => bytes.set([byte], offset % bytes.length));
    const outcome = await restoreIntoTarget(bytes).then(
      () => "restored",
      (error) => error.name,
    );
    expect(["restored", "BackupError"]).toContain(outcome);
  });

  await fc.assert(property, { seed: 7, numRuns: 600 });
});
