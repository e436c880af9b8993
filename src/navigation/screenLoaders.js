// A screen's modules are evaluated when it first opens, so Home does not wait for the tools' libraries.

export const SCREEN_LOADERS = {
  History: () => require("../screens/history/HistoryScreen").HistoryScreen,
  RecordDetail: () => require("../screens/recordDetail/RecordDetailScreen").RecordDetailScreen,
  Project: () => require("../screens/project/ProjectScreen").ProjectScreen,
  Materials: () => require("../screens/materials/MaterialsScreen").MaterialsScreen,
  Settings: () => require("../screens/settings/SettingsScreen").SettingsScreen,
  Privacy: () => require("../screens/privacy/PrivacyScreen").PrivacyScreen,
};

const loadMeasureScreen = () => require("../screens/measure/MeasureScreen").MeasureScreen;

export const TOOL_SCREEN_LOADERS = {
  distance: loadMeasureScreen,
  dimension: loadMeasureScreen,
  area: loadMeasureScreen,
  angle: loadMeasureScreen,
  volume: loadMeasureScreen,
  circumference: loadMeasureScreen,
  roomScanner: () => require("../screens/roomScanner/RoomScannerScreen").RoomScannerScreen,
  objectCounter: () => require("../screens/objectCounter/ObjectCounterScreen").ObjectCounterScreen,
  colorPicker: () => require("../screens/colorPicker/ColorPickerScreen").ColorPickerScreen,
  magnifier: () => require("../screens/magnifier/MagnifierScreen").MagnifierScreen,
  heartRate: () => require("../screens/heartRate/HeartRateScreen").HeartRateScreen,
  decibelMeter: () => require("../screens/decibelMeter/DecibelMeterScreen").DecibelMeterScreen,
  metalDetector: () => require("../screens/metalDetector/MetalDetectorScreen").MetalDetectorScreen,
  barometer: () => require("../screens/barometer/BarometerScreen").BarometerScreen,
  lightMeter: () => require("../screens/lightMeter/LightMeterScreen").LightMeterScreen,
  level: () => require("../screens/level/LevelScreen").LevelScreen,
  unitConverter: () => require("../screens/unitConverter/UnitConverterScreen").UnitConverterScreen,
  frequencyAnalyzer: () => require("../screens/frequencyAnalyzer/FrequencyAnalyzerScreen").FrequencyAnalyzerScreen,
};
