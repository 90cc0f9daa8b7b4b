import * as v from 'valibot';
import { LANGUAGES } from '../language';
import { METERS, METRONOME_RANGE } from '../theory/meter';
import { CONCERT_A_HZ } from '../theory/pitch';
import { DEFAULT_TUNING_ID } from '../theory/tuning';
import { id, wholeNumber } from './fields';
import { singleRecord } from './RecordType';

export const A4_RANGE = { min: 430, max: 450 };
export const TAP_DELAY_RANGE = { min: -150, max: 500 };
export const STAND_TYPE_RANGE = { min: 22, max: 70 };
export const THEMES = ['light', 'dark', 'system'] as const;
export const NOTATIONS = ['letter', 'solfege'] as const;
export type Notation = (typeof NOTATIONS)[number];
export const LANGUAGE_CHOICES = ['system', ...LANGUAGES] as const;

const schema = v.object({
  tuningId: id,
  paletteId: wholeNumber({ min: 1, max: 12 }),
  theme: v.picklist(THEMES),
  leftHanded: v.boolean(),
  a4Hz: v.pipe(v.number(), v.minValue(A4_RANGE.min), v.maxValue(A4_RANGE.max)),
  /** Null until the player chooses. */
  notation: v.nullable(v.picklist(NOTATIONS)),
  chromatic: v.boolean(),
  language: v.picklist(LANGUAGE_CHOICES),
  followPluck: v.boolean(),
  tickSound: v.boolean(),
  pitchTrace: v.boolean(),
  standTypeSize: wholeNumber(STAND_TYPE_RANGE),
  tapDelayMs: wholeNumber(TAP_DELAY_RANGE),
  metronome: v.object({
    bpm: wholeNumber(METRONOME_RANGE),
    meter: v.picklist(METERS),
    accent: v.boolean(),
    subdivision: v.optional(v.picklist<number[]>([1, 2, 3, 4, 6]), 1),
  }),
});

export type Settings = v.InferOutput<typeof schema>;

export const settings = singleRecord(schema, {
  tuningId: DEFAULT_TUNING_ID,
  paletteId: 1,
  theme: 'dark',
  leftHanded: false,
  a4Hz: CONCERT_A_HZ,
  notation: null,
  chromatic: false,
  language: 'system',
  followPluck: false,
  tickSound: true,
  pitchTrace: false,
  standTypeSize: 34,
  tapDelayMs: 0,
  metronome: { bpm: 90, meter: '2/4', accent: true, subdivision: 1 },
});
