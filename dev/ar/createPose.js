import { computeCrossProduct } from "../../src/core/geometry/vector";
import { CAMERA_POSITION, FOCAL_LENGTH_PER_VIEW_HEIGHT } from "./roomLayout.mjs";

/** Returns the CameraPose for aim angles and a view size in points. */
export function createPose({ yawRad, pitchRad }, { width, height }) {
  const forward = {
    x: Math.sin(yawRad) * Math.cos(pitchRad),
    y: Math.sin(pitchRad),
    z: -Math.cos(yawRad) * Math.cos(pitchRad),
  };
  const right = { x: Math.cos(yawRad), y: 0, z: Math.sin(yawRad) };
  return {
    position: CAMERA_POSITION,
    forward,
    up: computeCrossProduct(right, forward),
    focalLengthPt: FOCAL_LENGTH_PER_VIEW_HEIGHT * height,
    principalPoint: { x: width / 2, y: height / 2 },
  };
}
