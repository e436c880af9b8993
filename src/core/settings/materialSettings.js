import * as z from "zod";

export const MAX_WASTE_PERCENT = 100;
export const MAX_COAT_COUNT = 10;

export const materialSettingsShape = {
  flooringWastePercent: z.number().min(0).max(MAX_WASTE_PERCENT).default(10),
  paintCoatCount: z.int().min(1).max(MAX_COAT_COUNT).default(2),
  // For these two, null selects the round default of the unit system; see materials/materialDefaults.js.
  flooringCartonAreaM2: z.number().positive().nullable().default(null),
  paintCoverageM2PerL: z.number().positive().nullable().default(null),
};
