import Coordinate from "jsts/org/locationtech/jts/geom/Coordinate.js";
import GeometryFactory from "jsts/org/locationtech/jts/geom/GeometryFactory.js";
import Polygonizer from "jsts/org/locationtech/jts/operation/polygonize/Polygonizer.js";
import { createSegmentKey, joinWalls } from "./joinWalls.js";
import { createPlanPoint } from "./planSpace.js";
import { listOutlineSegments } from "./segment.js";

// A smaller space between walls is a column or a duct.
const MIN_ROOM_AREA_M2 = 0.4;

/**
 * Returns the polygons that unordered `walls` in plan space enclose: `roomOutlines` has one for each room, and
 * `outlines` one around each group of adjoining rooms.
 */
export function findEnclosures(walls) {
  // Buffering the walls would also close their gaps, but BufferOp in jsts 2.12 throws on nearly coincident edges.
  const faces = findFaces(joinWalls(walls));
  return { outlines: listOutlines(findFaces(listOuterSegments(faces))), roomOutlines: listOutlines(faces) };
}

/** Returns the jsts polygons that `segments` bound. Segments that are not part of a loop are ignored. */
function findFaces(segments) {
  const factory = new GeometryFactory();
  const polygonizer = new Polygonizer();
  for (const { start, end } of segments) {
    polygonizer.add(factory.createLineString([new Coordinate(start.x, start.y), new Coordinate(end.x, end.y)]));
  }
  return polygonizer.getPolygons().toArray();
}

/** An interior wall bounds two faces, and an outer wall only one. */
function listOuterSegments(faces) {
  const segmentsByKey = new Map();
  for (const segment of faces.flatMap(listRings).map(listCorners).flatMap(listOutlineSegments)) {
    const key = createSegmentKey(segment);
    if (segmentsByKey.has(key)) segmentsByKey.delete(key);
    else segmentsByKey.set(key, segment);
  }
  return [...segmentsByKey.values()];
}

function listOutlines(faces) {
  return faces.filter((face) => face.getArea() >= MIN_ROOM_AREA_M2).map((face) => listCorners(face.getExteriorRing()));
}

function listRings(face) {
  const holeRings = Array.from({ length: face.getNumInteriorRing() }, (_, index) => face.getInteriorRingN(index));
  return [face.getExteriorRing(), ...holeRings];
}

/** A ring repeats its first coordinate at its end. */
function listCorners(ring) {
  const coordinates = ring.getCoordinates().slice(0, -1);
  return coordinates.map(({ x, y }) => createPlanPoint(x, y));
}
