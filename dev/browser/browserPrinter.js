import { Asset } from "expo-asset";
import { addPageRule } from "../../src/core/export/reportPage";
import { createFileName } from "../../src/core/text/createFileName";
import { REPORT_FONTS, REPORT_JPEG_QUALITY } from "../../src/services/printer";

async function readFont({ weight, assetModule }) {
  const response = await fetch(Asset.fromModule(assetModule).uri);
  return { weight, base64: (await response.bytes()).toBase64() };
}

function openPrintDialog(uri) {
  const frame = document.createElement("iframe");
  frame.style = "position: fixed; visibility: hidden";
  frame.src = uri;
  frame.onload = () => {
    frame.contentWindow.onafterprint = () => frame.remove();
    frame.contentWindow.print();
  };
  document.body.append(frame);
}

/** The `printer` service. A page cannot write a PDF, so it opens the print dialog, and its file is the HTML. */
export const browserPrinter = {
  readFonts: () => Promise.all(REPORT_FONTS.map(readFont)),

  async readImage(uri, widthPx) {
    const blob = await (await fetch(uri)).blob();
    const bitmap = await createImageBitmap(blob, { resizeWidth: widthPx, resizeQuality: "high" });
    const canvas = new OffscreenCanvas(bitmap.width, bitmap.height);
    canvas.getContext("2d").drawImage(bitmap, 0, 0);
    const jpeg = await canvas.convertToBlob({ type: "image/jpeg", quality: REPORT_JPEG_QUALITY });
    return new Uint8Array(await jpeg.arrayBuffer()).toBase64();
  },

  async printToFile({ html, title, page }) {
    const uri = URL.createObjectURL(new Blob([addPageRule(html, page)], { type: "text/html" }));
    openPrintDialog(uri);
    return { uri, fileName: createFileName(title, "html"), mimeType: "text/html" };
  },
};
