import { existsSync } from "node:fs";
import path from "node:path";
import { chromium } from "playwright-core";

const EXECUTABLE_NAMES = ["chromium", "chromium-browser", "google-chrome"];

/** Starts the Chromium at CHROMIUM_PATH, or else the first one on PATH. */
export function launchBrowser() {
  const candidatePaths = process.env.PATH.split(path.delimiter).flatMap((directory) =>
    EXECUTABLE_NAMES.map((name) => path.join(directory, name)),
  );
  const executablePath = process.env.CHROMIUM_PATH ?? candidatePaths.find(existsSync);
  if (!executablePath) throw new Error("Chromium was not found on PATH; set CHROMIUM_PATH to its executable");
  return chromium.launch({ executablePath, args: ["--font-render-hinting=none", "--disable-lcd-text"] });
}
