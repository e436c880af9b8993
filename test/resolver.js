const resolveWorklets = require("react-native-worklets/jest/resolver");

const SOURCE_PACKAGE_PATTERN = /^(react-native-gesture-handler|react-native-sortables)/;

// Resolves these packages through their "react-native" field, as Metro does. Worklets in their
// CommonJS builds are either not detected or capture the entire react-native module and throw.
module.exports = function resolveModule(request, options) {
  if (!SOURCE_PACKAGE_PATTERN.test(request)) return resolveWorklets(request, options);
  return options.defaultResolver(request, {
    ...options,
    packageFilter: (manifest) => ({ ...manifest, main: manifest["react-native"] ?? manifest.main }),
  });
};
