import { COURSES, FINGERS, type Fingering } from '../neck';

/** The most frets that a hand covers, at a stretch. */
export const WIDEST_REACH = 5;

/** A finger on more than one course is a barre. */
export function withBarre(frets: number[], fingers: number[]): Fingering {
  const from = fingers.findIndex(
    (finger, course) => finger > 0 && fingers.lastIndexOf(finger) > course,
  );
  return from < 0
    ? { frets, fingers }
    : {
        frets,
        fingers,
        barre: {
          fret: frets[from],
          fromCourse: from + 1,
          toCourse: fingers.lastIndexOf(fingers[from]) + 1,
        },
      };
}

/** How many frets the pressed courses span. */
export function reachOf(frets: readonly number[]): number {
  const held = frets.filter(fret => fret > 0);
  return held.length === 0 ? 0 : Math.max(...held) - Math.min(...held) + 1;
}

/** Looser than the search for grips, since players also barre with other fingers than the index. */
export function isWithinReach(frets: readonly number[]): boolean {
  return (
    reachOf(frets) <= WIDEST_REACH &&
    new Set(frets.filter(fret => fret > 0)).size <= FINGERS.length
  );
}

/** How awkward two pressed courses are together, or Infinity if a hand cannot hold both. */
function pairStrain(
  { frets, fingers }: Fingering,
  a: number,
  b: number,
): number {
  const lower = fingers[a] <= fingers[b] ? a : b;
  const higher = a + b - lower;
  const fingerGap = fingers[higher] - fingers[lower];
  const fretGap = frets[higher] - frets[lower];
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
    Number(fretGap === 0 && higher > lower)
  );
}

function barreStrain({ frets, barre }: Fingering): number {
  if (!barre) {
    return 0;
  }
  const under = frets.slice(barre.fromCourse - 1, barre.toCourse);
  if (under.some(fret => fret < barre.fret)) {
    return Infinity;
  }
  // A barre lies in from the edge by course 1, so stopping short of an open course there means arching it.
  return frets.slice(0, barre.fromCourse - 1).includes(0) ? 9 : 1;
}

interface Hold {
  fingering: Fingering;
  strain: number;
}

/** The easiest way to hold these frets, or null if no hand can. */
export function easiestHold(frets: number[]): Hold | null {
  const held = COURSES.filter(course => frets[course] > 0);
  const lowest = Math.min(...held.map(course => frets[course]));
  const trial = { frets, fingers: frets.map(() => 0) };
  let best: Hold | null = null;

  function place(count: number, strainSoFar: number): void {
    if (count === held.length) {
      const fingering = withBarre(frets, [...trial.fingers]);
      const strain = strainSoFar + barreStrain(fingering);
      if (isEasier(strain)) {
        best = { fingering, strain };
      }
      return;
    }
    const course = held[count];
    for (const finger of FINGERS) {
      trial.fingers[course] = finger;
      // Each finger is most at home on its own fret, counted from the index's.
      let strain =
        strainSoFar + Math.abs(finger - 1 - frets[course] + lowest) / 10;
      for (let other = 0; other < count; other++) {
        strain += pairStrain(trial, held[other], course);
      }
      if (isEasier(strain)) {
        place(count + 1, strain);
      }
    }
  }

  /** Rounding must not decide between two holds of the same strain. */
  function isEasier(strain: number): boolean {
    return strain < (best?.strain ?? Infinity) - 1e-9;
  }

  place(0, 0);
  return best;
}

/** A rough measure for comparing the grips of different chords. */
export function effortOf(grip: Fingering | undefined): number {
  if (!grip) {
    return 20;
  }
  const { frets, fingers, barre } = grip;
  return (
    new Set(fingers.filter(Boolean)).size +
    (barre ? 3 : 0) +
    3 * frets.filter(fret => fret < 0).length +
    Math.max(...frets) / 4
  );
}
