import { advanceTime } from "./clock";

// Long enough for each tool's filter to settle, and for the metal detector's first second.
const SETTLE_DURATION_MS = 2500;

/** Streams `value` from the fake sensor of `kind` until the reading has settled. */
export async function streamSensorValue({ sensors }, kind, value) {
  sensors.setValue(kind, value);
  await advanceTime(SETTLE_DURATION_MS);
}

export function streamMagneticField(services, fieldUT) {
  return streamSensorValue(services, "magnetometer", { x: 0, y: 0, z: fieldUT });
}
