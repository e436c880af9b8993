import { createCamera, projectSegment } from "../geometry/projection.js";
import { clampValue } from "../math/numbers.js";

// The top margin leaves room for the legend.
const TOP_MARGIN_PT = 150;
const BOTTOM_MARGIN_PT = 50;

/** Returns the {top, height} of the band of the camera view that contains `scene`. It is at least square. */
export function computeSnapshotCrop(scene, pose) {
  const camera = createCamera(pose);
  const viewWidth = 2 * pose.principalPoint.x;
  const viewHeight = 2 * pose.principalPoint.y;
  const positionsY = scene.edges
    .map(({ start, end }) => projectSegment(start, end, camera))
    .flatMap((segment) => (segment ? [segment.start.y, segment.end.y] : []));

  const minY = Math.min(pose.principalPoint.y, ...positionsY) - TOP_MARGIN_PT;
  const maxY = Math.max(pose.principalPoint.y, ...positionsY) + BOTTOM_MARGIN_PT;
  const height = Math.floor(clampValue(maxY - minY, viewWidth, viewHeight));
  return { top: Math.floor(clampValue((minY + maxY - height) / 2, 0, viewHeight - height)), height };
}
