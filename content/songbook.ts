import type { OwnSong } from '../model/records/songs';
import { readOwnSong, type ReadSong } from '../model/songs/ownSong';
import type { Song } from '../model/songs/song';
import genres from './genres.json';
import { RHYTHMS } from './rhythmList';

/** A row of the songbook. A player's chart stays text until its song is wanted. */
export type Entry = Song | OwnSong;

const readings = new WeakMap<OwnSong, ReadSong>();

export function isOwn(entry: Entry): entry is OwnSong {
  return 'chart' in entry;
}

export function readSong(own: OwnSong): ReadSong {
  const read = readings.get(own) ?? readOwnSong(own, RHYTHMS);
  readings.set(own, read);
  return read;
}

export function songOf(entry: Entry): Song {
  return isOwn(entry) ? readSong(entry).song : entry;
}

/** A player's song takes its genre from its strum. */
export function genreOf(entry: Entry): {
  id: string;
  name: string;
  otherNames: string[];
} {
  const id = isOwn(entry) ? entry.rhythmId : entry.genre;
  return (
    genres.find(genre => genre.id === id) ?? {
      id,
      name: (RHYTHMS.find(rhythm => rhythm.id === id) ?? RHYTHMS[0]).name,
      otherNames: [],
    }
  );
}

export function hasMelody(entry: Entry): boolean {
  return !isOwn(entry) && Boolean(entry.bars[0]?.melody);
}
