import { createRoomPlanExport } from "../../dev/roomScanner/createRoomPlanExport";
import { L_SHAPED_ROOM } from "../../dev/roomScanner/simulatedRooms";
import { parseRoomPlanExport } from "../../src/core/floorPlan/parseRoomPlanExport";
import { createEmitter } from "../../src/utils/createEmitter";

/** A RoomScanner that finds L_SHAPED_ROOM, or the SimulatedRoom last given to `setRoom`. */
export function createFakeRoomScanner() {
  const errorEmitter = createEmitter();
  let room = L_SHAPED_ROOM;
  let isRunning = false;

  return {
    startScan: jest.fn(async () => {
      isRunning = true;
    }),
    finishScan: jest.fn(async () => parseRoomPlanExport(createRoomPlanExport(room))),
    async stopScan() {
      isRunning = false;
    },
    onError: errorEmitter.subscribe,
    View: () => null,

    isRunning: () => isRunning,
    emitError: errorEmitter.emit,
    setRoom(nextRoom) {
      room = nextRoom;
    },
  };
}
