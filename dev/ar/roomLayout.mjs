// The simulated room, in meters. The camera stays at one position, and dragging turns it.

export const CAMERA_POSITION = { x: 0, y: 1.45, z: 0 };
export const FOCAL_LENGTH_PER_VIEW_HEIGHT = 0.74;

export const ROOM = { min: { x: -2.2, y: 0, z: -3.4 }, max: { x: 2.2, y: 2.5, z: 1.2 } };
export const TAPE = { start: { x: 0.1, y: 0, z: -1.6 }, end: { x: 0.7, y: 0, z: -2.4 } };
export const BOX = { min: { x: -1.65, y: 0, z: -1.95 }, max: { x: -1.05, y: 0.45, z: -1.55 } };
export const CYLINDER = { center: { x: 1.3, y: 0, z: -1.2 }, radiusM: 0.15, heightM: 0.5 };

/** A rug of 0.80 m × 0.75 m. */
export const RUG_CORNERS = [
  { x: -0.6, y: 0, z: -2.3 },
  { x: 0.2, y: 0, z: -2.3 },
  { x: 0.2, y: 0, z: -3.05 },
  { x: -0.6, y: 0, z: -3.05 },
];

/** The corners that give the box's width, depth and height, in that order. */
export const BOX_CORNERS = [
  { x: BOX.min.x, y: 0, z: BOX.max.z },
  { x: BOX.max.x, y: 0, z: BOX.max.z },
  { x: BOX.max.x, y: 0, z: BOX.min.z },
  { x: BOX.max.x, y: BOX.max.y, z: BOX.min.z },
];

export function getCylinderPoint(angleRad, y) {
  const { center, radiusM } = CYLINDER;
  return { x: center.x + radiusM * Math.cos(angleRad), y, z: center.z + radiusM * Math.sin(angleRad) };
}

/** Six evenly spaced points on the cylinder's top rim. The first is above CYLINDER_FOOT. */
export const CYLINDER_RIM = [1, 2, 3, 4, 5, 6].map((step) => getCylinderPoint((step * Math.PI) / 3, CYLINDER.heightM));
export const CYLINDER_FOOT = getCylinderPoint(Math.PI / 3, 0);

/** A drag that ends near one of these snaps to it, because a mouse cannot aim to the millimeter. */
export const LANDMARKS = [TAPE.start, TAPE.end, ...RUG_CORNERS, ...BOX_CORNERS, ...CYLINDER_RIM, CYLINDER_FOOT];

/** Returns the camera's {yawRad, pitchRad} when it is aimed at `point`. */
export function getAimAngles(point) {
  const [x, y, z] = ["x", "y", "z"].map((axis) => point[axis] - CAMERA_POSITION[axis]);
  return { yawRad: Math.atan2(x, -z), pitchRad: Math.atan2(y, Math.hypot(x, z)) };
}
