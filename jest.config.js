const ES_MODULE_PACKAGES = [
  "react-native",
  "@react-native",
  "expo",
  "@expo",
  "@react-navigation",
  "standard-navigation",
  "@shopify",
  "exifreader",
  "pitchy",
  "jsts",
  "d3-",
  "internmap",
];

const transformIgnorePatterns = [
  `/node_modules/(?!(${ES_MODULE_PACKAGES.join("|")}))`,
  "/node_modules/react-native-reanimated/plugin/",
  "/node_modules/@react-native/babel-preset/",
];

function createPlatformProject(platform, roots) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    roots,
    testPathIgnorePatterns: ["<rootDir>/src/core/"],
    testEnvironment: "<rootDir>/test/environment.js",
    resolver: "<rootDir>/test/resolver.js",
    setupFiles: ["react-native-gesture-handler/jestSetup"],
    setupFilesAfterEnv: ["<rootDir>/test/setup.js"],
    transform: { "\\.mjs$": "babel-jest" },
    transformIgnorePatterns,
  };
}

module.exports = {
  testTimeout: 60000,
  projects: [
    {
      displayName: "core",
      roots: ["<rootDir>/src/core"],
      transform: { "\\.m?js$": "babel-jest" },
      transformIgnorePatterns,
      // Resolving Math through the sandbox's global object dominates the run time of numeric loops.
      sandboxInjectedGlobals: ["Math"],
    },
    createPlatformProject("ios", ["<rootDir>/src", "<rootDir>/dev", "<rootDir>/test"]),
    // Screens have no platform branch, so Android repeats only the adapters and the acceptance checks.
    createPlatformProject("android", ["<rootDir>/src/services", "<rootDir>/test/acceptance"]),
  ],
};
