import { pitchClass } from '../../theory/pitch';
import type { Grips } from './compass';
import type { Salience } from './salience';

/** Semitones up to the overtones that bear another note's name: the third, fifth, sixth and seventh. */
const OVERTONES = [19, 28, 31, 34];
/** An overtone speaks this much for the string under it, and for a note of the chord that it falls on. */
const OVERTONE_WEIGHT = { forItsString: 0.6, forItsName: 0.1 };
/** Anything this far above a grip is no string's fundamental. */
const OVER_HIGHEST = 14;
/** Just under the strings, the body booms at each stroke. */
const UNDER_LOWEST_WEIGHT = 0.3;

// Loudness is the root of salience, with the loudest pitch class at 1.
const WHOLE = {
  faintest: 0.13,
  second: 0.3,
  stranger: 0.35,
  overStranger: 1.2,
};
/** A fourth note is all that tells a chord from the triad inside it, so it must be plainer. */
const FAINTEST_OF_FOUR = 0.3;
/** A triad whose fifth is lost is still that triad, if the rest is beyond doubt and no sixth makes it another. */
const WITHOUT_FIFTH = { faintest: 0.55, stranger: 0.25, sixth: 0.1 };

/** How loud each pitch class is, supposing that this grip was played. */
function loudnessAs(
  grip: readonly number[],
  members: number[],
  salience: Salience,
): number[] {
  const ceiling = Math.max(...grip) + OVER_HIGHEST;
  const sizes: number[] = Array(12).fill(0);
  salience.forEach((size, note) => {
    const pitch = pitchClass(note);
    const overtone = grip.includes(note)
      ? undefined
      : OVERTONES.find(step => grip.includes(note - step));
    if (members.includes(pitch)) {
      sizes[pitch] += overtone ? OVERTONE_WEIGHT.forItsName * size : size;
    } else if (overtone === OVERTONES[0]) {
      sizes[pitchClass(note - overtone)] += OVERTONE_WEIGHT.forItsString * size;
    } else if (!overtone && note <= ceiling) {
      sizes[pitch] +=
        note < Math.min(...grip) ? UNDER_LOWEST_WEIGHT * size : size;
    }
  });
  const largest = Math.max(1, ...sizes);
  return sizes.map(size => Math.sqrt(size / largest));
}

function fifthOfTriad(members: number[]): number | undefined {
  const has = (note: number): boolean => members.includes(pitchClass(note));
  return members.length === 3
    ? members.find(
        fifth => has(fifth - 7) && (has(fifth - 3) || has(fifth - 4)),
      )
    : undefined;
}

/** How far the grip's faintest note stands over the loudest stranger, if it fits at all. */
function fitOf(grip: readonly number[], salience: Salience): number {
  const members = [...new Set(grip.map(pitchClass))];
  const loudness = loudnessAs(grip, members, salience);
  const ranked = (pitches: number[]): number[] =>
    pitches.map(pitch => loudness[pitch]).sort((a, b) => a - b);
  const own = ranked(members);
  const stranger = Math.max(
    ...loudness.filter((_, pitch) => !members.includes(pitch)),
  );
  const fifth = fifthOfTriad(members);

  const isWhole =
    stranger < WHOLE.stranger &&
    own[0] >
      Math.max(
        members.length > 3 ? FAINTEST_OF_FOUR : WHOLE.faintest,
        WHOLE.overStranger * stranger,
      ) &&
    own[own.length - 2] > WHOLE.second;
  const lacksOnlyFifth =
    fifth !== undefined &&
    loudness[
      pitchClass(fifth + (members.includes(pitchClass(fifth - 3)) ? 2 : 1))
    ] < WITHOUT_FIFTH.sixth &&
    stranger < WITHOUT_FIFTH.stranger &&
    ranked(members.filter(pitch => pitch !== fifth))[0] >
      WITHOUT_FIFTH.faintest;
  // Cutlery can ring two of a chord's notes, but octaves too high.
  const inPlace = new Set(
    grip.filter(note => salience.has(note)).map(pitchClass),
  );
  return inPlace.size > 1 && (isWhole || lacksOnlyFifth)
    ? own[0] - stranger
    : -Infinity;
}

/** The index of the grip that fits best, or null if none fits. */
export function pickChord(salience: Salience, grips: Grips): number | null {
  const fits = grips.map(grip => fitOf(grip, salience));
  const best = Math.max(...fits);
  return best > -Infinity ? fits.indexOf(best) : null;
}
