import { computeFrameCrop } from "./computeFrameCrop.js";

const STILL = { width: 1200, height: 1600 };

test("leaves out the sides that a tall preview hides, and the bands under the header and the panel", () => {
  const cropRect = computeFrameCrop(STILL, { width: 400, height: 800 }, { top: 100, height: 500 });

  expect(cropRect).toEqual({ originX: 200, originY: 200, width: 800, height: 1000 });
});

test("keeps the full width under a preview that is wider than the still", () => {
  const cropRect = computeFrameCrop(STILL, { width: 600, height: 600 }, { top: 100, height: 400 });

  expect(cropRect).toEqual({ originX: 0, originY: 400, width: 1200, height: 800 });
});

test("never extends beyond the still", () => {
  const cropRect = computeFrameCrop(STILL, { width: 600, height: 800 }, { top: -5, height: 900 });

  expect(cropRect).toEqual({ originX: 0, originY: 0, width: 1200, height: 1600 });
});
