import { createRandom } from "../../../dev/createRandom";
import { createFrame } from "../../../test/frames";
import { FRAME_CENTER, sampleRingColor, sampleWideColor } from "./sampleFrame";

const RED = { red: 255, green: 0, blue: 0 };
const BLUE = { red: 0, green: 0, blue: 255 };
const WHITE = { red: 255, green: 255, blue: 255 };
const VGA_SIZE = { width: 480, height: 640 };

describe("sampleRingColor", () => {
  test.each(["rgba", "bgra"])("reads red from a padded %s frame", (channelOrder) => {
    const frame = createFrame(() => RED, { channelOrder, paddingByteCount: 34 });

    expect(sampleRingColor(frame, FRAME_CENTER)).toEqual(RED);
  });

  test("ignores everything outside the ring", () => {
    const frame = createFrame((x, y) => (Math.hypot(480 * (x - 0.5), 640 * (y - 0.5)) < 17 ? BLUE : RED), VGA_SIZE);

    expect(sampleRingColor(frame, FRAME_CENTER)).toEqual(BLUE);
  });

  test("ignores glints on a tenth of the pixels", () => {
    const { nextUniform } = createRandom(1);
    const frame = createFrame(() => (nextUniform() < 0.1 ? WHITE : { red: 40, green: 90, blue: 140 }), VGA_SIZE);

    expect(sampleRingColor(frame, FRAME_CENTER)).toEqual({ red: 40, green: 90, blue: 140 });
  });

  test("averages noise of 8 levels to within 2 levels", () => {
    const { nextNormal } = createRandom(2);
    const frame = createFrame(() => ({ ...BLUE, red: 100 + 8 * nextNormal() }), VGA_SIZE);

    expect(Math.abs(sampleRingColor(frame, FRAME_CENTER).red - 100)).toBeLessThan(2);
  });

  test.each([
    [{ x: 0, y: 0 }, RED],
    [{ x: 1, y: 1 }, BLUE],
  ])("clips the ring at the corner %j", (corner, expectedColor) => {
    const frame = createFrame((x) => (x < 0.5 ? RED : BLUE), { paddingByteCount: 64 });

    expect(sampleRingColor(frame, corner)).toEqual(expectedColor);
  });

  test("drops a frame whose buffer is short", () => {
    const frame = createFrame(() => RED);

    expect(sampleRingColor({ ...frame, data: frame.data.subarray(0, -1) }, FRAME_CENTER)).toBeNull();
  });

  test("drops a frame without a row stride", () => {
    expect(sampleRingColor({ ...createFrame(() => RED), bytesPerRow: 0 }, FRAME_CENTER)).toBeNull();
  });

  test("accepts a frame whose last row has no padding", () => {
    const frame = createFrame(() => RED, { paddingByteCount: 32 });

    expect(sampleRingColor({ ...frame, data: frame.data.subarray(0, -32) }, FRAME_CENTER)).toEqual(RED);
  });
});

describe("sampleWideColor", () => {
  test("resolves a fraction of one level", () => {
    const { nextNormal } = createRandom(3);
    const frame = createFrame(() => ({ ...RED, red: 200.3 + nextNormal() }), VGA_SIZE);

    expect(sampleWideColor(frame).red).toBeCloseTo(200.3, 1);
  });
});
