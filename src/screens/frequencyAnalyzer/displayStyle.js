import { getAxisFraction } from "../../core/audio/frequencyAxis";
import { COLORS } from "../../theme/tokens";

/** The display is dark in both themes, because the spectrogram's colors rise from black. */
export const DISPLAY_COLORS = {
  background: COLORS.dark.surface,
  label: COLORS.dark.muted,
  grid: "#FFFFFF14",
  spectrum: "#FBBF24",
};

const MARGIN_PT = 12;
const AXIS_HEIGHT_PT = 30;
const SPECTRUM_HEIGHT_FRACTION = 0.24;

/** Returns the {x, y, width, height} rectangles of the `spectrum` and of the `spectrogram` below it. */
export function computeDisplayLayout(size) {
  const width = size.width - 2 * MARGIN_PT;
  const height = size.height - MARGIN_PT - AXIS_HEIGHT_PT;
  const spectrumHeight = Math.round(height * SPECTRUM_HEIGHT_FRACTION);
  return {
    spectrum: { x: MARGIN_PT, y: MARGIN_PT, width, height: spectrumHeight },
    spectrogram: { x: MARGIN_PT, y: MARGIN_PT + spectrumHeight, width, height: height - spectrumHeight },
    getFrequencyX: (frequencyHz) => MARGIN_PT + width * getAxisFraction(frequencyHz),
  };
}
