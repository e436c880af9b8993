const expoConfig = require("eslint-config-expo/flat");
const { defineConfig } = require("eslint/config");
const globals = require("globals");

const NETWORK_GLOBALS = ["fetch", "XMLHttpRequest", "WebSocket", "EventSource"];
const DOM_GLOBALS = ["window", "document", "navigator", "localStorage"];
const TEST_FILES = ["**/*.test.js"];

/** For each directory in src/, the other directories that it may import. */
const ALLOWED_IMPORTS = {
  core: [],
  theme: [],
  utils: [],
  tools: ["core"],
  services: ["core", "utils"],
  state: ["core", "utils"],
  hooks: ["core", "state", "theme", "tools", "utils"],
  components: ["core", "hooks", "theme", "tools", "utils"],
  screens: ["components", "core", "hooks", "state", "theme", "tools", "utils"],
  navigation: ["components", "core", "hooks", "screens", "theme", "tools", "utils"],
};

const importZones = [
  { target: "./src", from: ["./dev", "./test", "./bench", "./e2e"] },
  ...Object.entries(ALLOWED_IMPORTS).map(([directory, allowedDirectories]) => ({
    target: `./src/${directory}`,
    from: "./src",
    except: [directory, ...allowedDirectories].map((name) => `./${name}`),
  })),
];

module.exports = defineConfig([
  { ignores: ["**/dist/", "**/.expo/", ".cache/", "ios/", "android/", "screenshots/"] },
  expoConfig,
  {
    rules: {
      eqeqeq: "error",
      "no-empty": "error",
      "no-nested-ternary": "error",
      "no-unused-vars": ["error", { ignoreRestSiblings: true }],
      "prefer-const": "error",
    },
  },
  {
    files: ["src/**/*.js", "App.js", "index.js"],
    ignores: TEST_FILES,
    rules: {
      "import/no-restricted-paths": ["error", { zones: importZones }],
      "no-console": "error",
      "no-restricted-globals": [
        "error",
        ...NETWORK_GLOBALS.map((name) => ({ name, message: "The app makes no network calls." })),
        ...DOM_GLOBALS.map((name) => ({ name, message: "DOM APIs do not exist on a phone." })),
      ],
      "no-restricted-imports": ["error", { name: "expo/fetch", message: "The app makes no network calls." }],
      "no-restricted-properties": [
        "error",
        ...[...NETWORK_GLOBALS, "downloadFileAsync", "createDownloadTask", "upload", "createUploadTask"].map(
          (property) => ({ property, message: "The app makes no network calls." }),
        ),
        { property: "toSorted", message: "Hermes lacks toSorted." },
        { property: "groupBy", message: "Hermes lacks groupBy." },
      ],
    },
  },
  {
    files: ["src/core/**/*.js"],
    ignores: TEST_FILES,
    rules: {
      // Node loads src/core without a bundler, which requires file extensions.
      "import/extensions": ["error", "ignorePackages"],
      "no-restricted-imports": ["error", { patterns: [{ regex: "^(react|expo(-|/|$)|@react|@expo|@shopify)" }] }],
    },
  },
  { files: [...TEST_FILES, "test/**"], ignores: ["e2e/**"], languageOptions: { globals: globals.jest } },
  {
    files: [...TEST_FILES, "**/*.config.js", "{bench,e2e,plugins,scripts,test}/**"],
    languageOptions: { globals: globals.node },
  },
  { files: ["bench/**"], languageOptions: { globals: { print: "readonly" } } },
]);
