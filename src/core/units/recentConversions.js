import * as z from "zod";
import { idSchema, timestampSchema } from "../records/fieldSchemas.js";
import { canConvertUnits } from "./unitCategories.js";

const MAX_RECENT_COUNT = 12;

/** `category`, `fromUnit` and `toUnit` are ids. `input` and `output` are unrounded. */
const conversionSchema = z
  .object({
    id: idSchema,
    category: z.string(),
    fromUnit: z.string(),
    toUnit: z.string(),
    input: z.number(),
    output: z.number(),
    createdAt: timestampSchema,
  })
  .refine(
    ({ fromUnit, toUnit }) => canConvertUnits(fromUnit, toUnit),
    "fromUnit and toUnit must be units of one category",
  );

/** The stored document of Conversions, newest first. */
export const RECENT_CONVERSIONS_DOCUMENT = { key: "conversions", schema: z.array(conversionSchema), defaultValue: [] };

/** Returns `conversions` with `conversion` first, in place of an earlier one of the same input and units. */
export function addRecentConversion(conversions, conversion) {
  const otherConversions = conversions.filter(
    ({ fromUnit, toUnit, input }) =>
      fromUnit !== conversion.fromUnit || toUnit !== conversion.toUnit || input !== conversion.input,
  );
  return [conversion, ...otherConversions].slice(0, MAX_RECENT_COUNT);
}
