function downloadFile(uri, fileName) {
  const link = document.createElement("a");
  link.href = uri;
  link.download = fileName;
  link.click();
}

/** The `sharing` service as browser downloads. */
export const browserSharing = {
  shareText: async ({ text, fileName, mimeType }) =>
    downloadFile(URL.createObjectURL(new Blob([text], { type: mimeType })), fileName),
  shareFile: async ({ uri, fileName }) => downloadFile(uri, fileName),
};
