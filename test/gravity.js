import { convertToRadians } from "../src/core/math/numbers";

/** Returns the gravity vector of a phone that lies face up, with its right side raised by `xDeg` and its top by `yDeg`. */
export function createFlatGravity(xDeg, yDeg) {
  const x = -Math.sin(convertToRadians(xDeg));
  const y = -Math.sin(convertToRadians(yDeg));
  return { x, y, z: -Math.sqrt(1 - x ** 2 - y ** 2) };
}

/** Returns the gravity vector of a vertical phone that is turned counterclockwise from portrait by `rollDeg`. */
export function createEdgeGravity(rollDeg) {
  return { x: -Math.sin(convertToRadians(rollDeg)), y: -Math.cos(convertToRadians(rollDeg)), z: 0 };
}
