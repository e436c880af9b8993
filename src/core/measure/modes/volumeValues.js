import { LITERS_PER_CUBIC_METER } from "../../format/unitFactors.js";

export function createVolumeValues(volumeM3) {
  return [
    { label: "Volume", value: volumeM3, unit: "m³" },
    { label: "Capacity", value: volumeM3 * LITERS_PER_CUBIC_METER, unit: "L" },
  ];
}
