import { convertToRadians } from "../../../src/core/math/numbers";
import { FONT_FAMILIES } from "../../../src/theme/tokens";
import { addColorStops, fillBackdrop, fillWithShadow, traceRoundedRect } from "./drawing";

const PIVOT_Y = 400;
const CARD = { width: 124, length: 640, margin: 6 };
const CHIP_LENGTH = 150;
// White paper under warm light, so that the white reference has a visible effect.
const PAPER_COLOR = "#EDE6DA";

/** From the back of the fan to its front. */
const CARDS = [
  { angleDeg: -39, colors: ["#9DB5A0", "#6B8F71", "#3F5F45"] },
  { angleDeg: 39, colors: ["#B9798B", "#7C3A4E", "#54233A"] },
  { angleDeg: -26, colors: ["#5C82A6", "#27476B", "#182E4A"] },
  { angleDeg: 26, colors: ["#EDC877", "#D9A441", "#B07C22"] },
  { angleDeg: -13, colors: ["#6FA8A6", "#2F7074", "#1C4B52"] },
  { angleDeg: 13, colors: [] },
  { angleDeg: 0, colors: ["#E29578", "#C4553B", "#F01414"] },
];

function drawCard(context, { angleDeg, colors }) {
  context.save();
  context.translate(0, PIVOT_Y);
  context.rotate(convertToRadians(angleDeg));
  context.translate(-CARD.width / 2, -CARD.length);
  traceRoundedRect(context, 0, 0, CARD.width, CARD.length + 50, 14);
  fillWithShadow(context, PAPER_COLOR, 14);

  colors.forEach((color, index) => {
    const top = CARD.margin + index * (CHIP_LENGTH + CARD.margin);
    traceRoundedRect(context, CARD.margin, top, CARD.width - 2 * CARD.margin, CHIP_LENGTH, 9);
    context.fillStyle = color;
    context.fill();
  });
  if (colors.length === 0) {
    Object.assign(context, { font: `11px ${FONT_FAMILIES.semibold}`, fillStyle: "#8C857A", textAlign: "center" });
    context.fillText("WHITE CARD", CARD.width / 2, 28);
  }
  context.restore();
}

/** A fan of paint cards and a white card. The origin is on #C4553B, with a pure red chip below it. */
export function drawColorCards(context) {
  fillBackdrop(context, addColorStops(context.createRadialGradient(-80, -200, 0, 0, 0, 700), ["#A0978A", "#6E665C"]));
  CARDS.forEach((card) => drawCard(context, card));
}
