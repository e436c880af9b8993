import * as z from "zod";
import { point3Schema } from "./fieldSchemas.js";

const edgeShape = { start: point3Schema, end: point3Schema };
// `start` and `end` are the ends of the surface's bottom edge.
const surfaceShape = { ...edgeShape, heightM: z.number() };
const outlinesSchema = z.array(z.array(point3Schema).min(3)).default([]);

export const roomPlanSchema = z.object({
  walls: z.array(z.object({ id: z.string(), ...surfaceShape })),
  openings: z.array(
    z.object({ kind: z.enum(["door", "window", "opening"]), wallId: z.string().nullable(), ...surfaceShape }),
  ),
  // The polygons that `floorAreaM2` and `perimeterM` measure. Without one, both are 0.
  outlines: outlinesSchema,
  // One polygon for each space that walls enclose.
  roomOutlines: outlinesSchema,
  // The parts of an estimated outline that have no wall.
  missingEdges: z.array(z.object(edgeShape)).default([]),
  isClosed: z.boolean(),
  perimeterM: z.number(),
  floorAreaM2: z.number(),
  ceilingHeightM: z.number(),
  // The area of the wall faces inside the room, less openings.
  netWallAreaM2: z.number(),
  // The length of the wall faces inside the room, less doors and other openings that reach the floor.
  baseboardLengthM: z.number(),
});
