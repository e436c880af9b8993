import { findButton, pressButton } from "../support/actions.js";
import { pickBackupFile, saveBackupFile } from "../support/backupActions.js";

export const SCENES = [
  {
    query: "records=sample",
    async run(page, capture) {
      await pressButton(page, "Settings");
      await pickBackupFile(page, await saveBackupFile(page));
      await findButton(page, "Restore").waitFor();
      await capture("confirm");
      await pressButton(page, "Restore");
      await capture("restored");
      await pickBackupFile(page, "package.json");
      await findButton(page, "OK").waitFor();
      await capture("refused");
    },
  },
];
