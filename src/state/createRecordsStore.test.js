import { createFakeServices } from "../../test/createFakeServices";
import { createRecord, seedRecords } from "../../test/records";
import { createRecordsStore } from "./createRecordsStore";

const DRAFT = { ...createRecord(), snapshotUri: "file:///cache/rendered.jpg" };
const RECORDS = [3, 2, 1].map((createdAt) =>
  createRecord({ id: `r${createdAt}`, createdAt, snapshotPath: `snapshots/r${createdAt}.jpg` }),
);

let services;

async function launchStore() {
  const store = createRecordsStore(services);
  await store.getState().loadRecords();
  return store;
}

beforeEach(() => {
  jest.useFakeTimers();
  services = createFakeServices();
  seedRecords(services, RECORDS);
});

test("a save writes only its own key", async () => {
  const store = await launchStore();
  const writeItem = jest.spyOn(services.storage, "writeItem");

  await store.getState().saveRecord(DRAFT);

  expect(writeItem.mock.calls.map(([key]) => key)).toEqual(["record:id-1"]);
});

test("a failed save leaves no snapshot file", async () => {
  const store = await launchStore();
  jest.spyOn(services.storage, "writeItem").mockRejectedValue(new Error("Disk full"));

  await expect(store.getState().saveRecord(DRAFT)).rejects.toThrow("Disk full");

  expect(services.files.hasFile("snapshots/id-1.jpg")).toBe(false);
});

test("a corrupt record does not hide the others", async () => {
  services.storage.items.set("record:r2", "{");

  expect((await launchStore()).getState()).toMatchObject({ records: [{ id: "r3" }, { id: "r1" }], unreadableCount: 1 });
});

test("a corrupt record keeps its stored text and its snapshot", async () => {
  services.storage.items.set("record:r2", "{");

  await launchStore();

  expect([services.storage.items.get("record:r2"), services.files.hasFile("snapshots/r2.jpg")]).toEqual(["{", true]);
});

test("a failed batch read falls back to single rows", async () => {
  jest.spyOn(services.storage, "readItems").mockRejectedValue(new Error("Row too big to fit into CursorWindow"));

  expect((await launchStore()).getState().records).toHaveLength(3);
});

test("undo restores the same record at the same position", async () => {
  const store = await launchStore();
  await store.getState().deleteRecord("r2");

  await store.getState().undoDelete("r2");
  await jest.advanceTimersByTimeAsync(10000);

  expect([store.getState().records, services.files.hasFile("snapshots/r2.jpg")]).toEqual([RECORDS, true]);
});

test.each([
  [9999, true],
  [10000, false],
])("%d ms after a delete, that the snapshot exists is %s", async (delayMs, expected) => {
  const store = await launchStore();

  await store.getState().deleteRecord("r2");
  await jest.advanceTimersByTimeAsync(delayMs);

  expect(services.files.hasFile("snapshots/r2.jpg")).toBe(expected);
});

test("the next launch finishes a pending delete", async () => {
  await (await launchStore()).getState().deleteRecord("r2");
  jest.clearAllTimers();

  await launchStore();

  expect([...services.storage.items.keys()]).toEqual(["record:r3", "record:r1"]);
});

test("queued updates each build on the previous one", async () => {
  const store = await launchStore();
  const appendToNote = (text) => store.getState().updateRecord("r3", ({ note }) => ({ note: note + text }));

  await Promise.all([appendToNote("a"), appendToNote("b")]);

  expect(store.getState().records[0].note).toBe("ab");
});
