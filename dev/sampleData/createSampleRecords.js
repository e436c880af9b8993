import { set } from "date-fns/set";
import { subDays } from "date-fns/subDays";
import { subMinutes } from "date-fns/subMinutes";
import { AREA_MODE } from "../../src/core/measure/modes/area";
import { DIMENSION_MODE } from "../../src/core/measure/modes/box";
import { PATH_MODE } from "../../src/core/measure/modes/path";
import { BOX_CORNERS, ROOM } from "../ar/roomLayout.mjs";
import { L_SHAPED_ROOM } from "../roomScanner/simulatedRooms";
import { createScanResult, createSoundResult, createSwatchResult, createTraceResult } from "./sampleResults";

const HOUSE = { id: "sample-maple-street", name: "Maple Street" };
const STUDIO = { id: "sample-harbor-studio", name: "Harbor Studio" };
export const SAMPLE_PROJECTS = [HOUSE, STUDIO];

const DOOR_SIZE = { widthM: 0.8, heightM: 2 };
const WINDOW_SIZE = { widthM: 1.2, heightM: 1.2 };

const PALETTE = [
  { name: "Island", hex: "#27445C" },
  { name: "Cabinet doors", hex: "#2F6F73" },
  { name: "Pendant lamp", hex: "#D9A441" },
  { name: "Backsplash tile", hex: "#C4553B" },
];

/** Returns drafts with a `createdAt` in the four days before `nowMs`. */
export function createSampleRecords(nowMs) {
  return [...createHouseRecords(nowMs), ...createEarlierRecords(nowMs)];
}

function createFloorResult({ minX, maxX }, typedLengths) {
  const corners = [
    { x: minX, y: 0, z: -1.4 },
    { x: maxX, y: 0, z: -1.4 },
    { x: maxX, y: 0, z: ROOM.min.z },
    { x: minX, y: 0, z: ROOM.min.z },
  ];
  return createTraceResult(AREA_MODE, corners, { focalLengthPt: 150, typedLengths });
}

function createHouseRecords(nowMs) {
  const counterEnds = [-1.1, 1.34].map((x) => ({ x, y: 0, z: -3.2 }));
  const drafts = [
    {
      toolId: "area",
      name: "Living room",
      note: "Oak planks, laid toward the window. Move the piano first.",
      roomSetup: { ceilingHeightM: 2.5, doors: { count: 2, ...DOOR_SIZE }, windows: { count: 2, ...WINDOW_SIZE } },
      ...createFloorResult({ minX: ROOM.min.x, maxX: ROOM.max.x }, { Length: 4.72, Width: 3.76 }),
    },
    {
      toolId: "area",
      name: "Bedroom",
      roomSetup: { ceilingHeightM: 2.5, doors: { count: 1, ...DOOR_SIZE }, windows: { count: 1, ...WINDOW_SIZE } },
      ...createFloorResult({ minX: -0.9, maxX: ROOM.max.x }, { Length: 3.58, Width: 3.2 }),
    },
    ...PALETTE.map(({ name, hex }) => ({ toolId: "colorPicker", name, ...createSwatchResult(hex) })),
    {
      toolId: "distance",
      name: "Counter run",
      note: "Wall to fridge panel. Allow 20 mm for the end cap.",
      ...createTraceResult(PATH_MODE, counterEnds, { focalLengthPt: 400 }),
    },
    {
      toolId: "roomScanner",
      name: "Kitchen",
      note: "Scanned with the old units out.",
      ...createScanResult(L_SHAPED_ROOM),
    },
  ];
  return drafts.map((draft, index) => ({
    ...draft,
    projectId: HOUSE.id,
    createdAt: subMinutes(nowMs, 6 * (drafts.length - index)).getTime(),
  }));
}

function createEarlierRecords(nowMs) {
  const getTimestamp = (dayCount, hours, minutes) => set(subDays(nowMs, dayCount), { hours, minutes }).getTime();
  const sessionEndMs = getTimestamp(1, 16, 5);
  return [
    {
      toolId: "decibelMeter",
      name: "Workshop noise",
      note: "Table saw next door, measured at the desk.",
      projectId: STUDIO.id,
      createdAt: sessionEndMs,
      ...createSoundResult(sessionEndMs),
    },
    {
      toolId: "lightMeter",
      name: "Key light",
      projectId: STUDIO.id,
      createdAt: getTimestamp(1, 14, 50),
      values: [{ label: "Light level (estimate)", value: 1250, unit: "lx" }],
    },
    {
      toolId: "objectCounter",
      name: "Deck screws",
      createdAt: getTimestamp(1, 9, 12),
      values: [{ label: "Objects", value: 48, unit: "" }],
    },
    {
      toolId: "dimension",
      name: "Moving box",
      createdAt: getTimestamp(3, 18, 20),
      ...createTraceResult(DIMENSION_MODE, BOX_CORNERS, { focalLengthPt: 680 }),
    },
    {
      toolId: "level",
      name: "Hall shelf",
      note: "Low on the right.",
      createdAt: getTimestamp(3, 11, 40),
      values: [{ label: "Angle", value: 0.8, unit: "°" }],
    },
  ];
}
