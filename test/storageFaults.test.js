import * as fc from "fast-check";
import { createFakeServices } from "./createFakeServices";
import { createBackupBytes, launchStores, restoreBackupBytes } from "./launchStores";
import { createRecord, seedRecords } from "./records";

const WRITE_METHODS = { storage: ["writeItem", "removeItem"], files: ["copyFile", "writeBytes", "removeFile"] };
const SESSION_DRAFT = {
  ...createRecord({ name: "Saved", session: { startedAt: 0, endedAt: 1, min: 1, avg: 1, max: 1 } }),
  snapshotUri: "file:///cache/rendered.jpg",
  samples: [{ t: 0, v: 1 }],
};

const createRecordWithImage = (id) => createRecord({ id, name: id, snapshotPath: `snapshots/${id}.jpg` });

let backupBytes;

const OPERATIONS = {
  save: (stores) => stores.records.getState().saveRecord(SESSION_DRAFT),
  rename: (stores) => stores.records.getState().updateRecord("first", { name: "Renamed" }),
  delete: (stores) => stores.records.getState().deleteRecord("second"),
  undo: (stores) => stores.records.getState().undoDelete("second"),
  purge: () => jest.advanceTimersByTimeAsync(10000),
  restore: (stores) => restoreBackupBytes(stores, backupBytes),
};

/**
 * Returns `services` with a fault at write number `faultIndex`. A "failure" rejects that write. An "interruption"
 * rejects it and every later one, as if the process had ended.
 */
function injectFault(services, faultKind, faultIndex) {
  let writeCount = 0;
  const faultyServices = { ...services, getWriteCount: () => writeCount };
  for (const [serviceName, methodNames] of Object.entries(WRITE_METHODS)) {
    faultyServices[serviceName] = { ...services[serviceName] };
    for (const methodName of methodNames) {
      faultyServices[serviceName][methodName] = async (...writeArguments) => {
        const writeIndex = writeCount++;
        const isFaulty = faultKind === "failure" ? writeIndex === faultIndex : writeIndex >= faultIndex;
        if (isFaulty) throw new Error(`Injected ${faultKind} at write ${writeIndex}`);
        return services[serviceName][methodName](...writeArguments);
      };
    }
  }
  return faultyServices;
}

/** Runs the operations under a fault and relaunches. `confirmedRecords` is what the app showed before that. */
async function runWithFault(operationNames, faultKind, faultIndex) {
  const services = createFakeServices();
  seedRecords(services, ["first", "second"].map(createRecordWithImage));
  const faultyServices = injectFault(services, faultKind, faultIndex);
  const stores = await launchStores(faultyServices);
  for (const name of operationNames) {
    await Promise.allSettled([OPERATIONS[name](stores), jest.advanceTimersByTimeAsync(10)]);
  }
  jest.clearAllTimers();

  const { records } = (await launchStores(services)).records.getState();
  return {
    services,
    records,
    confirmedRecords: stores.records.getState().records,
    writeCount: faultyServices.getWriteCount(),
  };
}

/** Calls `checkOutcome` for a fault at each write of each generated sequence of operations. */
function checkEveryFault(faultKind, checkOutcome) {
  const sequenceArbitrary = fc.array(fc.constantFrom(...Object.keys(OPERATIONS)), { minLength: 4, maxLength: 8 });
  const property = fc.asyncProperty(sequenceArbitrary, async (operationNames) => {
    const { writeCount } = await runWithFault(operationNames, faultKind, Infinity);
    for (let faultIndex = 0; faultIndex < writeCount; faultIndex++) {
      checkOutcome(await runWithFault(operationNames, faultKind, faultIndex));
    }
  });
  const everyOperation = ["save", "rename", "delete", "undo", "restore", "delete", "purge"];
  return fc.assert(property, { seed: 5, numRuns: 20, examples: [[everyOperation]] });
}

beforeAll(async () => {
  const services = createFakeServices();
  seedRecords(services, [createRecordWithImage("restored"), { ...createRecordWithImage("second"), updatedAt: 2e12 }]);
  backupBytes = await createBackupBytes(services);
  jest.useFakeTimers();
});

describe.each(["failure", "interruption"])("after a storage %s at any write and a relaunch", (faultKind) => {
  test("the records are exactly the confirmed ones", () =>
    checkEveryFault(faultKind, ({ records, confirmedRecords }) => {
      expect(new Set(records)).toEqual(new Set(confirmedRecords));
    }));

  test("the attachments are exactly those of the records", () =>
    checkEveryFault(faultKind, ({ records, services: { files, storage } }) => {
      const sampleKeys = [...storage.items.keys()].filter((key) => key.startsWith("samples:"));
      const expected = records.flatMap(({ id, snapshotPath, session }) =>
        session ? [snapshotPath, `samples:${id}`] : snapshotPath,
      );
      expect(new Set([...files.contents.keys(), ...sampleKeys])).toEqual(new Set(expected));
    }));
});
