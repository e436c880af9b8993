import { addColorStops, fillBackdrop, fillWithShadow, traceCircle, traceRoundedRect } from "./drawing";

/** A notebook and a cup on a desk, under a lamp. */
export function drawLitSurface(context) {
  fillBackdrop(context, "#C79A66");
  context.rotate(-0.12);
  traceRoundedRect(context, -190, -170, 280, 360, 10);
  fillWithShadow(context, "#FBF7EE", 22);
  context.fillStyle = "#C9D3DE";
  for (let y = -120; y < 170; y += 28) context.fillRect(-160, y, 220, 2);

  traceCircle(context, 195, -50, 62);
  fillWithShadow(context, "#F3F1EC", 26);
  traceCircle(context, 195, -50, 49);
  context.fillStyle = "#4A2C1A";
  context.fill();

  fillBackdrop(
    context,
    addColorStops(context.createRadialGradient(-60, -60, 90, 0, 0, 560), ["#FFE9B81A", "#1E1206A6"]),
  );
}
