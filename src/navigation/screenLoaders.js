// A screen's modules are evaluated when it first opens, so Home does not wait for the tools' libraries.

export const SCREEN_LOADERS = {
  History: () => require("../screens/history/HistoryScreen").HistoryScreen,
  RecordDetail: () => require("../screens/recordDetail/RecordDetailScreen").RecordDetailScreen,
  Settings: () => require("../screens/settings/SettingsScreen").SettingsScreen,
  Privacy: () => require("../screens/privacy/PrivacyScreen").PrivacyScreen,
};

export const TOOL_SCREEN_LOADERS = {};
