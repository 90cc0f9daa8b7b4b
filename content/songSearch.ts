import Fuse from 'fuse.js';
import type { Song } from '../model/playback/song';
import { byId } from './byId';
import genres from './genres.json';
import { SONGS } from './songs';

/** No title, or word in one, is this long, so a longer search matches nothing. */
const LONGEST_QUERY = 60;
const LONGEST_WORD = 18;

function wordsOf(song: Song): string {
  const { name, otherNames } = byId(genres, song.genre);
  return [song.title, name, ...otherNames].join(' ');
}

const MATCHING = {
  ignoreDiacritics: true,
  ignoreLocation: true,
  ignoreFieldNorm: true,
  includeScore: true,
  threshold: 0.3,
};

function bestMatches(songs: Song[], word: string): Song[] {
  const hits = new Fuse(songs.map(wordsOf), MATCHING).search(word);
  return hits
    .filter(({ score }) => score === hits[0].score)
    .map(({ refIndex }) => songs[refIndex]);
}

/** The songs that match every word typed. Each word keeps only its closest matches. */
export function searchSongs(query: string): Song[] {
  const words = query.split(/[\s,.;:!¡?¿"“”«»]+/).filter(Boolean);
  const tooLong =
    words.join('').length > LONGEST_QUERY ||
    words.some(word => word.length > LONGEST_WORD);
  return tooLong ? [] : words.reduce(bestMatches, SONGS);
}
