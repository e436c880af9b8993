import assert from "node:assert/strict";
import { pressButton, waitForText } from "../support/actions.js";
import { testApp } from "../support/appTest.js";
import { pickBackupFile, saveBackupFile } from "../support/backupActions.js";

async function readStoredEntries(page) {
  const entries = await page.evaluate(() => Object.entries(localStorage));
  return new Map(
    entries.filter(([key]) => /^(record|samples|project):/.test(key)).map(([key, text]) => [key, JSON.parse(text)]),
  );
}

testApp("a backup restores every record, session and project into a cleared app", "records=sample", async (page) => {
  const expectedEntries = await readStoredEntries(page);
  await pressButton(page, "Settings");
  const backupPath = await saveBackupFile(page);
  await page.evaluate(() => localStorage.clear());
  await page.goto(new URL(page.url()).origin);

  await pressButton(page, "Settings");
  await pickBackupFile(page, backupPath);
  await pressButton(page, "Restore");
  await waitForText(page, "records restored");

  assert.deepEqual(await readStoredEntries(page), expectedEntries);
});
