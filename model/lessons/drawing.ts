import type { Localised } from '../language';

type Ink = 'text' | 'dim' | 'outline' | 'accent' | 'page' | 'panel';

/** Line art of a right-handed player. Later shapes cover earlier ones. */
export interface Drawing {
  width: number;
  height: number;
  /** A drawing without one is decoration. */
  caption?: Localised;
  /** `d` is an SVG path. */
  shapes: { d: string; ink?: Ink; fill?: Ink; weight?: number }[];
  labels: { at: number[]; text: Localised; tone?: Ink; size?: number }[];
}
