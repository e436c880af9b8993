import { LITERS_PER_US_GALLON, METERS_PER_FOOT, METERS_PER_INCH } from "../format/unitFactors.js";

// Each constant is the exact size of one unit in the coherent SI unit of its dimension.

export const INCH = METERS_PER_INCH;
export const FOOT = METERS_PER_FOOT;
export const YARD = 3 * FOOT;
export const MILE = 5280 * FOOT;
export const NAUTICAL_MILE = 1852;

export const MINUTE = 60;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;
export const JULIAN_YEAR = 365.25 * DAY;

export const LITER = 1e-3;
export const MILLILITER = 1e-6;
export const US_GALLON = LITERS_PER_US_GALLON * LITER;
export const IMPERIAL_GALLON = 4.54609 * LITER;
export const OIL_BARREL = 42 * US_GALLON;

export const POUND = 0.45359237;
export const OUNCE = POUND / 16;

export const SPEED_OF_LIGHT = 299792458;
export const STANDARD_GRAVITY = 9.80665;
export const KILOGRAM_FORCE = STANDARD_GRAVITY;
export const POUND_FORCE = POUND * STANDARD_GRAVITY;
