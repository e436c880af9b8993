/** Every scene is drawn around the origin, in units of which an unzoomed camera frame spans this size. */
export const FRAME_SIZE = { width: 600, height: 800 };

const BACKDROP_EXTENT = 2000;

export function fillBackdrop(context, fillStyle) {
  context.fillStyle = fillStyle;
  context.fillRect(-BACKDROP_EXTENT, -BACKDROP_EXTENT, 2 * BACKDROP_EXTENT, 2 * BACKDROP_EXTENT);
}

/** Returns `gradient` with `colors` added at even intervals. */
export function addColorStops(gradient, colors) {
  colors.forEach((color, index) => gradient.addColorStop(index / (colors.length - 1), color));
  return gradient;
}

/** Fills the current path above a soft shadow. `blur` is in scene units. */
export function fillWithShadow(context, fillStyle, blur) {
  // Canvas shadows ignore the transform.
  const { a, b } = context.getTransform();
  const blurPx = blur * Math.hypot(a, b);
  context.save();
  Object.assign(context, {
    shadowColor: "#00000059",
    shadowBlur: blurPx,
    shadowOffsetX: blurPx / 5,
    shadowOffsetY: blurPx / 3,
    fillStyle,
  });
  context.fill();
  context.restore();
}

export function traceCircle(context, x, y, radius) {
  context.beginPath();
  context.arc(x, y, radius, 0, 2 * Math.PI);
}

export function traceRoundedRect(context, x, y, width, height, radius) {
  context.beginPath();
  context.roundRect(x, y, width, height, radius);
}
