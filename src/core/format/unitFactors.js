export const METERS_PER_INCH = 0.0254;
export const METERS_PER_FOOT = 0.3048;
export const INCHES_PER_FOOT = 12;
export const LITERS_PER_US_GALLON = 3.785411784;
export const LITERS_PER_CUBIC_METER = 1000;
