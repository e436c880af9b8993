import { toJpeg } from "html-to-image";

/** The `viewCapture` service for a DOM element. Unlike view-shot's browser build, it keeps the fonts of SVG text. */
export const browserViewCapture = {
  captureView: (element) => toJpeg(element, { quality: 0.88, pixelRatio: 2 }),
};
