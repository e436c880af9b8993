import { getLocales } from "expo-localization";

export const locale = {
  /** Returns "metric", "us", "uk" or null. */
  getMeasurementSystem: () => getLocales()[0].measurementSystem,
  getDecimalSeparator: () => getLocales()[0].decimalSeparator ?? ".",
};
