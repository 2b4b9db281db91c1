export function median(values: number[]): number | undefined {
  if (values.length === 0) return undefined;
  const sorted = [...values].sort((a, b) => a - b);
  return (sorted[(sorted.length - 1) >> 1]! + sorted[sorted.length >> 1]!) / 2;
}

/** A mean in which each value counts `keep` times as much as the one after it. */
export function fadingMean(values: number[], keep: number): number | undefined {
  let sum = 0;
  let weight = 0;
  for (const value of values) {
    sum = sum * keep + value;
    weight = weight * keep + 1;
  }
  return weight > 0 ? sum / weight : undefined;
}
