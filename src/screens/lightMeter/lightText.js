import { MISSING_VALUE_TEXT } from "../../core/format/formatNumber";
import { formatValueParts } from "../../core/format/formatValue";

const CAMERA_AIM_HINT = "Aim the rear camera at a gray card or mid-tone surface, not at the light.";

/** Keyed by the `source` of an ExposureReading, or "sensor". */
export const SOURCE_TEXTS = {
  live: { name: "Camera exposure", aimHint: CAMERA_AIM_HINT },
  photo: { name: "Camera photo data", aimHint: CAMERA_AIM_HINT },
  sensor: { name: "Ambient light sensor", aimHint: "Hold the phone at the subject, with the screen facing the light." },
};

/** Returns the {number, unit} texts of `value` in "lx", "fc" or "EV", with a dash for null. */
export function formatLightParts(value, unit) {
  // These units do not depend on the format options.
  return value === null ? { number: MISSING_VALUE_TEXT, unit: "" } : formatValueParts({ value, unit }, {});
}
