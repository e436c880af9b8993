import * as z from "zod";

export const MAX_OPENING_COUNT = 99;

const openingsSchema = z.object({
  count: z.int().min(0).max(MAX_OPENING_COUNT),
  widthM: z.number().positive(),
  heightM: z.number().positive(),
});

/** What the user entered on the Materials screen. A scanned room uses only `isExcluded`. */
export const roomSetupSchema = z
  .object({
    // The record is left out of totals.
    isExcluded: z.boolean(),
    // Overrides the surface that the slope of the outline implies.
    surface: z.enum(["floor", "wall"]),
    ceilingHeightM: z.number().positive(),
    doors: openingsSchema,
    windows: openingsSchema,
  })
  .partial();
