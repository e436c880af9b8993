import { File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";
import { backupFiles } from "./backupFiles";
import { files } from "./files";
import { sharing } from "./sharing";

// These run on the in-memory native module that expo-file-system ships for Jest.

jest.mock("expo-sharing", () => ({ shareAsync: jest.fn() }));

function createTemporaryFile(text) {
  const file = new File(Paths.cache, "source.jpg");
  file.create({ overwrite: true });
  file.write(text);
  return file;
}

test("a copied file is listed by its relative path", async () => {
  await files.copyFile(createTemporaryFile("image").uri, "copied/a.jpg");

  expect(await files.listFiles("copied")).toEqual(["copied/a.jpg"]);
});

test("writeBytes replaces an existing file", async () => {
  await files.writeBytes("replaced/a.jpg", Uint8Array.of(1, 2, 3));

  await files.writeBytes("replaced/a.jpg", Uint8Array.of(4));

  expect([...(await files.readBytes("replaced/a.jpg"))]).toEqual([4]);
});

test("a missing directory lists no files", async () => {
  expect(await files.listFiles("missing")).toEqual([]);
});

test("removing a missing file succeeds", async () => {
  await expect(files.removeFile("missing/a.jpg")).resolves.toBeUndefined();
});

test("shared text is staged under its file name", async () => {
  await sharing.shareText({ text: "2.44 m", fileName: "Hall.txt", mimeType: "text/plain" });

  const sharedFile = new File(shareAsync.mock.lastCall[0]);

  expect([sharedFile.name, await sharedFile.text()]).toEqual(["Hall.txt", "2.44 m"]);
});

test("a backup written in chunks can be read by range", async () => {
  const { writeChunk, closeFile } = backupFiles.createFile();
  writeChunk(Uint8Array.of(1, 2));
  writeChunk(Uint8Array.of(3, 4));
  jest.spyOn(File, "pickFileAsync").mockResolvedValue({ canceled: false, result: new File(closeFile()) });

  const source = await backupFiles.pickFile();

  expect([...(await source.readBytes(1, 2))]).toEqual([2, 3]);
});
