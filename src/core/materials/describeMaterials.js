import { formatLength } from "../format/formatLength.js";
import { formatCount, MISSING_VALUE_TEXT } from "../format/formatNumber.js";
import { formatValue } from "../format/formatValue.js";
import { getMaterialRates, TRADE_UNITS } from "./materialDefaults.js";

// Absorbs floating-point error, so that an exact fit does not round up to one more carton.
const ROUNDING_TOLERANCE = 1e-9;

/** Returns a rate with at most three decimal places and no trailing zeros. */
export function formatRate(rate) {
  return String(Number(rate.toFixed(3)));
}

/** Returns the {floor, walls, baseboard} texts of RoomQuantities. */
export function formatRoomQuantities({ floorAreaM2, wallAreaM2, baseboardLengthM }, formatOptions) {
  const formatQuantity = (value, unit) =>
    value === null ? MISSING_VALUE_TEXT : formatValue({ value, unit }, formatOptions);
  return {
    floor: formatQuantity(floorAreaM2, "m²"),
    walls: formatQuantity(wallAreaM2, "m²"),
    baseboard: formatQuantity(baseboardLengthM, "m"),
  };
}

/** Returns the size of a door or window as "width × height". */
export function formatOpeningSize({ widthM, heightM }, formatOptions) {
  return `${formatLength(widthM, formatOptions)} × ${formatLength(heightM, formatOptions)}`;
}

/** Returns a {label, text} row for each figure that the user entered in `roomSetup`. */
export function listRoomSetupRows({ ceilingHeightM, doors, windows }, formatOptions) {
  const describeOpenings = (openings) => `${openings.count} at ${formatOpeningSize(openings, formatOptions)}`;
  return [
    ceilingHeightM && { label: "Ceiling height", text: formatLength(ceilingHeightM, formatOptions) },
    doors?.count > 0 && { label: "Doors", text: describeOpenings(doors) },
    windows?.count > 0 && { label: "Windows", text: describeOpenings(windows) },
  ].filter(Boolean);
}

/** Returns why the `quantities` of `record` are incomplete or doubtful, in the user's words, or null. */
export function findRoomWarning(record, quantities) {
  if (record.roomPlan) return record.roomPlan.isClosed ? null : "Incomplete scan, so these are estimates";
  if (quantities.wallAreaM2 === null) return "No ceiling height, so walls aren't counted";
  if (quantities.wallAreaM2 === 0 || quantities.baseboardLengthM === 0) return "Doors and windows exceed the walls";
  return null;
}

/** Returns an {id, label, caption, amount} row of text for each material that `quantities` call for. */
export function listMaterialRows(quantities, settings) {
  return [
    quantities.floorAreaM2 !== null && describeFlooring(quantities, settings),
    quantities.wallAreaM2 !== null && describePaint(quantities, settings),
    quantities.baseboardLengthM !== null && describeBaseboard(quantities, settings),
  ].filter(Boolean);
}

function roundUpCount(exactCount) {
  return Math.ceil(exactCount * (1 - ROUNDING_TOLERANCE));
}

function describeFlooring({ floorAreaM2 }, settings) {
  const { areaSymbol, areaSizeM2 } = TRADE_UNITS[settings.unitSystem];
  const { wastePercent, cartonArea } = getMaterialRates(settings);
  const requiredArea = (floorAreaM2 / areaSizeM2) * (1 + wastePercent / 100);
  return {
    id: "flooring",
    label: "Flooring",
    caption: `${formatRate(wastePercent)}% waste · ${formatRate(cartonArea)} ${areaSymbol} a carton`,
    amount: formatCount(roundUpCount(requiredArea / cartonArea), "carton"),
  };
}

function describePaint({ wallAreaM2 }, settings) {
  const { areaSymbol, areaSizeM2, paintUnitName } = TRADE_UNITS[settings.unitSystem];
  const { coatCount, coverage } = getMaterialRates(settings);
  const paintedArea = (wallAreaM2 / areaSizeM2) * coatCount;
  return {
    id: "paint",
    label: "Paint",
    caption: `${formatCount(coatCount, "coat")} · ${formatRate(coverage)} ${areaSymbol} a ${paintUnitName}`,
    amount: formatCount(roundUpCount(paintedArea / coverage), paintUnitName),
  };
}

function describeBaseboard({ baseboardLengthM, doorCount }, settings) {
  return {
    id: "baseboard",
    label: "Baseboard",
    caption: doorCount > 0 ? `Less ${formatCount(doorCount, "door")}` : "Along the walls",
    amount: formatValue({ value: baseboardLengthM, unit: "m" }, settings),
  };
}
