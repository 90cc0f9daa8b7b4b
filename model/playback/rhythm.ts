import { sequence } from '../range';
import { strum, type Stroke } from '../synthesis/strokes';
import { BEATS, type Meter } from '../theory/meter';
import type { Step } from './performance';

export interface Rhythm {
  id: string;
  name: string;
  meter: Meter;
  bpm: number;
  slotsPerBeat: number;
  pattern: { beat: number; stroke: Stroke }[];
}

/** One bar as equal slots. */
export interface Grid {
  slots: (Stroke | null)[];
  slotsPerBeat: number;
  /** Without one, it is counted in beats. */
  meter?: Meter;
}

export function gridOf({ meter, slotsPerBeat, pattern }: Rhythm): Grid {
  const slots = sequence(BEATS[meter] * slotsPerBeat).map(
    slot =>
      pattern.find(({ beat }) => Math.round(beat * slotsPerBeat) === slot)
        ?.stroke ?? null,
  );
  return { slots, slotsPerBeat, meter };
}

const STROKES: Record<string, Stroke> = {
  D: 'down',
  U: 'up',
  X: 'mute',
  R: 'rasgueo',
};

/** Reads a bar written one word a beat: "D.DU D.DU". */
export function parseGrid(text: string): Grid {
  const beats = text.split(' ');
  return {
    slots: [...beats.join('')].map(letter => STROKES[letter] ?? null),
    slotsPerBeat: beats[0].length,
  };
}

export function beatsOf({ slots, slotsPerBeat }: Grid): number {
  return slots.length / slotsPerBeat;
}

export function clickOn(beat: number): Step['click'] {
  return beat === 0 ? 'accent' : 'plain';
}

export function clickBar(bar: number, beats: number, bpm: number): Step[] {
  return sequence(beats).map(beat => ({
    seconds: 60 / bpm,
    click: clickOn(beat),
    cue: { bar, beat },
  }));
}

interface StrummedBar {
  bar: number;
  beats: number;
  /** The ten notes of each chord. They share the bar equally. */
  voicings: (readonly number[])[];
}

/** The pattern starts on the barline, and is cut short or repeated to fit the bar's beats. */
export function* strumBar(
  { slots, slotsPerBeat }: Grid,
  { bar, beats, voicings }: StrummedBar,
  bpm: () => number,
): Generator<Step> {
  const count = beats * slotsPerBeat;
  for (let slot = 0; slot < count; slot++) {
    const stroke = slots[slot % slots.length];
    yield {
      seconds: 60 / bpm() / slotsPerBeat,
      plucks: stroke
        ? strum(voicings[Math.floor((slot * voicings.length) / count)], stroke)
        : undefined,
      cue: { bar, beat: slot / slotsPerBeat },
    };
  }
}
