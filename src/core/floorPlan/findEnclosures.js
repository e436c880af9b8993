import Coordinate from "jsts/org/locationtech/jts/geom/Coordinate.js";
import GeometryFactory from "jsts/org/locationtech/jts/geom/GeometryFactory.js";
import BufferOp from "jsts/org/locationtech/jts/operation/buffer/BufferOp.js";
import BufferParameters from "jsts/org/locationtech/jts/operation/buffer/BufferParameters.js";
import { createPlanPoint } from "./planSpace.js";
import { computePointDistance } from "./segment.js";

// The ends of scanned walls miss each other by up to this distance.
const JOIN_DISTANCE_M = 0.02;
const STUB_MARGIN_M = 0.005;
const COLLINEAR_TOLERANCE_M = 0.002;
// A smaller space between walls is a column or a duct.
const MIN_ROOM_AREA_M2 = 0.4;

const geometryFactory = new GeometryFactory();
const mitredBufferParameters = new BufferParameters();
mitredBufferParameters.setEndCapStyle(BufferParameters.CAP_SQUARE);
mitredBufferParameters.setJoinStyle(BufferParameters.JOIN_MITRE);

/**
 * Returns the polygons that unordered `walls` in plan space enclose: `roomOutlines` has one for each room, and
 * `outlines` one around each group of adjoining rooms.
 */
export function findEnclosures(walls) {
  const lines = walls.map(({ start, end }) =>
    geometryFactory.createLineString([new Coordinate(start.x, start.y), new Coordinate(end.x, end.y)]),
  );
  // Thickened walls merge across their gaps, and each room becomes a hole in the result.
  const wallPolygons = listPolygons(bufferGeometry(geometryFactory.createMultiLineString(lines), JOIN_DISTANCE_M));
  const enclosingPolygons = wallPolygons.filter((polygon) => listRoomHoles(polygon).length > 0);
  const rooms = enclosingPolygons.flatMap(listRoomHoles).map((hole) => bufferGeometry(hole, JOIN_DISTANCE_M));

  return {
    outlines: enclosingPolygons.flatMap(shrinkToWallCenters).map(listCorners),
    roomOutlines: rooms.flatMap(listPolygons).map(listCorners),
  };
}

/** Shrinking past the wall centers first removes the walls that stick out of the enclosure. */
function shrinkToWallCenters(wallPolygon) {
  const filledPolygon = geometryFactory.createPolygon(wallPolygon.getExteriorRing());
  const shrunkGeometry = bufferGeometry(filledPolygon, -JOIN_DISTANCE_M - STUB_MARGIN_M);
  return listPolygons(bufferGeometry(shrunkGeometry, STUB_MARGIN_M)).filter(hasRoomArea);
}

function bufferGeometry(geometry, distanceM) {
  return BufferOp.bufferOp(geometry, distanceM, mitredBufferParameters);
}

function listPolygons(geometry) {
  if (geometry.isEmpty()) return [];
  return Array.from({ length: geometry.getNumGeometries() }, (_, index) => geometry.getGeometryN(index));
}

function listRoomHoles(polygon) {
  const rings = Array.from({ length: polygon.getNumInteriorRing() }, (_, index) => polygon.getInteriorRingN(index));
  return rings.map((ring) => geometryFactory.createPolygon(ring)).filter(hasRoomArea);
}

function hasRoomArea(polygon) {
  return polygon.getArea() >= MIN_ROOM_AREA_M2;
}

/** Returns the vertices of the exterior ring, without those that buffering left along a straight edge. */
function listCorners(polygon) {
  const ringCoordinates = polygon.getExteriorRing().getCoordinates();
  const corners = ringCoordinates.slice(1).map(({ x, y }) => createPlanPoint(x, y));
  for (let index = corners.length - 1; index >= 0 && corners.length > 3; index -= 1) {
    const chord = {
      start: corners[(index + corners.length - 1) % corners.length],
      end: corners[(index + 1) % corners.length],
    };
    if (computePointDistance(corners[index], chord) < COLLINEAR_TOLERANCE_M) corners.splice(index, 1);
  }
  return corners;
}
