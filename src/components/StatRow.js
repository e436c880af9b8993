import { clsx } from "clsx";
import { useWindowDimensions, View } from "react-native";
import { Readout } from "./Readout";
import { Text } from "./Text";

const MAX_NUMBER_SIZE_PT = 22;
const CHARACTER_WIDTH_EM = 0.56;

/** A card of side-by-side statistics. `items` is [{label, number, unit}]. */
export function StatRow({ items }) {
  const columnWidth = (useWindowDimensions().width - 32) / items.length - 12;
  const characterCount = Math.max(...items.map(({ number, unit = "" }) => number.length + unit.length * 0.9));
  const size = Math.min(MAX_NUMBER_SIZE_PT, Math.floor(columnWidth / (characterCount * CHARACTER_WIDTH_EM)));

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
