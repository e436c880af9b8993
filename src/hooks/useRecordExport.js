import { useState } from "react";
import { createFileName } from "../core/text/createFileName";
import { useAsyncAction } from "./useAsyncAction";
import { useReportExport } from "./useReportExport";
import { useServices } from "./useServices";
import { useSettings } from "./useSettings";
import { useProjects } from "./useStores";
import { useWriteErrorToast } from "./useToast";

/**
 * Exports `records` in files named after `title`, loading each format's library on first use.
 * Returns {openMenu, sharePdf, isExporting, menuProps, progressProps}. The caller renders an ExportMenu while
 * `menuProps` is not null, and an ExportProgress while `progressProps` is not null.
 */
export function useRecordExport(title, records) {
  const { locale, sharing } = useServices();
  const unitSystem = useSettings((settings) => settings.unitSystem);
  const projects = useProjects((state) => state.projects);
  const showWriteError = useWriteErrorToast();
  const { shareReport, progress, cancelReport } = useReportExport(title, records);
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const [runExport, isExporting] = useAsyncAction(
    (shareExport) => shareExport(),
    () => showWriteError("Couldn't share"),
  );

  function shareCsv() {
    const { buildCsv } = require("../core/export/buildCsv");
    const text = buildCsv(records, { unitSystem, projects, decimalSeparator: locale.getDecimalSeparator() });
    return sharing.shareText({ text, fileName: createFileName(title, "csv"), mimeType: "text/csv" });
  }

  function shareDxf() {
    const { buildDxf } = require("../core/export/buildDxf");
    const text = buildDxf(records, { unitSystem });
    return sharing.shareText({ text, fileName: createFileName(title, "dxf"), mimeType: "image/vnd.dxf" });
  }

  function listFormats() {
    const { hasDxfOutline } = require("../core/export/buildDxf");
    const pdf = { label: "PDF report", caption: "Ready to send or print", icon: "document-text-outline" };
    const csv = { label: "CSV spreadsheet", caption: "One row for each value", icon: "grid-outline" };
    const dxf = { label: "DXF drawing", caption: "At true scale, for CAD", icon: "roomScanner" };
    return [
      { ...pdf, shareExport: shareReport },
      { ...csv, shareExport: shareCsv },
      ...(records.some(hasDxfOutline) ? [{ ...dxf, shareExport: shareDxf }] : []),
    ];
  }

  return {
    openMenu: () => setIsMenuOpen(true),
    sharePdf: () => runExport(shareReport),
    isExporting,
    menuProps: isMenuOpen ? { formats: listFormats(), onExport: runExport, onClose: () => setIsMenuOpen(false) } : null,
    progressProps: progress === null ? null : { progress, onCancel: cancelReport },
  };
}
