import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { View } from "react-native";
import { Button } from "../../components/Button";
import { ConfirmDialog } from "../../components/ConfirmDialog";
import { IconButton } from "../../components/IconButton";
import { ListGroup, ListRow } from "../../components/List";
import { Notice } from "../../components/Notice";
import { SaveButton } from "../../components/SaveButton";
import { Screen } from "../../components/Screen";
import { createStatItems, StatRow } from "../../components/StatRow";
import { UnitSystemControl } from "../../components/UnitSystemControl";
import { UnsavedResultGuard } from "../../components/UnsavedResultGuard";
import { createRoomDraft } from "../../core/floorPlan/createRoomDraft";
import { formatValue } from "../../core/format/formatValue";
import { useAnnouncement } from "../../hooks/useAnnouncement";
import { useFormatOptions } from "../../hooks/useSettings";
import { PlanCard } from "./PlanCard";
import { usePlanActions } from "./usePlanActions";

const STAT_COUNT = 3;

/** By the plan's `areaSource`. */
const OPEN_ROOM_MESSAGES = {
  floorOutline: "Some walls weren't found. The dashed edges and the area are estimates.",
  closedRooms: "Only the shaded part is measured. Scan more of the room to include the rest.",
  none: "These walls don't enclose a floor yet. Scan more of the room to get its area.",
};

export function FloorPlanScreen({ plan, onScanAgain }) {
  const draft = createRoomDraft(plan);
  const { isSaved, savePlan, sharePlan } = usePlanActions(plan, draft);
  const [isEnlarged, setIsEnlarged] = useState(false);
  const [isConfirmingRescan, setIsConfirmingRescan] = useState(false);

  const footer = (
    <>
      <Button
        label="Scan again"
        variant="secondary"
        className="flex-1"
        onPress={isSaved ? onScanAgain : () => setIsConfirmingRescan(true)}
      />
      <SaveButton isSaved={isSaved} className="flex-1" onPress={savePlan} />
    </>
  );

  return (
    <Screen
      title="Floor plan"
      action={{ icon: "share-outline", label: "Share as image", onPress: sharePlan }}
      footer={footer}
    >
      <View className="flex-row items-center gap-2.5">
        <UnitSystemControl className="flex-1" />
        <IconButton
          icon={isEnlarged ? "contract-outline" : "expand-outline"}
          label={isEnlarged ? "Fit plan to screen" : "Enlarge plan"}
          onPress={() => setIsEnlarged(!isEnlarged)}
        />
      </View>
      {!plan.isClosed && <Notice message={OPEN_ROOM_MESSAGES[plan.areaSource]} />}
      <PlanCard plan={plan} isEnlarged={isEnlarged} />
      <PlanFigures {...draft} />
      <UnsavedResultGuard hasUnsavedResult={!isSaved} />
      {isConfirmingRescan && (
        <ConfirmDialog
          title="Scan again without saving?"
          message="This floor plan hasn't been saved yet."
          confirmLabel="Discard"
          cancelLabel="Keep this plan"
          onConfirm={onScanAgain}
          onCancel={() => setIsConfirmingRescan(false)}
        />
      )}
    </Screen>
  );
}

function PlanFigures({ values, roomPlan }) {
  const navigation = useNavigation();
  const formatOptions = useFormatOptions();
  const stats = createStatItems(values.slice(0, STAT_COUNT), formatOptions);
  useAnnouncement(`${values[0].label} ${formatValue(values[0], formatOptions)}`);

  return (
    <>
      <StatRow items={stats} />
      {roomPlan.outlines.length > 0 && (
        <ListGroup>
          {values.slice(STAT_COUNT).map((item) => (
            <ListRow key={item.label} label={item.label} value={formatValue(item, formatOptions)} />
          ))}
          <ListRow
            label="Materials"
            value="Flooring, paint, trim"
            onPress={() => navigation.navigate("Materials", { roomPlan })}
          />
        </ListGroup>
      )}
    </>
  );
}
