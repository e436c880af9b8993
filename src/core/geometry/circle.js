import { Matrix, solve } from "ml-matrix";
import { computeMean } from "../math/statistics.js";
import { convertToPlanePoint, convertToWorldPoint, fitPlane } from "./plane.js";
import { createPlaneAxes } from "./vector.js";

const SEGMENTS_PER_TURN = 48;

/** Returns points along an arc around `plane.origin`, from its x axis toward its y axis. */
export function createArcPoints(plane, radiusM, sweepRad) {
  const segmentCount = Math.max(1, Math.ceil((SEGMENTS_PER_TURN * sweepRad) / (2 * Math.PI)));
  return Array.from({ length: segmentCount + 1 }, (_, index) => {
    const angleRad = (sweepRad * index) / segmentCount;
    return convertToWorldPoint({ x: radiusM * Math.cos(angleRad), y: radiusM * Math.sin(angleRad) }, plane);
  });
}

export function createCirclePoints({ center, normal, radiusM }) {
  return createArcPoints({ origin: center, ...createPlaneAxes(normal) }, radiusM, 2 * Math.PI).slice(1);
}

/** Returns the algebraic least-squares circle {center, normal, radiusM, rmsErrorM} of non-collinear `points`. */
export function fitCircle(points) {
  const plane = fitPlane(points);
  const vertices = points.map((point) => convertToPlanePoint(point, plane));

  // x² + y² = 2·cx·x + 2·cy·y + c is linear in the center (cx, cy) and in c = r² − cx² − cy².
  const coefficients = vertices.map(({ x, y }) => [2 * x, 2 * y, 1]);
  const squaredNorms = Matrix.columnVector(vertices.map(({ x, y }) => x * x + y * y));
  const [centerX, centerY, constant] = solve(coefficients, squaredNorms).getColumn(0);
  const radiusM = Math.sqrt(constant + centerX ** 2 + centerY ** 2);

  const squaredErrors = vertices.map(({ x, y }) => (Math.hypot(x - centerX, y - centerY) - radiusM) ** 2);
  return {
    center: convertToWorldPoint({ x: centerX, y: centerY }, plane),
    normal: plane.normal,
    radiusM,
    rmsErrorM: Math.sqrt(computeMean(squaredErrors)),
  };
}
