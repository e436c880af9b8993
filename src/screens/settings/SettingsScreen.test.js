import { screen } from "@testing-library/react-native";
import { createFakeServices } from "../../../test/createFakeServices";
import { createByteSource } from "../../../test/fakes/createFakeBackupFiles";
import { addFloorPoints } from "../../../test/measureActions";
import { createRecord, seedRecords } from "../../../test/records";
import { pressButton, relaunchApp, renderApp, selectOption } from "../../../test/renderApp";

async function openSettings(services = createFakeServices()) {
  seedRecords(services, [createRecord()]);
  await renderApp(services);
  await pressButton("Settings");
  return services;
}

test.each([
  [["3"], "2.440 m"],
  [["Imperial"], "8′ 0 1/16″"],
  [["Imperial", "1/8"], "8′ 0 1/8″"],
  [["Imperial", "0.00"], "8′ 0.06″"],
])("after choosing %j and relaunching, 2.44 m reads %s", async (options, expected) => {
  const services = await openSettings();

  for (const option of options) await selectOption(option);
  await relaunchApp(services);
  await pressButton("History");

  expect(screen.getByText(expected)).toBeOnTheScreen();
});

test("a US locale starts in imperial", async () => {
  await openSettings(createFakeServices({ measurementSystem: "us" }));

  expect(screen.getByLabelText("Imperial")).toBeChecked();
});

test("with haptics off, a placed point plays none", async () => {
  const services = await openSettings();
  await pressButton("Haptics", "switch");
  await pressButton("Back");
  await pressButton("Distance");

  await addFloorPoints(services, [[0, -1]]);

  expect(services.haptics.playHaptic).not.toHaveBeenCalled();
});

test.each([
  [[], true],
  [["Keep screen awake"], false],
])("after toggling %j, a tool sets keep-awake to %s", async (switches, expected) => {
  const { keepAwake } = await openSettings();

  for (const label of switches) await pressButton(label, "switch");
  await pressButton("Back");
  await pressButton("Distance");

  expect(keepAwake.setKeepAwake).toHaveBeenLastCalledWith(expected);
});

test("a backup restores its record on a fresh install", async () => {
  const { backupFiles } = await openSettings();
  await pressButton("Back up");
  const freshServices = createFakeServices();
  freshServices.backupFiles.pickFile.mockResolvedValue(createByteSource(backupFiles.getWrittenBytes()));
  await relaunchApp(freshServices);

  for (const label of ["Settings", "Restore from a backup", "Restore", "Back", "History"]) await pressButton(label);

  expect(screen.getByText("Counter run")).toBeOnTheScreen();
});

test("a foreign file gets a message that names the cause", async () => {
  const { backupFiles } = await openSettings();
  backupFiles.pickFile.mockResolvedValue(createByteSource(new Uint8Array(100)));

  await pressButton("Restore from a backup");

  expect(screen.getByText("That file isn't a Handspan backup.")).toBeOnTheScreen();
});
