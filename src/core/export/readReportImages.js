// Android's WebView loads at most 20 MiB of base64, which is 15 MiB of HTML. The rest is left for fonts and text.
const MAX_TOTAL_BASE64_LENGTH = 12 * 1024 * 1024;

// About 220 dpi at their printed widths.
const PHOTO_WIDTH_PX = 560;
const PLAN_WIDTH_PX = 900;

/**
 * Reads the snapshots of `records` one at a time, and resolves to a Map from record id to base64, or to null if they
 * exceed what one report can hold. It stops early when `signal` is aborted.
 * - `readImage(snapshotPath, widthPx)`: resolves to base64, or to null for an image that is left out.
 * - `onProgress(fraction)`: called after each image.
 */
export async function readReportImages(records, { readImage, onProgress, signal }) {
  const imageRecords = records.filter(({ snapshotPath, swatch }) => snapshotPath && !swatch);
  const images = new Map();
  let totalLength = 0;

  for (const [index, { id, snapshotPath, roomPlan }] of imageRecords.entries()) {
    const base64 = await readImage(snapshotPath, roomPlan ? PLAN_WIDTH_PX : PHOTO_WIDTH_PX);
    if (signal.aborted) break;
    if (base64 !== null) {
      images.set(id, base64);
      totalLength += base64.length;
    }
    if (totalLength > MAX_TOTAL_BASE64_LENGTH) return null;
    onProgress((index + 1) / imageRecords.length);
  }
  return images;
}
