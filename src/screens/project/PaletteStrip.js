import { View } from "react-native";

/** The swatches of `records`, side by side. */
export function PaletteStrip({ records, heightPt }) {
  return (
    <View
      accessible
      role="img"
      aria-label={`Palette of ${records.map(({ swatch }) => swatch.name).join(", ")}`}
      className="flex-row overflow-hidden rounded-card border border-separator"
      style={{ height: heightPt }}
    >
      {records.map(({ id, swatch }) => (
        <View key={id} className="flex-1" style={{ backgroundColor: swatch.hex }} />
      ))}
    </View>
  );
}
