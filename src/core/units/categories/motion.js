import { defineReciprocalUnit, defineSubcategory, defineUnit } from "../defineUnit.js";
import {
  DAY,
  FOOT,
  HOUR,
  INCH,
  JULIAN_YEAR,
  MILE,
  MINUTE,
  NAUTICAL_MILE,
  SPEED_OF_LIGHT,
  STANDARD_GRAVITY,
  YARD,
} from "../unitSizes.js";

const GREGORIAN_YEAR = 365.2425 * DAY;

const PACE_UNITS = [
  defineReciprocalUnit("minute-per-kilometer", "Minutes per kilometer", "min/km", 1e3 / MINUTE),
  defineReciprocalUnit("minute-per-mile", "Minutes per mile", "min/mi", MILE / MINUTE),
  defineReciprocalUnit("minute-per-500-meters", "Minutes per 500 meters", "min/500 m", 500 / MINUTE),
  defineReciprocalUnit("minute-per-100-meters", "Minutes per 100 meters", "min/100 m", 100 / MINUTE),
  defineReciprocalUnit("minute-per-100-yards", "Minutes per 100 yards", "min/100 yd", (100 * YARD) / MINUTE),
  defineReciprocalUnit("second-per-meter", "Seconds per meter", "s/m", 1),
];

export const SPEED = {
  id: "speed",
  name: "Speed",
  icon: "speedometer-outline",
  keywords: "velocity",
  commonUnitIds: ["mile-per-hour", "kilometer-per-hour", "meter-per-second", "knot", "foot-per-second"],
  units: [
    defineUnit("millimeter-per-second", "Millimeters per second", "mm/s", 1e-3),
    defineUnit("centimeter-per-second", "Centimeters per second", "cm/s", 1e-2),
    defineUnit("meter-per-second", "Meters per second", "m/s", 1),
    defineUnit("meter-per-minute", "Meters per minute", "m/min", 1 / MINUTE),
    defineUnit("kilometer-per-hour", "Kilometers per hour", "km/h", 1e3 / HOUR),
    defineUnit("kilometer-per-second", "Kilometers per second", "km/s", 1e3),
    defineUnit("inch-per-second", "Inches per second", "in/s", INCH),
    defineUnit("foot-per-second", "Feet per second", "ft/s", FOOT),
    defineUnit("foot-per-minute", "Feet per minute", "ft/min", FOOT / MINUTE),
    defineUnit("mile-per-hour", "Miles per hour", "mph", MILE / HOUR),
    defineUnit("knot", "Knots", "kn", NAUTICAL_MILE / HOUR),
    defineUnit("speed-of-light", "Speed of light", "c", SPEED_OF_LIGHT),
    ...PACE_UNITS,
  ],
};

export const PACE = defineSubcategory(SPEED, {
  id: "pace",
  name: "Pace",
  icon: "walk-outline",
  keywords: "running swimming rowing",
  commonUnitIds: ["minute-per-kilometer", "minute-per-mile", "kilometer-per-hour", "mile-per-hour", "meter-per-second"],
  unitIds: PACE_UNITS.map(({ id }) => id),
});

export const ACCELERATION = {
  id: "acceleration",
  name: "Acceleration",
  icon: "rocket-outline",
  commonUnitIds: [
    "standard-gravity",
    "meter-per-second-squared",
    "foot-per-second-squared",
    "kilometer-per-hour-per-second",
    "mile-per-hour-per-second",
  ],
  units: [
    defineUnit("meter-per-second-squared", "Meters per second squared", "m/s²", 1),
    defineUnit("foot-per-second-squared", "Feet per second squared", "ft/s²", FOOT),
    defineUnit("inch-per-second-squared", "Inches per second squared", "in/s²", INCH),
    defineUnit("standard-gravity", "Standard gravity", "g₀", STANDARD_GRAVITY),
    defineUnit("kilometer-per-hour-per-second", "Kilometers per hour per second", "km/h/s", 1e3 / HOUR),
    defineUnit("mile-per-hour-per-second", "Miles per hour per second", "mph/s", MILE / HOUR),
    defineUnit("galileo", "Galileos", "Gal", 1e-2),
  ],
};

export const TIME = {
  id: "time",
  name: "Time",
  icon: "time-outline",
  keywords: "duration",
  commonUnitIds: ["hour", "minute", "second", "day", "week", "average-year"],
  units: [
    defineUnit("nanosecond", "Nanoseconds", "ns", 1e-9),
    defineUnit("microsecond", "Microseconds", "µs", 1e-6),
    defineUnit("millisecond", "Milliseconds", "ms", 1e-3),
    defineUnit("second", "Seconds", "s", 1),
    defineUnit("minute", "Minutes", "min", MINUTE),
    defineUnit("hour", "Hours", "h", HOUR),
    defineUnit("day", "Days", "d", DAY),
    defineUnit("week", "Weeks", "wk", 7 * DAY),
    defineUnit("fortnight", "Fortnights", "fn", 14 * DAY),
    defineUnit("average-month", "Average months", "mo", GREGORIAN_YEAR / 12),
    defineUnit("average-year", "Average years", "yr", GREGORIAN_YEAR),
    defineUnit("common-year", "Common years", "common yr", 365 * DAY),
    defineUnit("leap-year", "Leap years", "leap yr", 366 * DAY),
    defineUnit("julian-year", "Julian years", "a", JULIAN_YEAR),
    defineUnit("decade", "Decades", "dec", 10 * GREGORIAN_YEAR),
  ],
};

export const FREQUENCY = {
  id: "frequency",
  name: "Frequency",
  icon: "pulse-outline",
  keywords: "rotation",
  commonUnitIds: ["hertz", "revolution-per-minute", "radian-per-second", "degree-per-second", "kilohertz", "megahertz"],
  units: [
    defineUnit("millihertz", "Millihertz", "mHz", 1e-3),
    defineUnit("hertz", "Hertz", "Hz", 1),
    defineUnit("kilohertz", "Kilohertz", "kHz", 1e3),
    defineUnit("megahertz", "Megahertz", "MHz", 1e6),
    defineUnit("gigahertz", "Gigahertz", "GHz", 1e9),
    defineUnit("terahertz", "Terahertz", "THz", 1e12),
    defineUnit("revolution-per-minute", "Revolutions per minute", "rpm", 1 / MINUTE),
    defineUnit("beat-per-minute", "Beats per minute", "BPM", 1 / MINUTE),
    defineUnit("radian-per-second", "Radians per second", "rad/s", 1 / (2 * Math.PI)),
    defineUnit("degree-per-second", "Degrees per second", "°/s", 1 / 360),
  ],
};
