import { computeCrossProduct, interpolatePoints } from "./vector.js";

/**
 * @typedef {object} CameraPose
 * @property {Point3} position
 * @property {Point3} forward Unit vector through the center of the view.
 * @property {Point3} up Unit vector.
 * @property {number} focalLengthPt
 * @property {{x: number, y: number}} principalPoint In points from the view's top left.
 */

// A worklet captures the functions that it calls when it is defined, so in this file callees precede callers.

const NEAR_PLANE_M = 0.02;
const FRUSTUM_PLANE_COUNT = 5;
const CLIP_MARGIN_PT = 12;

/** Returns `pose` with the values that every projection from it shares. */
export function createCamera(pose) {
  "worklet";
  return {
    ...pose,
    right: computeCrossProduct(pose.forward, pose.up),
    maxSlopeX: (pose.principalPoint.x + CLIP_MARGIN_PT) / pose.focalLengthPt,
    maxSlopeY: (pose.principalPoint.y + CLIP_MARGIN_PT) / pose.focalLengthPt,
  };
}

/** Camera space has x right, y up and z along the view direction. */
function convertToCameraSpace(point, { position, right, up, forward }) {
  "worklet";
  const x = point.x - position.x;
  const y = point.y - position.y;
  const z = point.z - position.z;
  return {
    x: x * right.x + y * right.y + z * right.z,
    y: x * up.x + y * up.y + z * up.z,
    z: x * forward.x + y * forward.y + z * forward.z,
  };
}

function convertToScreenSpace({ x, y, z }, { focalLengthPt, principalPoint }) {
  "worklet";
  return { x: principalPoint.x + (focalLengthPt * x) / z, y: principalPoint.y - (focalLengthPt * y) / z };
}

/** Returns a value that is linear in the point, and negative outside frustum plane `planeIndex`. */
function computeClearance({ x, y, z }, planeIndex, camera) {
  "worklet";
  if (planeIndex === 0) return z - NEAR_PLANE_M;
  if (planeIndex === 1) return z * camera.maxSlopeX - x;
  if (planeIndex === 2) return z * camera.maxSlopeX + x;
  if (planeIndex === 3) return z * camera.maxSlopeY - y;
  return z * camera.maxSlopeY + y;
}

/** Returns the screen position in points of a world `point`, or null if it is behind the camera. */
export function projectPoint(point, camera) {
  "worklet";
  const cameraPoint = convertToCameraSpace(point, camera);
  return cameraPoint.z < NEAR_PLANE_M ? null : convertToScreenSpace(cameraPoint, camera);
}

/** Returns the screen {start, end} of the visible part of a world segment, or null if none is visible. */
export function projectSegment(worldStart, worldEnd, camera) {
  "worklet";
  let start = convertToCameraSpace(worldStart, camera);
  let end = convertToCameraSpace(worldEnd, camera);
  for (let planeIndex = 0; planeIndex < FRUSTUM_PLANE_COUNT; planeIndex++) {
    const startClearance = computeClearance(start, planeIndex, camera);
    const endClearance = computeClearance(end, planeIndex, camera);
    if (startClearance < 0 && endClearance < 0) return null;
    if (startClearance < 0) start = interpolatePoints(start, end, startClearance / (startClearance - endClearance));
    else if (endClearance < 0) end = interpolatePoints(start, end, startClearance / (startClearance - endClearance));
  }
  return { start: convertToScreenSpace(start, camera), end: convertToScreenSpace(end, camera) };
}

/** One Sutherland-Hodgman step. */
function clipPolygon(vertices, planeIndex, camera) {
  "worklet";
  const clearances = vertices.map((vertex) => computeClearance(vertex, planeIndex, camera));
  const clippedVertices = [];
  for (let index = 0; index < vertices.length; index++) {
    const nextIndex = (index + 1) % vertices.length;
    if (clearances[index] >= 0) clippedVertices.push(vertices[index]);
    if (clearances[index] * clearances[nextIndex] < 0) {
      const fraction = clearances[index] / (clearances[index] - clearances[nextIndex]);
      clippedVertices.push(interpolatePoints(vertices[index], vertices[nextIndex], fraction));
    }
  }
  return clippedVertices;
}

/** Returns the screen vertices of the visible part of a world polygon. */
export function projectPolygon(points, camera) {
  "worklet";
  let vertices = points.map((point) => convertToCameraSpace(point, camera));
  for (let planeIndex = 0; planeIndex < FRUSTUM_PLANE_COUNT; planeIndex++) {
    vertices = clipPolygon(vertices, planeIndex, camera);
  }
  return vertices.map((vertex) => convertToScreenSpace(vertex, camera));
}
