const { withGradleProperties } = require("expo/config-plugins");

/** Raises the Android AsyncStorage database limit from its default of 6 MB to `sizeMb`. */
module.exports = function withAsyncStorageSize(expoConfig, { sizeMb }) {
  return withGradleProperties(expoConfig, (config) => {
    config.modResults.push({ type: "property", key: "AsyncStorage_db_size_in_MB", value: String(sizeMb) });
    return config;
  });
};
