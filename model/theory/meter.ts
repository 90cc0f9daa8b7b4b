/** Six-eight is counted in two. */
export const BEATS = { '2/4': 2, '3/4': 3, '4/4': 4, '6/8': 2 };
export type Meter = keyof typeof BEATS;
export const METERS = Object.keys(BEATS) as Meter[];

export const METRONOME_RANGE = { min: 30, max: 250 };
