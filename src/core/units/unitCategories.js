import {
  ELECTRIC_CHARGE,
  ELECTRIC_CURRENT,
  MAGNETIC_FLUX_DENSITY,
  RESISTANCE,
  VOLTAGE,
} from "./categories/electricity.js";
import { ENERGY, INSULATION, POWER, TEMPERATURE } from "./categories/energy.js";
import { ANGLE, AREA, LENGTH, SLOPE } from "./categories/geometry.js";
import { DATA, DATA_RATE, RATIO } from "./categories/information.js";
import { COLOR_TEMPERATURE, ILLUMINANCE, LUMINANCE } from "./categories/light.js";
import { AREA_DENSITY, DENSITY, MASS, MASS_FLOW } from "./categories/mass.js";
import { DYNAMIC_VISCOSITY, FORCE, PRESSURE, TORQUE } from "./categories/mechanics.js";
import { ACCELERATION, FREQUENCY, PACE, SPEED, TIME } from "./categories/motion.js";
import { COOKING, COVERAGE, FLOW, FUEL_ECONOMY, VOLUME } from "./categories/volume.js";

/** Every UnitCategory in display order, the most used first. */
export const UNIT_CATEGORIES = [
  LENGTH,
  AREA,
  VOLUME,
  MASS,
  TEMPERATURE,
  SPEED,
  COOKING,
  PRESSURE,
  TIME,
  ANGLE,
  SLOPE,
  COVERAGE,
  INSULATION,
  ENERGY,
  POWER,
  FORCE,
  TORQUE,
  FUEL_ECONOMY,
  PACE,
  ACCELERATION,
  FLOW,
  MASS_FLOW,
  DENSITY,
  AREA_DENSITY,
  DYNAMIC_VISCOSITY,
  ILLUMINANCE,
  LUMINANCE,
  COLOR_TEMPERATURE,
  DATA,
  DATA_RATE,
  FREQUENCY,
  RATIO,
  VOLTAGE,
  ELECTRIC_CURRENT,
  RESISTANCE,
  ELECTRIC_CHARGE,
  MAGNETIC_FLUX_DENSITY,
];

const ENTRIES_BY_UNIT_ID = new Map(
  UNIT_CATEGORIES.flatMap((category) => category.units.map((unit) => [unit.id, { unit, category }])),
);

export function getUnit(unitId) {
  return getEntry(unitId).unit;
}

export function getUnitCategory(unitId) {
  return getEntry(unitId).category;
}

/** Returns whether both ids name units of one category. */
export function canConvertUnits(fromUnitId, toUnitId) {
  const category = ENTRIES_BY_UNIT_ID.get(fromUnitId)?.category;
  return category !== undefined && category === ENTRIES_BY_UNIT_ID.get(toUnitId)?.category;
}

function getEntry(unitId) {
  const entry = ENTRIES_BY_UNIT_ID.get(unitId);
  if (!entry) throw new RangeError(`unitId must be the id of a unit in UNIT_CATEGORIES, received "${unitId}"`);
  return entry;
}
