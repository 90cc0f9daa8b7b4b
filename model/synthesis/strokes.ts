import { sequence } from '../range';
import type { Position } from '../theory/neck';
import { STRING_COUNT } from '../theory/tuning';

export type Stroke = 'down' | 'up' | 'mute' | 'rasgueo';

export interface Pluck {
  string: number;
  midi: number;
  /** Seconds after the stroke begins. */
  delay: number;
  /** Ten strings at strength 1 fill the headroom. */
  strength: number;
  muted: boolean;
  /** Hammered on or pulled off: the string changes note with no attack. */
  slurred?: boolean;
}

/** A note fades for this long, ending as the one that replaces it begins. */
export const RELEASE_SECONDS = 0.008;

const SWEEP_SECONDS: Record<Stroke, number> = {
  down: 0.027,
  up: 0.022,
  mute: 0.012,
  rasgueo: 0.07,
};

export function strum(notes: readonly number[], stroke: Stroke): Pluck[] {
  return sequence(STRING_COUNT).map(order => {
    const string = stroke === 'up' ? order : STRING_COUNT - 1 - order;
    return {
      string,
      midi: notes[string],
      delay: (SWEEP_SECONDS[stroke] * order) / (STRING_COUNT - 1),
      strength: stroke === 'up' ? 0.7 : 1,
      muted: stroke === 'mute',
    };
  });
}

/** One melody note, which ends the one before. */
export function single(midi: number): Pluck[] {
  return [{ string: 0, midi, delay: 0, strength: 8, muted: false }];
}

/** Both strings of each course, together. */
export function pluckCourses(
  midi: readonly number[],
  positions: Position[],
): Pluck[] {
  return positions.flatMap(({ course, fret }) =>
    [2 * course, 2 * course + 1].map(string => ({
      string,
      midi: midi[string] + fret,
      delay: 0,
      strength: Math.min(1.6, 5 / positions.length),
      muted: false,
    })),
  );
}

/** The strings that a finger crossed between two touch events, a moment apart. */
export function crossing(
  notes: readonly number[],
  strings: number[],
  muted: boolean,
): Pluck[] {
  return strings.map((string, order) => ({
    string,
    midi: notes[string],
    delay: 0.002 * order,
    strength: 1,
    muted,
  }));
}

/** Sounds each unison course as one string of twice the strength, which halves the work of mixing it. */
export function joinUnisons(plucks: readonly Pluck[]): Pluck[] {
  const joined: Pluck[] = [];
  for (const pluck of plucks) {
    const first = pluck.string - (pluck.string % 2);
    const partner = joined.find(
      ({ string, midi }) =>
        midi === pluck.midi && (string === first || string === first + 1),
    );
    if (partner) {
      partner.string = first;
      partner.strength += pluck.strength;
    } else {
      joined.push({ ...pluck });
    }
  }
  return joined;
}
