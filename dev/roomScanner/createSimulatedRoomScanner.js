import { createStore } from "zustand";
import { parseRoomPlanExport } from "../../src/core/floorPlan/parseRoomPlanExport";
import { createEmitter } from "../../src/utils/createEmitter";
import { waitForDelay } from "../../src/utils/timing";
import { createRoomPlanExport } from "./createRoomPlanExport";
import { computeScanProgress } from "./scanProgress";
import { createWall, L_SHAPED_ROOM, limitWallCount } from "./simulatedRooms";
import { SimulatedScanView } from "./SimulatedScanView";

const FRAME_INTERVAL_MS = 33;
const PROCESSING_DURATION_MS = 1500;
const FAILURE_DELAY_MS = 1500;

const PARTIAL_ROOM = limitWallCount(L_SHAPED_ROOM, 3);

/** The walls that can be detected, by the `roomScan` scenario. */
const SCENARIO_ROOMS = {
  open: limitWallCount(L_SHAPED_ROOM, 5),
  closet: { ...PARTIAL_ROOM, walls: [...PARTIAL_ROOM.walls, createWall([3.2, 0], [3.2, 2.4])] },
  partial: PARTIAL_ROOM,
  fewWalls: limitWallCount(L_SHAPED_ROOM, 1),
};

/** A RoomScanner that exports the walls found so far. With `roomScan=failed` or a busy camera, the first scan fails. */
export function createSimulatedRoomScanner(scenario) {
  const room = SCENARIO_ROOMS[scenario.roomScan] ?? L_SHAPED_ROOM;
  const progressStore = createStore(() => computeScanProgress(room, 0));
  const errorEmitter = createEmitter();
  let isFailurePending = scenario.roomScan === "failed" || scenario.camera === "busy";
  let frameTimer = null;

  function advanceScan(elapsedMs) {
    progressStore.setState(computeScanProgress(room, elapsedMs));
    if (!isFailurePending || elapsedMs < FAILURE_DELAY_MS) return;
    isFailurePending = false;
    errorEmitter.emit(new Error("RoomPlan failed: World tracking failure"));
  }

  function stopFrames() {
    clearInterval(frameTimer);
    frameTimer = null;
  }

  return {
    async startScan() {
      const startMs = Date.now();
      frameTimer ??= setInterval(() => advanceScan(Date.now() - startMs), FRAME_INTERVAL_MS);
    },
    async finishScan() {
      stopFrames();
      const wallCount = progressStore.getState().wallFractions.filter((fraction) => fraction > 0.5).length;
      await waitForDelay(PROCESSING_DURATION_MS);
      if (scenario.roomScan === "exportFailed") throw new Error("RoomPlan failed: Export failed");
      return parseRoomPlanExport(JSON.stringify(createRoomPlanExport(limitWallCount(room, wallCount))));
    },
    async stopScan() {
      stopFrames();
      progressStore.setState(progressStore.getInitialState());
    },
    onError: errorEmitter.subscribe,
    View: () => <SimulatedScanView room={room} progressStore={progressStore} />,
  };
}
