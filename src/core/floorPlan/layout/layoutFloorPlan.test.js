import * as fc from "fast-check";
import { createRoom, createWall, L_SHAPED_ROOM, limitWallCount } from "../../../../dev/roomScanner/simulatedRooms";
import { buildRoomPlan, createRectangularRoom, listRectangleCorners } from "../../../../test/rooms";
import { isInsidePolygon } from "../../geometry/outline";
import { computeMidpoint, computePointDistance, computeSegmentDistance } from "../segment";
import { layoutFloorPlan } from "./layoutFloorPlan";

const OPTIONS = { widthPt: 358, maxHeightPt: 340, formatOptions: { unitSystem: "metric", decimals: 2 } };

function layoutRoom(room, { headingRad, ...options } = {}) {
  return layoutFloorPlan(buildRoomPlan(room, headingRad), { ...OPTIONS, ...options });
}

function layoutDoor(widthM) {
  const door = { kind: "door", wallIndex: 0, start: [1, 0], end: [1 + widthM, 0], heightM: 2 };
  return layoutRoom(createRectangularRoom({ openings: [door] }));
}

function findLabel(layout, text) {
  return layout.dimensions.find(({ label }) => label.text === text).label;
}

function listWallSegments(layout) {
  return layout.wallLines.map(([start, end]) => ({ start, end }));
}

test.each([0, 0.6, 2, 3.5, 5])("puts the longest wall level and at the top for a heading of %d rad", (headingRad) => {
  const layout = layoutRoom(L_SHAPED_ROOM, { headingRad });

  expect(findLabel(layout, "5.00 m")).toMatchObject({
    angleDeg: expect.closeTo(0),
    center: { y: expect.closeTo(320, -1) },
  });
});

test("does not mirror the room", () => {
  const layout = layoutRoom(L_SHAPED_ROOM);

  expect(findLabel(layout, "4.60 m").center.x).toBeLessThan(findLabel(layout, "2.40 m").center.x);
});

test("turns a long room upright on a tall canvas", () => {
  const layout = layoutRoom(createRoom(listRectangleCorners(8, 2)), { maxHeightPt: 600 });

  expect(findLabel(layout, "8.00 m").angleDeg).toBeCloseTo(90);
});

test("labels every wall of an L-shaped room", () => {
  const texts = layoutRoom(L_SHAPED_ROOM).dimensions.map(({ label }) => label.text);

  expect(texts).toEqual(["5.00 m", "4.60 m", "3.20 m", "2.40 m", "2.20 m", "1.80 m"]);
});

test("marks the length of a missing edge as an estimate", () => {
  const layout = layoutRoom(limitWallCount(L_SHAPED_ROOM, 5));

  expect(layout.dimensions.at(-1)).toMatchObject({ isEstimate: true, label: { text: "≈ 4.60 m" } });
});

test("labels each room with its own area", () => {
  const layout = layoutRoom(createRectangularRoom({ extraWalls: [createWall([1.5, 0], [1.5, 3])] }));

  expect(layout.areaLabels.map(({ text }) => text).sort()).toEqual(["4.50 m²", "7.50 m²"]);
});

test("reports a wall that is too short for its label", () => {
  const layout = layoutRoom(createRectangularRoom({ extraWalls: [createWall([1, 0], [1, 0.1])] }));

  expect(layout.hasUnlabelledWalls).toBe(true);
});

test("leaves a gap in the wall for a window", () => {
  const layout = layoutRoom(L_SHAPED_ROOM);

  const distancesPt = listWallSegments(layout).map((wall) =>
    computePointDistance(computeMidpoint(layout.windows[0]), wall),
  );

  // Half of the 1.6 m window, at 57.2 pt per meter.
  expect(Math.min(...distancesPt)).toBeCloseTo(45.76);
});

test("swings a door into the room", () => {
  const { doorSwings, floors } = layoutDoor(0.9);

  expect(isInsidePolygon(doorSwings[0].openTip, floors[0])).toBe(true);
});

test.each([
  [0.9, 1, 0],
  [1.5, 2, 0],
  [2.4, 0, 2],
])("draws a %d m door with %d swinging and %d sliding leaves", (widthM, swingCount, panelCount) => {
  const { doorSwings, slidingPanels } = layoutDoor(widthM);

  expect([doorSwings.length, slidingPanels.length]).toEqual([swingCount, panelCount]);
});

test("no label touches a wall, a dimension line or another label in any star-shaped room", () => {
  const radiiCm = fc.array(fc.integer({ min: 100, max: 500 }), { minLength: 3, maxLength: 24, size: "max" });
  const property = fc.property(radiiCm, (radii) => {
    const corners = radii.map((radiusCm, index) => {
      const angleRad = (2 * Math.PI * index) / radii.length;
      return [(radiusCm / 100) * Math.cos(angleRad), (radiusCm / 100) * Math.sin(angleRad)];
    });

    const layout = layoutRoom(createRoom(corners));

    const labels = [...layout.areaLabels, ...layout.dimensions.map(({ label }) => label)];
    const lines = [...listWallSegments(layout), ...layout.dimensions.flatMap((dimension) => dimension.lines)];
    const clearancesPt = labels.flatMap(({ axis, fontSizePt }, index) => [
      ...lines.map((line) => computeSegmentDistance(axis, line) - fontSizePt / 2),
      ...labels
        .slice(index + 1)
        .map((other) => computeSegmentDistance(axis, other.axis) - (fontSizePt + other.fontSizePt) / 2),
    ]);
    expect(Math.min(...clearancesPt)).toBeGreaterThan(0);
  });

  fc.assert(property, { seed: 7, numRuns: 200 });
});
