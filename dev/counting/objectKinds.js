function measureBoxDepth(x, y, halfLength, halfWidth) {
  return Math.min(halfLength - Math.abs(x), halfWidth - Math.abs(y));
}

function measureEllipseDepth(x, y, halfWidth) {
  return (1 - Math.hypot(x, y / halfWidth)) * halfWidth;
}

/**
 * The objects that a scene can hold, each reaching about 1 from its center along x.
 * `measureDepth(x, y)` is the distance inside the outline, negative outside it. `relief` is the amplitude of the
 * surface pattern, and `gloss` the strength of the specular highlight.
 */
export const OBJECT_KINDS = {
  coin: {
    measureDepth: (x, y) => measureEllipseDepth(x, y, 1),
    colors: ["#a8623c", "#b49a4a", "#9a9a96"],
    relief: 0.18,
    gloss: 0,
  },
  candy: {
    measureDepth: (x, y) => measureEllipseDepth(x, y, 0.92),
    colors: ["#c42828", "#ee7d1e", "#e8c820", "#2f9e3c", "#46243c"],
    relief: 0,
    gloss: 0.8,
  },
  bean: {
    measureDepth: (x, y) => measureEllipseDepth(x, y + 0.15 * x * x, 0.58),
    colors: ["#7a2a24", "#8c3a2c"],
    relief: 0.03,
    gloss: 0.6,
  },
  rice: {
    measureDepth: (x, y) => measureEllipseDepth(x, y, 0.34),
    colors: ["#f0ebdc"],
    relief: 0,
    gloss: 0,
  },
  capsule: {
    measureDepth: (x, y) => 0.42 - Math.hypot(Math.max(Math.abs(x) - 0.58, 0), y),
    colors: ["#f4f4f0", "#f0c8c8"],
    relief: 0,
    gloss: 0.2,
  },
  screw: {
    measureDepth: (x, y) => Math.max(measureBoxDepth(x, y, 1, 0.15), measureBoxDepth(x - 0.84, y, 0.16, 0.32)),
    colors: ["#6e7074", "#84868a"],
    relief: 0.25,
    gloss: 0,
  },
  washer: {
    measureDepth: (x, y) => 0.28 - Math.abs(Math.hypot(x, y) - 0.72),
    colors: ["#84868a"],
    relief: 0.08,
    gloss: 0,
  },
  brick: {
    measureDepth: (x, y) => measureBoxDepth(x, y, 0.88, 0.46),
    colors: ["#c42828", "#1e5ac8", "#e8c820", "#2f9e3c"],
    relief: 0.1,
    gloss: 0,
  },
};
