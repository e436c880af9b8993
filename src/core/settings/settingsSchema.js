import * as z from "zod";
import { idSchema, unitSystemSchema } from "../records/fieldSchemas.js";
import { TOOL_IDS } from "../records/toolIds.js";
import { audioSettingsShape } from "./audioSettings.js";
import { lightSettingsShape } from "./lightSettings.js";
import { materialSettingsShape } from "./materialSettings.js";
import { sensorSettingsShape } from "./sensorSettings.js";

/** Every field but `unitSystem` has a default, so settings stored without a field still load. */
export const settingsSchema = z.object({
  unitSystem: unitSystemSchema,
  decimals: z.int().min(0).max(3).default(2),
  inchDenominator: z.literal([8, 16, null]).default(16),
  haptics: z.boolean().default(true),
  keepAwake: z.boolean().default(true),
  // In display order.
  favoriteToolIds: z.array(z.enum(TOOL_IDS)).default([]),
  lastProjectId: idSchema.nullable().default(null),
  hasAcceptedMotionGate: z.boolean().default(false),
  ...audioSettingsShape,
  ...lightSettingsShape,
  ...materialSettingsShape,
  ...sensorSettingsShape,
});

/** These describe one phone's hardware and would be wrong on another, so a restore leaves them unchanged. */
export const DEVICE_SETTING_NAMES = [
  "levelBiasDeg",
  "levelZeroOffsetDeg",
  "lightCalibrationStops",
  "metalBaselineUT",
  "soundAdjustmentDb",
];

/** Returns the settings of a fresh install, for the locale's `measurementSystem`. */
export function createDefaultSettings(measurementSystem) {
  return settingsSchema.parse({ unitSystem: measurementSystem === "us" ? "imperial" : "metric" });
}
