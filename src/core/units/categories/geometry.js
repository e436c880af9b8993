import { defineReciprocalUnit, defineUnit } from "../defineUnit.js";
import { FOOT, INCH, JULIAN_YEAR, MILE, NAUTICAL_MILE, SPEED_OF_LIGHT, YARD } from "../unitSizes.js";

const US_SURVEY_FOOT = 1200 / 3937;
const ROD = 16.5 * FOOT;
const CHAIN = 66 * FOOT;
const SHAKU = 10 / 33;
const ASTRONOMICAL_UNIT = 149597870700;
const DEGREE = Math.PI / 180;
const ARCSECOND = DEGREE / 3600;

export const LENGTH = {
  id: "length",
  name: "Length",
  icon: "distance",
  keywords: "distance height",
  commonUnitIds: ["foot", "meter", "inch", "centimeter", "yard", "millimeter", "kilometer", "mile"],
  units: [
    defineUnit("picometer", "Picometers", "pm", 1e-12),
    defineUnit("nanometer", "Nanometers", "nm", 1e-9),
    defineUnit("micrometer", "Micrometers", "µm", 1e-6),
    defineUnit("millimeter", "Millimeters", "mm", 1e-3),
    defineUnit("centimeter", "Centimeters", "cm", 1e-2),
    defineUnit("decimeter", "Decimeters", "dm", 0.1),
    defineUnit("meter", "Meters", "m", 1),
    defineUnit("kilometer", "Kilometers", "km", 1e3),
    defineUnit("thou", "Thou", "mil", INCH / 1000),
    defineUnit("inch", "Inches", "in", INCH),
    defineUnit("foot", "Feet", "ft", FOOT),
    defineUnit("yard", "Yards", "yd", YARD),
    defineUnit("mile", "Miles", "mi", MILE),
    defineUnit("nautical-mile", "Nautical miles", "nmi", NAUTICAL_MILE),
    defineUnit("us-survey-foot", "US survey feet", "ftUS", US_SURVEY_FOOT),
    defineUnit("us-survey-mile", "US survey miles", "miUS", 5280 * US_SURVEY_FOOT),
    defineUnit("hand", "Hands", "hh", 4 * INCH),
    defineUnit("fathom", "Fathoms", "ftm", 6 * FOOT),
    defineUnit("link", "Links", "li", CHAIN / 100),
    defineUnit("rod", "Rods", "rd", ROD),
    defineUnit("chain", "Chains", "ch", CHAIN),
    defineUnit("furlong", "Furlongs", "fur", 10 * CHAIN),
    defineUnit("league", "Leagues", "lea", 3 * MILE),
    defineUnit("shaku", "Shaku", "shaku", SHAKU),
    defineUnit("rack-unit", "Rack units", "U", 1.75 * INCH),
    defineUnit("postscript-point", "PostScript points", "pt", INCH / 72),
    defineUnit("postscript-pica", "PostScript picas", "pica", INCH / 6),
    defineUnit("angstrom", "Angstroms", "Å", 1e-10),
    defineUnit("astronomical-unit", "Astronomical units", "au", ASTRONOMICAL_UNIT),
    defineUnit("light-year", "Light-years", "ly", SPEED_OF_LIGHT * JULIAN_YEAR),
    defineUnit("parsec", "Parsecs", "pc", ASTRONOMICAL_UNIT / ARCSECOND),
  ],
};

export const AREA = {
  id: "area",
  name: "Area",
  icon: "area",
  keywords: "surface land",
  commonUnitIds: [
    "square-foot",
    "square-meter",
    "square-yard",
    "square-inch",
    "square-centimeter",
    "acre",
    "hectare",
    "square-kilometer",
    "square-mile",
  ],
  units: [
    defineUnit("square-micrometer", "Square micrometers", "µm²", 1e-12),
    defineUnit("square-millimeter", "Square millimeters", "mm²", 1e-6),
    defineUnit("square-centimeter", "Square centimeters", "cm²", 1e-4),
    defineUnit("square-decimeter", "Square decimeters", "dm²", 1e-2),
    defineUnit("square-meter", "Square meters", "m²", 1),
    defineUnit("are", "Ares", "a", 100),
    defineUnit("decare", "Decares", "daa", 1e3),
    defineUnit("hectare", "Hectares", "ha", 1e4),
    defineUnit("square-kilometer", "Square kilometers", "km²", 1e6),
    defineUnit("square-inch", "Square inches", "in²", INCH ** 2),
    defineUnit("square-foot", "Square feet", "ft²", FOOT ** 2),
    defineUnit("square-yard", "Square yards", "yd²", YARD ** 2),
    defineUnit("roofing-square", "Roofing squares", "sq", 100 * FOOT ** 2),
    defineUnit("square-rod", "Square rods", "rd²", ROD ** 2),
    defineUnit("square-chain", "Square chains", "ch²", CHAIN ** 2),
    defineUnit("rood", "Roods", "ro", 40 * ROD ** 2),
    defineUnit("acre", "Acres", "ac", 43560 * FOOT ** 2),
    defineUnit("us-survey-acre", "US survey acres", "acUS", 43560 * US_SURVEY_FOOT ** 2),
    defineUnit("square-mile", "Square miles", "mi²", MILE ** 2),
    defineUnit("circular-mil", "Circular mils", "cmil", (Math.PI / 4) * (INCH / 1000) ** 2),
    defineUnit("tsubo", "Tsubo", "tsubo", (6 * SHAKU) ** 2),
  ],
};

export const ANGLE = {
  id: "angle",
  name: "Angle",
  icon: "angle",
  commonUnitIds: ["degree", "radian", "gradian", "turn", "arcminute"],
  units: [
    defineUnit("degree", "Degrees", "°", DEGREE),
    defineUnit("arcminute", "Arcminutes", "′", DEGREE / 60),
    defineUnit("arcsecond", "Arcseconds", "″", ARCSECOND),
    defineUnit("radian", "Radians", "rad", 1),
    defineUnit("milliradian", "Milliradians", "mrad", 1e-3),
    defineUnit("gradian", "Gradians", "gon", Math.PI / 200),
    defineUnit("turn", "Turns", "tr", 2 * Math.PI),
    defineUnit("nato-mil", "NATO mils", "mil", (2 * Math.PI) / 6400),
  ],
};

export const SLOPE = {
  id: "slope",
  name: "Slope",
  icon: "trending-up-outline",
  keywords: "roof pitch gradient ramp fall",
  commonUnitIds: ["inch-per-foot", "degree-of-slope", "percent-grade", "millimeter-per-meter", "run-per-unit-of-rise"],
  units: [
    { id: "degree-of-slope", name: "Degrees of slope", symbol: "°", scale: "tangent", size: DEGREE },
    defineUnit("percent-grade", "Percent grade", "%", 1e-2),
    defineUnit("millimeter-per-meter", "Millimeters per meter", "mm/m", 1e-3),
    defineUnit("inch-per-foot", "Inches per foot", "in/ft", INCH / FOOT),
    defineUnit("foot-per-mile", "Feet per mile", "ft/mi", FOOT / MILE),
    defineReciprocalUnit("run-per-unit-of-rise", "Run per unit of rise", ": 1", 1),
  ],
};
