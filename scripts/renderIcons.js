import { launchBrowser } from "../e2e/support/browser.js";

const SIZE_PX = 1024;

// An H whose crossbar is a measured span with ruler ticks.
const MARK = `<g fill="none" stroke="#FFFFFF" stroke-linecap="round">
  <path stroke-width="84" d="M286 270v484M738 270v484" />
  <path stroke-width="56" d="M286 548h452" />
  <path stroke-width="34" d="M412 548v-74M512 548v-124M612 548v-74" />
</g>`;

function createBackground(cornerRadiusPx) {
  return `<linearGradient id="fill" x1="0" y1="1" x2="1" y2="0">
      <stop stop-color="#1D4ED8" /><stop offset="0.55" stop-color="#2563EB" /><stop offset="1" stop-color="#60A5FA" />
    </linearGradient>
    <rect width="${SIZE_PX}" height="${SIZE_PX}" rx="${cornerRadiusPx}" fill="url(#fill)" />`;
}

const IMAGES = {
  "icon.png": createBackground(0) + MARK,
  // Android masks an adaptive icon to its central two thirds.
  "adaptive-icon.png": `<g transform="translate(154 154) scale(0.7)">${MARK}</g>`,
  "splash-icon.png": createBackground(230) + MARK,
};

const browser = await launchBrowser();
const page = await browser.newPage({ viewport: { width: SIZE_PX, height: SIZE_PX } });
for (const [fileName, content] of Object.entries(IMAGES)) {
  await page.setContent(`<body style="margin: 0"><svg width="${SIZE_PX}" height="${SIZE_PX}">${content}</svg></body>`);
  await page.screenshot({ path: `assets/${fileName}`, omitBackground: true });
}
await browser.close();
