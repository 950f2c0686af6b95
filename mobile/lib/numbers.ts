export function sumValues(values: number[]): number {
  return values.reduce((sum, value) => sum + value, 0);
}

export function clampValue(value: number, minimum: number, maximum: number): number {
  return Math.min(Math.max(value, minimum), maximum);
}
