import { addColorStops, fillBackdrop, FRAME_SIZE } from "./scenes/drawing";

/** Draws what the camera sees onto `canvas`, which has the aspect ratio of FRAME_SIZE. `aim` is a scene point. */
export function drawFrame(canvas, { drawScene, aim, zoom, isTorchOn }) {
  const context = canvas.getContext("2d", { willReadFrequently: true });
  const scale = canvas.height / FRAME_SIZE.height;
  context.setTransform(scale, 0, 0, scale, canvas.width / 2, canvas.height / 2);

  context.save();
  context.scale(zoom, zoom);
  context.translate(-aim.x, -aim.y);
  drawScene(context);
  context.restore();

  if (isTorchOn) {
    fillBackdrop(context, addColorStops(context.createRadialGradient(0, 0, 60, 0, 0, 420), ["#FFFBEF24", "#FFFBEF00"]));
  }
}
