import { getToolTitle } from "../core/records/toolIds";
import { filterByQuery } from "../core/text/searchText";
import { ANGLE_TOOL } from "./angle";
import { AREA_TOOL } from "./area";
import { BAROMETER_TOOL } from "./barometer";
import { CIRCUMFERENCE_TOOL } from "./circumference";
import { COLOR_PICKER_TOOL } from "./colorPicker";
import { DECIBEL_METER_TOOL } from "./decibelMeter";
import { DIMENSION_TOOL } from "./dimension";
import { DISTANCE_TOOL } from "./distance";
import { FREQUENCY_ANALYZER_TOOL } from "./frequencyAnalyzer";
import { HEART_RATE_TOOL } from "./heartRate";
import { LEVEL_TOOL } from "./level";
import { LIGHT_METER_TOOL } from "./lightMeter";
import { MAGNIFIER_TOOL } from "./magnifier";
import { METAL_DETECTOR_TOOL } from "./metalDetector";
import { OBJECT_COUNTER_TOOL } from "./objectCounter";
import { ROOM_SCANNER_TOOL } from "./roomScanner";
import { UNIT_CONVERTER_TOOL } from "./unitConverter";
import { VOLUME_TOOL } from "./volume";

/**
 * @typedef {object} Tool
 * @property {string} id One of TOOL_IDS. It is also the route name and the icon name.
 * @property {string} title
 * @property {string} group Selects the accent color.
 * @property {string} summary
 * @property {string} keywords Additional search terms, separated by spaces.
 * @property {string} [requirement] The hardware that useAvailability checks.
 * @property {{kind: string, reason: string, skipLabel?: string}} [permission]
 *   With `skipLabel`, the gate also offers to open the tool without the permission.
 * @property {{steps: string[], tips: string[], limits: string[]}} guide
 */

function createGroup(id, title, descriptors) {
  return { id, title, tools: descriptors.map((tool) => ({ ...tool, group: id, title: getToolTitle(tool.id) })) };
}

export const TOOL_GROUPS = [
  createGroup("measurement", "Measurement", [
    DISTANCE_TOOL,
    DIMENSION_TOOL,
    AREA_TOOL,
    ANGLE_TOOL,
    VOLUME_TOOL,
    CIRCUMFERENCE_TOOL,
    ROOM_SCANNER_TOOL,
  ]),
  createGroup("camera", "Camera", [OBJECT_COUNTER_TOOL, COLOR_PICKER_TOOL, MAGNIFIER_TOOL, HEART_RATE_TOOL]),
  createGroup("sensor", "Sensor", [DECIBEL_METER_TOOL, METAL_DETECTOR_TOOL, BAROMETER_TOOL, LIGHT_METER_TOOL]),
  createGroup("utility", "Utility", [LEVEL_TOOL, UNIT_CONVERTER_TOOL, FREQUENCY_ANALYZER_TOOL]),
];

export const TOOLS = TOOL_GROUPS.flatMap((group) => group.tools);

export function getTool(toolId) {
  return TOOLS.find(({ id }) => id === toolId);
}

export function searchTools(query) {
  return filterByQuery(TOOLS, query, ({ title, summary, keywords }) => `${title} ${summary} ${keywords}`);
}
