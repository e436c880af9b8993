import { screen } from "@testing-library/react-native";
import { openHistory } from "../historyActions";
import { createRecord, readStoredRecords } from "../records";
import { advanceTime, performAccessibilityAction, pressButton } from "../renderApp";

const RECORD = createRecord({ snapshotPath: "snapshots/record-1.jpg" });
const ROW_LABEL = "Counter run, 2.44 m";

/** The swipe needs a layout pass, so e2e/tests/history.test.js performs it. This action shares its handler. */
async function deleteRow() {
  const services = await openHistory({ records: [RECORD] });
  await performAccessibilityAction(screen.getByLabelText(ROW_LABEL), "delete");
  return services;
}

test("a deleted record vanishes", async () => {
  await deleteRow();

  expect(screen.queryByLabelText(ROW_LABEL)).not.toBeOnTheScreen();
});

test("Undo within 5 s brings back the same record and its image", async () => {
  const services = await deleteRow();

  await advanceTime(4900);
  await pressButton("Undo");
  await advanceTime(10000);

  expect(screen.getByLabelText(ROW_LABEL)).toBeOnTheScreen();
  expect(readStoredRecords(services)).toEqual([RECORD]);
  expect(services.files.hasFile(RECORD.snapshotPath)).toBe(true);
});

test("Undo is no longer offered after 5 s", async () => {
  await deleteRow();

  await advanceTime(5000);

  expect(screen.queryByText("Undo")).not.toBeOnTheScreen();
});
