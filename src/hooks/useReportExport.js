import { useEffect, useRef, useState } from "react";
import { readReportImages } from "../core/export/readReportImages";
import { REPORT_PAGES } from "../core/export/reportPage";
import { PRINT_THEME } from "../theme/createTheme";
import { useServices } from "./useServices";
import { useSettings } from "./useSettings";
import { useToast } from "./useToast";

const MAX_REPORT_RECORD_COUNT = 500;

/**
 * Returns {shareReport, progress, cancelReport} for a PDF of `records`. `progress` is the fraction of the images that
 * have been read, or null while no report is being made. Unmounting cancels the report.
 */
export function useReportExport(title, records) {
  const { files, printer, sharing } = useServices();
  const settings = useSettings((value) => value);
  const showToast = useToast();
  const [progress, setProgress] = useState(null);
  const abortControllerRef = useRef(null);

  useEffect(() => () => abortControllerRef.current?.abort(), []);

  function showLimitError(reason) {
    showToast({ message: `${reason} Filter History to fewer records, or export CSV.`, tone: "error" });
  }

  /** A record whose image is missing or damaged is reported with its values alone. */
  function readImage(snapshotPath, widthPx) {
    if (!files.hasFile(snapshotPath)) return null;
    return printer.readImage(files.getUri(snapshotPath), widthPx).catch(() => null);
  }

  /** Resolves to the printed file, or to null if `signal` was aborted or the images exceed their limit. */
  async function printReport(signal) {
    const { buildReportHtml } = require("../core/export/buildReportHtml");
    const fonts = await printer.readFonts();
    const images = await readReportImages(records, { readImage, onProgress: setProgress, signal });
    if (signal.aborted) return null;
    if (images === null) {
      showLimitError("That's too many pictures for one PDF.");
      return null;
    }

    setProgress(1);
    const html = buildReportHtml(records, { title, nowMs: Date.now(), settings, theme: PRINT_THEME, fonts, images });
    return printer.printToFile({ html, title, page: REPORT_PAGES[settings.unitSystem] });
  }

  async function shareReport() {
    if (records.length > MAX_REPORT_RECORD_COUNT) {
      showLimitError(`A PDF holds up to ${MAX_REPORT_RECORD_COUNT} records.`);
      return;
    }
    abortControllerRef.current = new AbortController();
    const { signal } = abortControllerRef.current;
    setProgress(0);
    const file = await printReport(signal).finally(() => setProgress(null));
    if (file && !signal.aborted) await sharing.shareFile(file);
  }

  function cancelReport() {
    abortControllerRef.current.abort();
    setProgress(null);
  }

  return { shareReport, progress, cancelReport };
}
