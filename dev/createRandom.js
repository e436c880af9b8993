import { randomLcg, randomNormal } from "d3-random";

/** Returns seeded generators for stand-ins, tests and benchmarks: uniform in [0, 1), and standard normal. */
export function createRandom(seed) {
  const nextUniform = randomLcg(seed);
  return { nextUniform, nextNormal: randomNormal.source(nextUniform)() };
}
