import { defineReciprocalUnit, defineUnit } from "../defineUnit.js";
import { FOOT, INCH } from "../unitSizes.js";

export const ILLUMINANCE = {
  id: "illuminance",
  name: "Illuminance",
  icon: "sunny-outline",
  keywords: "light",
  commonUnitIds: ["foot-candle", "lux", "kilolux", "phot", "millilux"],
  units: [
    defineUnit("millilux", "Millilux", "mlx", 1e-3),
    defineUnit("lux", "Lux", "lx", 1),
    defineUnit("kilolux", "Kilolux", "klx", 1e3),
    defineUnit("foot-candle", "Foot-candles", "fc", 1 / FOOT ** 2),
    defineUnit("phot", "Phots", "ph", 1e4),
  ],
};

export const LUMINANCE = {
  id: "luminance",
  name: "Luminance",
  icon: "bulb-outline",
  keywords: "light brightness",
  commonUnitIds: ["foot-lambert", "candela-per-square-meter", "candela-per-square-foot", "apostilb", "lambert"],
  units: [
    defineUnit("candela-per-square-meter", "Candelas per square meter", "cd/m²", 1),
    defineUnit("candela-per-square-foot", "Candelas per square foot", "cd/ft²", 1 / FOOT ** 2),
    defineUnit("candela-per-square-inch", "Candelas per square inch", "cd/in²", 1 / INCH ** 2),
    defineUnit("foot-lambert", "Foot-lamberts", "fL", 1 / (Math.PI * FOOT ** 2)),
    defineUnit("lambert", "Lamberts", "L", 1e4 / Math.PI),
    defineUnit("stilb", "Stilbs", "sb", 1e4),
    defineUnit("apostilb", "Apostilbs", "asb", 1 / Math.PI),
  ],
};

export const COLOR_TEMPERATURE = {
  id: "colorTemperature",
  name: "Light color",
  icon: "color-filter-outline",
  keywords: "temperature white balance",
  commonUnitIds: ["color-kelvin", "mired", "decamired"],
  units: [
    defineUnit("color-kelvin", "Color temperature", "K", 1),
    defineReciprocalUnit("mired", "Mireds", "mired", 1e6),
    defineReciprocalUnit("decamired", "Decamireds", "decamired", 1e5),
  ],
};
