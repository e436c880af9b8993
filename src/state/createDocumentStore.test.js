import * as z from "zod";
import { createFakeStorage } from "../../test/fakes/createFakeStorage";
import { createDocumentStore } from "./createDocumentStore";

const STORED_TEXT = '{"schemaVersion":1,"data":[1]}';
const appendTwo = (numbers) => [...numbers, 2];

async function loadStore(storage) {
  const store = createDocumentStore({ storage, key: "numbers", schema: z.array(z.number()), defaultValue: [] });
  await store.getState().loadValue();
  return store;
}

function createStorage(text) {
  const storage = createFakeStorage();
  storage.items.set("numbers", text);
  return storage;
}

test.each(["{", '{"schemaVersion":2,"data":[1]}', '{"schemaVersion":1,"data":"x"}'])(
  "reports %s as unreadable",
  async (text) => {
    const store = await loadStore(createStorage(text));

    expect(store.getState()).toMatchObject({ status: "unreadable", value: [] });
  },
);

test("keeps a copy of unreadable text before replacing it", async () => {
  const storage = createStorage("{");
  const store = await loadStore(storage);

  await store.getState().updateValue(appendTwo);

  expect([...storage.items.values()]).toEqual(['{"schemaVersion":1,"data":[2]}', "{"]);
});

test("an update after a failed read builds on the stored value", async () => {
  const storage = createStorage(STORED_TEXT);
  jest.spyOn(storage, "readItem").mockRejectedValueOnce(new Error("Read failed"));
  const store = await loadStore(storage);

  await store.getState().updateValue(appendTwo);

  expect(store.getState().value).toEqual([1, 2]);
});

test("a failed write reverts the value", async () => {
  const storage = createStorage(STORED_TEXT);
  const store = await loadStore(storage);
  jest.spyOn(storage, "writeItem").mockRejectedValueOnce(new Error("Disk full"));

  await expect(store.getState().updateValue(appendTwo)).rejects.toThrow("Disk full");

  expect(store.getState().value).toEqual([1]);
});
