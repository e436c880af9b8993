import { colord } from "colord";
import { clampValue } from "../../src/core/math/numbers.js";
import { createRandom } from "../createRandom.js";
import { OBJECT_KINDS } from "./objectKinds.js";
import { forEachObjectPixel, placeObjects } from "./placeObjects.js";

const SURFACES = {
  paper: { color: "#e6e2d8", getTexture: () => 0 },
  slate: { color: "#2c2e32", getTexture: () => 0 },
  wood: {
    color: "#c49a66",
    getTexture: (x, y) => 0.07 * Math.sin(0.45 * y + 4 * Math.sin(x / 90) + 5 * Math.sin(y / 23)),
  },
  fabric: { color: "#34486e", getTexture: (x, y) => 0.25 * Math.sin(1.3 * x) * Math.sin(1.3 * y) },
};

const DEFAULT_OPTIONS = {
  width: 640,
  height: 480,
  kind: "coin",
  count: 12,
  radiusPx: 32,
  touchingFraction: 0,
  surface: "paper",
  shadowOpacity: 0.3,
  vignetting: 0.3,
  noiseDeviation: 3,
  seed: 1,
};

const BLACK = [0, 0, 0];
const WHITE = [255, 255, 255];
const LIGHT_GRADIENT = 0.2;
const RIM_DARKENING = 0.3;

function parseColor(hex) {
  const { r, g, b } = colord(hex).toRgb();
  return [r, g, b];
}

function blendPixel({ data, width }, x, y, color, brightness, opacity) {
  const offset = 4 * (y * width + x);
  for (let channel = 0; channel < 3; channel++) {
    data[offset + channel] += opacity * (brightness * color[channel] - data[offset + channel]);
  }
}

function drawSurface(image, surface) {
  const color = parseColor(surface.color);
  for (let y = 0; y < image.height; y++) {
    for (let x = 0; x < image.width; x++) blendPixel(image, x, y, color, 1 + surface.getTexture(x, y), 1);
  }
}

function drawShadow(image, object, shadowOpacity) {
  const offsetPx = 0.15 * object.radiusPx;
  const penumbraPx = 1 + offsetPx;
  forEachObjectPixel({ ...object, x: object.x + offsetPx, y: object.y + offsetPx }, penumbraPx, (x, y, depthPx) => {
    blendPixel(image, x, y, BLACK, 1, shadowOpacity * Math.min(0.5 + depthPx / (2 * penumbraPx), 1));
  });
}

function drawObject(image, object, color) {
  const { kind, radiusPx } = object;
  const rimWidthPx = 1 + 0.08 * radiusPx;
  forEachObjectPixel(object, 0.5, (x, y, depthPx, localX, localY) => {
    const coverage = Math.min(depthPx + 0.5, 1);
    const rimShading = 1 - RIM_DARKENING * clampValue(1 - depthPx / rimWidthPx, 0, 1);
    const relief = kind.relief * Math.sin(14 * localX + 2 * Math.sin(5 * localY)) * Math.cos(9 * localY);
    const highlight = kind.gloss * Math.exp(-40 * ((localX - 0.25) ** 2 + (localY - 0.15) ** 2));
    blendPixel(image, x, y, color, rimShading + relief, coverage);
    blendPixel(image, x, y, WHITE, 1, coverage * highlight);
  });
}

/** Applies what a room and a camera add: light from one side, vignetting and sensor noise. */
function applyExposure({ data, width, height }, { vignetting, noiseDeviation }, { nextNormal }) {
  for (let y = 0, offset = 0; y < height; y++) {
    for (let x = 0; x < width; x++, offset += 4) {
      const cornerProximity = 2 * ((x / width - 0.5) ** 2 + (y / height - 0.5) ** 2);
      const gain = (1 - vignetting * cornerProximity) * (1 - (LIGHT_GRADIENT * x) / width);
      for (let channel = 0; channel < 3; channel++) {
        data[offset + channel] = gain * data[offset + channel] + noiseDeviation * nextNormal();
      }
    }
  }
}

/**
 * Returns a synthetic photo of objects on a surface as RGBA `{data, width, height}`, with the objects' `centers`
 * as fractions of the image size. `overrides` replaces any of DEFAULT_OPTIONS.
 */
export function generateScene(overrides) {
  const options = { ...DEFAULT_OPTIONS, ...overrides };
  const { width, height } = options;
  const kind = OBJECT_KINDS[options.kind];
  const random = createRandom(options.seed);
  const objects = placeObjects({ ...options, kind }, random);

  const image = { data: new Uint8ClampedArray(4 * width * height).fill(255), width, height };
  drawSurface(image, SURFACES[options.surface]);
  objects.forEach((object) => drawShadow(image, object, options.shadowOpacity));
  objects.forEach((object, index) => drawObject(image, object, parseColor(kind.colors[index % kind.colors.length])));
  applyExposure(image, options, random);
  return { ...image, centers: objects.map(({ x, y }) => ({ x: x / width, y: y / height })) };
}
