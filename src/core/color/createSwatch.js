import { colord } from "colord";
import { findColorName } from "./findColorName.js";

/** Returns the {hex, rgb, hsb, name} of a Color. All four describe the same rounded value. */
export function createSwatch({ red, green, blue }) {
  const rgb = { r: Math.round(red), g: Math.round(green), b: Math.round(blue) };
  const color = colord(rgb);
  const { h, s, v } = color.toHsv();
  return { hex: color.toHex().toUpperCase(), rgb, hsb: { h: h % 360, s, b: v }, name: findColorName(rgb) };
}
