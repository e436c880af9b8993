/** The `printer` service. The base64 of an image encodes its URI. */
export function createFakePrinter() {
  return {
    readFonts: async () => [{ weight: 400, base64: btoa("Inter") }],
    readImage: jest.fn(async (uri) => btoa(uri)),
    printToFile: jest.fn(async ({ title }) => ({
      uri: "file:///cache/report.pdf",
      fileName: `${title}.pdf`,
      mimeType: "application/pdf",
    })),
  };
}
