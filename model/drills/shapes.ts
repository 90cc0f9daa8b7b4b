import { pick, type Random } from '../random';
import {
  voicingFaults,
  type Chord,
  type VoicingFaults,
} from '../theory/chords';
import { gripsOf } from '../theory/grips';
import { everydayChords } from '../theory/grips/everyday';
import { isWithinReach } from '../theory/grips/hand';
import {
  COURSES,
  MUTED,
  stringNotes,
  toggleFret,
  type Position,
} from '../theory/neck';
import { pitchClass } from '../theory/pitch';
import type { Strings } from '../theory/tuning';

/** A chord being formed on the neck. */
interface Shape {
  chord: Chord;
  frets: number[];
}

export interface ShapeFaults extends VoicingFaults {
  /** The courses that sound the foreign notes. */
  wrongCourses: number[];
  outOfReach: boolean;
}

const countMuted = (frets: number[] = []): number =>
  frets.filter(fret => fret === MUTED).length;

/** Presses or lifts a fret. Where the chord needs a muted course, a tap on an open one mutes it. */
export function tapShape(
  { chord, frets }: Shape,
  position: Position,
  tuning: Strings,
): number[] {
  const mutes =
    position.fret === 0 &&
    frets[position.course] === 0 &&
    countMuted(frets) < countMuted(gripsOf(chord, tuning).at(0)?.frets);
  return toggleFret(frets, mutes ? { ...position, fret: MUTED } : position);
}

/** Null for any voicing of the chord that a hand can hold. */
export function shapeFaults(
  { chord, frets }: Shape,
  { midi }: Strings,
): ShapeFaults | null {
  const notes = stringNotes(midi, frets);
  const wrongNotes = voicingFaults(chord, notes);
  const outOfReach = !isWithinReach(frets);
  if (!wrongNotes && !outOfReach) {
    return null;
  }
  const { missing, foreign }: VoicingFaults = wrongNotes ?? {
    missing: [],
    foreign: [],
  };
  const wrongCourses = COURSES.filter(
    course =>
      frets[course] !== MUTED &&
      notes
        .slice(2 * course, 2 * course + 2)
        .some(note => foreign.includes(pitchClass(note))),
  );
  return { missing, foreign, wrongCourses, outOfReach };
}

/** An everyday chord on another root, if the tuning has one. */
export function anotherChord(
  chord: Chord,
  tuning: Strings,
  random: Random,
): Chord {
  const others = everydayChords(tuning).filter(
    ({ root }) => root !== chord.root,
  );
  return others.length > 0 ? pick(others, random) : chord;
}
