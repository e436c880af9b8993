import { defineUnit } from "../defineUnit.js";
import { FOOT, INCH, KILOGRAM_FORCE, POUND, POUND_FORCE, STANDARD_GRAVITY } from "../unitSizes.js";

const ATMOSPHERE = 101325;
const PSI = POUND_FORCE / INCH ** 2;
// The conventional columns have densities of 13,595.1 and 1,000 kg/m³.
const METER_OF_MERCURY = 13595.1 * STANDARD_GRAVITY;
const METER_OF_WATER = 1000 * STANDARD_GRAVITY;

export const PRESSURE = {
  id: "pressure",
  name: "Pressure",
  icon: "barometer",
  keywords: "stress",
  commonUnitIds: [
    "pound-per-square-inch",
    "bar",
    "kilopascal",
    "standard-atmosphere",
    "inch-of-mercury",
    "hectopascal",
    "millimeter-of-mercury",
    "megapascal",
  ],
  units: [
    defineUnit("pascal", "Pascals", "Pa", 1),
    defineUnit("hectopascal", "Hectopascals", "hPa", 100),
    defineUnit("kilopascal", "Kilopascals", "kPa", 1e3),
    defineUnit("megapascal", "Megapascals", "MPa", 1e6),
    defineUnit("gigapascal", "Gigapascals", "GPa", 1e9),
    defineUnit("millibar", "Millibars", "mbar", 100),
    defineUnit("bar", "Bars", "bar", 1e5),
    defineUnit("pound-per-square-inch", "Pounds per square inch", "psi", PSI),
    defineUnit("kip-per-square-inch", "Kips per square inch", "ksi", 1e3 * PSI),
    defineUnit("pound-force-per-square-foot", "Pounds-force per square foot", "psf", POUND_FORCE / FOOT ** 2),
    defineUnit("newton-per-square-millimeter", "Newtons per square millimeter", "N/mm²", 1e6),
    defineUnit("kilogram-force-per-square-meter", "Kilograms-force per square meter", "kgf/m²", KILOGRAM_FORCE),
    defineUnit("standard-atmosphere", "Standard atmospheres", "atm", ATMOSPHERE),
    defineUnit("technical-atmosphere", "Technical atmospheres", "at", KILOGRAM_FORCE / 1e-4),
    defineUnit("torr", "Torr", "Torr", ATMOSPHERE / 760),
    defineUnit("millimeter-of-mercury", "Millimeters of mercury", "mmHg", 1e-3 * METER_OF_MERCURY),
    defineUnit("inch-of-mercury", "Inches of mercury", "inHg", INCH * METER_OF_MERCURY),
    defineUnit("millimeter-of-water", "Millimeters of water", "mmH₂O", 1e-3 * METER_OF_WATER),
    defineUnit("centimeter-of-water", "Centimeters of water", "cmH₂O", 1e-2 * METER_OF_WATER),
    defineUnit("meter-of-water", "Meters of water", "mH₂O", METER_OF_WATER),
    defineUnit("inch-of-water", "Inches of water", "inH₂O", INCH * METER_OF_WATER),
    defineUnit("foot-of-water", "Feet of water", "ftH₂O", FOOT * METER_OF_WATER),
  ],
};

export const FORCE = {
  id: "force",
  name: "Force",
  icon: "arrow-down-circle-outline",
  keywords: "load",
  commonUnitIds: ["pound-force", "newton", "kilogram-force", "ounce-force", "kilonewton"],
  units: [
    defineUnit("millinewton", "Millinewtons", "mN", 1e-3),
    defineUnit("newton", "Newtons", "N", 1),
    defineUnit("decanewton", "Decanewtons", "daN", 10),
    defineUnit("kilonewton", "Kilonewtons", "kN", 1e3),
    defineUnit("meganewton", "Meganewtons", "MN", 1e6),
    defineUnit("gram-force", "Grams-force", "gf", 1e-3 * KILOGRAM_FORCE),
    defineUnit("kilogram-force", "Kilograms-force", "kgf", KILOGRAM_FORCE),
    defineUnit("metric-ton-force", "Metric tons-force", "tf", 1e3 * KILOGRAM_FORCE),
    defineUnit("ounce-force", "Ounces-force", "ozf", POUND_FORCE / 16),
    defineUnit("pound-force", "Pounds-force", "lbf", POUND_FORCE),
    defineUnit("kip", "Kips", "kip", 1e3 * POUND_FORCE),
    defineUnit("poundal", "Poundals", "pdl", POUND * FOOT),
    defineUnit("dyne", "Dynes", "dyn", 1e-5),
  ],
};

export const TORQUE = {
  id: "torque",
  name: "Torque",
  icon: "build-outline",
  keywords: "moment",
  commonUnitIds: [
    "pound-force-foot",
    "newton-meter",
    "pound-force-inch",
    "kilogram-force-meter",
    "kilogram-force-centimeter",
  ],
  units: [
    defineUnit("newton-millimeter", "Newton millimeters", "N·mm", 1e-3),
    defineUnit("newton-centimeter", "Newton centimeters", "N·cm", 1e-2),
    defineUnit("newton-meter", "Newton meters", "N·m", 1),
    defineUnit("kilonewton-meter", "Kilonewton meters", "kN·m", 1e3),
    defineUnit("kilogram-force-centimeter", "Kilogram-force centimeters", "kgf·cm", 1e-2 * KILOGRAM_FORCE),
    defineUnit("kilogram-force-meter", "Kilogram-force meters", "kgf·m", KILOGRAM_FORCE),
    defineUnit("ounce-force-inch", "Ounce-force inches", "ozf·in", (POUND_FORCE / 16) * INCH),
    defineUnit("pound-force-inch", "Pound-force inches", "lbf·in", POUND_FORCE * INCH),
    defineUnit("pound-force-foot", "Pound-force feet", "lbf·ft", POUND_FORCE * FOOT),
  ],
};

export const DYNAMIC_VISCOSITY = {
  id: "dynamicViscosity",
  name: "Viscosity",
  icon: "beaker-outline",
  keywords: "dynamic",
  commonUnitIds: ["centipoise", "pascal-second", "poise", "millipascal-second", "pound-per-foot-second"],
  units: [
    defineUnit("millipascal-second", "Millipascal seconds", "mPa·s", 1e-3),
    defineUnit("pascal-second", "Pascal seconds", "Pa·s", 1),
    defineUnit("centipoise", "Centipoise", "cP", 1e-3),
    defineUnit("poise", "Poise", "P", 0.1),
    defineUnit("pound-per-foot-second", "Pounds per foot second", "lb/(ft·s)", POUND / FOOT),
  ],
};
