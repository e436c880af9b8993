import { useNavigation } from "@react-navigation/native";
import { ListGroup } from "../../components/List";
import { Notice } from "../../components/Notice";
import { RecordIcon } from "../../components/RecordIcon";
import { Section } from "../../components/Section";
import { formatCount } from "../../core/format/formatNumber";
import { findRoomWarning, formatRoomQuantities } from "../../core/materials/describeMaterials";
import {
  computeRoomQuantities,
  getSurface,
  listCountedRooms,
  sumRoomQuantities,
} from "../../core/materials/roomQuantities";
import { useFormatOptions } from "../../hooks/useSettings";
import { MaterialList } from "../materials/MaterialList";
import { QuantityRow } from "../materials/QuantityRow";
import { QuantityStats } from "../materials/QuantityStats";

/** The totals and materials of a project's `rooms`, and each room's share of them. */
export function RoomTotals({ rooms }) {
  const countedRooms = listCountedRooms(rooms);
  const quantitiesList = countedRooms.map(computeRoomQuantities);
  const totals = sumRoomQuantities(quantitiesList);
  const floorCount = countedRooms.filter((room) => getSurface(room) === "floor").length;
  const missingHeightCount = quantitiesList.filter(({ wallAreaM2 }) => wallAreaM2 === null).length;

  return (
    <>
      <QuantityStats quantities={totals} extraItems={[{ label: "Rooms", number: String(floorCount) }]} />
      {missingHeightCount > 0 && (
        <Notice
          message={`Walls and paint leave out ${formatCount(missingHeightCount, "room")}. Tap a room below to add its ceiling height.`}
        />
      )}
      {quantitiesList.length > 0 && (
        <Section title="Materials">
          <MaterialList quantities={totals} />
        </Section>
      )}
      <Section title="Rooms">
        <ListGroup>
          {rooms.map((room) => (
            <RoomRow key={room.id} room={room} />
          ))}
        </ListGroup>
      </Section>
    </>
  );
}

function RoomRow({ room }) {
  const navigation = useNavigation();
  return (
    <QuantityRow
      leading={<RecordIcon record={room} />}
      label={room.name}
      {...describeRoom(room, useFormatOptions())}
      onPress={() => navigation.navigate("Materials", { recordId: room.id })}
    />
  );
}

function describeRoom(room, formatOptions) {
  const quantities = computeRoomQuantities(room);
  const { floor, walls, baseboard } = formatRoomQuantities(quantities, formatOptions);
  const isWall = getSurface(room) === "wall";
  const value = isWall ? walls : floor;
  if (room.roomSetup?.isExcluded) return { value, caption: "Not counted in totals" };

  const caption = isWall ? "A wall, counted for paint" : `Walls ${walls} · Baseboard ${baseboard}`;
  return { value, caption, warning: findRoomWarning(room, quantities) };
}
