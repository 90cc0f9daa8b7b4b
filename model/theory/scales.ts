import { pitchOf, spellTonic, type Spelling } from './spelling';

/** Each scale's notes in rising order, as steps along the line of fifths from its root. */
const SCALES = {
  minorPentatonic: [0, -3, -1, 1, -2],
  majorPentatonic: [0, 2, 4, 1, 3],
  major: [0, 2, 4, -1, 1, 3, 5],
  naturalMinor: [0, 2, -3, -1, 1, -4, -2],
  harmonicMinor: [0, 2, -3, -1, 1, -4, 5],
  melodicMinor: [0, 2, -3, -1, 1, 3, 5],
  dorian: [0, 2, -3, -1, 1, 3, -2],
  mixolydian: [0, 2, 4, -1, 1, 3, -2],
};
const MINOR_THIRD = -3;

export type ScaleType = keyof typeof SCALES;
export const SCALE_TYPES = Object.keys(SCALES) as ScaleType[];

export function spellScale(root: number, type: ScaleType): Spelling[] {
  const tonic = spellTonic({
    tonic: root,
    minor: SCALES[type].includes(MINOR_THIRD),
  });
  return SCALES[type].map(step => tonic + step);
}

/** One octave, ending on the root above. */
export function scaleNotes(rootMidi: number, type: ScaleType): number[] {
  return [...SCALES[type].map(step => rootMidi + pitchOf(step)), rootMidi + 12];
}
