import { computeBubbleOffset } from "./computeBubbleOffset";

test.each([
  ["stays at the center when level", { x: 0, y: 0 }, 0, 0],
  ["moves right when the right side is high", { x: 6, y: 0 }, 0.5, 0],
  ["moves up the screen when the far side is high", { x: 0, y: 6 }, 0, -0.5],
])("the bubble %s", (_, tiltDeg, expectedX, expectedY) => {
  expect(computeBubbleOffset(tiltDeg)).toEqual({ x: expect.closeTo(expectedX), y: expect.closeTo(expectedY) });
});

test("the bubble stays inside the vial at a steep tilt", () => {
  const { x, y } = computeBubbleOffset({ x: 80, y: -80 });

  expect(Math.hypot(x, y)).toBeLessThan(1);
});
