import { FlashList } from "@shopify/flash-list";
import { clsx } from "clsx";
import { format } from "date-fns/format";
import { View } from "react-native";
import { ListSeparator } from "../../components/List";
import { RecordRow } from "../../components/RecordRow";
import { Section } from "../../components/Section";
import { hasMaterials } from "../../core/materials/hasMaterials";
import { getToolTitle } from "../../core/records/toolIds";
import { PaletteSection } from "./PaletteSection";
import { RoomTotals } from "./RoomTotals";

/** The totals, materials and palette of a project, above the list of its `records`. */
export function ProjectContent({ project, records }) {
  const rooms = records.filter(hasMaterials);
  const swatchRecords = records.filter(({ swatch }) => swatch);

  const header = (
    <View className="gap-3 px-4 pb-2 pt-1">
      {rooms.length > 0 && <RoomTotals rooms={rooms} />}
      {swatchRecords.length > 0 && <PaletteSection projectName={project.name} records={swatchRecords} />}
      <Section title="Records" />
    </View>
  );

  function renderRecord({ item: record, index }) {
    const isLast = index === records.length - 1;
    return (
      <View
        className={clsx(
          "mx-4 overflow-hidden bg-surface",
          index === 0 && "rounded-t-card",
          isLast && "mb-2 rounded-b-card",
        )}
      >
        {index > 0 && <ListSeparator />}
        <RecordRow record={record} caption={`${getToolTitle(record.toolId)} · ${format(record.createdAt, "MMM d")}`} />
      </View>
    );
  }

  return (
    <FlashList
      data={records}
      keyExtractor={(record) => record.id}
      renderItem={renderRecord}
      ListHeaderComponent={header}
      maintainVisibleContentPosition={{ disabled: true }}
    />
  );
}
