import type { TFunction } from 'i18next';
import { NO_CHORD } from '../model/chart/chordSymbol';
import { withoutFields, writeChart } from '../model/chart/writeChart';
import type { Rhythm } from '../model/playback/rhythm';
import type { SongSettings } from '../model/records/songs';
import { shapesOf, type Shapes } from '../model/songs/arrangement';
import type { Bar, Song } from '../model/songs/song';
import type { NoteNames } from './notes';

/** The name to show for each symbol of a chart. */
export type ChordNames = Map<string, string>;

export function chordNamesOf(
  { shapes, shapeKey }: Shapes,
  names: NoteNames,
): ChordNames {
  const note = (root: number): string =>
    names.chord({ root, type: 'major' }, shapeKey);
  return new Map(
    [...shapes].map(([symbol, { chord, suffix, bass }]) => [
      symbol,
      (suffix === undefined
        ? names.chord(chord, shapeKey)
        : note(chord.root) + suffix) +
        (bass === undefined ? '' : `/${note(bass)}`),
    ]),
  );
}

export function chordName(symbol: string, chordNames: ChordNames): string {
  return chordNames.get(symbol) ?? NO_CHORD;
}

/** The name of the section that starts at this bar, if one does. */
export function headingOf(
  { section, heading }: Bar,
  t: TFunction,
): string | undefined {
  return section ? t(`songs.sections.${section}`) : heading;
}

/** A bundled song's chart as text, in the key and with the capo that the player has set. */
export function chartText(
  song: Song,
  settings: SongSettings,
  names: NoteNames,
  t: TFunction,
): string {
  const shapes = shapesOf(song, settings);
  const chordNames = chordNamesOf(shapes, names);
  return [
    `${t('songs.text.key')}: ${names.key(shapes.shapeKey)}`,
    `${t('songs.text.meter')}: ${song.meter}`,
    ...(settings.capo > 0 ? [`${t('songs.text.capo')}: ${settings.capo}`] : []),
    '',
    writeChart(song, {
      chord: symbol => chordName(symbol, chordNames),
      heading: bar => headingOf(bar, t),
    }),
  ]
    .join('\n')
    .replace(/♯/g, '#')
    .replace(/♭/g, 'b');
}

/** Pasted into the editor's chart, this fills in the other fields too. */
export function sharedText(
  { title, rhythmId, bpm }: Song,
  chart: string,
  rhythms: Rhythm[],
  t: TFunction,
): string {
  return [
    `${t('songs.text.title')}: ${title}`,
    `${t('songs.text.strum')}: ${rhythms.find(({ id }) => id === rhythmId)!.name}`,
    `${t('songs.text.tempo')}: ${bpm}`,
    '',
    withoutFields(chart, rhythms),
  ].join('\n');
}
