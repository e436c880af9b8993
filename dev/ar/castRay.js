import { normalizeVector, translatePoint, WORLD_UP } from "../../src/core/geometry/vector";
import { BOX, CYLINDER, ROOM } from "./roomLayout.mjs";

const AXES = ["x", "y", "z"];
const EDGE_TOLERANCE_M = 1e-6;

/** Returns the nearest {point, normal} of the simulated room along the unit vector `direction`. */
export function castRay(origin, direction) {
  const intersections = [
    ...intersectBox(origin, direction, ROOM),
    ...intersectBox(origin, direction, BOX),
    ...intersectCylinderTop(origin, direction),
    ...intersectCylinderSide(origin, direction),
  ];
  return intersections.filter(({ rangeM }) => rangeM > 0).sort((a, b) => a.rangeM - b.rangeM)[0];
}

function intersectBox(origin, direction, { min, max }) {
  const isOnBox = (point) =>
    AXES.every((axis) => point[axis] >= min[axis] - EDGE_TOLERANCE_M && point[axis] <= max[axis] + EDGE_TOLERANCE_M);

  return AXES.flatMap((axis) =>
    [min[axis], max[axis]].map((facePosition) => {
      const rangeM = (facePosition - origin[axis]) / direction[axis];
      const normal = { x: 0, y: 0, z: 0, [axis]: -Math.sign(direction[axis]) };
      return { rangeM, point: translatePoint(origin, direction, rangeM), normal };
    }),
  ).filter(({ point }) => isOnBox(point));
}

function intersectCylinderTop(origin, direction) {
  const { center, radiusM, heightM } = CYLINDER;
  const rangeM = (heightM - origin.y) / direction.y;
  const point = translatePoint(origin, direction, rangeM);
  const isOnTop = Math.hypot(point.x - center.x, point.z - center.z) <= radiusM + EDGE_TOLERANCE_M;
  return isOnTop ? [{ rangeM, point, normal: WORLD_UP }] : [];
}

/** Solves |offset + rangeM · direction| = radiusM in the floor plane, for the nearer root. */
function intersectCylinderSide(origin, direction) {
  const { center, radiusM, heightM } = CYLINDER;
  const offset = { x: origin.x - center.x, z: origin.z - center.z };
  const a = direction.x ** 2 + direction.z ** 2;
  const halfB = offset.x * direction.x + offset.z * direction.z;
  const c = offset.x ** 2 + offset.z ** 2 - radiusM ** 2;
  const rangeM = (-halfB - Math.sqrt(halfB ** 2 - a * c)) / a;

  const point = translatePoint(origin, direction, rangeM);
  const normal = normalizeVector({ x: point.x - center.x, y: 0, z: point.z - center.z });
  return point.y >= 0 && point.y <= heightM ? [{ rangeM, point, normal }] : [];
}
