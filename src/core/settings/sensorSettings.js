import * as z from "zod";
import { ORIENTATIONS } from "../sensors/levelPose.js";
import { MAX_ELEVATION_M, MIN_ELEVATION_M } from "../sensors/parseElevation.js";

/** A Tilt for each Orientation that has one. */
const tiltsSchema = z.partialRecord(z.enum(ORIENTATIONS), z.object({ x: z.number(), y: z.number() }));

export const sensorSettingsShape = {
  levelZeroOffsetDeg: tiltsSchema.default({}),
  // The phone's own error, from the two-position calibration.
  levelBiasDeg: tiltsSchema.default({}),
  metalBaselineUT: z.number().nonnegative().nullable().default(null),
  metalVibration: z.boolean().default(true),
  // null until the user sets it.
  elevationM: z.number().min(MIN_ELEVATION_M).max(MAX_ELEVATION_M).nullable().default(null),
};
