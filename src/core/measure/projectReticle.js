import { createCamera, projectPoint } from "../geometry/projection.js";
import { computeDistance, createPlaneAxes, translatePoint } from "../geometry/vector.js";
import { createDotPath, formatPathPoint } from "./projectScene.js";

const RING_RADIUS_PT = 34;
const SNAPPED_RING_RADIUS_PT = 20;
const RING_SEGMENT_COUNT = 32;
const SEGMENTS_PER_ARC = 8;
const DOT_RADIUS_PT = 1.4;

/**
 * Returns the SVG path of a dot inside four arcs. The ring lies on the surface with `normal`, or faces the camera
 * when that is null. It is centered on `snapPoint` if there is one, and otherwise on the view.
 */
export function projectReticle({ normal, snapPoint }, pose) {
  "worklet";
  if (!pose) return null;
  const camera = createCamera(pose);
  const center = snapPoint ?? translatePoint(pose.position, pose.forward, 1);
  const screenCenter = projectPoint(center, camera);
  if (!screenCenter) return null;

  const radiusPt = snapPoint ? SNAPPED_RING_RADIUS_PT : RING_RADIUS_PT;
  const radiusM = (radiusPt * computeDistance(pose.position, center)) / pose.focalLengthPt;
  const { xAxis, yAxis } = createPlaneAxes(normal ?? pose.forward);

  let path = createDotPath(screenCenter, DOT_RADIUS_PT);
  for (let index = 0; index < RING_SEGMENT_COUNT; index++) {
    const angleRad = (2 * Math.PI * (index + 0.5)) / RING_SEGMENT_COUNT;
    const alongX = translatePoint(center, xAxis, radiusM * Math.cos(angleRad));
    const position = projectPoint(translatePoint(alongX, yAxis, radiusM * Math.sin(angleRad)), camera);
    if (position) path += (index % SEGMENTS_PER_ARC === 0 ? "M" : "L") + formatPathPoint(position);
  }
  return path;
}
