import { ACCENTS, OVERLAY_COLORS, STATUS_COLORS } from "../../theme/tokens";

/** The `line` and label `fill` of each solid EdgeColor. */
export const EDGE_COLORS = {
  pink: ACCENTS.camera,
  blue: ACCENTS.measurement,
  purple: ACCENTS.utility,
  error: { line: STATUS_COLORS.danger, fill: OVERLAY_COLORS.danger },
};
