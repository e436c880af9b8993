import * as z from "zod";
import { EXPOSURE_PARAMETERS, EXPOSURE_SCALES, FILTER_STOPS } from "../light/exposureScales.js";

export const MAX_LIGHT_CALIBRATION_STOPS = 3;

const calibrationSchema = z.number().min(-MAX_LIGHT_CALIBRATION_STOPS).max(MAX_LIGHT_CALIBRATION_STOPS).default(0);

export const lightSettingsShape = {
  // The camera and the ambient light sensor have unrelated errors.
  lightCalibrationStops: z.object({ camera: calibrationSchema, sensor: calibrationSchema }).prefault({}),
  lightExposureSetup: z
    .object({
      solvedParameter: z.enum(EXPOSURE_PARAMETERS).default("shutterS"),
      shutterS: z.literal(EXPOSURE_SCALES.shutterS.values).default(1 / 125),
      aperture: z.literal(EXPOSURE_SCALES.aperture.values).default(4),
      iso: z.literal(EXPOSURE_SCALES.iso.values).default(400),
      filterStops: z.literal(FILTER_STOPS).default(0),
    })
    .prefault({}),
};
