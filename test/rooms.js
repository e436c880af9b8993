import { createRoomPlanExport } from "../dev/roomScanner/createRoomPlanExport";
import { createRoom } from "../dev/roomScanner/simulatedRooms";
import { buildFloorPlan } from "../src/core/floorPlan/buildFloorPlan";
import { parseRoomPlanExport } from "../src/core/floorPlan/parseRoomPlanExport";

export function listRectangleCorners(widthM, depthM) {
  return [
    [0, 0],
    [widthM, 0],
    [widthM, depthM],
    [0, depthM],
  ];
}

/** Returns a closed SimulatedRoom of 4 m × 3 m × 2.5 m. */
export function createRectangularRoom({ extraWalls = [], openings = [] } = {}) {
  const room = createRoom(listRectangleCorners(4, 3), openings);
  return { ...room, walls: [...room.walls, ...extraWalls] };
}

/** Returns the floor plan of a SimulatedRoom, by way of RoomPlan's export format. */
export function buildRoomPlan(room, headingRad) {
  return buildFloorPlan(parseRoomPlanExport(createRoomPlanExport(room, headingRad)));
}
