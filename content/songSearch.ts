import Fuse from 'fuse.js';
import type { Song } from '../model/playback/song';
import { byId } from './byId';
import genres from './genres.json';
import { SONGS } from './songs';

/** No title is this long, so a longer search matches nothing. */
const LONGEST_QUERY = 60;

function wordsOf(song: Song): string {
  const { name, otherNames } = byId(genres, song.genre);
  return [song.title, name, ...otherNames].join(' ');
}

const index = new Fuse(SONGS.map(wordsOf), {
  ignoreDiacritics: true,
  ignoreLocation: true,
  ignoreFieldNorm: true,
  includeScore: true,
  threshold: 0.3,
});

/** The songs that match every word typed. A word's misspellings count only if it matches nothing as typed. */
export function searchSongs(query: string): Song[] {
  const words = query.split(/[\s,.;:!¡?¿"“”«»]+/).filter(Boolean);
  let songs = words.join('').length > LONGEST_QUERY ? [] : SONGS;
  for (const word of words) {
    const hits = songs.length > 0 ? index.search(word) : [];
    const best = hits
      .filter(({ score }) => score === hits[0].score)
      .map(({ refIndex }) => SONGS[refIndex]);
    songs = songs.filter(song => best.includes(song));
  }
  return songs;
}
