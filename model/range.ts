export interface Range {
  min: number;
  max: number;
}

export function clamp(value: number, { min, max }: Range): number {
  return Math.min(max, Math.max(min, value));
}

/** `count` whole numbers, starting at `first`. */
export function sequence(count: number, first: number = 0): number[] {
  return Array.from({ length: count }, (_, i) => first + i);
}
