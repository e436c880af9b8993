// A screen's modules are evaluated when it first opens, so Home does not wait for the tools' libraries.

export const SCREEN_LOADERS = {
  History: () => require("../screens/history/HistoryScreen").HistoryScreen,
  RecordDetail: () => require("../screens/recordDetail/RecordDetailScreen").RecordDetailScreen,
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
};
