import { NO_CHORD, readChord } from '../chart/chordSymbol';
import { guessKey } from '../chart/guessKey';
import { readChart, type ChartReading } from '../chart/readChart';
import type { Rhythm } from '../playback/rhythm';
import type { OwnSong } from '../records/songs';
import { chordsOf } from './arrangement';
import type { Song } from './song';

export interface ReadSong {
  song: Song;
  reading: ChartReading;
}

export function readOwnSong(own: OwnSong, rhythms: Rhythm[]): ReadSong {
  const rhythm = rhythms.find(({ id }) => id === own.rhythmId) ?? rhythms[0];
  const reading = readChart(own.chart, rhythm.meter, rhythms);
  const { bars, passages, facts } = reading;
  const last = bars
    .flatMap(bar => bar.chords)
    .filter(symbol => symbol !== NO_CHORD)
    .at(-1);
  const { tonic, minor } =
    facts.key ??
    guessKey(
      chordsOf(bars).map(({ chord }) => chord),
      readChord(last ?? '')?.chord,
    );
  // Bars are counted in the strum's beats, so a stated meter holds only if its beat is the same.
  const sameBeat = (facts.meter === '6/8') === (rhythm.meter === '6/8');
  const song: Song = {
    id: own.id,
    title: own.title,
    genre: rhythm.id,
    rhythmId: rhythm.id,
    bpm: own.bpm,
    meter: (sameBeat && facts.meter) || rhythm.meter,
    key: tonic,
    minor,
    capo: facts.capo,
    bars,
    passages: passages.filter(
      ({ beforeBar, words }) => beforeBar > 0 || words !== own.title,
    ),
  };
  return { song, reading };
}
