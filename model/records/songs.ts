import * as v from 'valibot';
import { METRONOME_RANGE } from '../theory/meter';
import { CAPO_RANGE } from '../theory/neck';
import { UNKNOWN_MOMENT, id, moment, name, wholeNumber } from './fields';
import { recordList } from './RecordType';
import { lengthOf } from './text';

export const TRANSPOSE_RANGE = { min: -11, max: 11 };
export const TEMPO_RANGE = { min: 50, max: 150 };
export const AS_WRITTEN = { transpose: 0, capo: 0, tempoPct: 100 };
export const PARTS = ['strum', 'both', 'melody'] as const;
export const USUAL_PARTS: Parts = 'both';
export const CHART_LIMIT = 20_000;
export const NEW_SONG = { title: '', rhythmId: 'huayno', bpm: 90, chart: '' };

/** An emoji counts as one character, so only a text near the limit needs counting. */
export function isWithinChartLimit(chart: string): boolean {
  return (
    chart.length <= CHART_LIMIT ||
    (chart.length <= 2 * CHART_LIMIT && lengthOf(chart) <= CHART_LIMIT)
  );
}

const favourite = v.object({ songId: id, addedAt: moment });
const prefs = v.object({
  songId: id,
  transpose: wholeNumber(TRANSPOSE_RANGE),
  capo: wholeNumber(CAPO_RANGE),
  tempoPct: wholeNumber(TEMPO_RANGE),
  parts: v.optional(v.picklist(PARTS)),
  grips: v.optional(v.record(v.string(), v.string())),
});
const ownSong = v.object({
  id,
  title: name,
  rhythmId: id,
  bpm: wholeNumber(METRONOME_RANGE),
  chart: v.pipe(v.string(), v.check(isWithinChartLimit)),
});

/** What the play-along plays of a song with a melody. */
export type Parts = (typeof PARTS)[number];
export type SongPrefs = v.InferOutput<typeof prefs>;
export type SongSettings = Omit<SongPrefs, 'songId'>;
export type OwnSong = v.InferOutput<typeof ownSong>;

export const favourites = recordList(favourite, 'songId', {
  addedAt: UNKNOWN_MOMENT,
});
export const songPrefs = recordList(prefs, 'songId', AS_WRITTEN);
export const ownSongs = recordList(ownSong, 'id', {
  title: '?',
  rhythmId: NEW_SONG.rhythmId,
  bpm: NEW_SONG.bpm,
});
