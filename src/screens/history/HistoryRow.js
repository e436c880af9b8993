import { format } from "date-fns/format";
import { memo, useLayoutEffect, useRef, useState } from "react";
import { View } from "react-native";
import Swipeable from "react-native-gesture-handler/ReanimatedSwipeable";
import { Icon } from "../../components/Icon";
import { RecordRow } from "../../components/RecordRow";
import { Text } from "../../components/Text";
import { getToolTitle } from "../../core/records/toolIds";
import { useDeleteRecord } from "../../hooks/useDeleteRecord";
import { useProject } from "../../hooks/useStores";
import { OVERLAY_COLORS } from "../../theme/tokens";

const DELETE_THRESHOLD_PT = 96;

function renderDeleteBackground() {
  return (
    <View
      aria-hidden
      className="flex-1 flex-row items-center justify-end gap-1.5 px-5"
      style={{ backgroundColor: OVERLAY_COLORS.danger }}
    >
      <Icon name="trash-outline" size={20} tone="white" />
      <Text weight="semibold" tone="white">
        Delete
      </Text>
    </View>
  );
}

export const HistoryRow = memo(function HistoryRow({ record }) {
  const swipeableRef = useRef(null);
  const [isSwiping, setIsSwiping] = useState(false);
  const deleteWithUndo = useDeleteRecord();
  const project = useProject(record.projectId);

  // FlashList recycles this component for other records.
  useLayoutEffect(() => swipeableRef.current.reset(), [record.id]);

  async function handleDelete() {
    if (!(await deleteWithUndo(record))) swipeableRef.current?.close();
    setIsSwiping(false);
  }

  return (
    <Swipeable
      ref={swipeableRef}
      rightThreshold={DELETE_THRESHOLD_PT}
      renderRightActions={renderDeleteBackground}
      onSwipeableOpenStartDrag={() => setIsSwiping(true)}
      onSwipeableClose={() => setIsSwiping(false)}
      onSwipeableOpen={handleDelete}
    >
      <RecordRow
        record={record}
        caption={`${project?.name ?? getToolTitle(record.toolId)} · ${format(record.createdAt, "HH:mm")}`}
        disabled={isSwiping}
        accessibilityActions={[{ name: "delete", label: "Delete" }]}
        onAccessibilityAction={handleDelete}
      />
    </Swipeable>
  );
});
