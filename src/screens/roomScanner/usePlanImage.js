import { View } from "react-native";
import { Text } from "../../components/Text";
import { layoutFloorPlan } from "../../core/floorPlan/layout/layoutFloorPlan";
import { formatValue } from "../../core/format/formatValue";
import { useImageRenderer } from "../../hooks/useImageRenderer";
import { useFormatOptions } from "../../hooks/useSettings";
import { PRINT_THEME } from "../../theme/createTheme";
import { PlanDrawing } from "./PlanDrawing";

const IMAGE_SIZE_PT = 400;
const DETAILED_IMAGE_SIZE_PT = 540;
const IMAGE_PADDING_PT = 10;

/** Returns `renderPlanImage(values)`, which resolves to a temporary JPEG of `plan`, above the optional `values`. */
export function usePlanImage(plan) {
  const renderImage = useImageRenderer();
  const formatOptions = useFormatOptions();
  const createLayout = (sizePt) => layoutFloorPlan(plan, { widthPt: sizePt, maxHeightPt: sizePt, formatOptions });

  return function renderPlanImage(values) {
    const standardLayout = createLayout(IMAGE_SIZE_PT);
    const layout = standardLayout.hasUnlabelledWalls ? createLayout(DETAILED_IMAGE_SIZE_PT) : standardLayout;
    const content = (
      <View style={{ padding: IMAGE_PADDING_PT, backgroundColor: PRINT_THEME.colors.surface }}>
        <PlanDrawing layout={layout} theme={PRINT_THEME} />
        {values && <TitleBlock values={values} formatOptions={formatOptions} />}
      </View>
    );
    return renderImage({ width: layout.widthPt + 2 * IMAGE_PADDING_PT, content });
  };
}

function TitleBlock({ values, formatOptions }) {
  const { colors, accent } = PRINT_THEME;
  return (
    <View className="px-6 pb-4 pt-2">
      <View className="flex-row items-center justify-between pb-2">
        <Text variant="heading" weight="bold" style={{ color: colors.primary }}>
          Floor plan
        </Text>
        <Text variant="caption" weight="semibold" style={{ color: accent.text }}>
          Handspan
        </Text>
      </View>
      {values.map((item) => (
        <View key={item.label} className="flex-row gap-3 border-t py-2" style={{ borderColor: colors.separator }}>
          <Text className="flex-1" style={{ color: colors.secondary }}>
            {item.label}
          </Text>
          <Text isNumeric weight="semibold" style={{ color: colors.primary }}>
            {formatValue(item, formatOptions)}
          </Text>
        </View>
      ))}
    </View>
  );
}
