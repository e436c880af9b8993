import assert from "node:assert/strict";
import { after, before, test } from "node:test";
import { launchBrowser } from "./browser.js";
import { openApp } from "./openApp.js";
import { startServer } from "./server.js";

let browser;
let server;

before(async () => {
  [browser, server] = await Promise.all([launchBrowser(), startServer()]);
});

after(async () => {
  await browser.close();
  server.stopServer();
});

/**
 * Declares a test that runs `runTest(page)` on a fresh install with the scenario `query`, and then fails on any
 * console error or request to another host. APP_URL selects a running dev server in place of the export.
 */
export function testApp(name, query, runTest) {
  test(name, async (context) => {
    const { page, problems } = await openApp(browser, { url: process.env.APP_URL ?? server.url, query });
    context.after(() => page.close());
    await runTest(page);
    assert.deepEqual(problems, []);
  });
}
