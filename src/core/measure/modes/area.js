import { getOutlineHint, measureOutline } from "../measureOutline.js";

function measureArea(trace) {
  const { points, lengthValues, perimeterM, areaM2, shape } = measureOutline(trace);
  if (areaM2 === null) return { values: [], shape };

  const area = { label: "Area", value: areaM2, unit: "m²" };
  const perimeter = { label: "Perimeter", value: perimeterM, unit: "m" };
  return { values: [area, perimeter, ...lengthValues], shape, points };
}

export const AREA_MODE = {
  label: "Area",
  unit: "m²",
  hasOutline: true,
  needsDepthWhenVertical: true,
  isComplete: ({ outlineLength }) => outlineLength !== null,
  getHint: getOutlineHint,
  measureTrace: measureArea,
};
