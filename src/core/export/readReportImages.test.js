import { createRecord } from "../../../test/records";
import { readReportImages } from "./readReportImages";

const RECORDS = ["a", "b", "c", "d"].map((id) => createRecord({ id, snapshotPath: `snapshots/${id}.jpg` }));

function readImages(overrides) {
  const { signal } = new AbortController();
  return readReportImages(RECORDS, { readImage: async () => "QUJD", onProgress: jest.fn(), signal, ...overrides });
}

test("finishes and reports each image before it reads the next", async () => {
  const events = [];
  async function readImage() {
    events.push("read");
    return "QUJD";
  }

  await readImages({ readImage, onProgress: (fraction) => events.push(fraction) });

  expect(events).toEqual(["read", 0.25, "read", 0.5, "read", 0.75, "read", 1]);
});

test("leaves out an image that cannot be read", async () => {
  const images = await readImages({ readImage: async (path) => (path === "snapshots/b.jpg" ? null : "QUJD") });

  expect([...images.keys()]).toEqual(["a", "c", "d"]);
});

test("stops reading once the signal is aborted", async () => {
  const controller = new AbortController();
  const readImage = jest.fn(async () => controller.abort());

  await readImages({ readImage, signal: controller.signal });

  expect(readImage).toHaveBeenCalledTimes(1);
});

test("resolves to null above 12 MiB of base64", async () => {
  expect(await readImages({ readImage: async () => "A".repeat(4 * 1024 * 1024) })).toBeNull();
});
