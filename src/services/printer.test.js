import { ImageManipulator } from "expo-image-manipulator";
import { printToFileAsync } from "expo-print";
import { Platform } from "react-native";
import { printer } from "./printer";

const mockDeleteFile = jest.fn();

jest.mock("expo-print", () => ({ printToFileAsync: jest.fn(async () => ({ uri: "file:///cache/Print/1.pdf" })) }));
jest.mock("expo-image-manipulator", () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: "jpeg" },
}));
jest.mock("expo-asset", () => ({
  Asset: { fromModule: () => ({ downloadAsync: async () => ({ localUri: "file:///cache/font.ttf" }) }) },
}));
jest.mock("expo-file-system", () => ({
  File: jest.fn((uri) => ({ base64: async () => `base64 of ${uri}`, delete: () => mockDeleteFile(uri) })),
}));

const DOCUMENT = { html: "<head></head>", title: "Flat 2/B", page: { widthPt: 595, heightPt: 842, marginPt: 44 } };

function mockImageContext() {
  const image = { saveAsync: async () => ({ uri: "file:///cache/small.jpg", base64: "QUJD" }), release: jest.fn() };
  const context = { resize: jest.fn().mockReturnThis(), renderAsync: jest.fn(async () => image), release: jest.fn() };
  ImageManipulator.manipulate.mockReturnValue(context);
  return { context, image };
}

beforeEach(() => jest.clearAllMocks());

test("names the PDF after its title, without path separators", async () => {
  expect(await printer.printToFile(DOCUMENT)).toEqual({
    uri: "file:///cache/Print/1.pdf",
    fileName: "Flat 2 B.pdf",
    mimeType: "application/pdf",
  });
});

test("sets the margins in the one way that the platform reads them", async () => {
  const expectedOptions = Platform.select({
    ios: { html: "<head></head>", margins: { top: 44, right: 44, bottom: 44, left: 44 } },
    android: { html: expect.stringContaining("@page { size: 595pt 842pt; margin: 44pt;"), textZoom: 100 },
  });

  await printer.printToFile(DOCUMENT);

  expect(printToFileAsync).toHaveBeenCalledWith({ width: 595, height: 842, ...expectedOptions });
});

test("reads both font weights from their local files", async () => {
  expect(await printer.readFonts()).toEqual([
    { weight: 400, base64: "base64 of file:///cache/font.ttf" },
    { weight: 600, base64: "base64 of file:///cache/font.ttf" },
  ]);
});

test("resolves to the base64 of the resized image", async () => {
  const { context } = mockImageContext();

  expect(await printer.readImage("file:///documents/a.jpg", 560)).toBe("QUJD");
  expect(context.resize).toHaveBeenCalledWith({ width: 560 });
});

test("frees the bitmap and the temporary file of an image", async () => {
  const { image } = mockImageContext();

  await printer.readImage("file:///documents/a.jpg", 560);

  expect(image.release).toHaveBeenCalled();
  expect(mockDeleteFile.mock.calls).toEqual([["file:///cache/small.jpg"]]);
});

test("releases the context when the image cannot be decoded", async () => {
  const { context } = mockImageContext();
  context.renderAsync.mockRejectedValue(new Error("decoding failed"));

  await expect(printer.readImage("file:///documents/a.jpg", 560)).rejects.toThrow("decoding failed");
  expect(context.release).toHaveBeenCalled();
});
