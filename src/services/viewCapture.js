import { captureRef } from "react-native-view-shot";
import { convertToFileUri } from "./fileUri";

export const viewCapture = {
  /** Resolves to the URI of a temporary JPEG of `view`. Camera and Skia views are captured as blank. */
  captureView: async (view) => convertToFileUri(await captureRef(view, { format: "jpg", quality: 0.88 })),
};
