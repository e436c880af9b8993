import { defineReciprocalUnit, defineUnit } from "../defineUnit.js";
import { FOOT, HOUR, KILOGRAM_FORCE, MINUTE, POUND, POUND_FORCE } from "../unitSizes.js";

const CALORIE = 4.184;
const INTERNATIONAL_CALORIE = 4.1868;
const FAHRENHEIT_DEGREE = 5 / 9;
// The International Table Btu is defined so that 1 Btu/(lb·°F) equals 1 cal/(g·K).
const BTU = INTERNATIONAL_CALORIE * 1e3 * POUND * FAHRENHEIT_DEGREE;
const US_R_VALUE = (FOOT ** 2 * FAHRENHEIT_DEGREE * HOUR) / BTU;

function defineTemperatureUnit(id, name, symbol, size, absoluteZero) {
  return { id, name, symbol, scale: "affine", size, absoluteZero };
}

export const TEMPERATURE = {
  id: "temperature",
  name: "Temperature",
  icon: "thermometer-outline",
  keywords: "degrees",
  commonUnitIds: ["celsius", "fahrenheit", "kelvin", "rankine", "reaumur"],
  units: [
    defineTemperatureUnit("celsius", "Celsius", "°C", 1, -273.15),
    defineTemperatureUnit("fahrenheit", "Fahrenheit", "°F", FAHRENHEIT_DEGREE, -459.67),
    defineTemperatureUnit("kelvin", "Kelvin", "K", 1, 0),
    defineTemperatureUnit("rankine", "Rankine", "°R", FAHRENHEIT_DEGREE, 0),
    defineTemperatureUnit("reaumur", "Réaumur", "°Ré", 5 / 4, -218.52),
  ],
};

export const ENERGY = {
  id: "energy",
  name: "Energy",
  icon: "flame-outline",
  keywords: "work heat",
  commonUnitIds: [
    "kilocalorie",
    "kilojoule",
    "watt-hour",
    "british-thermal-unit",
    "joule",
    "kilowatt-hour",
    "megajoule",
  ],
  units: [
    defineUnit("millijoule", "Millijoules", "mJ", 1e-3),
    defineUnit("joule", "Joules", "J", 1),
    defineUnit("kilojoule", "Kilojoules", "kJ", 1e3),
    defineUnit("megajoule", "Megajoules", "MJ", 1e6),
    defineUnit("gigajoule", "Gigajoules", "GJ", 1e9),
    defineUnit("milliwatt-hour", "Milliwatt-hours", "mWh", 1e-3 * HOUR),
    defineUnit("watt-hour", "Watt-hours", "Wh", HOUR),
    defineUnit("kilowatt-hour", "Kilowatt-hours", "kWh", 1e3 * HOUR),
    defineUnit("megawatt-hour", "Megawatt-hours", "MWh", 1e6 * HOUR),
    defineUnit("gigawatt-hour", "Gigawatt-hours", "GWh", 1e9 * HOUR),
    defineUnit("kilocalorie", "Kilocalories (food calories)", "kcal", 1e3 * CALORIE),
    defineUnit("thermochemical-calorie", "Thermochemical calories", "cal", CALORIE),
    defineUnit("international-table-calorie", "International Table calories", "cal IT", INTERNATIONAL_CALORIE),
    defineUnit("british-thermal-unit", "British thermal units", "Btu", BTU),
    defineUnit("us-therm", "US therms", "thm", 105480400),
    defineUnit("foot-pound", "Foot-pounds", "ft·lbf", FOOT * POUND_FORCE),
    defineUnit("erg", "Ergs", "erg", 1e-7),
    defineUnit("electronvolt", "Electronvolts", "eV", 1.602176634e-19),
    defineUnit("ton-of-tnt", "Tons of TNT", "tTNT", 1e9 * CALORIE),
  ],
};

export const POWER = {
  id: "power",
  name: "Power",
  icon: "flash-outline",
  commonUnitIds: ["mechanical-horsepower", "kilowatt", "watt", "metric-horsepower", "btu-per-hour"],
  units: [
    defineUnit("milliwatt", "Milliwatts", "mW", 1e-3),
    defineUnit("watt", "Watts", "W", 1),
    defineUnit("kilowatt", "Kilowatts", "kW", 1e3),
    defineUnit("megawatt", "Megawatts", "MW", 1e6),
    defineUnit("gigawatt", "Gigawatts", "GW", 1e9),
    defineUnit("mechanical-horsepower", "Mechanical horsepower", "hp", 550 * FOOT * POUND_FORCE),
    defineUnit("metric-horsepower", "Metric horsepower", "PS", 75 * KILOGRAM_FORCE),
    defineUnit("electric-horsepower", "Electric horsepower", "hp(E)", 746),
    defineUnit("btu-per-hour", "Btu per hour", "Btu/h", BTU / HOUR),
    defineUnit("btu-per-minute", "Btu per minute", "Btu/min", BTU / MINUTE),
    defineUnit("ton-of-refrigeration", "Tons of refrigeration", "TR", (12000 * BTU) / HOUR),
    defineUnit("kilocalorie-per-hour", "Kilocalories per hour", "kcal/h", (1e3 * CALORIE) / HOUR),
    defineUnit("foot-pound-per-second", "Foot-pounds per second", "ft·lbf/s", FOOT * POUND_FORCE),
  ],
};

export const INSULATION = {
  id: "insulation",
  name: "Insulation",
  icon: "home-outline",
  keywords: "thermal resistance transmittance rsi",
  commonUnitIds: ["us-r-value", "metric-r-value", "metric-u-value", "us-u-factor", "tog"],
  units: [
    defineUnit("us-r-value", "US R-value", "ft²·°F·h/Btu", US_R_VALUE),
    defineUnit("metric-r-value", "Metric R-value", "m²·K/W", 1),
    defineReciprocalUnit("us-u-factor", "US U-factor", "Btu/(h·ft²·°F)", US_R_VALUE),
    defineReciprocalUnit("metric-u-value", "Metric U-value", "W/(m²·K)", 1),
    defineUnit("tog", "Togs", "tog", 0.1),
    defineUnit("clo", "Clo", "clo", 0.155),
  ],
};
