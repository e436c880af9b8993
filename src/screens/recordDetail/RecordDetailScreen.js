import { format } from "date-fns/format";
import { useState } from "react";
import { View } from "react-native";
import { ActionSheet } from "../../components/ActionSheet";
import { Button } from "../../components/Button";
import { Card } from "../../components/Card";
import { IconButton } from "../../components/IconButton";
import { Screen } from "../../components/Screen";
import { Text } from "../../components/Text";
import { formatDayTitle } from "../../core/records/searchRecords";
import { useDeleteRecord } from "../../hooks/useDeleteRecord";
import { useRecords } from "../../hooks/useStores";
import { AccentContext } from "../../hooks/useTheme";
import { getTool } from "../../tools/catalog";
import { EditRecordSheet } from "./EditRecordSheet";
import { RecordMedia } from "./RecordMedia";
import { RecordValues } from "./RecordValues";
import { useShareRecord } from "./useShareRecord";

export function RecordDetailScreen({ route, navigation }) {
  const record = useRecords((state) => state.records.find(({ id }) => id === route.params.recordId));
  // The record is missing only during the transition that follows its deletion.
  if (!record) return <Screen title="" />;

  return (
    <AccentContext value={getTool(record.toolId).group}>
      <RecordDetail record={record} onDeleted={() => navigation.goBack()} />
    </AccentContext>
  );
}

function RecordDetail({ record, onDeleted }) {
  const [openSheet, setOpenSheet] = useState(null);
  const [nowMs] = useState(Date.now);
  const deleteWithUndo = useDeleteRecord();
  const { shareActions, isSharing } = useShareRecord(record);
  const closeSheet = () => setOpenSheet(null);

  async function handleDelete() {
    if (await deleteWithUndo(record)) onDeleted();
  }

  const footer = (
    <>
      <Button label="Delete" variant="destructive" className="flex-1" onPress={handleDelete} />
      <Button
        label="Share"
        icon="share-outline"
        className="flex-1"
        isBusy={isSharing}
        onPress={() => setOpenSheet("share")}
      />
    </>
  );

  return (
    <Screen title={getTool(record.toolId).title} footer={footer}>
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
        <IconButton icon="pencil" label="Edit name and note" onPress={() => setOpenSheet("edit")} />
      </View>
      <RecordValues record={record} />
      {record.note !== "" && (
        <Card title="Note">
          <Text selectable>{record.note}</Text>
        </Card>
      )}
      {openSheet === "edit" && <EditRecordSheet record={record} onClose={closeSheet} />}
      {openSheet === "share" && <ActionSheet title="Share" actions={shareActions} onClose={closeSheet} />}
    </Screen>
  );
}
