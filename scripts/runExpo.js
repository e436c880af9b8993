import { execFileSync } from "node:child_process";
import { createRequire } from "node:module";

const EXPO_CLI_PATH = createRequire(import.meta.url).resolve("expo/bin/cli");

const EXPO_ENVIRONMENT = {
  EXPO_OFFLINE: "1",
  EXPO_NO_TELEMETRY: "1",
  // Without this, the CLI downloads React Native DevTools even in offline mode.
  EXPO_UNSTABLE_HEADLESS: "1",
  // Lazy bundling cannot serve a module outside the dev/ project root.
  EXPO_NO_METRO_LAZY: "1",
};

/** Runs the Expo CLI offline with `cliArguments`, and throws on a nonzero exit code. */
export function runExpo(cliArguments) {
  execFileSync(process.execPath, [EXPO_CLI_PATH, ...cliArguments], {
    stdio: "inherit",
    env: { ...process.env, ...EXPO_ENVIRONMENT },
  });
}
