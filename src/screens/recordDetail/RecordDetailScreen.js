import { useNavigation } from "@react-navigation/native";
import { format } from "date-fns/format";
import { useState } from "react";
import { View } from "react-native";
import { Button } from "../../components/Button";
import { Card } from "../../components/Card";
import { ExportMenu } from "../../components/ExportMenu";
import { ExportProgress } from "../../components/ExportProgress";
import { IconButton } from "../../components/IconButton";
import { IconWell } from "../../components/IconWell";
import { ListGroup, ListRow } from "../../components/List";
import { Screen } from "../../components/Screen";
import { Text } from "../../components/Text";
import { hasMaterials } from "../../core/materials/hasMaterials";
import { formatDayTitle } from "../../core/records/searchRecords";
import { useDeleteRecord } from "../../hooks/useDeleteRecord";
import { useRecordExport } from "../../hooks/useRecordExport";
import { useProject, useRecord } from "../../hooks/useStores";
import { AccentContext } from "../../hooks/useTheme";
import { getTool } from "../../tools/catalog";
import { EditRecordSheet } from "./EditRecordSheet";
import { MoveRecordSheet } from "./MoveRecordSheet";
import { RecordMedia } from "./RecordMedia";
import { RecordValues } from "./RecordValues";
import { useShareFormats } from "./useShareFormats";

export function RecordDetailScreen({ route }) {
  const record = useRecord(route.params.recordId);
  // The record is missing only during the transition that follows its deletion.
  if (!record) return <Screen title="" />;

  return (
    <AccentContext value={getTool(record.toolId).group}>
      <RecordDetail record={record} />
    </AccentContext>
  );
}

function RecordDetail({ record }) {
  const navigation = useNavigation();
  const project = useProject(record.projectId);
  const [openSheetName, setOpenSheetName] = useState(null);
  const [nowMs] = useState(Date.now);
  const deleteWithUndo = useDeleteRecord();
  const shareFormats = useShareFormats(record);
  const { openMenu, isExporting, menuProps, progressProps } = useRecordExport(record.name, [record]);
  const closeSheet = () => setOpenSheetName(null);

  async function handleDelete() {
    if (await deleteWithUndo(record)) navigation.goBack();
  }

  const buttons = (
    <>
      <Button label="Delete" variant="destructive" className="flex-1" onPress={handleDelete} />
      <Button label="Share" icon="share-outline" className="flex-1" isBusy={isExporting} onPress={openMenu} />
    </>
  );

  return (
    <Screen
      title={getTool(record.toolId).title}
      footer={progressProps ? <ExportProgress {...progressProps} /> : buttons}
    >
      <RecordMedia record={record} />
      <View className="flex-row items-center gap-3 px-0.5">
        <View className="flex-1">
          <Text role="heading" variant="subtitle">
            {record.name}
          </Text>
          <Text tone="secondary">
            {formatDayTitle(record.createdAt, nowMs)} at {format(record.createdAt, "HH:mm")}
          </Text>
        </View>
        <IconButton icon="pencil" label="Edit name and note" onPress={() => setOpenSheetName("edit")} />
      </View>
      {hasMaterials(record) && (
        <ListGroup>
          <ListRow
            aria-label="Materials"
            leading={<IconWell name="layers-outline" size={40} />}
            label="Materials"
            caption="Flooring, paint and baseboard"
            onPress={() => navigation.navigate("Materials", { recordId: record.id })}
          />
        </ListGroup>
      )}
      <RecordValues record={record} />
      <ListGroup>
        <ListRow label="Project" value={project?.name ?? "None"} onPress={() => setOpenSheetName("move")} />
      </ListGroup>
      {record.note !== "" && (
        <Card title="Note">
          <Text selectable>{record.note}</Text>
        </Card>
      )}
      {openSheetName === "edit" && <EditRecordSheet record={record} onClose={closeSheet} />}
      {openSheetName === "move" && <MoveRecordSheet record={record} onClose={closeSheet} />}
      {menuProps && <ExportMenu title="Share" leadingFormats={shareFormats} {...menuProps} />}
    </Screen>
  );
}
