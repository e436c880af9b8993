export const STEPS_PER_STOP = 3;

const SHUTTER_DENOMINATORS = [
  8000, 6400, 5000, 4000, 3200, 2500, 2000, 1600, 1250, 1000, 800, 640, 500, 400, 320, 250, 200, 160, 125, 100, 80, 60,
  50, 40, 30, 25, 20, 15, 13, 10, 8, 6, 5, 4,
];
const SLOW_SHUTTER_DURATIONS_S = [
  0.3, 0.4, 0.5, 0.6, 0.8, 1, 1.3, 1.6, 2, 2.5, 3.2, 4, 5, 6, 8, 10, 13, 15, 20, 25, 30,
];

/**
 * The values marked on cameras, in thirds of a stop from a full stop. They are rounded names for exact powers of 2
 * (1/500 s is 1/512 s), so calculations use a value's index relative to `reference`.
 */
export const EXPOSURE_SCALES = {
  shutterS: {
    values: [...SHUTTER_DENOMINATORS.map((denominator) => 1 / denominator), ...SLOW_SHUTTER_DURATIONS_S],
    reference: 1,
    stopsPerStep: 1 / STEPS_PER_STOP,
  },
  aperture: {
    values: [
      1, 1.1, 1.2, 1.4, 1.6, 1.8, 2, 2.2, 2.5, 2.8, 3.2, 3.5, 4, 4.5, 5, 5.6, 6.3, 7.1, 8, 9, 10, 11, 13, 14, 16, 18,
      20, 22, 25, 29, 32, 36, 40, 45, 51, 57, 64,
    ],
    reference: 1,
    stopsPerStep: -1 / STEPS_PER_STOP,
  },
  iso: {
    values: [
      25, 32, 40, 50, 64, 80, 100, 125, 160, 200, 250, 320, 400, 500, 640, 800, 1000, 1250, 1600, 2000, 2500, 3200,
      4000, 5000, 6400, 8000, 10000, 12800, 16000, 20000, 25600,
    ],
    reference: 100,
    stopsPerStep: 1 / STEPS_PER_STOP,
  },
};

export const EXPOSURE_PARAMETERS = Object.keys(EXPOSURE_SCALES);

/** Strengths of neutral-density filters. */
export const FILTER_STOPS = [0, 1, 2, 3, 4, 5, 6, 7, 8, 9, 10, 15];
