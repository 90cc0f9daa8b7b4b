import type { Song } from './song';

export interface MelodyNote {
  midi: number;
  /** From the start of its bar. */
  beat: number;
  /** A tied note lasts past the end of its bar. */
  beats: number;
}

const WORD = /^(?:([A-G])([#b]?)(\d)|(-)|r):([1-9]\d*)$/;

/**
 * The notes that start in each bar, in the chart's own key. A bar is written as
 * "F#5:3 r:1 A4:4", with lengths in sixteenths; "r" rests, and "-" holds the note before.
 */
export function melodyOf({
  bars,
  meter,
}: Pick<Song, 'bars' | 'meter'>): MelodyNote[][] {
  const sixteenthsPerBeat = meter === '6/8' ? 6 : 4;
  let held: MelodyNote | undefined;
  return bars.map(({ melody, beats }, index) => {
    if (!melody) {
      return [];
    }
    const notes: MelodyNote[] = [];
    let at = 0;
    for (const word of melody.split(' ')) {
      const [, letter, accidental, octave, tie, length] = WORD.exec(word) ?? [];
      if (!length || (tie && !held)) {
        throw new Error(`Bar ${index + 1}: cannot play "${word}"`);
      }
      if (letter) {
        const shift = Number(accidental === '#') - Number(accidental === 'b');
        const step = 'C D EF G A B'.indexOf(letter) + shift;
        held = {
          midi: 12 * (Number(octave) + 1) + step,
          beat: at / sixteenthsPerBeat,
          beats: 0,
        };
        notes.push(held);
      } else if (!tie) {
        held = undefined;
      }
      if (held) {
        held.beats += Number(length) / sixteenthsPerBeat;
      }
      at += Number(length);
    }
    if (at !== beats * sixteenthsPerBeat) {
      throw new Error(`Bar ${index + 1}: its melody does not fill its beats`);
    }
    return notes;
  });
}
