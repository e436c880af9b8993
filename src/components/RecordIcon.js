import { View } from "react-native";
import { getTool } from "../tools/catalog";
import { IconWell } from "./IconWell";

/** The color of a swatch, or else the icon of the record's tool. */
export function RecordIcon({ record, size = 44 }) {
  if (!record.swatch) return <IconWell name={record.toolId} group={getTool(record.toolId).group} size={size} />;
  return (
    <View
      className="rounded-field border border-separator"
      style={{ width: size, height: size, backgroundColor: record.swatch.hex }}
    />
  );
}
