export function clampValue(value: number, minimum: number, maximum: number): number {
  return Math.min(maximum, Math.max(minimum, value));
}

export function interpolateLinear(start: number, end: number, fraction: number): number {
  return start + (end - start) * fraction;
}
