import { sequence } from '../range';
import { pitchClass } from './pitch';
import { pitchOf, type Key, type Spelling } from './spelling';

/** A key by its signature, which settles its spelling. Flats count as negative sharps. */
export interface CircleKey {
  sharps: number;
  minor: boolean;
}

const MOST_FLATS = 5;

/** The key that the circle shows at this hour, with C major and A minor at twelve. */
export function keyAtHour(hour: number, minor: boolean): CircleKey {
  return { sharps: pitchClass(hour + MOST_FLATS) - MOST_FLATS, minor };
}

export function tonicOf({ sharps, minor }: CircleKey): Spelling {
  return sharps + (minor ? 3 : 0);
}

export function keyOf(place: CircleKey): Key {
  return { tonic: pitchOf(tonicOf(place)), minor: place.minor };
}

/** The sharps or flats in the order they are written. */
export function signatureOf({ sharps }: CircleKey): Spelling[] {
  return sequence(Math.abs(sharps)).map(i => (sharps > 0 ? 6 + i : -2 - i));
}

/** Spelled from the given key, so that F♯ major's dominant is C♯ and not D♭. */
export function relatedKeys({
  sharps,
  minor,
}: CircleKey): Record<'subdominant' | 'relative' | 'dominant', CircleKey> {
  return {
    subdominant: { sharps: sharps - 1, minor },
    relative: { sharps, minor: !minor },
    dominant: { sharps: sharps + 1, minor },
  };
}
