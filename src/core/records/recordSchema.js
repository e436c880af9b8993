import * as z from "zod";
import { idSchema, nameSchema, noteSchema, point3Schema, timestampSchema, unitSystemSchema } from "./fieldSchemas.js";
import { roomPlanSchema } from "./roomPlanSchema.js";
import { roomSetupSchema } from "./roomSetupSchema.js";
import { getSnapshotPath } from "./storageFormat.js";
import { TOOL_IDS } from "./toolIds.js";

export const MAX_SESSION_SAMPLE_COUNT = 3600;

/** `value` is unrounded, in a canonical `unit` (see format/formatValue.js). A count has an empty unit. */
const valueItemSchema = z.object({
  label: z.string(),
  value: z.number(),
  unit: z.string(),
  // The user typed this length from a tape.
  isTyped: z.boolean().optional(),
  // The value is a difference, such as a relative altitude, and is displayed with its sign.
  isSigned: z.boolean().optional(),
});

const colorChannelSchema = z.int().min(0).max(255);
const percentSchema = z.number().min(0).max(100);

const swatchSchema = z.object({
  hex: z.string().regex(/^#[0-9A-F]{6}$/),
  rgb: z.object({ r: colorChannelSchema, g: colorChannelSchema, b: colorChannelSchema }),
  hsb: z.object({ h: z.number().min(0).max(360), s: percentSchema, b: percentSchema }),
  name: z.string(),
});

const sessionSchema = z.object({
  startedAt: timestampSchema,
  endedAt: timestampSchema,
  min: z.number(),
  avg: z.number(),
  max: z.number(),
});

/** `t` is milliseconds since `session.startedAt`. Stored under its own key, apart from the record. */
export const samplesSchema = z.array(z.object({ t: z.number(), v: z.number() })).max(MAX_SESSION_SAMPLE_COUNT);

export const recordSchema = z
  .object({
    id: idSchema,
    toolId: z.enum(TOOL_IDS),
    name: nameSchema,
    note: noteSchema,
    createdAt: timestampSchema,
    updatedAt: timestampSchema,
    deletedAt: timestampSchema.nullable(),
    projectId: idSchema.nullable(),
    unitSystem: unitSystemSchema,
    // The first value is the headline.
    values: z.array(valueItemSchema),
    // Results that are words, such as a weather condition or a note name.
    details: z.array(z.object({ label: z.string(), text: z.string() })).optional(),
    snapshotPath: z.string().nullable(),
    method: z.enum(["depth", "plane", "typed"]).optional(),
    points: z.array(point3Schema).optional(),
    roomPlan: roomPlanSchema.optional(),
    roomSetup: roomSetupSchema.optional(),
    swatch: swatchSchema.optional(),
    session: sessionSchema.optional(),
  })
  .refine((record) => record.snapshotPath === null || record.snapshotPath === getSnapshotPath(record.id), {
    path: ["snapshotPath"],
    message: "snapshotPath must be null or derived from id",
  });

export const projectSchema = z.object({
  id: idSchema,
  name: nameSchema,
  createdAt: timestampSchema,
  updatedAt: timestampSchema,
});
