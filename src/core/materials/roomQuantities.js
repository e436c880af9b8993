import { fitPlane } from "../geometry/plane.js";
import { computeSum } from "../math/statistics.js";
import { MIN_LEVEL_NORMAL_Y, MIN_OUTLINE_POINT_COUNT } from "../measure/trace.js";
import { hasMaterials } from "./hasMaterials.js";

/**
 * @typedef {object} RoomQuantities A quantity is null where it is unknown or does not apply.
 * @property {number | null} floorAreaM2
 * @property {number | null} wallAreaM2 Less doors and windows.
 * @property {number | null} baseboardLengthM Less doors.
 * @property {number} doorCount The number of doors deducted from `baseboardLengthM`.
 */

const NO_OPENINGS = { count: 0, widthM: 0, heightM: 0 };

/** Returns the `records` that count toward totals. */
export function listCountedRooms(records) {
  return records.filter((record) => hasMaterials(record) && !record.roomSetup?.isExcluded);
}

/** Returns "floor" or "wall". A scanned room is a floor. */
export function getSurface({ points = [], roomSetup }) {
  if (roomSetup?.surface) return roomSetup.surface;
  const isVertical = points.length >= MIN_OUTLINE_POINT_COUNT && fitPlane(points).normal.y < MIN_LEVEL_NORMAL_Y;
  return isVertical ? "wall" : "floor";
}

/** Returns the RoomQuantities of a record that satisfies hasMaterials. */
export function computeRoomQuantities(record) {
  return record.roomPlan ? getScanQuantities(record.roomPlan) : computeAreaQuantities(record);
}

/** Returns the ValueItems that the user's ceiling height, doors and windows add to an Area record. */
export function listRoomSetupValues(record) {
  if (!record.roomSetup?.ceilingHeightM || getSurface(record) === "wall") return [];
  const { ceilingHeightM, doors = NO_OPENINGS, windows = NO_OPENINGS } = record.roomSetup;
  const { wallAreaM2, baseboardLengthM } = computeAreaQuantities(record);
  return [
    { label: "Ceiling height", value: ceilingHeightM, unit: "m" },
    { label: "Doors", value: doors.count, unit: "" },
    { label: "Windows", value: windows.count, unit: "" },
    { label: "Wall area, less openings", value: wallAreaM2, unit: "m²" },
    { label: "Baseboard", value: baseboardLengthM, unit: "m" },
  ];
}

/** Returns the unrounded sum of a list of RoomQuantities. A sum is null if each of its terms is. */
export function sumRoomQuantities(quantitiesList) {
  function sumQuantity(key) {
    const terms = quantitiesList.map((quantities) => quantities[key]).filter((term) => term !== null);
    return terms.length > 0 ? computeSum(terms) : null;
  }

  return {
    floorAreaM2: sumQuantity("floorAreaM2"),
    wallAreaM2: sumQuantity("wallAreaM2"),
    baseboardLengthM: sumQuantity("baseboardLengthM"),
    doorCount: sumQuantity("doorCount") ?? 0,
  };
}

export function countOpenings(roomPlan, kind) {
  return roomPlan.openings.filter((opening) => opening.kind === kind).length;
}

function getScanQuantities(roomPlan) {
  return {
    // A scan too partial to outline a floor stores an area of 0.
    floorAreaM2: roomPlan.floorAreaM2 || null,
    wallAreaM2: roomPlan.netWallAreaM2,
    baseboardLengthM: roomPlan.baseboardLengthM,
    doorCount: countOpenings(roomPlan, "door"),
  };
}

function computeAreaQuantities(record) {
  const [areaM2, perimeterM] = record.values.map(({ value }) => value);
  const { ceilingHeightM, doors = NO_OPENINGS, windows = NO_OPENINGS } = record.roomSetup ?? {};
  const openingAreaM2 = computeSum([doors, windows].map(({ count, widthM, heightM }) => count * widthM * heightM));

  if (getSurface(record) === "wall") {
    return { floorAreaM2: null, wallAreaM2: Math.max(0, areaM2 - openingAreaM2), baseboardLengthM: null, doorCount: 0 };
  }
  return {
    floorAreaM2: areaM2,
    wallAreaM2: ceilingHeightM ? Math.max(0, perimeterM * ceilingHeightM - openingAreaM2) : null,
    baseboardLengthM: Math.max(0, perimeterM - doors.count * doors.widthM),
    doorCount: doors.count,
  };
}
