import { createAreaRecord, createScanRecord } from "../../../test/recordKinds";
import { createDefaultSettings } from "../settings/settingsSchema";
import { findRoomWarning, listMaterialRows } from "./describeMaterials";
import { computeRoomQuantities } from "./roomQuantities";

const METRIC_SETTINGS = createDefaultSettings("metric");
const IMPERIAL_SETTINGS = createDefaultSettings("us");
const QUANTITIES = { floorAreaM2: 12, wallAreaM2: 33, baseboardLengthM: 13, doorCount: 1 };

test.each([
  ["metric", METRIC_SETTINGS, ["10% waste · 2 m² a carton", "2 coats · 10 m² a liter", "Less 1 door"]],
  ["imperial", IMPERIAL_SETTINGS, ["10% waste · 20 ft² a carton", "2 coats · 350 ft² a gallon", "Less 1 door"]],
])("the default %s rates are round numbers", (_, settings, expectedCaptions) => {
  expect(listMaterialRows(QUANTITIES, settings).map(({ caption }) => caption)).toEqual(expectedCaptions);
});

test.each([
  [0.1, "1 carton"],
  [100, "55 cartons"],
  [100.001, "56 cartons"],
])("%d m² with a tenth of waste in 2 m² cartons is %s", (floorAreaM2, expectedAmount) => {
  const [flooring] = listMaterialRows({ ...QUANTITIES, floorAreaM2 }, METRIC_SETTINGS);

  expect(flooring.amount).toBe(expectedAmount);
});

test("an edited rate keeps its size in the other unit system", () => {
  const [, paint] = listMaterialRows(QUANTITIES, { ...IMPERIAL_SETTINGS, paintCoverageM2PerL: 10 });

  expect(paint.caption).toBe("2 coats · 407.458 ft² a gallon");
});

test("omits a material whose quantity is unknown", () => {
  const rows = listMaterialRows({ ...QUANTITIES, wallAreaM2: null }, METRIC_SETTINGS);

  expect(rows.map(({ label }) => label)).toEqual(["Flooring", "Baseboard"]);
});

test.each([
  [null, createScanRecord()],
  ["Incomplete scan, so these are estimates", createScanRecord({}, { isClosed: false })],
  ["No ceiling height, so walls aren't counted", createAreaRecord()],
  [
    "Doors and windows exceed the walls",
    createAreaRecord({ roomSetup: { ceilingHeightM: 2.5, windows: { count: 9, widthM: 2, heightM: 2 } } }),
  ],
])("finds the warning %p", (expectedWarning, record) => {
  expect(findRoomWarning(record, computeRoomQuantities(record))).toBe(expectedWarning);
});
