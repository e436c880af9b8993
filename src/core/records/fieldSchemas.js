import * as z from "zod";

export const MAX_NAME_LENGTH = 60;
export const MAX_NOTE_LENGTH = 500;
const MAX_TIMESTAMP_MS = 8.64e15;

/** Ids become storage keys and file names, so they exclude separators and dots. */
export const idSchema = z.string().regex(/^[\w-]{1,64}$/);

export const timestampSchema = z.number().min(0).max(MAX_TIMESTAMP_MS);

export const unitSystemSchema = z.enum(["metric", "imperial"]);

export const point3Schema = z.object({ x: z.number(), y: z.number(), z: z.number() });

export const nameSchema = z
  .string()
  .trim()
  .min(1, "Enter a name")
  .max(MAX_NAME_LENGTH, `Use at most ${MAX_NAME_LENGTH} characters`);

export const noteSchema = z.string().trim().max(MAX_NOTE_LENGTH, `Use at most ${MAX_NOTE_LENGTH} characters`);

/** Returns {value} with the trimmed name, or {error} with the message for the user. */
export function parseName(text) {
  const result = nameSchema.safeParse(text);
  return result.success ? { value: result.data } : { error: result.error.issues[0].message };
}
