import { LITERS_PER_US_GALLON, METERS_PER_FOOT, METERS_PER_INCH } from "../format/unitFactors.js";

const SQUARE_METERS_PER_SQUARE_FOOT = METERS_PER_FOOT ** 2;

/** The units in which materials are sold, and the default rates in those units. */
export const TRADE_UNITS = {
  metric: {
    areaSymbol: "m²",
    areaSizeM2: 1,
    paintUnitName: "liter",
    coverageSizeM2PerL: 1,
    defaultCartonArea: 2,
    defaultCoverage: 10,
  },
  imperial: {
    areaSymbol: "ft²",
    areaSizeM2: SQUARE_METERS_PER_SQUARE_FOOT,
    paintUnitName: "gallon",
    coverageSizeM2PerL: SQUARE_METERS_PER_SQUARE_FOOT / LITERS_PER_US_GALLON,
    defaultCartonArea: 20,
    defaultCoverage: 350,
  },
};

const DEFAULT_ROOM_SIZES = {
  metric: {
    ceilingHeightM: 2.5,
    doors: { widthM: 0.8, heightM: 2 },
    windows: { widthM: 1.2, heightM: 1.2 },
  },
  imperial: {
    ceilingHeightM: 8 * METERS_PER_FOOT,
    doors: { widthM: 36 * METERS_PER_INCH, heightM: 80 * METERS_PER_INCH },
    windows: { widthM: 36 * METERS_PER_INCH, heightM: 48 * METERS_PER_INCH },
  },
};

/** Returns the rates in `settings`, with `cartonArea` and `coverage` in the TRADE_UNITS of its unit system. */
export function getMaterialRates(settings) {
  const { flooringCartonAreaM2, paintCoverageM2PerL } = settings;
  const units = TRADE_UNITS[settings.unitSystem];
  return {
    wastePercent: settings.flooringWastePercent,
    cartonArea: flooringCartonAreaM2 === null ? units.defaultCartonArea : flooringCartonAreaM2 / units.areaSizeM2,
    coatCount: settings.paintCoatCount,
    coverage: paintCoverageM2PerL === null ? units.defaultCoverage : paintCoverageM2PerL / units.coverageSizeM2PerL,
  };
}

/**
 * Returns the {ceilingHeightM, doors, windows} to offer for `record`: its own, or else the sizes of the newest of
 * `records` in the same project that has them, or else standard sizes. Counts are never inherited.
 */
export function suggestRoomSetup(record, records, unitSystem) {
  const projectRecords = [record, ...records.filter(({ projectId }) => projectId === record.projectId)];
  const findValue = (key) =>
    projectRecords.find(({ roomSetup }) => roomSetup?.[key])?.roomSetup[key] ?? DEFAULT_ROOM_SIZES[unitSystem][key];
  const findOpenings = (key) => ({ ...findValue(key), count: record.roomSetup?.[key]?.count ?? 0 });
  return {
    ceilingHeightM: findValue("ceilingHeightM"),
    doors: findOpenings("doors"),
    windows: findOpenings("windows"),
  };
}
