import { sequence } from '../../model/range';
import { sum } from '../../model/statistics';
import {
  chordPitches,
  voicingFaults,
  type Chord,
} from '../../model/theory/chords';
import {
  COURSES,
  noteAt,
  stringNotes,
  type Fingering,
} from '../../model/theory/neck';
import { pitchClass } from '../../model/theory/pitch';
import { TEMPLE_NATURAL } from '../../model/theory/tuning';

const LAST_FRET = 12;

/** A finger on more than one course is a barre. */
export function withBarre(frets: number[], fingers: number[]): Fingering {
  const barred = COURSES.filter(
    course =>
      fingers[course] > 0 &&
      fingers.indexOf(fingers[course]) !== fingers.lastIndexOf(fingers[course]),
  );
  return barred.length === 0
    ? { frets, fingers }
    : {
        frets,
        fingers,
        barre: {
          fret: frets[barred[0]],
          fromCourse: barred[0] + 1,
          toCourse: barred[barred.length - 1] + 1,
        },
      };
}

function everyChoice(options: number[][]): number[][] {
  return options.reduce<number[][]>(
    (made, next) =>
      made.flatMap(start => next.map(option => [...start, option])),
    [[]],
  );
}

function reachOf(frets: number[]): number {
  const held = frets.filter(Boolean);
  return held.length === 0 ? 0 : Math.max(...held) - Math.min(...held) + 1;
}

/** How awkward a grip is, or Infinity if a hand cannot make it. */
function strain({ frets, fingers, barre }: Fingering): number {
  const held = COURSES.filter(course => frets[course] > 0);
  const lowest = Math.min(...held.map(course => frets[course]));
  if (
    barre &&
    frets
      .slice(barre.fromCourse - 1, barre.toCourse)
      .some(fret => fret < barre.fret)
  ) {
    return Infinity;
  }
  const pairs = held.flatMap(a =>
    held.map(b => {
      const fingerGap = fingers[b] - fingers[a];
      const fretGap = frets[b] - frets[a];
      if (a === b || fingerGap < 0) {
        return 0;
      }
      if (fingerGap === 0) {
        return fretGap === 0 && fingers[a] === 1 ? 0 : Infinity;
      }
      if (fretGap < 0 || fretGap > fingerGap + 1) {
        return Infinity;
      }
      // On one fret, the lower finger reaches across to the farther course.
      return (
        Math.abs(fretGap - fingerGap) / 4 +
        Number(fretGap > fingerGap) +
        Number(fretGap === 0 && b > a)
      );
    }),
  );
  // A barre lies in from the edge by course 1, so stopping short of an open course there means arching it.
  const arched = barre && frets.slice(0, barre.fromCourse - 1).includes(0);
  return (
    sum(pairs) +
    (arched ? 8 : 0) +
    (barre ? 1 : 0) +
    sum(
      held.map(course =>
        Math.abs(fingers[course] - 1 - frets[course] + lowest),
      ),
    ) /
      10
  );
}

function easiestGrip(frets: number[]): { fingering: Fingering; cost: number } {
  return everyChoice(frets.map(fret => (fret === 0 ? [0] : [1, 2, 3, 4])))
    .map(fingers => withBarre(frets, fingers))
    .map(fingering => ({
      fingering,
      cost: strain(fingering) / 2 + Math.max(...frets) + reachOf(frets) / 2,
    }))
    .reduce((best, next) => (next.cost < best.cost ? next : best));
}

/** Every playable shape of a chord in temple natural, lowest and easiest first. */
export function playableShapes(chord: Chord): Fingering[] {
  const pitches = chordPitches(chord);
  const voicings = everyChoice(
    COURSES.map(course =>
      sequence(LAST_FRET + 1).filter(fret =>
        pitches.includes(pitchClass(noteAt(TEMPLE_NATURAL, { course, fret }))),
      ),
    ),
  ).filter(frets => !voicingFaults(chord, stringNotes(TEMPLE_NATURAL, frets)));

  const within = (reach: number): Fingering[] =>
    voicings
      .filter(frets => reachOf(frets) <= reach)
      .map(easiestGrip)
      .filter(({ cost }) => cost < Infinity)
      .sort((a, b) => a.cost - b.cost)
      .map(({ fingering }) => fingering);
  const usual = within(4);
  return usual.length > 0 ? usual : within(5);
}
