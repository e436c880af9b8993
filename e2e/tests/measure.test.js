import assert from "node:assert/strict";
import { BOX_CORNERS, CYLINDER_FOOT, CYLINDER_RIM, RUG_CORNERS, TAPE } from "../../dev/ar/roomLayout.mjs";
import { findButton, openToolWithPermission, pressButton, selectOption, submitSaveSheet } from "../support/actions.js";
import { testApp } from "../support/appTest.js";
import { startAiming } from "../support/measureActions.js";

const CYLINDER_DIAMETER = [CYLINDER_RIM[3], CYLINDER_RIM[0]];

const MEASUREMENTS = [
  { title: "Dimension", points: BOX_CORNERS, expected: "0.60 m" },
  { title: "Area", points: [...RUG_CORNERS, RUG_CORNERS[0]], expected: "0.60 m²" },
  { title: "Angle", points: RUG_CORNERS.slice(0, 3), expected: "90.0°" },
  { title: "Volume", mode: "Box", points: BOX_CORNERS, expected: "0.11 m³" },
  { title: "Volume", mode: "Cylinder", points: [...CYLINDER_DIAMETER, CYLINDER_FOOT], expected: "0.04 m³" },
  { title: "Circumference", mode: "Diameter", points: CYLINDER_DIAMETER, expected: "0.94 m" },
];

testApp("a measured tape is in History with its image after a reload", "", async (page) => {
  await openToolWithPermission(page, "Distance");
  const { addPoints } = await startAiming(page);
  await addPoints([TAPE.start, TAPE.end]);
  await pressButton(page, "Save");
  await submitSaveSheet(page, "Tape");

  await page.reload();
  await pressButton(page, "History");
  await pressButton(page, "Tape, 1.00 m");

  assert.equal(
    await page
      .getByRole("img", { name: "Image of Tape" })
      .evaluate((image) => image.decode().then(() => image.naturalWidth)),
    780,
  );
});

for (const { title, mode, points, expected } of MEASUREMENTS) {
  testApp(`${mode ?? title} reads ${expected} in the simulated room`, "", async (page) => {
    await openToolWithPermission(page, title);
    const { addPoints } = await startAiming(page);
    if (mode) await selectOption(page, mode);

    await addPoints(points);
    await findButton(page, "Save").click({ trial: true });

    assert.equal(await page.getByTestId("readout").textContent(), expected);
  });
}
