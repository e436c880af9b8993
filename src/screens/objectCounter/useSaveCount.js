import { useState } from "react";
import { useWindowDimensions } from "react-native";
import { computeImageRect } from "../../core/geometry/imageFit";
import { useImageRenderer } from "../../hooks/useImageRenderer";
import { useSaveRecord } from "../../hooks/useSaveRecord";
import { MarksOverlay } from "./MarksOverlay";

/** Returns {saveCount, isSaved}. `isSaved` is true from a save until `marks` changes. */
export function useSaveCount(photo, { marks, badgeRadiusPx }) {
  const [savedMarks, setSavedMarks] = useState(null);
  const openSaveSheet = useSaveRecord();
  const renderImage = useImageRenderer();
  const { width, height } = computeImageRect(photo, useWindowDimensions(), "contain");

  function createSnapshot() {
    const overlay = <MarksOverlay photo={photo} marks={marks} badgeRadiusPx={badgeRadiusPx} />;
    // The count matters more than its picture, so a snapshot that cannot be rendered does not fail the save.
    return renderImage({ width, photo: { uri: photo.uri, height, overlay } }).catch(() => null);
  }

  function saveCount() {
    const values = [{ label: "Objects", value: marks.length, unit: "" }];
    const addedCount = marks.filter(({ object }) => !object).length;
    if (addedCount > 0) values.push({ label: "Of those, marked by hand", value: addedCount, unit: "" });
    openSaveSheet({ values, createSnapshot, onSaved: () => setSavedMarks(marks) });
  }

  return { saveCount, isSaved: savedMarks === marks };
}
