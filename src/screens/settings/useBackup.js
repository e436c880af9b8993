import { format } from "date-fns/format";
import { useState } from "react";
import { MAX_BACKUP_RECORD_COUNT, MAX_BACKUP_SIZE_BYTES } from "../../core/backup/backupFormat";
import { formatCount } from "../../core/format/formatNumber";
import { useAsyncAction } from "../../hooks/useAsyncAction";
import { useServices } from "../../hooks/useServices";
import { useStores } from "../../hooks/useStores";
import { useToast, useWriteErrorToast } from "../../hooks/useToast";
import { exportBackup, restoreBackup, verifyBackup } from "../../state/backup";

const MESSAGE_BY_ERROR_CODE = {
  foreign: "That file isn't a Handspan backup.",
  truncated: "That backup is incomplete. Copy or download it again.",
  corrupt: "That backup is damaged. Try another copy.",
  newerVersion: "That backup is from a newer version of Handspan. Update the app, then try again.",
  tooLarge: `A backup can hold up to ${MAX_BACKUP_SIZE_BYTES / 1e9} GB and ${MAX_BACKUP_RECORD_COUNT} records, and this one is larger.`,
};

/**
 * `progress` is {label, fraction} while work is running. `pendingBackup` is a verified backup that waits for
 * confirmation, and `errorMessage` says why one was refused.
 */
export function useBackup() {
  const { backupFiles, files, sharing } = useServices();
  const stores = useStores();
  const showToast = useToast();
  const showWriteError = useWriteErrorToast();
  const [progress, setProgress] = useState(null);
  const [pendingBackup, setPendingBackup] = useState(null);
  const [errorMessage, setErrorMessage] = useState(null);

  const trackProgress = (label) => (fraction) => setProgress({ label, fraction });

  const createErrorHandler = (summary) => (error) => {
    setProgress(null);
    if (error.name === "BackupError") setErrorMessage(MESSAGE_BY_ERROR_CODE[error.code]);
    else showWriteError(summary);
  };

  async function shareBackup() {
    const { writeChunk, closeFile } = backupFiles.createFile();
    let uri;
    try {
      await exportBackup({ stores, files, writeChunk, onProgress: trackProgress("Backing up") });
    } finally {
      uri = closeFile();
    }
    setProgress(null);
    const fileName = `Handspan backup ${format(Date.now(), "yyyy-MM-dd")}.zip`;
    await sharing.shareFile({ uri, fileName, mimeType: "application/zip" });
  }

  async function pickBackup() {
    const source = await backupFiles.pickFile();
    if (!source) return;
    setPendingBackup(await verifyBackup({ source, onProgress: trackProgress("Checking the backup") }));
    setProgress(null);
  }

  async function restorePendingBackup() {
    setPendingBackup(null);
    const restoredCount = await restoreBackup({
      stores,
      backup: pendingBackup,
      onProgress: trackProgress("Restoring"),
    });
    setProgress(null);
    const message =
      restoredCount > 0 ? `${formatCount(restoredCount, "record")} restored` : "Settings restored. No new records";
    showToast({ message, tone: "success" });
  }

  const [startBackup] = useAsyncAction(shareBackup, createErrorHandler("Couldn't back up"));
  const [startRestore] = useAsyncAction(pickBackup, createErrorHandler("Couldn't read that file"));
  const [confirmRestore] = useAsyncAction(restorePendingBackup, createErrorHandler("Couldn't finish restoring"));

  return {
    progress,
    pendingBackup,
    errorMessage,
    startBackup,
    startRestore,
    confirmRestore,
    cancelRestore: () => setPendingBackup(null),
    dismissError: () => setErrorMessage(null),
  };
}
