import { Inter_400Regular } from "@expo-google-fonts/inter/400Regular";
import { Inter_600SemiBold } from "@expo-google-fonts/inter/600SemiBold";
import { Asset } from "expo-asset";
import { File } from "expo-file-system";
import { Platform } from "react-native";
import { addPageRule } from "../core/export/reportPage";
import { createFileName } from "../core/text/createFileName";

export const REPORT_FONTS = [
  { weight: 400, assetModule: Inter_400Regular },
  { weight: 600, assetModule: Inter_600SemiBold },
];
export const REPORT_JPEG_QUALITY = 0.8;

async function readFont({ weight, assetModule }) {
  // For a bundled asset, this only resolves or copies a local file.
  const { localUri } = await Asset.fromModule(assetModule).downloadAsync();
  return { weight, base64: await new File(localUri).base64() };
}

/** iOS takes its margins as an option. Android takes them from CSS, and by default applies the system's text size. */
function createPlatformOptions(html, page) {
  if (Platform.OS === "android") return { html: addPageRule(html, page), textZoom: 100 };
  const { marginPt } = page;
  return { html, margins: { top: marginPt, right: marginPt, bottom: marginPt, left: marginPt } };
}

/** Prints HTML. The web view that renders it cannot read the app's files, so fonts and images are inlined as base64. */
export const printer = {
  /** Resolves to [{weight, base64}] for Inter. */
  readFonts: () => Promise.all(REPORT_FONTS.map(readFont)),

  /** Resolves to the image at `uri` as a base64 JPEG of `widthPx`. Rejects if it cannot be decoded. */
  async readImage(uri, widthPx) {
    const { ImageManipulator, SaveFormat } = require("expo-image-manipulator");
    const context = ImageManipulator.manipulate(uri);
    let image;
    try {
      image = await context.resize({ width: widthPx }).renderAsync();
      const result = await image.saveAsync({ format: SaveFormat.JPEG, compress: REPORT_JPEG_QUALITY, base64: true });
      new File(result.uri).delete();
      return result.base64;
    } finally {
      image?.release();
      context.release();
    }
  },

  /** `page` is {widthPt, heightPt, marginPt}. Resolves to the {uri, fileName, mimeType} for `sharing.shareFile`. */
  async printToFile({ html, title, page }) {
    const { printToFileAsync } = require("expo-print");
    const options = { width: page.widthPt, height: page.heightPt, ...createPlatformOptions(html, page) };
    const { uri } = await printToFileAsync(options);
    return { uri, fileName: createFileName(title, "pdf"), mimeType: "application/pdf" };
  },
};
