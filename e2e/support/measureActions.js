import { FOCAL_LENGTH_PER_VIEW_HEIGHT, getAimAngles, TAPE } from "../../dev/ar/roomLayout.mjs";
import { pressButton, waitForText } from "./actions.js";

/** Waits for an AR tool to track, and returns {aimAt, addPoints}, which drag the simulated room's camera. */
export async function startAiming(page) {
  await waitForText(page, "Surface found");
  const { width, height } = page.viewportSize();
  const focalLengthPt = FOCAL_LENGTH_PER_VIEW_HEIGHT * height;
  const start = { x: width / 2, y: height * 0.4 };
  let aim = getAimAngles(TAPE.start);

  async function aimAt(point) {
    const target = getAimAngles(point);
    await page.mouse.move(start.x, start.y);
    await page.mouse.down();
    await page.mouse.move(
      start.x - (target.yawRad - aim.yawRad) * focalLengthPt,
      start.y + (target.pitchRad - aim.pitchRad) * focalLengthPt,
    );
    await page.mouse.up();
    aim = target;
  }

  async function addPoints(points) {
    for (const point of points) {
      await aimAt(point);
      await pressButton(page, "Add Point");
    }
  }

  return { aimAt, addPoints };
}
