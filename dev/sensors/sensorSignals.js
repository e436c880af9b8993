import { scaleVector } from "../../src/core/geometry/vector.js";
import { clampValue, convertToRadians } from "../../src/core/math/numbers.js";

export const GROUND_PRESSURE_HPA = 1014.6;

const MOUNTAIN_PRESSURE_HPA = 834.3;
const FLOOR_PRESSURE_DROP_HPA = 0.41;
const EARTH_FIELD_UT = 48;
const FIELD_DIRECTION = { x: 0.36, y: 0.48, z: -0.8 };
const METAL_PERIOD_S = 8;
const ROLLS_DEG = { upright: 0, left: 90, upsideDown: 180, right: -90 };

function addNoise({ x, y, z }, deviation, { nextNormal }) {
  return { x: x + deviation * nextNormal(), y: y + deviation * nextNormal(), z: z + deviation * nextNormal() };
}

/** The phone is set down askew and settles at `tilt` degrees. It lies flat, or stands as `orientation` says. */
function simulateGravity(elapsedS, random, { orientation, tilt = 0.3 }) {
  const tiltRad = convertToRadians(Number(tilt) + 9 * Math.exp(-1.6 * elapsedS));
  if (orientation in ROLLS_DEG) {
    const rollRad = convertToRadians(ROLLS_DEG[orientation]) + tiltRad;
    return addNoise({ x: -Math.sin(rollRad), y: -Math.cos(rollRad), z: -0.02 }, 0.001, random);
  }
  const headingRad = 0.7 + 3 * Math.exp(-elapsedS);
  const sine = Math.sin(tiltRad);
  const gravity = { x: -sine * Math.cos(headingRad), y: -sine * Math.sin(headingRad), z: -Math.cos(tiltRad) };
  return addNoise(gravity, 0.001, random);
}

/** The phone sweeps over a steel stud once per METAL_PERIOD_S. */
function simulateMagneticField(elapsedS, random) {
  const metalUT = 38 * Math.exp(-(((elapsedS % METAL_PERIOD_S) - 5) ** 2) / 2);
  return addNoise(scaleVector(FIELD_DIRECTION, EARTH_FIELD_UT + metalUT), 0.4, random);
}

/** The phone is carried up one floor in the first seconds. */
function simulatePressure(elapsedS, random, { elevation }) {
  const basePressureHpa = elevation === "high" ? MOUNTAIN_PRESSURE_HPA : GROUND_PRESSURE_HPA;
  const climbFraction = clampValue((elapsedS - 1) / 5, 0, 1);
  return basePressureHpa - FLOOR_PRESSURE_DROP_HPA * climbFraction + 0.005 * random.nextNormal();
}

function simulateIlluminance(elapsedS, random) {
  return 420 + 12 * Math.sin(elapsedS / 2) + random.nextNormal();
}

/** For each SensorKind, a function of (elapsedS, random, scenario) that returns the sample value. */
export const SENSOR_SIGNALS = {
  accelerometer: simulateGravity,
  magnetometer: simulateMagneticField,
  barometer: simulatePressure,
  light: simulateIlluminance,
};
