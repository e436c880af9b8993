import { computeMean } from "../math/statistics.js";

/** Returns the Color whose levels are `computeLevel(channelName)`. */
export function mapChannels(computeLevel) {
  return { red: computeLevel("red"), green: computeLevel("green"), blue: computeLevel("blue") };
}

export function computeMeanColor(colors) {
  return mapChannels((channel) => computeMean(colors.map((color) => color[channel])));
}
