export const DEVICES = {
  phone: { viewport: { width: 390, height: 844 }, insets: { top: 47, bottom: 34 } },
  small: { viewport: { width: 320, height: 568 }, insets: { top: 20, bottom: 0 } },
  tablet: { viewport: { width: 820, height: 1180 }, insets: { top: 24, bottom: 20 } },
  largeText: { viewport: { width: 390, height: 844 }, insets: { top: 47, bottom: 34 }, fontScale: 1.5 },
};

const LOCAL_HOSTNAMES = ["", "localhost", "127.0.0.1"];
const STARTUP_TIMEOUT_MS = 180000;

/**
 * Opens a fresh install of the dev entry point. Resolves to {page, problems}, where `problems` collects console
 * errors, uncaught exceptions and requests to other hosts.
 */
export async function openApp(browser, { url, query = "", theme = "light", device = "phone", pixelRatio = 1 }) {
  const { viewport, insets, fontScale = 1 } = DEVICES[device];
  const page = await browser.newPage({
    viewport,
    colorScheme: theme,
    deviceScaleFactor: pixelRatio,
    permissions: ["clipboard-read", "clipboard-write"],
  });

  const problems = [];
  page.on("pageerror", (error) => problems.push(`Uncaught: ${error.message}`));
  page.on("console", (message) => {
    if (message.type() === "error") problems.push(`Console error: ${message.text()}`);
  });
  page.on("request", (request) => {
    if (!LOCAL_HOSTNAMES.includes(new URL(request.url()).hostname)) problems.push(`Request: ${request.url()}`);
  });
  // Against a Metro server, this keeps Fast Refresh from reloading the page during a run.
  await page.routeWebSocket(/\/(hot|message)$/, () => {});

  const session = await page.context().newCDPSession(page);
  await session.send("Emulation.setSafeAreaInsetsOverride", { insets });
  await page.goto(`${url}/?${query}`, { timeout: STARTUP_TIMEOUT_MS });
  // Font sizes are in rem and everything else is in px, so the root font size acts as the system's text size.
  await page.addStyleTag({ content: `html { font-size: ${fontScale * 100}% }` });
  await page.getByRole("heading", { name: "Handspan" }).waitFor();
  return { page, problems };
}
