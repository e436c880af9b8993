import { TAPE } from "../../dev/ar/roomLayout.mjs";
import { openToolWithPermission, pressButton, waitForText } from "../support/actions.js";
import { startAiming } from "../support/measureActions.js";

export const SCENES = [
  {
    query: "camera=busy&tracking=limited&depthScanner=false",
    async run(page, capture) {
      await pressButton(page, "Room scanner");
      await capture("depth-scanner");
      await pressButton(page, "Trace the floor with Area");
      await capture("permission");
      await pressButton(page, "Allow");
      await waitForText(page, "The camera didn't start");
      await capture("camera-busy");
      await pressButton(page, "Retry");
      await waitForText(page, "moving too fast");
      await capture("limited-tracking");
    },
  },
  {
    query: "camera=denied&tracking=initializing",
    async run(page, capture) {
      await pressButton(page, "Distance");
      await capture("denied");
      await pressButton(page, "Open Settings");
      await waitForText(page, "Move slowly");
      await capture("initializing");
    },
  },
  {
    query: "tracking=interrupted",
    async run(page, capture) {
      await openToolWithPermission(page, "Distance");
      await waitForText(page, "Tracking interrupted");
      await capture("interrupted");
    },
  },
  {
    query: "tracking=unsupported",
    async run(page, capture) {
      await pressButton(page, "Distance");
      await capture("unavailable");
    },
  },
  {
    query: "storage=full",
    async run(page, capture) {
      await openToolWithPermission(page, "Distance");
      const { addPoints } = await startAiming(page);
      await addPoints([TAPE.start, TAPE.end]);
      await pressButton(page, "Save");
      await pressButton(page, "Save to History");
      await waitForText(page, "Storage is full");
      await capture("storage-full");
    },
  },
];
