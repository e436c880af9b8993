import { ListGroup } from "../../components/List";
import { Notice } from "../../components/Notice";
import { Screen } from "../../components/Screen";
import { Section } from "../../components/Section";
import { SwitchRow } from "../../components/SwitchRow";
import { findRoomWarning } from "../../core/materials/describeMaterials";
import { computeRoomQuantities } from "../../core/materials/roomQuantities";
import { useRecord } from "../../hooks/useStores";
import { MaterialList } from "./MaterialList";
import { QuantityStats } from "./QuantityStats";
import { RoomSetupSection } from "./RoomSetupSection";
import { ScannedRoomSection } from "./ScannedRoomSection";
import { useUpdateRoomSetup } from "./useUpdateRoomSetup";

/** `route.params` is {recordId} for a saved room or area, or {roomPlan} for an unsaved scan. */
export function MaterialsScreen({ route }) {
  const { recordId, roomPlan } = route.params;
  const record = useRecord(recordId);
  const updateRoomSetup = useUpdateRoomSetup(record);
  const room = record ?? { roomPlan };
  const quantities = computeRoomQuantities(room);
  const warning = findRoomWarning(room, quantities);

  return (
    <Screen title={record?.name ?? "Scanned room"}>
      <QuantityStats quantities={quantities} />
      {room.roomPlan ? (
        <ScannedRoomSection roomPlan={room.roomPlan} />
      ) : (
        <RoomSetupSection record={record} onChange={updateRoomSetup} />
      )}
      <Section title="Materials">
        {warning && <Notice message={warning} />}
        <MaterialList quantities={quantities} />
      </Section>
      {record && (
        <ListGroup>
          <SwitchRow
            label="Count in totals"
            caption="In its project and in reports"
            value={!record.roomSetup?.isExcluded}
            onChange={(isCounted) => updateRoomSetup({ isExcluded: !isCounted })}
          />
        </ListGroup>
      )}
    </Screen>
  );
}
