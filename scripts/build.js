import { readdirSync, readFileSync } from "node:fs";
import path from "node:path";
import { runExpo } from "./runExpo.js";

const PLATFORMS = ["ios", "android"];
const NON_PRODUCTION_SOURCE_PATTERN = /^\/?(dev|test|e2e|bench)\//;

function readBundleSources(platform) {
  const bundleDirectory = path.join("dist/_expo/static/js", platform);
  const sourceMapName = readdirSync(bundleDirectory).find((name) => name.endsWith(".map"));
  const { sources } = JSON.parse(readFileSync(path.join(bundleDirectory, sourceMapName), "utf8"));
  return sources.map((source) => source.replace(process.cwd(), ""));
}

function verifyBundle(platform) {
  const sources = readBundleSources(platform);
  if (!sources.includes("/App.js")) {
    throw new Error(`The ${platform} source map does not list /App.js, so its source paths cannot be verified`);
  }
  const forbiddenSources = sources.filter((source) => NON_PRODUCTION_SOURCE_PATTERN.test(source));
  if (forbiddenSources.length > 0) {
    throw new Error(`The ${platform} bundle contains non-production sources: ${forbiddenSources.join(", ")}`);
  }
  console.log(`${platform}: ${sources.length} modules, none from dev/`);
}

runExpo(["export", "--source-maps", ...PLATFORMS.flatMap((platform) => ["--platform", platform])]);
PLATFORMS.forEach(verifyBundle);
