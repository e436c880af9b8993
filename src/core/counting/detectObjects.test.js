import { generateScene } from "../../../dev/counting/generateScene.js";
import { detectObjects } from "./detectObjects.js";

const SIZE = { width: 320, height: 240 };

/** Returns an RGBA image whose gray level at each pixel is `getLevel(x, y)`. */
function drawImage(getLevel, { width, height } = SIZE) {
  const data = new Uint8Array(4 * width * height).fill(255);
  for (let index = 0; index < width * height; index++) {
    data.fill(getLevel(index % width, Math.floor(index / width)), 4 * index, 4 * index + 3);
  }
  return { data, width, height };
}

/** Draws `[left, top, width, height, level]` boxes on a light surface. */
function drawBoxes(boxes) {
  return drawImage((x, y) => {
    const box = boxes.find(
      ([left, top, width, height]) => x >= left && x < left + width && y >= top && y < top + height,
    );
    return box ? (box[4] ?? 40) : 220;
  });
}

function countInScene(options) {
  return detectObjects(generateScene({ ...SIZE, radiusPx: 16, ...options })).length;
}

describe("counting", () => {
  test.each([
    ["coin", "paper", 12, 16],
    ["coin", "wood", 12, 16],
    ["coin", "fabric", 12, 16],
    ["candy", "paper", 20, 12],
    ["bean", "wood", 15, 15],
    ["rice", "slate", 40, 10],
    ["capsule", "fabric", 10, 20],
    ["screw", "paper", 6, 32],
    ["washer", "paper", 8, 20],
    ["brick", "slate", 8, 22],
  ])("counts separate objects of kind %s on %s", (kind, surface, count, radiusPx) => {
    expect(countInScene({ kind, surface, count, radiusPx })).toBe(count);
  });

  test.each([
    ["coin", "paper", 12, 16],
    ["candy", "wood", 20, 12],
    ["bean", "paper", 15, 15],
    ["rice", "slate", 40, 10],
    ["capsule", "slate", 12, 20],
  ])("counts touching objects of kind %s on %s", (kind, surface, count, radiusPx) => {
    expect(countInScene({ kind, surface, count, radiusPx, touchingFraction: 0.4 })).toBe(count);
  });

  test.each([
    ["deep shadows", { shadowOpacity: 0.6 }],
    ["strong vignetting", { vignetting: 0.8 }],
    ["heavy sensor noise", { noiseDeviation: 12 }],
  ])("counts 12 coins under %s", (_, options) => {
    expect(countInScene({ count: 12, ...options })).toBe(12);
  });

  test.each(["paper", "slate", "wood", "fabric"])("finds nothing on bare %s", (surface) => {
    expect(countInScene({ count: 0, surface })).toBe(0);
  });

  test("counts discs in the middle of a tight pack", () => {
    const isInPack = (x, y) => x >= 60 && x < 240 && y >= 30 && y < 180;
    const isInDisc = (x, y) => Math.hypot((x % 30) - 14.5, (y % 30) - 14.5) <= 15.2;

    const objects = detectObjects(drawImage((x, y) => (isInPack(x, y) && isInDisc(x, y) ? 40 : 220)));

    expect(objects).toHaveLength(30);
  });

  test("counts dice, not their pips", () => {
    const isInDie = (x, y) => x % 160 >= 40 && x % 160 < 120 && y >= 80 && y < 160;
    const isInPip = (x, y) => Math.hypot((x % 40) - 20, (y % 40) - 20) < 8;

    const objects = detectObjects(drawImage((x, y) => (isInDie(x, y) && !isInPip(x, y) ? 230 : 50)));

    expect(objects).toHaveLength(2);
  });

  test("counts what lies on a plate, not the plate", () => {
    const image = drawImage((x, y) => {
      if ([110, 160, 210].some((centerX) => Math.hypot(x - centerX, y - 120) < 12)) return 90;
      return Math.hypot(x - 160, y - 120) < 100 ? 230 : 50;
    });

    expect(detectObjects(image)).toHaveLength(3);
  });

  test("ignores a seam that runs under an object", () => {
    const objects = detectObjects(
      drawBoxes([
        [140, 96, 40, 48],
        [159, 0, 2, 240],
      ]),
    );

    expect(objects).toEqual([expect.objectContaining({ h: expect.closeTo(0.2, 1) })]);
  });

  test("ignores the detached hard shadows of light objects", () => {
    const image = drawImage((x, y) => {
      if (x % 64 < 12 || x % 64 >= 52) return 140;
      if (y >= 100 && y < 116) return 240;
      return y >= 122 && y < 132 ? 50 : 140;
    });

    expect(detectObjects(image)).toHaveLength(5);
  });
});

describe("result", () => {
  test("gives the bounding box as fractions of the image size", () => {
    const [object] = detectObjects(drawBoxes([[80, 120, 64, 24]]));

    expect([object.x, object.y, object.w, object.h]).toEqual(
      [0.25, 0.5, 0.2, 0.1].map((value) => expect.closeTo(value, 2)),
    );
  });

  test("follows a concave outline", () => {
    const [{ outline }] = detectObjects(
      drawBoxes([
        [100, 60, 20, 100],
        [100, 140, 100, 20],
      ]),
    );

    const innerCornerDistancesPx = outline.map(({ x, y }) => Math.hypot(320 * x - 120, 240 * y - 140));
    expect(Math.min(...innerCornerDistancesPx)).toBeLessThan(5);
  });

  test("lists the objects of uneven rows in reading order", () => {
    const objects = detectObjects(
      drawBoxes([
        [32, 50, 30, 30],
        [160, 42, 30, 30],
        [96, 150, 30, 30],
        [224, 144, 30, 30],
      ]),
    );

    expect(objects.map(({ x }) => x.toFixed(1))).toEqual(["0.1", "0.5", "0.3", "0.7"]);
  });
});

describe("options", () => {
  test("drops the objects below minSize", () => {
    const image = drawBoxes([
      [40, 40, 40, 40],
      [160, 40, 20, 20],
    ]);

    expect([0.05, 0.1, 0.2].map((minSize) => detectObjects(image, { minSize }).length)).toEqual([2, 1, 0]);
  });

  test("finds a faint object only at a high sensitivity", () => {
    const image = drawBoxes([
      [40, 40, 40, 40],
      [160, 40, 40, 40, 185],
    ]);

    expect([0, 1].map((sensitivity) => detectObjects(image, { sensitivity }).length)).toEqual([1, 2]);
  });
});

describe("input", () => {
  test.each([
    [1, 1],
    [3, 3],
    [640, 2],
    [2, 640],
    [9, 7],
  ])("finds nothing in a %i × %i image", (width, height) => {
    expect(detectObjects(drawImage((x, y) => 255 * ((x + y) % 2), { width, height }))).toEqual([]);
  });

  test.each([0, 255])("finds nothing in a uniform image of level %i", (level) => {
    expect(detectObjects(drawImage(() => level))).toEqual([]);
  });

  test("rejects data that is not RGBA", () => {
    expect(() => detectObjects({ data: new Uint8Array(12), width: 2, height: 2 })).toThrow("data.length must be 16");
  });
});
