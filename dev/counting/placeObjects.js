const MAX_ATTEMPT_COUNT = 2000;
const RADIUS_VARIATION = 0.2;
const REACH_FACTOR = 1.15;
const SEPARATION_PX = 6;

/** Calls `visitPixel(x, y, depthPx, localX, localY)` for each pixel within `marginPx` of `object`. */
export function forEachObjectPixel(object, marginPx, visitPixel) {
  const { kind, radiusPx, angleRad } = object;
  const reachPx = REACH_FACTOR * radiusPx + marginPx;
  const cosine = Math.cos(angleRad) / radiusPx;
  const sine = Math.sin(angleRad) / radiusPx;
  for (let y = Math.ceil(object.y - reachPx); y < object.y + reachPx; y++) {
    for (let x = Math.ceil(object.x - reachPx); x < object.x + reachPx; x++) {
      const localX = (x - object.x) * cosine + (y - object.y) * sine;
      const localY = (y - object.y) * cosine - (x - object.x) * sine;
      const depthPx = kind.measureDepth(localX, localY) * radiusPx;
      if (depthPx > -marginPx) visitPixel(x, y, depthPx, localX, localY);
    }
  }
}

/** Returns `count` objects at random poses without overlap. About `touchingFraction` of them touch an earlier one. */
export function placeObjects({ width, height, kind, count, radiusPx, touchingFraction }, { nextUniform }) {
  const insetPx = 1.5 * radiusPx + 2 * SEPARATION_PX;
  const isOccupied = new Uint8Array(width * height);
  const objects = [];

  const isInFrame = ({ x, y }) => Math.min(x, y, width - x, height - y) >= insetPx;

  function isClear(object, marginPx) {
    let overlapCount = 0;
    forEachObjectPixel(object, marginPx, (x, y) => (overlapCount += isOccupied[y * width + x]));
    return overlapCount === 0;
  }

  function moveNextTo(object, neighbor) {
    const directionRad = 2 * Math.PI * nextUniform();
    const movedObject = { ...object, x: neighbor.x, y: neighbor.y };
    while (isInFrame(movedObject)) {
      if (isClear(movedObject, 0)) return movedObject;
      movedObject.x += Math.cos(directionRad);
      movedObject.y += Math.sin(directionRad);
    }
    return null;
  }

  function proposeObject() {
    const object = {
      kind,
      x: width * nextUniform(),
      y: height * nextUniform(),
      radiusPx: radiusPx * (1 + RADIUS_VARIATION * (nextUniform() - 0.5)),
      angleRad: 2 * Math.PI * nextUniform(),
    };
    if (objects.length > 0 && nextUniform() < touchingFraction) {
      return moveNextTo(object, objects[Math.floor(objects.length * nextUniform())]);
    }
    return isInFrame(object) && isClear(object, SEPARATION_PX) ? object : null;
  }

  for (let failureCount = 0; objects.length < count;) {
    const object = proposeObject();
    if (object) {
      objects.push(object);
      forEachObjectPixel(object, 0, (x, y) => (isOccupied[y * width + x] = 1));
    } else if (++failureCount > MAX_ATTEMPT_COUNT) {
      throw new RangeError(`count ${count} at radiusPx ${radiusPx} does not fit in ${width} × ${height} pixels`);
    }
  }
  return objects;
}
