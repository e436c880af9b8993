export const LIGHT_METER_TOOL = {
  id: "lightMeter",
  summary: "Lux and exposure",
  keywords: "brightness foot-candles ev photography shutter aperture iso illuminance",
  // The screen asks for the camera permission itself, because the ambient light sensor needs none.
  requirement: "camera",
  guide: {
    steps: [
      "With the camera, fill the preview with a gray card or a mid-tone surface in the light you want to measure. " +
        "With a light sensor, hold the phone at the subject with the screen facing the light.",
      "For a photo, choose Shutter, Aperture or ISO to calculate, then set the other two and any ND filter.",
      "Tap Hold, then move to another light to see the difference in stops and the lighting ratio.",
    ],
    tips: [
      "The camera reads about two stops too high on white paper, and too low on a dark surface.",
      "Keep your shadow off the surface and the sensor.",
      "Calibrate once against a meter you trust. The camera and the light sensor each keep their own adjustment.",
    ],
    limits: [
      "The reading is an estimate. It can't measure a flash, and the camera reads too high in near darkness.",
      "On Android, the camera takes small photos to read its exposure. They aren't kept, but some phones click.",
    ],
  },
};
