import { sequence } from '../../range';
import { chordPitches, neededPitches, type Chord } from '../chords';
import { COURSES, MUTED, stringNotes, type Fingering } from '../neck';
import { pitchClass } from '../pitch';
import { COURSE_COUNT } from '../tuning';
import { easiestHold, reachOf, WIDEST_REACH } from './hand';

const FRETS = sequence(13);
const MOST_GRIPS = 3;

interface Limits {
  mutes: number;
  reach: number;
}

/** Tried in turn. A fast strum cannot skip a course, so a stretch comes before a muted course. */
const LIMITS: Limits[] = [0, 1, 2].flatMap(mutes =>
  [4, WIDEST_REACH].map(reach => ({ mutes, reach })),
);

/** Every set of frets within the limits that sounds the chord on these strings, and nothing else. */
function voicingsOf(
  chord: Chord,
  midi: readonly number[],
  { mutes, reach }: Limits,
): number[][] {
  const pitches = chordPitches(chord);
  const needed = neededPitches(chord);
  const stops = COURSES.map(course =>
    FRETS.map(fret => ({
      fret,
      first: pitchClass(midi[2 * course] + fret),
      second: pitchClass(midi[2 * course + 1] + fret),
    })).filter(
      ({ first, second }) =>
        pitches.includes(first) && pitches.includes(second),
    ),
  );
  const found: number[][] = [];
  const frets: number[] = [];
  const sounding: number[] = [];

  function choose(low: number, high: number, mutesLeft: number): void {
    if (frets.length === COURSE_COUNT) {
      if (mutesLeft === 0 && needed.every(pitch => sounding.includes(pitch))) {
        found.push([...frets]);
      }
      return;
    }
    for (const { fret, first, second } of stops[frets.length]) {
      const nextLow = fret > 0 ? Math.min(low, fret) : low;
      const nextHigh = Math.max(high, fret);
      if (nextHigh - nextLow < reach) {
        frets.push(fret);
        sounding.push(first, second);
        choose(nextLow, nextHigh, mutesLeft);
        sounding.length -= 2;
        frets.pop();
      }
    }
    if (mutesLeft > 0) {
      frets.push(MUTED);
      choose(low, high, mutesLeft - 1);
      frets.pop();
    }
  }

  choose(Infinity, 0, mutes);
  return found;
}

/** Lowest and easiest first. */
function playable(voicings: number[][]): Fingering[] {
  return voicings
    .flatMap(frets => easiestHold(frets) ?? [])
    .map(({ fingering, strain }) => ({
      fingering,
      cost: Math.round(
        50 * (strain + reachOf(fingering.frets)) +
          100 * Math.max(...fingering.frets),
      ),
    }))
    .sort((a, b) => a.cost - b.cost)
    .map(({ fingering }) => fingering);
}

/** Up to three grips that differ usefully, the `known` ones first. None if the strings cannot sound the chord. */
export function searchGrips(
  chord: Chord,
  midi: readonly number[],
  known: Fingering[] = [],
): Fingering[] {
  const sound = ({ frets }: Fingering): string =>
    stringNotes(midi, frets).sort().join();
  const differ = (a: Fingering, b: Fingering): boolean =>
    a.frets.filter((fret, course) => fret !== b.frets[course]).length >= 3 &&
    sound(a) !== sound(b);

  const candidates = LIMITS.reduce<Fingering[]>(
    (found, limits) =>
      found.length > 0 ? found : playable(voicingsOf(chord, midi, limits)),
    [],
  );
  return candidates.reduce(
    (chosen, next) =>
      chosen.length < MOST_GRIPS && chosen.every(grip => differ(grip, next))
        ? [...chosen, next]
        : chosen,
    known,
  );
}
