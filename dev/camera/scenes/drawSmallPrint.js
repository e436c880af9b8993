import { FONT_FAMILIES } from "../../../src/theme/tokens";
import { createRandom } from "../../createRandom";
import { addColorStops, fillBackdrop, fillWithShadow, traceRoundedRect } from "./drawing";

const LABEL = { width: 176, height: 290, margin: 11 };
const TEXT_WIDTH = LABEL.width - 2 * LABEL.margin;
const LINE_HEIGHT = 8.6;
const INK_COLOR = "#26231F";
const BRAND_COLOR = "#1F5C5B";

const SECTIONS = [
  [
    "DIRECTIONS",
    "Stir well before use. The surface must be clean,",
    "dry and free of grease. Apply two even coats with",
    "a brush or a short-pile roller.",
  ],
  [
    "COVERAGE AND DRYING",
    "Up to 13 m² per liter on a smooth, sealed wall.",
    "Touch dry in 2 hours at 20 °C. Recoat after 4 hours.",
    "Do not apply below 10 °C or in damp air.",
  ],
  ["STORAGE", "Close the lid firmly and store upright. Protect from", "frost. Keep out of the reach of children."],
  ["BATCH", "Lot 27-0418-B    Base 3    Tint R12 Y40 K2"],
];

function drawText(context, text, y, { size, weight, color }) {
  Object.assign(context, { font: `${size}px ${FONT_FAMILIES[weight]}`, fillStyle: color });
  context.fillText(text, LABEL.margin, y, TEXT_WIDTH);
}

function drawBarcode(context, top) {
  const { nextUniform } = createRandom(0.4);
  context.fillStyle = INK_COLOR;
  for (let x = 0; x < TEXT_WIDTH / 2; x += 2.2) context.fillRect(LABEL.margin + x, top, 0.4 + 1.4 * nextUniform(), 26);
}

/** The label of a paint can, on a workbench. */
export function drawSmallPrint(context) {
  fillBackdrop(context, addColorStops(context.createRadialGradient(-60, -120, 0, 0, 0, 560), ["#8A6A4B", "#4A3524"]));
  context.rotate(-0.02);
  context.translate(-LABEL.width / 2, -LABEL.height / 2 + 10);
  context.textRendering = "geometricPrecision";

  traceRoundedRect(context, 0, 0, LABEL.width, LABEL.height, 6);
  fillWithShadow(
    context,
    addColorStops(context.createLinearGradient(0, 0, LABEL.width, LABEL.height), ["#FAF6EC", "#E6DFD0"]),
    8,
  );
  traceRoundedRect(context, 0, 0, LABEL.width, 40, [6, 6, 0, 0]);
  context.fillStyle = BRAND_COLOR;
  context.fill();
  drawText(context, "Interior Matt Emulsion", 20, { size: 12, weight: "bold", color: "#FAF6EC" });
  drawText(context, "Washable  ·  Low odor  ·  2.5 L", 31, { size: 6.2, weight: "medium", color: "#CFE3DF" });

  let y = 56;
  for (const [heading, ...lines] of SECTIONS) {
    drawText(context, heading, y, { size: 6.2, weight: "bold", color: BRAND_COLOR });
    lines.forEach((line, index) =>
      drawText(context, line, y + (index + 1) * LINE_HEIGHT, { size: 6.2, weight: "regular", color: INK_COLOR }),
    );
    y += (lines.length + 2) * LINE_HEIGHT;
  }
  drawBarcode(context, y);
}
