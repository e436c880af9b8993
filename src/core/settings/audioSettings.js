import * as z from "zod";
import { WEIGHTINGS } from "../audio/weightingFilter.js";

export const MAX_SOUND_ADJUSTMENT_DB = 20;

export const audioSettingsShape = {
  soundWeighting: z.enum(WEIGHTINGS).default("A"),
  // Added to the AudioSource's nominalOffsetDb.
  soundAdjustmentDb: z.number().min(-MAX_SOUND_ADJUSTMENT_DB).max(MAX_SOUND_ADJUSTMENT_DB).default(0),
};
