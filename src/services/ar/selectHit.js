import { Platform } from "react-native";
import { computeDistance } from "../../core/geometry/vector";
import { convertToRadians } from "../../core/math/numbers";

const MAX_NORMAL_SOURCE_DISTANCE_M = 0.02;
const MIN_OCCLUDER_DISTANCE_M = 0.05;

export function convertToPoint([x, y, z]) {
  return { x, y, z };
}

/**
 * Returns the most reliable Hit among Viro's hit test `results`, or null. "ExistingPlane" results are never used,
 * because they extend a plane beyond its detected extent.
 */
export function selectHit(results, cameraPosition) {
  const candidates = results
    .map((result) => {
      const point = convertToPoint(result.transform.position);
      return { ...result, point, rangeM: computeDistance(cameraPosition, point) };
    })
    .filter(({ rangeM }) => Number.isFinite(rangeM))
    .sort((a, b) => a.rangeM - b.rangeM);
  const findNearest = (type) => candidates.find((candidate) => candidate.type === type);
  const depth = findNearest("DepthPoint");
  const planes = candidates.filter(({ type }) => type === "ExistingPlaneUsingExtent");

  if (depth?.depthSource === "lidar") {
    // A LiDAR point has an identity rotation, so its normal comes from a plane at the same position.
    const plane = planes.find(({ point }) => computeDistance(point, depth.point) <= MAX_NORMAL_SOURCE_DISTANCE_M);
    return { ...depth.point, source: "depth", normal: plane ? getNormal(plane) : null };
  }

  const [plane] = planes;
  const isPlaneOccluded = plane && depth && plane.rangeM - depth.rangeM > MIN_OCCLUDER_DISTANCE_M;
  if (plane && !isPlaneOccluded) return { ...plane.point, source: "plane", normal: getNormal(plane) };

  // Android also reports a hit beyond a plane's edge as a feature point, which would be in mid-air.
  const featurePoint = Platform.OS === "ios" ? findNearest("FeaturePoint") : undefined;
  const estimate = depth ?? findNearest("EstimatedHorizontalPlane") ?? featurePoint;
  return estimate ? { ...estimate.point, source: "estimate", normal: null } : null;
}

/** Returns the local +Y axis under Viro's Euler rotation Rz·Ry·Rx, given in degrees. */
function getNormal({ transform }) {
  const [angleX, angleY, angleZ] = transform.rotation.map(convertToRadians);
  const x = Math.sin(angleY) * Math.sin(angleX);
  const y = Math.cos(angleX);
  return {
    x: x * Math.cos(angleZ) - y * Math.sin(angleZ),
    y: x * Math.sin(angleZ) + y * Math.cos(angleZ),
    z: Math.cos(angleY) * Math.sin(angleX),
  };
}
