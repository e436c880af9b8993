import { defineUnit } from "../defineUnit.js";
import { HOUR } from "../unitSizes.js";

export const ELECTRIC_CURRENT = {
  id: "electricCurrent",
  name: "Current",
  icon: "git-commit-outline",
  keywords: "electric",
  commonUnitIds: ["ampere", "milliampere", "microampere", "kiloampere"],
  units: [
    defineUnit("microampere", "Microamperes", "µA", 1e-6),
    defineUnit("milliampere", "Milliamperes", "mA", 1e-3),
    defineUnit("ampere", "Amperes", "A", 1),
    defineUnit("kiloampere", "Kiloamperes", "kA", 1e3),
  ],
};

export const VOLTAGE = {
  id: "voltage",
  name: "Voltage",
  icon: "power-outline",
  keywords: "electric potential",
  commonUnitIds: ["volt", "millivolt", "microvolt", "kilovolt"],
  units: [
    defineUnit("microvolt", "Microvolts", "µV", 1e-6),
    defineUnit("millivolt", "Millivolts", "mV", 1e-3),
    defineUnit("volt", "Volts", "V", 1),
    defineUnit("kilovolt", "Kilovolts", "kV", 1e3),
  ],
};

export const RESISTANCE = {
  id: "resistance",
  name: "Resistance",
  icon: "analytics-outline",
  keywords: "electric",
  commonUnitIds: ["kilohm", "ohm", "megohm", "milliohm"],
  units: [
    defineUnit("milliohm", "Milliohms", "mΩ", 1e-3),
    defineUnit("ohm", "Ohms", "Ω", 1),
    defineUnit("kilohm", "Kilohms", "kΩ", 1e3),
    defineUnit("megohm", "Megohms", "MΩ", 1e6),
  ],
};

export const ELECTRIC_CHARGE = {
  id: "electricCharge",
  name: "Charge",
  icon: "battery-half-outline",
  keywords: "electric battery",
  commonUnitIds: ["ampere-hour", "milliampere-hour", "coulomb"],
  units: [
    defineUnit("coulomb", "Coulombs", "C", 1),
    defineUnit("milliampere-hour", "Milliampere-hours", "mAh", 1e-3 * HOUR),
    defineUnit("ampere-hour", "Ampere-hours", "Ah", HOUR),
  ],
};

export const MAGNETIC_FLUX_DENSITY = {
  id: "magneticFluxDensity",
  name: "Magnetism",
  icon: "magnet-outline",
  keywords: "magnetic field flux",
  commonUnitIds: ["microtesla", "milligauss", "gauss", "nanotesla", "millitesla"],
  units: [
    defineUnit("nanotesla", "Nanoteslas", "nT", 1e-9),
    defineUnit("microtesla", "Microteslas", "µT", 1e-6),
    defineUnit("millitesla", "Milliteslas", "mT", 1e-3),
    defineUnit("tesla", "Teslas", "T", 1),
    defineUnit("milligauss", "Milligauss", "mG", 1e-7),
    defineUnit("gauss", "Gauss", "G", 1e-4),
  ],
};
