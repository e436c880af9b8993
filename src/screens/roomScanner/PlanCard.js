import { useMemo } from "react";
import { ScrollView, useWindowDimensions, View } from "react-native";
import { layoutFloorPlan } from "../../core/floorPlan/layout/layoutFloorPlan";
import { formatLength } from "../../core/format/formatLength";
import { formatCount } from "../../core/format/formatNumber";
import { computeDistance } from "../../core/geometry/vector";
import { countOpenings } from "../../core/materials/roomQuantities";
import { useFormatOptions } from "../../hooks/useSettings";
import { useTheme } from "../../hooks/useTheme";
import { MAX_CONTENT_WIDTH_PT } from "../../theme/tokens";
import { PlanDrawing } from "./PlanDrawing";

const SCREEN_MARGINS_PT = 32;
// The height of everything else on the screen, so that the figures show without scrolling.
const RESERVED_HEIGHT_PT = 524;
const MIN_HEIGHT_PT = 244;
const ENLARGED_SCALE = 2;

/** The drawing of `plan`. While `isEnlarged`, it scrolls sideways and has room for the lengths of short walls. */
export function PlanCard({ plan, isEnlarged }) {
  const theme = useTheme();
  const formatOptions = useFormatOptions();
  const { width, height } = useWindowDimensions();
  const scale = isEnlarged ? ENLARGED_SCALE : 1;
  const widthPt = scale * (Math.min(width, MAX_CONTENT_WIDTH_PT) - SCREEN_MARGINS_PT);
  const maxHeightPt = scale * Math.max(height - RESERVED_HEIGHT_PT, MIN_HEIGHT_PT);
  const layout = useMemo(
    () => layoutFloorPlan(plan, { widthPt, maxHeightPt, formatOptions }),
    [plan, widthPt, maxHeightPt, formatOptions],
  );

  return (
    <View className="grow overflow-hidden rounded-card bg-surface">
      <ScrollView horizontal alwaysBounceHorizontal={false} contentContainerClassName="items-center">
        <View accessible role="img" aria-label={describePlan(plan, formatOptions)}>
          <PlanDrawing layout={layout} theme={theme} />
        </View>
      </ScrollView>
    </View>
  );
}

function describePlan(plan, formatOptions) {
  const formatOpeningCount = (kind) => formatCount(countOpenings(plan, kind), kind);
  const lengths = plan.walls.map(({ start, end }) => formatLength(computeDistance(start, end), formatOptions));
  return `Floor plan with ${formatOpeningCount("door")} and ${formatOpeningCount("window")}. Walls: ${lengths.join(", ")}`;
}
