import { FONT_FAMILIES } from "../../../src/theme/tokens";
import { addColorStops, fillBackdrop, fillWithShadow, traceCircle } from "./drawing";

const COPPER = { radius: 31, numeral: "2", colors: ["#CE8B5C", "#A35C34", "#74391D"] };
const BRASS = { radius: 35, numeral: "20", colors: ["#D6B35C", "#AD8532", "#7A5A1C"] };
const NICKEL = { radius: 39, numeral: "50", colors: ["#AEB2B7", "#85898F", "#5A5E65"] };

/** [x, y, kind], within the part of the frame that a phone shows between its header and its panel. */
const COINS = [
  [-112, -218, NICKEL],
  [-4, -232, COPPER],
  [108, -204, BRASS],
  [-126, -108, COPPER],
  [-24, -128, BRASS],
  [92, -96, NICKEL],
  [-98, -4, BRASS],
  [8, -18, NICKEL],
  [122, 12, COPPER],
  [-116, 108, NICKEL],
  [-8, 92, COPPER],
  [98, 116, BRASS],
];

function drawCoin(context, { radius, numeral, colors }, rotationRad) {
  const createShading = (stops) => addColorStops(context.createLinearGradient(-radius, -radius, radius, radius), stops);
  traceCircle(context, 0, 0, radius);
  fillWithShadow(context, createShading(colors), 5);
  traceCircle(context, 0, 0, radius - 4);
  Object.assign(context, { lineWidth: 1.6, strokeStyle: createShading([...colors].reverse()) });
  context.stroke();

  context.rotate(rotationRad);
  Object.assign(context, {
    font: `${radius * 0.85}px ${FONT_FAMILIES.bold}`,
    textAlign: "center",
    textBaseline: "middle",
  });
  context.fillStyle = colors.at(-1);
  context.fillText(numeral, 0.8, 2);
  context.fillStyle = colors[0];
  context.fillText(numeral, 0, 1);
}

/** Twelve coins on a sheet of paper that is lit from one corner. */
export function drawCoins(context) {
  fillBackdrop(
    context,
    addColorStops(context.createRadialGradient(-200, -320, 0, -200, -320, 950), ["#F7F4ED", "#E7E2D8", "#C6C0B4"]),
  );
  COINS.forEach(([x, y, kind], index) => {
    context.save();
    context.translate(x, y);
    drawCoin(context, kind, Math.sin(index * 2.4));
    context.restore();
  });
}
