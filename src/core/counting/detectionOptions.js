/** Sensitivity runs from 0 (only distinct objects) to 1 (faint and tightly packed ones too). */
export const DEFAULT_SENSITIVITY = 0.5;

/** A size is the diameter of the circle of equal area, as a fraction of the image's long side. */
export const DEFAULT_MIN_SIZE = 0;
export const MAX_MIN_SIZE = 0.2;
