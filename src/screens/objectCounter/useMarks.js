import { useMemo, useState } from "react";
import { addMark, computeBadgeRadiusPx, findMarkAt, listMarks, NO_EDITS, removeMark } from "../../core/counting/marks";
import { useHaptics } from "../../hooks/useHaptics";

// Smaller than a button, so that a mark can be added between two others.
const MIN_HIT_RADIUS_PT = 14;
const CORNER_POINT = { x: 0.04, y: 0.04 };

/** Combines the detected `objects` of `photo` with the user's corrections, each of which can be undone. */
export function useMarks(objects, photo) {
  const [editHistory, setEditHistory] = useState([NO_EDITS]);
  const playHaptic = useHaptics();
  const edits = editHistory.at(-1);
  const marks = useMemo(() => listMarks(objects, edits), [objects, edits]);
  const badgeRadiusPx = useMemo(() => computeBadgeRadiusPx(objects, photo), [objects, photo]);

  function applyEdits(nextEdits) {
    playHaptic("select");
    setEditHistory([...editHistory, nextEdits]);
  }

  /** `displayedSize` is the size of the zoomed photo in points. */
  function toggleMarkAt(point, displayedSize) {
    const radiusPx = Math.max(badgeRadiusPx, (MIN_HIT_RADIUS_PT * photo.width) / displayedSize.width);
    const mark = findMarkAt(marks, point, { x: radiusPx / photo.width, y: radiusPx / photo.height });
    applyEdits(mark ? removeMark(edits, mark) : addMark(edits, point));
  }

  return {
    marks,
    badgeRadiusPx,
    hasEdits: editHistory.length > 1,
    toggleMarkAt,
    addCornerMark: () => applyEdits(addMark(edits, CORNER_POINT)),
    removeLastMark: () => applyEdits(removeMark(edits, marks.at(-1))),
    undoEdit: () => setEditHistory(editHistory.slice(0, -1)),
  };
}
