import { useStore } from "zustand";
import { StatusChip } from "../../components/StatusChip";
import { canAddPoint, isTraceStale } from "../../core/measure/measureState";
import { useIsCompact } from "../../hooks/useIsCompact";
import { Legend } from "./Legend";
import { TRACKING_MESSAGES } from "./measureText";

const MAX_LEGEND_ROW_COUNT = 3;

/** The tracking chip, the accuracy note and the legend, under the header. */
export function MeasureStatus({ state, aimStore }) {
  const hasTarget = useStore(aimStore, ({ hit, point }) => Boolean(hit ?? point));
  const isCompact = useIsCompact();
  const chip = getTrackingChip(state, hasTarget);

  return (
    <>
      {chip && <StatusChip isOverlay {...chip} />}
      {state.hasDepthScanner === false && (
        <StatusChip isOverlay icon="information-circle-outline" label="Accuracy ±1 cm without depth scanner" />
      )}
      {!isCompact && <LiveLegend aimStore={aimStore} />}
    </>
  );
}

function getTrackingChip(state, hasTarget) {
  if (isTraceStale(state)) return { label: "Result kept. Clear to measure again", icon: "checkmark-circle" };
  if (state.tracking.state !== "normal") {
    return { label: TRACKING_MESSAGES[state.tracking.reason].status, tone: "warning" };
  }
  if (!canAddPoint(state)) return null;
  return hasTarget ? { label: "Surface found", tone: "success" } : { label: "Looking for a surface" };
}

/** Shown when each of several lengths has its own color. */
function LiveLegend({ aimStore }) {
  const values = useStore(aimStore, ({ measurement }) => measurement.values);
  const lengths = values.filter(({ color }) => color);
  const colorCount = new Set(lengths.map(({ color }) => color)).size;
  return colorCount > 1 && lengths.length <= MAX_LEGEND_ROW_COUNT ? <Legend values={lengths} /> : null;
}
