import { clsx } from "clsx";
import { useWindowDimensions, View } from "react-native";
import { formatValueParts } from "../core/format/formatValue";
import { fitReadoutSize, Readout } from "./Readout";
import { Text } from "./Text";

const MAX_NUMBER_SIZE_PT = 22;

/** Returns the `items` of a StatRow for the ValueItems in `values`. */
export function createStatItems(values, formatOptions) {
  return values.map((item) => ({ label: item.label, ...formatValueParts(item, formatOptions) }));
}

/** A card of side-by-side statistics. `items` is [{label, number, unit}]. */
export function StatRow({ items }) {
  const columnWidth = (useWindowDimensions().width - 32) / items.length - 12;
  const size = Math.min(...items.map((item) => fitReadoutSize(item, columnWidth, MAX_NUMBER_SIZE_PT)));

  return (
    <View className="flex-row rounded-card bg-surface py-3">
      {items.map(({ label, number, unit }, index) => (
        <View
          key={label}
          accessible
          aria-label={[label, number, unit].filter(Boolean).join(" ")}
          className={clsx("flex-1 items-center justify-between gap-0.5 px-1", index > 0 && "border-l border-separator")}
        >
          <Text variant="overline" tone="secondary" className="text-center">
            {label}
          </Text>
          <Readout number={number} unit={unit} size={size} />
        </View>
      ))}
    </View>
  );
}
