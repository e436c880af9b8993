import { isInsidePolygon } from "../geometry/outline.js";
import { clampValue } from "../math/numbers.js";
import { computeMedian } from "../math/statistics.js";

/**
 * Every coordinate is a fraction of the photo's width or height.
 *
 * @typedef {object} Mark One counted item. It has an `object`, an `addedPoint` or both.
 * @property {{x: number, y: number}} position Where its number is drawn.
 * @property {DetectedObject} [object]
 * @property {{x: number, y: number}} [addedPoint]
 *
 * @typedef {object} MarkEdits The user's corrections, held by position so that they apply to any later detection.
 * @property {{x: number, y: number}[]} addedPoints
 * @property {Mark[]} removedMarks
 */

export const NO_EDITS = { addedPoints: [], removedMarks: [] };

// Below this intersection over union, two boxes are different objects, such as a speck and the coin that absorbs it.
const MIN_SAME_OBJECT_OVERLAP = 0.25;

const BADGE_RADIUS_PER_OBJECT_WIDTH = 0.3;
// As fractions of the photo's long side.
const MIN_BADGE_RADIUS = 0.009;
const MAX_BADGE_RADIUS = 0.027;

/** Returns the Marks for detected `objects` under `edits`: the objects in their order, then the added points. */
export function listMarks(objects, { addedPoints, removedMarks }) {
  const marks = objects.map((object) => ({ object, position: findInteriorPoint(object) }));

  for (const removedMark of removedMarks) {
    const index = marks.findIndex((mark) => isSameObject(mark, removedMark));
    if (index !== -1) marks.splice(index, 1);
  }

  for (const point of addedPoints) {
    // An object that was marked by hand and is detected later counts once.
    const detectedMark = marks.find((mark) => !mark.addedPoint && containsPoint(mark.object, point));
    if (detectedMark) detectedMark.addedPoint = point;
    else marks.push({ addedPoint: point, position: point });
  }
  return marks;
}

/**
 * Returns the mark that a tap at `point` selects, or undefined. `hitRadius`, {x, y}, is the tolerance around a number.
 * A tap inside an object selects that object or a mark added by hand, never a neighboring object.
 */
export function findMarkAt(marks, point, hitRadius) {
  const measureDistance = ({ position }) =>
    Math.hypot((position.x - point.x) / hitRadius.x, (position.y - point.y) / hitRadius.y);

  const enclosingMark = marks.find(({ object }) => object && containsPoint(object, point));
  const nearbyMarks = marks.filter((mark) => measureDistance(mark) <= 1);
  const candidates = enclosingMark ? [enclosingMark, ...nearbyMarks.filter(({ object }) => !object)] : nearbyMarks;
  return candidates.sort((a, b) => measureDistance(a) - measureDistance(b))[0];
}

export function addMark(edits, point) {
  return { ...edits, addedPoints: [...edits.addedPoints, { ...point }] };
}

export function removeMark({ addedPoints, removedMarks }, mark) {
  return {
    addedPoints: addedPoints.filter((point) => point !== mark.addedPoint),
    removedMarks: mark.object ? [...removedMarks, mark] : removedMarks,
  };
}

/** Returns the radius in pixels of the numbered badges on a photo of `objects`. Small objects get small badges. */
export function computeBadgeRadiusPx(objects, { width, height }) {
  const longSidePx = Math.max(width, height);
  if (objects.length === 0) return MAX_BADGE_RADIUS * longSidePx;
  const objectWidthPx = computeMedian(objects.map(({ w, h }) => Math.min(w * width, h * height)));
  return clampValue(
    objectWidthPx * BADGE_RADIUS_PER_OBJECT_WIDTH,
    MIN_BADGE_RADIUS * longSidePx,
    MAX_BADGE_RADIUS * longSidePx,
  );
}

function isSameObject({ object, position }, removedMark) {
  // The outline of a one-pixel line encloses nothing, so only its position identifies it.
  if (position.x === removedMark.position.x && position.y === removedMark.position.y) return true;
  return (
    containsPoint(object, removedMark.position) && computeOverlap(object, removedMark.object) >= MIN_SAME_OBJECT_OVERLAP
  );
}

function computeOverlap(a, b) {
  const width = Math.max(0, Math.min(a.x + a.w, b.x + b.w) - Math.max(a.x, b.x));
  const height = Math.max(0, Math.min(a.y + a.h, b.y + b.h) - Math.max(a.y, b.y));
  return (width * height) / (a.w * a.h + b.w * b.h - width * height);
}

function containsPoint({ x, y, w, h, outline }, point) {
  if (point.x < x || point.x > x + w || point.y < y || point.y > y + h) return false;
  return isInsidePolygon(point, outline);
}

/** Returns the middle of the object's widest span at half its height. The center of a bent object's box lies outside it. */
function findInteriorPoint({ x, y, w, h, outline }) {
  const point = { x: x + w / 2, y: y + h / 2 };
  const crossings = listCrossings(outline, point.y);
  let maxSpanWidth = 0;
  for (let index = 0; index < crossings.length; index += 2) {
    const spanWidth = crossings[index + 1] - crossings[index];
    if (spanWidth > maxSpanWidth) {
      maxSpanWidth = spanWidth;
      point.x = crossings[index] + spanWidth / 2;
    }
  }
  return point;
}

/** Returns the x coordinates at which `outline` crosses the horizontal line at `y`, in ascending order. */
function listCrossings(outline, y) {
  const crossings = [];
  let start = outline[outline.length - 1];
  for (const end of outline) {
    if (start.y > y !== end.y > y) crossings.push(start.x + ((y - start.y) / (end.y - start.y)) * (end.x - start.x));
    start = end;
  }
  return crossings.sort((a, b) => a - b);
}
