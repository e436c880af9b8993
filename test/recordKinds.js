import { createRecord } from "./records";

/** Returns an Area record of a 4 m × 3 m floor with `overrides` applied. */
export function createAreaRecord(overrides) {
  return createRecord({
    id: "area-1",
    toolId: "area",
    name: "Bedroom",
    values: [
      { label: "Area", value: 12, unit: "m²" },
      { label: "Perimeter", value: 14, unit: "m" },
    ],
    points: [
      { x: 0, y: 0, z: 0 },
      { x: 4, y: 0, z: 0 },
      { x: 4, y: 0, z: 3 },
      { x: 0, y: 0, z: 3 },
    ],
    ...overrides,
  });
}

/** Returns a scan of a 4 m × 3 m × 2.5 m room with one 1 m × 2 m door. `planOverrides` apply to its `roomPlan`. */
export function createScanRecord(overrides, planOverrides) {
  const corners = createAreaRecord().points;
  const walls = corners.map((start, index) => ({
    id: `wall-${index}`,
    start,
    end: corners[(index + 1) % 4],
    heightM: 2.5,
  }));
  return createRecord({
    id: "scan-1",
    toolId: "roomScanner",
    name: "Kitchen",
    values: [{ label: "Floor area", value: 12, unit: "m²" }],
    roomPlan: {
      walls,
      openings: [{ kind: "door", wallId: "wall-0", start: corners[0], end: { x: 1, y: 0, z: 0 }, heightM: 2 }],
      isClosed: true,
      perimeterM: 14,
      floorAreaM2: 12,
      ceilingHeightM: 2.5,
      netWallAreaM2: 33,
      baseboardLengthM: 13,
      ...planOverrides,
    },
    ...overrides,
  });
}

/** Returns a record of pure red with `overrides` applied. */
export function createSwatchRecord(overrides) {
  return createRecord({
    id: "swatch-1",
    toolId: "colorPicker",
    name: "Front door",
    values: [],
    swatch: { hex: "#FF0000", rgb: { r: 255, g: 0, b: 0 }, hsb: { h: 0, s: 100, b: 100 }, name: "Red" },
    ...overrides,
  });
}
