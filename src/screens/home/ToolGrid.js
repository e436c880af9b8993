import { View } from "react-native";
import { ToolTile } from "./ToolTile";
import { useColumnCount } from "./useColumnCount";

const LAYOUT_BY_ROW_LENGTH = { 1: "wide", 2: "inline", 3: "stacked" };

export function ToolGrid({ tools }) {
  const maxColumnCount = useColumnCount();
  const columnCount = tools.length % 2 === 0 ? 2 : maxColumnCount;
  const rows = Array.from({ length: Math.ceil(tools.length / columnCount) }, (_, rowIndex) =>
    tools.slice(rowIndex * columnCount, (rowIndex + 1) * columnCount),
  );
  const getLayout = (row) => (row.length === maxColumnCount ? "stacked" : LAYOUT_BY_ROW_LENGTH[row.length]);

  return rows.map((row) => (
    <View key={row[0].id} className="flex-row gap-2">
      {row.map((tool) => (
        <ToolTile key={tool.id} tool={tool} layout={getLayout(row)} className="flex-1" />
      ))}
    </View>
  ));
}
