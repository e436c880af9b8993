import * as z from "zod";
import { computeSignedArea } from "../geometry/polygon.js";

/**
 * @typedef {{id: string, start: Point3, end: Point3, heightM: number}} Wall `start` and `end` are the ends of its
 *   bottom edge. Under a sloping ceiling, `heightM` is the mean height.
 * @typedef {{kind: "door" | "window" | "opening", wallId: string | null, start: Point3, end: Point3,
 *   heightM: number}} Opening
 * @typedef {{walls: Wall[], openings: Opening[], floorOutline: Point3[]}} RoomScan `floorOutline` is RoomPlan's own
 *   floor polygon, or empty. It also exists for an open room, and can be a mere bounding rectangle.
 */

// Both limits are far above a real scan: an apartment has about 20 walls.
const MAX_COORDINATE_M = 1000;
const MAX_ITEM_COUNT = 500;
const MIN_SURFACE_WIDTH_M = 0.001;

const coordinateSchema = z.number().min(-MAX_COORDINATE_M).max(MAX_COORDINATE_M);

const surfacesSchema = z
  .array(
    z.object({
      identifier: z.string(),
      parentIdentifier: z.string().nullish(),
      dimensions: z.array(coordinateSchema.min(0)).length(3),
      // Column-major. It maps the surface's own space, whose origin is its center, to world space.
      transform: z.array(coordinateSchema).length(16),
      polygonCorners: z.array(z.array(coordinateSchema).length(3)).max(MAX_ITEM_COUNT).nullish(),
    }),
  )
  .max(MAX_ITEM_COUNT);

const exportSchema = z.object({
  walls: surfacesSchema,
  doors: surfacesSchema.default([]),
  windows: surfacesSchema.default([]),
  openings: surfacesSchema.default([]),
  floors: surfacesSchema.default([]),
});

export class RoomPlanExportError extends Error {
  name = "RoomPlanExportError";
}

/**
 * Reads a RoomPlan CapturedRoom or CapturedStructure. `json` is its JSON text or the parsed object.
 * A curved wall is read as straight.
 * @returns {RoomScan}
 * @throws {RoomPlanExportError}
 */
export function parseRoomPlanExport(json) {
  const result = exportSchema.safeParse(typeof json === "string" ? parseJson(json) : json);
  if (!result.success) {
    const [{ path, message }] = result.error.issues;
    throw new RoomPlanExportError(`${["json", ...path].join(".")} is invalid: ${message}`);
  }

  const { walls, doors, windows, openings, floors } = result.data;
  return {
    walls: walls.filter(hasWidth).map((wall) => ({ id: wall.identifier, ...measureSurface(wall) })),
    openings: [
      ...readOpenings(doors, "door"),
      ...readOpenings(windows, "window"),
      ...readOpenings(openings, "opening"),
    ],
    floorOutline: readFloorOutline(floors),
  };
}

function parseJson(text) {
  try {
    return JSON.parse(text);
  } catch (error) {
    throw new RoomPlanExportError(`json is not valid JSON: ${error.message}`);
  }
}

function hasWidth({ dimensions: [widthM] }) {
  return widthM >= MIN_SURFACE_WIDTH_M;
}

function readOpenings(surfaces, kind) {
  return surfaces
    .filter(hasWidth)
    .map((surface) => ({ kind, wallId: surface.parentIdentifier ?? null, ...measureSurface(surface) }));
}

function measureSurface(surface) {
  const [widthM, maxHeightM] = surface.dimensions;
  const polygonAreaM2 = computeCornerArea(surface);
  return {
    start: transformPoint([-widthM / 2, -maxHeightM / 2, 0], surface.transform),
    end: transformPoint([widthM / 2, -maxHeightM / 2, 0], surface.transform),
    heightM: polygonAreaM2 > 0 ? polygonAreaM2 / widthM : maxHeightM,
  };
}

/** Returns the world corners of the largest floor. */
function readFloorOutline(floors) {
  const [floor] = floors
    .filter((surface) => computeCornerArea(surface) > 0)
    .sort((a, b) => computeCornerArea(b) - computeCornerArea(a));
  return floor ? floor.polygonCorners.map((corner) => transformPoint(corner, floor.transform)) : [];
}

/** Returns 0 for a surface without `polygonCorners`, which RoomPlan leaves empty for a rectangle. */
function computeCornerArea({ polygonCorners }) {
  return Math.abs(computeSignedArea((polygonCorners ?? []).map(([x, y]) => ({ x, y }))));
}

function transformPoint([localX, localY, localZ], matrix) {
  const computeRow = (row) =>
    matrix[row] * localX + matrix[4 + row] * localY + matrix[8 + row] * localZ + matrix[12 + row];
  return { x: computeRow(0), y: computeRow(1), z: computeRow(2) };
}
