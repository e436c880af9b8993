import { BOX_CORNERS, CYLINDER_FOOT, CYLINDER_RIM, RUG_CORNERS } from "../../dev/ar/roomLayout.mjs";
import { openToolWithPermission, pressButton, selectOption, submitSaveSheet } from "../support/actions.js";
import { openSavedRecord } from "../support/historyActions.js";
import { startAiming } from "../support/measureActions.js";

async function switchTool(page, title) {
  await pressButton(page, "Clear");
  await pressButton(page, "Back");
  await pressButton(page, title);
  return startAiming(page);
}

async function captureArea(page, capture) {
  const { aimAt, addPoints } = await startAiming(page);
  await addPoints(RUG_CORNERS.slice(0, 3));
  await aimAt(RUG_CORNERS[3]);
  await capture("area-live");
  await addPoints([RUG_CORNERS[3], RUG_CORNERS[0]]);
  await capture("area-result");
  await pressButton(page, "Clear");
  await addPoints([0, 1, 3, 2].map((index) => RUG_CORNERS[index]));
  await capture("area-crossed");
}

async function captureAngle(page, capture) {
  const { addPoints } = await switchTool(page, "Angle");
  await addPoints(RUG_CORNERS.slice(0, 3));
  await capture("angle-points");
  await selectOption(page, "Two surfaces");
  await addPoints([
    { x: 1.75, y: 0.7, z: -3.4 },
    { x: 2.2, y: 0.7, z: -2.8 },
  ]);
  await capture("angle-surfaces");
}

async function captureCircumference(page, capture) {
  const { addPoints } = await switchTool(page, "Circumference");
  await addPoints(CYLINDER_RIM);
  await pressButton(page, "Done");
  await capture("traced-edge");
  await selectOption(page, "Diameter");
  await addPoints([CYLINDER_RIM[3], CYLINDER_RIM[0]]);
  await capture("diameter");
}

async function captureDimension(page, capture) {
  const { aimAt, addPoints } = await switchTool(page, "Dimension");
  await addPoints(BOX_CORNERS.slice(0, 3));
  await aimAt({ ...BOX_CORNERS[3], y: 0.3 });
  await capture("dimension-live");
  await addPoints([BOX_CORNERS[3]]);
  await capture("dimension-result");
}

async function captureVolume(page, capture) {
  const { addPoints } = await switchTool(page, "Volume");
  await selectOption(page, "Irregular");
  await addPoints([...RUG_CORNERS, RUG_CORNERS[0], { x: -0.2, y: 0.4, z: -2.675 }]);
  await capture("irregular");
  await selectOption(page, "Cylinder");
  await addPoints([CYLINDER_RIM[3], CYLINDER_RIM[0], CYLINDER_FOOT]);
  await capture("cylinder");
  await selectOption(page, "Box");
  await selectOption(page, "Imperial");
  await addPoints(BOX_CORNERS);
  await capture("box");
  await pressButton(page, "Guide");
  await capture("guide");
  await pressButton(page, "Close");
  await pressButton(page, "Save");
  await submitSaveSheet(page, "Moving box");
  await openSavedRecord(page, "Moving box");
  await capture("box-record");
}

export const SCENES = [
  {
    async run(page, capture) {
      await openToolWithPermission(page, "Area");
      for (const captureTool of [captureArea, captureAngle, captureCircumference, captureDimension, captureVolume]) {
        await captureTool(page, capture);
      }
    },
  },
];
