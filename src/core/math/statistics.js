export function computeSum(values) {
  return values.reduce((sum, value) => sum + value, 0);
}

export function computeMean(values) {
  return computeSum(values) / values.length;
}

export function computeMedian(values) {
  const sortedValues = [...values].sort((a, b) => a - b);
  const middleIndex = Math.floor(sortedValues.length / 2);
  if (sortedValues.length % 2 === 1) return sortedValues[middleIndex];
  return (sortedValues[middleIndex - 1] + sortedValues[middleIndex]) / 2;
}

/** Returns the median of `getValue(item)` over `items`, each weighted by `getWeight(item)`, or 0 if there are none. */
export function computeWeightedMedian(items, getValue, getWeight) {
  let remainingWeight = computeSum(items.map(getWeight)) / 2;
  for (const item of [...items].sort((a, b) => getValue(a) - getValue(b))) {
    remainingWeight -= getWeight(item);
    if (remainingWeight <= 0) return getValue(item);
  }
  return 0;
}
