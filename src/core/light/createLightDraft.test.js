import { createLightDraft } from "./createLightDraft.js";

const SETUP = { solvedParameter: "shutterS", shutterS: 1, aperture: 2, iso: 400, filterStops: 3 };
const OPTIONS = { setup: SETUP, sourceName: "Ambient light sensor", calibrationStops: 0.3 };

test("records the exposure, the source and the calibration", () => {
  expect(createLightDraft(1280, OPTIONS).details).toEqual([
    { label: "Category", text: "Overcast" },
    { label: "Shutter", text: "1/60 s" },
    { label: "Aperture", text: "f/2" },
    { label: "ISO", text: "400" },
    { label: "ND filter", text: "3 stops" },
    { label: "Source", text: "Ambient light sensor" },
    { label: "Calibration", text: "+0.3 stops" },
  ]);
});

test("omits the exposure value at 0 lx", () => {
  expect(createLightDraft(0, OPTIONS).values.map(({ unit }) => unit)).toEqual(["lx", "fc"]);
});
