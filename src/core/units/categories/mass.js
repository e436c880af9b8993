import { defineUnit } from "../defineUnit.js";
import { FOOT, HOUR, IMPERIAL_GALLON, INCH, LITER, OUNCE, POUND, POUND_FORCE, US_GALLON, YARD } from "../unitSizes.js";

const GRAIN = POUND / 7000;
const TROY_OUNCE = 480 * GRAIN;

export const MASS = {
  id: "mass",
  name: "Weight",
  icon: "barbell-outline",
  keywords: "mass",
  commonUnitIds: ["pound", "kilogram", "ounce", "gram", "stone", "metric-ton", "us-short-ton"],
  units: [
    defineUnit("nanogram", "Nanograms", "ng", 1e-12),
    defineUnit("microgram", "Micrograms", "µg", 1e-9),
    defineUnit("milligram", "Milligrams", "mg", 1e-6),
    defineUnit("gram", "Grams", "g", 1e-3),
    defineUnit("decagram", "Decagrams", "dag", 1e-2),
    defineUnit("kilogram", "Kilograms", "kg", 1),
    defineUnit("metric-quintal", "Metric quintals", "q", 100),
    defineUnit("metric-ton", "Metric tons", "t", 1e3),
    defineUnit("grain", "Grains", "gr", GRAIN),
    defineUnit("dram", "Drams", "dr", OUNCE / 16),
    defineUnit("ounce", "Ounces", "oz", OUNCE),
    defineUnit("pound", "Pounds", "lb", POUND),
    defineUnit("stone", "Stone", "st", 14 * POUND),
    defineUnit("us-short-hundredweight", "US short hundredweight", "US cwt", 100 * POUND),
    defineUnit("imperial-long-hundredweight", "Imperial long hundredweight", "imp cwt", 112 * POUND),
    defineUnit("us-short-ton", "US short tons", "US ton", 2000 * POUND),
    defineUnit("imperial-long-ton", "Imperial long tons", "imp ton", 2240 * POUND),
    defineUnit("carat", "Carats", "ct", 200e-6),
    defineUnit("pennyweight", "Pennyweights", "dwt", 24 * GRAIN),
    defineUnit("troy-ounce", "Troy ounces", "oz t", TROY_OUNCE),
    defineUnit("troy-pound", "Troy pounds", "lb t", 12 * TROY_OUNCE),
    defineUnit("tola", "Tolas", "tola", 180 * GRAIN),
    defineUnit("slug", "Slugs", "slug", POUND_FORCE / FOOT),
  ],
};

export const DENSITY = {
  id: "density",
  name: "Density",
  icon: "cube-outline",
  commonUnitIds: [
    "pound-per-cubic-foot",
    "kilogram-per-cubic-meter",
    "gram-per-cubic-centimeter",
    "pound-per-cubic-yard",
    "pound-per-us-gallon",
  ],
  units: [
    defineUnit("milligram-per-liter", "Milligrams per liter", "mg/L", 1e-6 / LITER),
    defineUnit("gram-per-liter", "Grams per liter", "g/L", 1e-3 / LITER),
    defineUnit("kilogram-per-liter", "Kilograms per liter", "kg/L", 1 / LITER),
    defineUnit("gram-per-cubic-centimeter", "Grams per cubic centimeter", "g/cm³", 1e3),
    defineUnit("kilogram-per-cubic-meter", "Kilograms per cubic meter", "kg/m³", 1),
    defineUnit("ounce-per-cubic-inch", "Ounces per cubic inch", "oz/in³", OUNCE / INCH ** 3),
    defineUnit("pound-per-cubic-inch", "Pounds per cubic inch", "lb/in³", POUND / INCH ** 3),
    defineUnit("pound-per-cubic-foot", "Pounds per cubic foot", "lb/ft³", POUND / FOOT ** 3),
    defineUnit("pound-per-cubic-yard", "Pounds per cubic yard", "lb/yd³", POUND / YARD ** 3),
    defineUnit("pound-per-us-gallon", "Pounds per US gallon", "lb/US gal", POUND / US_GALLON),
    defineUnit("pound-per-imperial-gallon", "Pounds per imperial gallon", "lb/imp gal", POUND / IMPERIAL_GALLON),
  ],
};

export const AREA_DENSITY = {
  id: "areaDensity",
  name: "Sheet weight",
  icon: "layers-outline",
  keywords: "fabric paper area density",
  commonUnitIds: [
    "ounce-per-square-yard",
    "gram-per-square-meter",
    "kilogram-per-square-meter",
    "ounce-per-square-foot",
    "pound-per-square-foot",
  ],
  units: [
    defineUnit("gram-per-square-meter", "Grams per square meter", "gsm", 1e-3),
    defineUnit("kilogram-per-square-meter", "Kilograms per square meter", "kg/m²", 1),
    defineUnit("ounce-per-square-yard", "Ounces per square yard", "oz/yd²", OUNCE / YARD ** 2),
    defineUnit("ounce-per-square-foot", "Ounces per square foot", "oz/ft²", OUNCE / FOOT ** 2),
    defineUnit("pound-per-square-foot", "Pounds per square foot", "lb/ft²", POUND / FOOT ** 2),
  ],
};

export const MASS_FLOW = {
  id: "massFlow",
  name: "Mass flow",
  icon: "funnel-outline",
  commonUnitIds: [
    "pound-per-hour",
    "kilogram-per-hour",
    "gram-per-second",
    "kilogram-per-second",
    "metric-ton-per-hour",
  ],
  units: [
    defineUnit("gram-per-second", "Grams per second", "g/s", 1e-3),
    defineUnit("kilogram-per-second", "Kilograms per second", "kg/s", 1),
    defineUnit("kilogram-per-hour", "Kilograms per hour", "kg/h", 1 / HOUR),
    defineUnit("metric-ton-per-hour", "Metric tons per hour", "t/h", 1e3 / HOUR),
    defineUnit("pound-per-second", "Pounds per second", "lb/s", POUND),
    defineUnit("pound-per-hour", "Pounds per hour", "lb/h", POUND / HOUR),
  ],
};
