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
