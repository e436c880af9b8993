import { EigenvalueDecomposition } from "ml-matrix";
import {
  computeCentroid,
  computeDotProduct,
  createPlaneAxes,
  scaleVector,
  subtractVectors,
  translatePoint,
} from "./vector.js";

/** @typedef {{origin: Point3, normal: Point3, xAxis: Point3, yAxis: Point3}} Plane */

// EigenvalueDecomposition throws on subnormal numbers, so smaller covariances are flushed to zero.
const MIN_COVARIANCE_M2 = 1e-30;

/** Returns the least-squares plane through `points`. Its normal never points down. */
export function fitPlane(points) {
  const origin = computeCentroid(points);
  const covariance = computeCovariance(points, origin);
  // Eigenvalues of a symmetric matrix are ascending, so column 0 is the direction of least variance.
  const [x, y, z] = new EigenvalueDecomposition(covariance, { assumeSymmetric: true }).eigenvectorMatrix.getColumn(0);
  const normal = scaleVector({ x, y, z }, y < 0 ? -1 : 1);
  return { origin, normal, ...createPlaneAxes(normal) };
}

/** Returns the {x, y} coordinates in meters of `point` projected onto `plane`. */
export function convertToPlanePoint(point, plane) {
  const offset = subtractVectors(point, plane.origin);
  return { x: computeDotProduct(offset, plane.xAxis), y: computeDotProduct(offset, plane.yAxis) };
}

export function convertToWorldPoint({ x, y }, plane) {
  return translatePoint(translatePoint(plane.origin, plane.xAxis, x), plane.yAxis, y);
}

function computeCovariance(points, origin) {
  let [xx, xy, xz, yy, yz, zz] = [0, 0, 0, 0, 0, 0];
  for (const point of points) {
    const { x, y, z } = subtractVectors(point, origin);
    xx += x * x;
    xy += x * y;
    xz += x * z;
    yy += y * y;
    yz += y * z;
    zz += z * z;
  }
  return [
    [xx, xy, xz],
    [xy, yy, yz],
    [xz, yz, zz],
  ].map((row) => row.map((value) => (Math.abs(value) < MIN_COVARIANCE_M2 ? 0 : value)));
}
