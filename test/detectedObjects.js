/** Returns a DetectedObject whose outline is its box. */
export function createBoxObject(x, y, w, h) {
  const outline = [
    { x, y },
    { x: x + w, y },
    { x: x + w, y: y + h },
    { x, y: y + h },
  ];
  return { x, y, w, h, outline };
}
