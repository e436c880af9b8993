import { TOOLS } from "../../src/tools/catalog";
import { openTool } from "../renderApp";
import { runBarometerFlow } from "../toolFlows/barometer";
import { runColorPickerFlow } from "../toolFlows/colorPicker";
import { runDecibelMeterFlow } from "../toolFlows/decibelMeter";
import { runFrequencyAnalyzerFlow } from "../toolFlows/frequencyAnalyzer";
import { runHeartRateFlow } from "../toolFlows/heartRate";
import { runLevelFlow } from "../toolFlows/level";
import { runLightMeterFlow } from "../toolFlows/lightMeter";
import { runMagnifierFlow } from "../toolFlows/magnifier";
import { createMeasureFlow } from "../toolFlows/measure";
import { runMetalDetectorFlow } from "../toolFlows/metalDetector";
import { runObjectCounterFlow } from "../toolFlows/objectCounter";
import { runRoomScannerFlow } from "../toolFlows/roomScanner";
import { runUnitConverterFlow } from "../toolFlows/unitConverter";

const NETWORK_APIS = ["fetch", "XMLHttpRequest", "WebSocket", "EventSource"];

const CORNER = [
  [0, -1],
  [0.6, -1],
  [0.6, -1.8],
];
const TRIANGLE = [...CORNER, CORNER[0]];
// The line of sight to the last position passes 0.725 m above the third.
const BOX = [...CORNER, [1.2, -3.6]];

const FLOWS = {
  distance: createMeasureFlow(CORNER, "1.40 m"),
  dimension: createMeasureFlow(BOX, "0.60 m"),
  area: createMeasureFlow(TRIANGLE, "0.24 m²"),
  angle: createMeasureFlow(CORNER, "90.0°"),
  volume: createMeasureFlow(BOX, "0.35 m³"),
  circumference: createMeasureFlow(TRIANGLE, "2.40 m"),
  roomScanner: runRoomScannerFlow,
  objectCounter: runObjectCounterFlow,
  colorPicker: runColorPickerFlow,
  magnifier: runMagnifierFlow,
  heartRate: runHeartRateFlow,
  decibelMeter: runDecibelMeterFlow,
  metalDetector: runMetalDetectorFlow,
  barometer: runBarometerFlow,
  lightMeter: runLightMeterFlow,
  level: runLevelFlow,
  unitConverter: runUnitConverterFlow,
  frequencyAnalyzer: runFrequencyAnalyzerFlow,
};

test.each(TOOLS)("$title gives a reading without the network", async ({ id, title }) => {
  const callNetwork = jest.fn(() => {
    throw new Error("Network request failed");
  });
  for (const name of NETWORK_APIS) global[name] = callNetwork;

  await FLOWS[id](await openTool(title));

  expect(callNetwork).not.toHaveBeenCalled();
});
